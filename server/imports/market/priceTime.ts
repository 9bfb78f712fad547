import { toDay, type Day, type Timestamp } from '@troyline/domain/days';
import type { Field } from '../table/fields';
import type { TableRow } from '../table/tableRow';

export interface PriceTime {
  pricedAt: Timestamp;
  /** The price replaces imported ones from `periodStart` to `periodEnd`, both included. */
  periodStart: Timestamp;
  periodEnd: Timestamp;
}

export function createDateField(name: string): Field {
  return {
    name,
    synonyms: [
      'quoted at',
      'as of',
      'date',
      'timestamp',
      'date time',
      'price date',
      'quote date',
      'trade date',
      'date utc',
      'day',
      'time',
      'time period',
    ],
    isRequired: true,
    isDate: true,
  };
}

export function getDayPeriod(day: Day): Omit<PriceTime, 'pricedAt'> {
  return { periodStart: `${day}T00:00:00.000Z`, periodEnd: `${day}T23:59:59.999Z` };
}

/** A plain date is stamped 12:00 UTC, or `now` if that is earlier. A future date is invalid. */
export function readPriceTime(row: TableRow, field: Field, now: Timestamp): PriceTime | undefined {
  const date = row.readDate(field);
  if (!date) return undefined;
  if (date.type === 'day' ? date.day > toDay(now) : date.timestamp > now) {
    row.rejectCell(field, 'is in the future');
    return undefined;
  }
  if (date.type === 'instant') {
    return { pricedAt: date.timestamp, periodStart: date.timestamp, periodEnd: date.timestamp };
  }
  const noon = `${date.day}T12:00:00.000Z`;
  return { pricedAt: noon < now ? noon : now, ...getDayPeriod(date.day) };
}

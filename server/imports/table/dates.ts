import { addDays, type Day, type Timestamp } from '@troyline/domain/days';
import { CellError } from '../errors';
import type { Notation, Readings } from './notation';

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export type ParsedDate = { type: 'day'; day: Day } | { type: 'instant'; timestamp: Timestamp };

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const SPREADSHEET_EPOCH = '1899-12-30';
const FIRST_TWO_DIGIT_YEAR = 1970;

const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\W+/;
const TIME =
  /(?:t|,? )(\d{1,2}):(\d\d)(:\d\d(?:\.\d+)?)? ?([ap]m)? ?(?:z|utc|gmt)? ?(?:([+-]\d\d):?(\d\d)?)?$/;

function toMonthNumber(month: string): number {
  if (/^\d{1,2}$/.test(month)) return Number(month);
  return month.length < 3 ? 0 : MONTH_NAMES.findIndex((name) => name.startsWith(month)) + 1;
}

function toFullYear(year: string): number {
  if (year.length === 4) return Number(year);
  const earlierYear = 1900 + Number(year);
  return earlierYear < FIRST_TWO_DIGIT_YEAR ? earlierYear + 100 : earlierYear;
}

function buildDay(year: string, month: string, dayOfMonth: string): Day | null {
  if (!/^(19|2\d)?\d\d$/.test(year) || !/^\d{1,2}$/.test(dayOfMonth)) return null;
  const monthIndex = toMonthNumber(month) - 1;
  const date = new Date(Date.UTC(toFullYear(year), monthIndex, Number(dayOfMonth)));
  // `Date.UTC` rolls 30 February over into March.
  return date.getUTCMonth() === monthIndex ? date.toISOString().slice(0, 10) : null;
}

function toHourOfDay(hour?: string, meridiem?: string): number {
  return meridiem ? (Number(hour) % 12) + (meridiem === 'pm' ? 12 : 0) : Number(hour);
}

const normalizeDate = (text: string) => text.normalize('NFKC').toLowerCase();
const toSingleReading = (day: Day | null) => ({ dmy: day, mdy: day });

/** A spreadsheet's day number, as a date cell shows it once its format is lost. */
export const isSerialDay = (text: string) => /^[2-6]\d{4}$/.test(text);

/** The calendar day in `text` under each order, ignoring any time of day. */
export function listDayReadings(text: string): Readings<DateOrder> {
  const date = normalizeDate(text).replace(TIME, '').replace(WEEKDAY, '');
  if (isSerialDay(date)) return toSingleReading(addDays(SPREADSHEET_EPOCH, Number(date)));

  const parts =
    /^(\d{4})(\d\d)(\d\d)$/.exec(date)?.slice(1) ??
    date
      .replace(/(?<=\d)(st|nd|rd|th)\b/, '')
      .split(/[ ,./-]+/)
      .filter(Boolean);
  const [first, second, third] = parts;
  if (!first || !second || !third || parts.length > 3) return toSingleReading(null);

  if (/^\d{4}$/.test(first)) return toSingleReading(buildDay(first, second, third));
  const readings = { dmy: buildDay(third, second, first), mdy: buildDay(third, first, second) };
  const hasMonthName = /[a-z]/.test(first + second);
  return hasMonthName ? toSingleReading(readings.dmy ?? readings.mdy) : readings;
}

/** False for a plain date, and for midnight at any offset, which is how many programs write one. */
export function hasTimeOfDay(text: string): boolean {
  const [time, hour, minute, seconds = '', meridiem] = TIME.exec(normalizeDate(text)) ?? [];
  return time !== undefined && /[1-9]/.test(`${toHourOfDay(hour, meridiem)}${minute}${seconds}`);
}

/** A time without a zone is UTC. With `ignoresTime`, the result is the calendar day as written. */
export function parseDate(
  text: string,
  dateOrder: Notation<DateOrder>,
  ignoresTime = false,
): ParsedDate {
  const day = dateOrder.chooseReading(listDayReadings(text));
  if (day === null) throw new CellError('is not a date such as 2024-09-30 or 2024-09-30T14:00Z');

  const time = TIME.exec(normalizeDate(text));
  if (!time || ignoresTime) return { type: 'day', day };

  const [, hour, minute, seconds = '', meridiem, offsetHours, offsetMinutes = '00'] = time;
  const hourOfDay = toHourOfDay(hour, meridiem);
  const zone = offsetHours ? `${offsetHours}:${offsetMinutes}` : 'Z';
  const instant = new Date(
    `${day}T${String(hourOfDay).padStart(2, '0')}:${minute}${seconds}${zone}`,
  );
  if (Number.isNaN(instant.getTime())) throw new CellError('has an impossible time of day');
  return { type: 'instant', timestamp: instant.toISOString() };
}

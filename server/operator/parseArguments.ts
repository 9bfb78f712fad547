import { currencyCodeSchema, idSchema } from '@troyline/domain/api/fields';
import type { Day } from '@troyline/domain/days';
import type { Metal } from '@troyline/domain/metals';
import { normalizePhone } from '@troyline/domain/phone';
import { InvalidArgumentError } from 'commander';
import { z } from 'zod';
import { findMetal } from '../imports/market/metalNames';
import { DIRECTIONS, type DirectionOption } from '../imports/market/rateDirection';
import { DATE_ORDERS, parseDate } from '../imports/table/dates';
import { Notation } from '../imports/table/notation';

function rejectArgument(expected: string): never {
  throw new InvalidArgumentError(`It must be ${expected}.`);
}

export function parseId(text: string): string {
  return idSchema.safeParse(text).data ?? rejectArgument('an id from the catalog export');
}

export function parseExportPath(text: string): string {
  return /\.(csv|xlsx)$/i.test(text) ? text : rejectArgument('a .csv or .xlsx file');
}

export function parseMetal(text: string): Metal {
  return findMetal(text) ?? rejectArgument('Pt, Pd or Rh');
}

export function parseCurrency(text: string): string {
  return (
    currencyCodeSchema.safeParse(text.toUpperCase()).data ??
    rejectArgument('a currency code, such as EUR')
  );
}

/** Parses a repeatable option such as `in-base` or `EUR=in-base`. */
export function appendDirection(text: string, options: DirectionOption[] = []): DirectionOption[] {
  const [, currency, name] = /^(?:(.+)=)?(.*)$/.exec(text) ?? [];
  const direction =
    z.enum(DIRECTIONS).safeParse(name).data ?? rejectArgument(DIRECTIONS.join(' or '));
  return [...options, { currency: currency && parseCurrency(currency), direction }];
}

export function parseDay(text: string): Day {
  return z.iso.date().safeParse(text).data ?? rejectArgument('a day such as 2024-09-30');
}

export function parsePhone(text: string): string {
  return normalizePhone(text) ?? rejectArgument('a phone number with its country code');
}

/** A time without a zone is UTC, and a plain day is its start. */
export function parseTime(text: string): Date {
  try {
    const date = parseDate(text, new Notation('--dates', DATE_ORDERS));
    return new Date(date.type === 'day' ? date.day : date.timestamp);
  } catch {
    return rejectArgument('a time such as 2024-09-30T14:00Z');
  }
}

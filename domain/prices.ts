import dayjs from 'dayjs';
import { countDaysBetween, toDay, type Timestamp } from './days';
import type { DecimalString } from './decimal';
import { scalePrice, scaleRate } from './exact';
import { memoizeByIdentity } from './memoize';
import { METALS, mapMetals, type Metal } from './metals';
import type { ScaledPrices } from './value';

export interface Quote {
  usdPerOz: DecimalString;
  quotedAt: Timestamp;
}

/** The latest quote of each metal, however old, and today's exchange rate. */
export interface CurrentPrices {
  currency: string;
  perUsd: DecimalString;
  quotes: Record<Metal, Quote | null>;
}

const STALE_AFTER_HOURS = 24;
const FRIDAY = 5;

interface UnscaledPrices {
  quotes: Record<Metal, Pick<Quote, 'usdPerOz'> | null>;
  perUsd: DecimalString | null;
}

export const scalePrices = memoizeByIdentity((prices: UnscaledPrices): ScaledPrices => ({
  usdPerOz: mapMetals((metal) => {
    const quote = prices.quotes[metal];
    return quote && scalePrice(quote.usdPerOz);
  }),
  perUsd: prices.perUsd === null ? null : scaleRate(prices.perUsd),
}));

/** An amount is as old as the oldest quote that it uses. */
export function findOldestTimestamp(
  timestamps: (Timestamp | null | undefined)[],
): Timestamp | null {
  return timestamps.filter((timestamp) => typeof timestamp === 'string').sort()[0] ?? null;
}

export function findOldestQuoteTime(
  { quotes }: CurrentPrices,
  metals: readonly Metal[] = METALS,
): Timestamp | null {
  return findOldestTimestamp(metals.map((metal) => quotes[metal]?.quotedAt));
}

export function isStale(quotedAt: Timestamp, now: Date): boolean {
  return dayjs(now).diff(quotedAt, 'hour', true) > STALE_AFTER_HOURS;
}

/** Whether `quotedAt` is on a Friday, and `now` on the Saturday or Sunday after it, in UTC. */
export function isWeekendAfter(quotedAt: Timestamp, now: Date): boolean {
  const dayCount = countDaysBetween(toDay(quotedAt), toDay(now));
  return new Date(quotedAt).getUTCDay() === FRIDAY && (dayCount === 1 || dayCount === 2);
}

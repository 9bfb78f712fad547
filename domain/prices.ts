import dayjs from 'dayjs';
import type { Timestamp } from './days';
import type { DecimalString } from './decimal';
import { scalePrice, scaleRate } from './exact';
import { memoizeByIdentity } from './memoize';
import { mapMetals, type Metal } from './metals';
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

/** A figure is as old as the oldest quote that it uses. */
export function findOldestTimestamp(
  timestamps: (Timestamp | null | undefined)[],
): Timestamp | null {
  return timestamps.filter((timestamp) => typeof timestamp === 'string').sort()[0] ?? null;
}

export function isStale(quotedAt: Timestamp, now: Date): boolean {
  return dayjs(now).diff(quotedAt, 'hour', true) > STALE_AFTER_HOURS;
}

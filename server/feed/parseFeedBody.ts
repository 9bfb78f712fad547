import { PER_USD_RANGE, USD_PER_OZ_RANGE } from '@troyline/domain/acceptedRanges';
import type { Timestamp } from '@troyline/domain/days';
import { Decimal, type DecimalString } from '@troyline/domain/decimal';
import { RATE_DECIMALS } from '@troyline/domain/exact';
import { BASE_CURRENCY } from '@troyline/domain/market';
import type { Metal } from '@troyline/domain/metals';
import { isCurrencyCode } from '@troyline/domain/regions';
import { z } from 'zod';

const METALS_BY_FEED_CODE = new Map<string, Metal>([
  ['XPT', 'Pt'],
  ['XPD', 'Pd'],
  ['XRH', 'Rh'],
]);
const FEED_PRICE_DECIMALS = 4;
const MAX_CLOCK_SKEW_MS = 5 * 60_000;

/** A metal with its USD price per ounce, or a currency with its units per USD. */
export interface FeedPrice {
  symbol: string;
  value: DecimalString;
}

export interface FeedPrices {
  quotedAt: Timestamp;
  prices: FeedPrice[];
}

const feedBodySchema = z.object({
  timestamp: z.number('timestamp must be a number of seconds').positive(),
  base: z.literal(BASE_CURRENCY, `base must be ${BASE_CURRENCY}`),
  rates: z.record(z.string(), z.unknown()),
});

const rateSchema = z.union([z.number(), z.string().regex(/^\d+(\.\d+)?([eE][+-]?\d{1,2})?$/)]);

function toFeedPrice(code: string, perUsd: Decimal): FeedPrice | null {
  const metal = METALS_BY_FEED_CODE.get(code);
  if (!metal && (code === BASE_CURRENCY || !isCurrencyCode(code))) return null;
  if (perUsd.lessThanOrEqualTo(0)) return null;
  const value = metal
    ? Decimal.div(1, perUsd).toDecimalPlaces(FEED_PRICE_DECIMALS)
    : perUsd.toDecimalPlaces(RATE_DECIMALS);
  const { min, max } = metal ? USD_PER_OZ_RANGE : PER_USD_RANGE;
  if (value.lessThan(min) || value.greaterThan(max)) return null;
  return { symbol: metal ?? code, value: value.toFixed() };
}

/** Throws if nothing in `body` may be stored. Unusable single rates are dropped. */
export function parseFeedBody(body: unknown, now: Date): FeedPrices {
  const parsed = feedBodySchema.safeParse(body);
  if (!parsed.success) throw new Error(parsed.error.issues[0]?.message);

  const { timestamp, rates } = parsed.data;
  const timestampMs = timestamp * 1000;
  if (timestampMs > now.getTime() + MAX_CLOCK_SKEW_MS) {
    throw new Error(`timestamp ${timestamp} is in the future`);
  }

  const prices = Object.entries(rates)
    .map(([code, rate]) => toFeedPrice(code, new Decimal(rateSchema.safeParse(rate).data ?? 0)))
    .filter((price) => price !== null);
  if (prices.length === 0) throw new Error('rates holds no usable metal or currency');
  // A quote later than `now` would be hidden until the clock reached it.
  return { quotedAt: new Date(Math.min(timestampMs, now.getTime())).toISOString(), prices };
}

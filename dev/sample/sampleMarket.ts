import type { Clock } from '@troyline/domain/clock';
import { MS_PER_DAY } from '@troyline/domain/days';
import type { Metal } from '@troyline/domain/metals';
import type { RatesFeed } from '../../server/feed/ratesFeed';
import { createHash } from 'node:crypto';

const TYPICAL_USD_PER_OZ = { Pt: 1150, Pd: 1100, Rh: 5400 };

const TYPICAL_PER_USD = {
  AUD: 1.52,
  BRL: 5.4,
  CAD: 1.37,
  CHF: 0.86,
  CZK: 22.5,
  DKK: 6.7,
  EUR: 0.9,
  GBP: 0.77,
  HUF: 355,
  IDR: 16_000,
  INR: 85,
  JPY: 150,
  KES: 130,
  MXN: 18.8,
  NOK: 10.5,
  NZD: 1.67,
  PLN: 3.85,
  RON: 4.5,
  SEK: 10.2,
  TRY: 38,
  UAH: 41,
  ZAR: 17.8,
};

export const SAMPLE_CURRENCIES = Object.keys(TYPICAL_PER_USD) as (keyof typeof TYPICAL_PER_USD)[];

const NOISE_PERIODS_IN_DAYS = [0.002, 0.1, 1, 3, 8, 21, 55, 144];

function hashToUnitRange(text: string): number {
  return createHash('sha1').update(text).digest().readInt32BE() / 2 ** 31;
}

/**
 * Looks like a random walk, but is a fixed function of time. The stored history and the stand-in
 * feed therefore join up, whenever either is generated.
 */
function computeNoise(symbol: string, at: Date): number {
  return NOISE_PERIODS_IN_DAYS.reduce((sum, period) => {
    const position = at.getTime() / MS_PER_DAY / period;
    const knot = Math.floor(position);
    const before = hashToUnitRange(`${symbol}:${period}:${knot}`);
    const after = hashToUnitRange(`${symbol}:${period}:${knot + 1}`);
    return sum + Math.sqrt(period) * (before + (after - before) * (position - knot));
  }, 0);
}

export function getSampleQuote(metal: Metal, at: Date): number {
  return TYPICAL_USD_PER_OZ[metal] * Math.exp(0.011 * computeNoise(metal, at));
}

export function getSampleRate(currency: keyof typeof TYPICAL_PER_USD, at: Date): number {
  return TYPICAL_PER_USD[currency] * Math.exp(0.003 * computeNoise(currency, at));
}

export function createSampleFeed(clock: Clock): RatesFeed {
  return {
    fetchRates() {
      const now = clock.now();
      return Promise.resolve({
        timestamp: Math.floor(now.getTime() / 1000),
        base: 'USD',
        rates: {
          XPT: 1 / getSampleQuote('Pt', now),
          XPD: 1 / getSampleQuote('Pd', now),
          XRH: 1 / getSampleQuote('Rh', now),
          ...Object.fromEntries(SAMPLE_CURRENCIES.map((code) => [code, getSampleRate(code, now)])),
        },
      });
    },
  };
}

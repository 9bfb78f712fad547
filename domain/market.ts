import { countDaysBetween, listRangeDays, toDay, type Day } from './days';
import type { DecimalString } from './decimal';
import { scaleRate } from './exact';
import { METALS, mapMetals, type Metal } from './metals';
import { scalePrices, type CurrentPrices, type Quote } from './prices';
import { YEAR_RANGE } from './ranges';
import type { ScaledPrices } from './value';

export const BASE_CURRENCY = 'USD';

/** A day without a quote or rate uses the previous one for at most this many days. */
export const MAX_CARRY_DAYS = 7;

export interface DailyRate {
  day: Day;
  perUsd: DecimalString;
}

/** Each list holds the last record of each day, oldest first, and nothing later than the clock. */
interface MarketRecords {
  today: Day;
  closes: Record<Metal, Quote[]>;
  currency: string;
  rates: DailyRate[];
}

export interface MarketDay extends ScaledPrices {
  day: Day;
  /** The metals whose price is from this day rather than carried forward. */
  quotedMetals: Metal[];
}

/** A year of daily prices in one currency, ready for the value formula. */
export interface Market {
  current: CurrentPrices;
  days: MarketDay[];
  /** The close of the last quoted day before each metal's latest quote. */
  previousCloses: Record<Metal, MarketDay | null>;
}

function findCarriedRecord<Dated extends { day: Day }>(records: Dated[], day: Day): Dated | null {
  const latest = records.findLast((record) => record.day <= day);
  return latest && countDaysBetween(latest.day, day) <= MAX_CARRY_DAYS ? latest : null;
}

/** Each metal's lowest USD price, over the market's days and its current quotes. */
export function findLowestPrices(market: Market): ScaledPrices {
  const allPrices = [...market.days, scalePrices(market.current)];
  const usdPerOz = mapMetals((metal) => {
    let lowest: bigint | null = null;
    for (const prices of allPrices) {
      const price = prices.usdPerOz[metal];
      if (price !== null && (lowest === null || price < lowest)) lowest = price;
    }
    return lowest;
  });
  return { usdPerOz, perUsd: scaleRate('1') };
}

/** Falls back to USD if `records.currency` has no rate today; a rate is never assumed to be 1. */
export function buildMarket(records: MarketRecords): Market {
  const { today, currency, rates } = records;
  const findRate = (day: Day) =>
    currency === BASE_CURRENCY ? '1' : (findCarriedRecord(rates, day)?.perUsd ?? null);

  const perUsd = findRate(today);
  if (perUsd === null) return buildMarket({ ...records, currency: BASE_CURRENCY });

  const closes = mapMetals((metal) =>
    records.closes[metal].map((quote) => ({ ...quote, day: toDay(quote.quotedAt) })),
  );

  function buildMarketDay(day: Day): MarketDay {
    const quotes = mapMetals((metal) => findCarriedRecord(closes[metal], day));
    return {
      day,
      quotedMetals: METALS.filter((metal) => quotes[metal]?.day === day),
      ...scalePrices({ quotes, perUsd: findRate(day) }),
    };
  }

  return {
    current: {
      currency,
      perUsd,
      quotes: mapMetals((metal) => records.closes[metal].at(-1) ?? null),
    },
    days: listRangeDays(today, YEAR_RANGE).map(buildMarketDay),
    previousCloses: mapMetals((metal) => {
      const previousClose = closes[metal].at(-2);
      return previousClose ? buildMarketDay(previousClose.day) : null;
    }),
  };
}

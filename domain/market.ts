import { MS_PER_DAY, type Day, type Timestamp } from './days';
import type { DecimalString } from './decimal';
import { scalePrice, scaleRate } from './exact';
import { METALS, mapMetals, type Metal } from './metals';
import { scalePrices, type CurrentPrices } from './prices';
import { YEAR_RANGE, sliceRange } from './ranges';
import type { ScaledPrices } from './value';

export const BASE_CURRENCY = 'USD';
const BASE_RATE = scaleRate('1');

/** A day without a quote or rate uses the previous one for at most this many days. */
export const MAX_CARRY_DAYS = 7;

/** One number a day; `null` is a day without one. */
export type DailyValues = (DecimalString | null)[];

export interface MetalCloses {
  /** Oldest first. It ends with every day of the year up to today. */
  days: Day[];
  /** The last quote of each of `days`. */
  usdPerOz: Record<Metal, DailyValues>;
  /** The time of each metal's latest quote. */
  quotedAt: Record<Metal, Timestamp | null>;
}

export interface MarketDay extends ScaledPrices {
  day: Day;
  /** The metals whose price is from this day rather than carried forward. */
  quotedMetals: Metal[];
}

/** A year of daily prices in one currency, ready for the value formula. */
export interface Market {
  today: Day;
  current: CurrentPrices;
  days: MarketDay[];
  /** The close of the last quoted day before each metal's latest quote. */
  previousCloses: Record<Metal, MarketDay | null>;
}

/** The markets of one set of closes. They share the USD days, which are built once. */
export interface Markets {
  usdMarket: Market;
  /**
   * `rates` has the last rate of each day of the closes. Returns `null` if today has none, even
   * carried forward: a rate is never assumed to be 1.
   */
  convertMarket(currency: string, rates: DailyValues): Market | null;
}

function carryForward(values: DailyValues, dayNumbers: number[]): DailyValues {
  let carried: { value: DecimalString; lastDayNumber: number } | null = null;
  return dayNumbers.map((dayNumber, index) => {
    const value = values[index];
    if (value) carried = { value, lastDayNumber: dayNumber + MAX_CARRY_DAYS };
    return carried && dayNumber <= carried.lastDayNumber ? carried.value : null;
  });
}

function createMarket(allDays: MarketDay[], current: CurrentPrices): Market {
  const today = allDays.at(-1)?.day;
  if (!today) throw new Error('createMarket: allDays is empty');
  return {
    today,
    current,
    days: sliceRange(allDays, YEAR_RANGE),
    previousCloses: mapMetals(
      (metal) => allDays.filter(({ quotedMetals }) => quotedMetals.includes(metal)).at(-2) ?? null,
    ),
  };
}

export function buildMarkets(closes: MetalCloses): Markets {
  const dayNumbers = closes.days.map((day) => Date.parse(day) / MS_PER_DAY);
  const carriedCloses = mapMetals((metal) => carryForward(closes.usdPerOz[metal], dayNumbers));

  const usdDays = closes.days.map((day, index) => ({
    day,
    quotedMetals: METALS.filter((metal) => closes.usdPerOz[metal][index]),
    usdPerOz: mapMetals((metal) => {
      const close = carriedCloses[metal][index];
      return close ? scalePrice(close) : null;
    }),
    perUsd: BASE_RATE,
  }));

  const quotes = mapMetals((metal) => {
    const usdPerOz = closes.usdPerOz[metal].findLast((close) => close !== null);
    const quotedAt = closes.quotedAt[metal];
    return usdPerOz && quotedAt ? { usdPerOz, quotedAt } : null;
  });

  const usdMarket = createMarket(usdDays, { currency: BASE_CURRENCY, perUsd: '1', quotes });

  function convertMarket(currency: string, rates: DailyValues): Market | null {
    if (currency === BASE_CURRENCY) return usdMarket;
    const carriedRates = carryForward(rates, dayNumbers);
    const perUsd = carriedRates.at(-1);
    if (!perUsd) return null;
    const convertedDays = usdDays.map((usdDay, index) => {
      const rate = carriedRates[index];
      return { ...usdDay, perUsd: rate ? scaleRate(rate) : null };
    });
    return createMarket(convertedDays, { currency, perUsd, quotes });
  }

  return { usdMarket, convertMarket };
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
  return { usdPerOz, perUsd: BASE_RATE };
}

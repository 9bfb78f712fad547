/** How an asset has moved over a period, as rows, tiles and cards show it. */
import { countDaysBetween, type Day, type Timestamp } from './days';
import type { DecimalString } from './decimal';
import { toAmount } from './exact';
import { computeCurrentValue, computeSparkline, isQuotedOn, type Asset } from './history';
import type { DailyValues, Market, MarketDay } from './market';
import { METALS, type Metal } from './metals';
import { computeChange, type Change } from './money';
import { RANGES, sliceRange } from './ranges';

export const PERIODS = ['day', ...RANGES] as const;
export type Period = (typeof PERIODS)[number];

/** A day's change is drawn at the end of at least this many days. */
const DAY_SPARKLINE_RANGE = 7;

export interface Movement {
  /** The day that the change is measured from. It always ends now. */
  startDay: Day;
  dayCount: number;
  change: Change;
}

export interface Trend {
  currency: string;
  /** `null` if a contained metal has no quote. */
  value: DecimalString | null;
  quotedAt: Timestamp | null;
  movement: Movement | null;
  /** The movement starts on another day than `findPeriodStart` gives for the whole market. */
  hasOwnStart: boolean;
  sparkline: DailyValues;
}

/** The last day, before that of the newest quote, on which one of `metals` was quoted. */
function findPreviousQuotedDay(market: Market, metals: readonly Metal[]): MarketDay | undefined {
  const newestIndex = market.days.findLastIndex((day) => isQuotedOn(metals, day));
  return market.days.findLast((day, index) => index < newestIndex && isQuotedOn(metals, day));
}

/** The first day of `period` for which the market has any price. */
export function findPeriodStart(market: Market, period: Period): Day | undefined {
  if (period === 'day') return findPreviousQuotedDay(market, METALS)?.day;
  return sliceRange(market.days, period).find(
    ({ perUsd, usdPerOz }) => perUsd !== null && METALS.some((metal) => usdPerOz[metal] !== null),
  )?.day;
}

/** Returns `null` if today is a gap, or no earlier day of `period` has a value. */
export function computeMovement(asset: Asset, market: Market, period: Period): Movement | null {
  const start =
    period === 'day'
      ? findPreviousQuotedDay(market, asset.metals)
      : sliceRange(market.days, period).find((day) => asset.computeValue(day) !== null);
  const end = market.days.at(-1);
  if (!start || !end || start === end) return null;

  const startValue = asset.computeValue(start);
  const endValue = asset.computeValue(end);
  if (startValue === null || endValue === null) return null;
  return {
    startDay: start.day,
    dayCount: countDaysBetween(start.day, end.day),
    change: computeChange(toAmount(startValue), toAmount(endValue)),
  };
}

export function computeTrend(asset: Asset, market: Market, period: Period): Trend {
  const current = computeCurrentValue(asset, market.current);
  const movement = computeMovement(asset, market, period);
  const sparklineRange =
    period === 'day' ? Math.max(DAY_SPARKLINE_RANGE, movement?.dayCount ?? 0) : period;
  return {
    currency: market.current.currency,
    value: current?.value ?? null,
    quotedAt: current?.quotedAt ?? null,
    movement,
    hasOwnStart: movement !== null && movement.startDay !== findPeriodStart(market, period),
    sparkline: computeSparkline(asset, market, sparklineRange),
  };
}

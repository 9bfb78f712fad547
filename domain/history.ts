import { attributeChange, type Attribution } from './attribution';
import type { Day } from './days';
import type { DecimalString } from './decimal';
import { toAmount, toOptionalAmount, type ExactAmount } from './exact';
import type { DailyValues, Market, MarketDay } from './market';
import type { Metal } from './metals';
import { findOldestQuoteTime, scalePrices, type CurrentPrices } from './prices';
import { RANGES, SPARKLINE_RANGE, sliceRange, type Range } from './ranges';
import {
  computeNetValue,
  computeUnclampedValue,
  createOuncePayable,
  type Payable,
  type ScaledPrices,
} from './value';

/** Anything whose value follows metal prices: a metal, a catalyst or a price list. */
export interface Asset {
  metals: Metal[];
  /** Changes when the items, assays or deductions change what the asset is worth at given prices. */
  fingerprint: string;
  computeValue(prices: ScaledPrices): ExactAmount | null;
  attributeChange?(first: ScaledPrices, last: ScaledPrices): Attribution;
}

export interface DatedValue {
  day: Day;
  value: DecimalString;
}

export interface RangeSummary {
  range: Range;
  first: DatedValue;
  last: DatedValue;
  high: DatedValue;
  low: DatedValue;
  /** Over the days on which a contained metal was quoted; `null` if there are none. */
  average: DecimalString | null;
  quotedDays: number;
  moved: Attribution | null;
}

interface AssetHistory {
  values: DailyValues;
  /** The value at the latest quotes. It equals the last point unless that point is a gap. */
  current: { value: DecimalString; quotedAt: string | null } | null;
  /** One for the requested range and each shorter one, except ranges without any value. */
  summaries: RangeSummary[];
}

interface ValuedDay {
  marketDay: MarketDay;
  value: ExactAmount;
}

export function createMetalAsset(metal: Metal): Asset {
  const payable = createOuncePayable(metal);
  return {
    metals: [metal],
    fingerprint: metal,
    computeValue: (prices) => computeNetValue(payable, prices),
  };
}

export function computeFingerprint({ metals, cost }: Payable): string {
  const parts = metals.map(({ metal, grams }) => metal + grams.toString(36));
  return [...parts.sort(), cost.toString(36)].join();
}

export function createCatalystAsset(payable: Payable): Asset {
  const computeValue = (prices: ScaledPrices) => computeNetValue(payable, prices);
  const computeUnclamped = (prices: ScaledPrices) => computeUnclampedValue(payable, prices);
  return {
    metals: payable.metals.map(({ metal }) => metal),
    get fingerprint() {
      return computeFingerprint(payable);
    },
    computeValue,
    attributeChange: (first, last) =>
      attributeChange({ computeValue, computeUnclamped }, first, last),
  };
}

export function isQuotedOn(metals: readonly Metal[], { quotedMetals }: MarketDay): boolean {
  return metals.some((metal) => quotedMetals.includes(metal));
}

function toDatedValue({ marketDay, value }: ValuedDay): DatedValue {
  return { day: marketDay.day, value: toAmount(value) };
}

function summarizeRange(asset: Asset, range: Range, points: ValuedDay[]): RangeSummary | null {
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last) return null;

  const quotedPoints = points.filter(({ marketDay }) => isQuotedOn(asset.metals, marketDay));
  const quotedSum = quotedPoints.reduce((sum, point) => sum + point.value, 0n);
  return {
    range,
    first: toDatedValue(first),
    last: toDatedValue(last),
    high: toDatedValue(points.reduce((high, point) => (point.value > high.value ? point : high))),
    low: toDatedValue(points.reduce((low, point) => (point.value < low.value ? point : low))),
    average: quotedPoints.length > 0 ? toAmount(quotedSum / BigInt(quotedPoints.length)) : null,
    quotedDays: quotedPoints.length,
    moved: asset.attributeChange?.(first.marketDay, last.marketDay) ?? null,
  };
}

export function computeCurrentValue(asset: Asset, prices: CurrentPrices): AssetHistory['current'] {
  const value = asset.computeValue(scalePrices(prices));
  if (value === null) return null;
  return { value: toAmount(value), quotedAt: findOldestQuoteTime(prices, asset.metals) };
}

export function computeSparkline(
  asset: Asset,
  market: Market,
  dayCount = SPARKLINE_RANGE,
): DailyValues {
  return sliceRange(market.days, dayCount).map((marketDay) =>
    toOptionalAmount(asset.computeValue(marketDay)),
  );
}

export function computeHistory(asset: Asset, market: Market, range: Range): AssetHistory {
  const points = sliceRange(market.days, range).map((marketDay) => ({
    marketDay,
    value: asset.computeValue(marketDay),
  }));
  const summaries = RANGES.filter((subrange) => subrange <= range).map((subrange) => {
    const valuedPoints = sliceRange(points, subrange).filter(
      (point): point is ValuedDay => point.value !== null,
    );
    return summarizeRange(asset, subrange, valuedPoints);
  });
  return {
    values: points.map(({ value }) => toOptionalAmount(value)),
    current: computeCurrentValue(asset, market.current),
    summaries: summaries.filter((summary) => summary !== null),
  };
}

/** The latest day of `range` that has a metal price but no exchange rate. */
export function findLastDayWithoutRate(market: Market, range: Range): Day | null {
  const marketDay = sliceRange(market.days, range).findLast(
    ({ perUsd, usdPerOz }) =>
      perUsd === null && Object.values(usdPerOz).some((price) => price !== null),
  );
  return marketDay?.day ?? null;
}

import type { History, HistorySeries } from '@troyline/domain/api/history';
import type { Day } from '@troyline/domain/days';
import type { DecimalString } from '@troyline/domain/decimal';
import type { DatedValue, RangeSummary } from '@troyline/domain/history';
import { isMetal } from '@troyline/domain/metals';
import { computeChange, roundToCents, type Change } from '@troyline/domain/money';
import { sliceRange, type Range } from '@troyline/domain/ranges';
import { CATALYST_STYLES, METAL_STYLES, PRICE_LIST_STYLE, type SeriesStyle } from './seriesStyle';

interface StyledSeries extends HistorySeries {
  style: SeriesStyle;
}

export interface ChartSeries extends StyledSeries {
  /** `undefined` if the range has no value. */
  summary: RangeSummary | undefined;
  /** The point that changes are measured from; `null` if the series cannot be drawn. */
  start: DatedValue | null;
}

/** The chosen series, cut to the chosen range. */
export interface ChartModel {
  range: Range;
  currency: string;
  days: Day[];
  today: Day;
  lastDayWithoutRate: Day | null;
  series: ChartSeries[];
  /** Several series are drawn as percent change, and one in money. */
  isComparison: boolean;
}

interface Reading {
  value: DecimalString | null;
  change: Change | null;
}

/** The price list and catalysts first, then the metals. */
export function styleSeries(history: History): StyledSeries[] {
  const catalysts = history.series.filter(({ kind }) => kind === 'catalyst');
  const styled = history.series.map((series) => ({
    ...series,
    style: isMetal(series.key)
      ? METAL_STYLES[series.key]
      : (CATALYST_STYLES[catalysts.indexOf(series)] ?? PRICE_LIST_STYLE),
  }));
  return ['priceList', 'catalyst', 'metal'].flatMap((kind) =>
    styled.filter((series) => series.kind === kind),
  );
}

function isDisplayedAboveZero(value: DecimalString | null | undefined): boolean {
  return typeof value === 'string' && roundToCents(value) !== '0.00';
}

export function buildChartModel(history: History, activeKeys: string[], range: Range): ChartModel {
  const days = sliceRange(history.days, range);
  const chosen = styleSeries(history)
    .filter(({ key }) => activeKeys.includes(key))
    .map((series) => ({
      ...series,
      values: sliceRange(series.values, range),
      summary: series.summaries.find((summary) => summary.range === range),
    }));
  const isComparison = chosen.length > 1;

  // A series without any value is left out of the comparison instead of blanking it.
  const compared = chosen.filter(({ summary }) => summary);
  const commonIndex = days.findIndex((_, index) =>
    compared.every(({ values }) => isDisplayedAboveZero(values[index])),
  );

  function findStart({ values, summary }: (typeof chosen)[number]): DatedValue | null {
    if (!isComparison) return summary?.first ?? null;
    const day = days[commonIndex];
    const value = values[commonIndex];
    return day && value ? { day, value } : null;
  }

  return {
    range,
    currency: history.currency,
    days,
    today: days.at(-1) ?? '',
    lastDayWithoutRate: days.find((day) => day === history.lastDayWithoutRate) ?? null,
    isComparison,
    series: chosen.map((series) => ({ ...series, start: findStart(series) })),
  };
}

/** The amount and change on the scrubbed day, or now if `dayIndex` is `null`. */
export function getReading(series: ChartSeries, dayIndex: number | null): Reading {
  const { start, values, current } = series;
  const value = (dayIndex === null ? current?.value : values[dayIndex]) ?? null;
  return { value, change: start && value !== null ? computeChange(start.value, value) : null };
}

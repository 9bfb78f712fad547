import type { Day } from '@troyline/domain/days';
import type { DecimalString } from '@troyline/domain/decimal';
import type { DatedValue, RangeSummary } from '@troyline/domain/history';
import type { DailyValues } from '@troyline/domain/market';
import { computeChange, roundToCents, type Change } from '@troyline/domain/money';
import { sliceRange, type Range } from '@troyline/domain/ranges';
import type { ChartYear, SeriesYear, YearSeries } from './yearSeries';

export interface ChartSeries extends YearSeries, SeriesYear {
  /** `undefined` if the range has no value. */
  summary: RangeSummary | undefined;
  /** The point that changes are measured from; `null` if the series cannot be drawn. */
  start: (DatedValue & { index: number }) | null;
}

/** The chosen series, cut to the chosen range. */
export interface ChartModel extends ChartYear {
  range: Range;
  today: Day;
  series: ChartSeries[];
  /** Several series are drawn as percent change, and one in money. */
  isComparison: boolean;
}

/** The first day on which every series with any value has one, else on which the first has. */
function findStartIndex(valueLists: DailyValues[]): number {
  const valuedLists = valueLists.filter((values) => values.some(Boolean));
  const [firstList = []] = valuedLists;
  const commonIndex = firstList.findIndex((_, index) =>
    valuedLists.every((values) => values[index]),
  );
  return commonIndex === -1 ? firstList.findIndex(Boolean) : commonIndex;
}

export function buildChartModel(year: ChartYear, activeKeys: string[], range: Range): ChartModel {
  const days = sliceRange(year.days, range);
  const chosen = year.series
    .filter(({ key }) => activeKeys.includes(key))
    .map((series) => {
      const seriesYear = series.getYear();
      return {
        ...series,
        ...seriesYear,
        values: sliceRange(seriesYear.values, range),
        summary: seriesYear.summaries.find((summary) => summary.range === range),
      };
    });
  const isComparison = chosen.length > 1;
  const index = findStartIndex(chosen.map(({ values }) => values));

  /** A comparison leaves out a series that starts at zero, since it has no percentage. */
  function findStart(values: DailyValues): ChartSeries['start'] {
    const [day, value] = [days[index], values[index]];
    if (!day || !value || (isComparison && roundToCents(value) === '0.00')) return null;
    return { index, day, value };
  }

  return {
    ...year,
    range,
    days,
    today: days.at(-1) ?? '',
    lastDayWithoutRate: days.find((day) => day === year.lastDayWithoutRate) ?? null,
    isComparison,
    series: chosen.map((series) => ({ ...series, start: findStart(series.values) })),
  };
}

/** The amount on the scrubbed day, or now if `dayIndex` is `null`. */
export function getValueAt(series: ChartSeries, dayIndex: number | null): DecimalString | null {
  return (dayIndex === null ? series.current?.value : series.values[dayIndex]) ?? null;
}

/** The change up to the scrubbed day, or now. There is none before the start, or in a gap. */
export function getChangeAt(
  { start, values }: ChartSeries,
  dayIndex: number | null,
): Change | null {
  const index = dayIndex ?? values.length - 1;
  const value = values[index];
  const hasEarlierValue = start && start.index < values.length - 1 && start.index <= index;
  return value && hasEarlierValue ? computeChange(start.value, value) : null;
}

import { toDay } from '@troyline/domain/days';
import { formatMoney } from '@troyline/domain/format';
import type { RangeSummary } from '@troyline/domain/history';
import { YEAR_RANGE, type Range } from '@troyline/domain/ranges';
import upperFirst from 'lodash/upperFirst';
import { formatDay, formatRecentDay } from '../dates';
import { formatChangeLabel } from '../describeChange';
import { getReading, type ChartModel, type ChartSeries } from './chartModel';

function describeRange(range: Range): string {
  return range === YEAR_RANGE ? 'a year' : `${range} days`;
}

/** The day that the headline's change is measured from. A value older than the chart is dated. */
export function describePeriod(model: ChartModel, series: ChartSeries): string {
  const { start, current, values, kind } = series;
  const parts = kind === 'metal' ? ['per troy oz'] : [];
  if (start) parts.push(`change since ${formatRecentDay(start.day, model.today)}`);
  if (current?.quotedAt && values.at(-1) === null) {
    parts.push(`last quoted ${formatRecentDay(toDay(current.quotedAt), model.today)}`);
  }
  return upperFirst(parts.join(' · '));
}

function formatReadingLabel(
  model: ChartModel,
  series: ChartSeries,
  dayIndex: number | null,
): string {
  const { value, change } = getReading(series, dayIndex);
  if (value === null) return `${series.label}: no price`;
  const amount = formatMoney(value, model.currency);
  return `${series.label}: ${amount}${change ? `, ${formatChangeLabel(change)}` : ''}`;
}

/** What a screen reader says of the whole chart. */
export function formatChartLabel(model: ChartModel): string {
  const sentences = model.series.map((series) => {
    const reading = formatReadingLabel(model, series, null);
    if (!series.summary) return `${reading}.`;
    const [high, low] = [series.summary.high, series.summary.low].map(
      ({ value, day }) => `${formatMoney(value, model.currency)} on ${formatDay(day, 'long')}`,
    );
    return `${reading}. High ${high}, low ${low}.`;
  });
  return [`Price chart over ${describeRange(model.range)}.`, ...sentences].join(' ');
}

/** What a screen reader says after stepping to a day. */
export function formatDayLabel(model: ChartModel, dayIndex: number): string {
  const day = formatDay(model.days[dayIndex] ?? model.today, 'full');
  return [day, ...model.series.map((series) => formatReadingLabel(model, series, dayIndex))].join(
    '. ',
  );
}

/** Names the days themselves if the values do not span the whole range. */
export function describeSpan(model: ChartModel, { first, last }: RangeSummary): string {
  const { days, today, range } = model;
  if (first.day === days[0] && last.day === today) return `in ${describeRange(range)}`;
  return `from ${formatRecentDay(first.day, today)} to ${formatRecentDay(last.day, today)}`;
}

import { countDaysBetween, toDay, type Day } from '@troyline/domain/days';
import { formatMoney } from '@troyline/domain/format';
import type { RangeSummary } from '@troyline/domain/history';
import { formatDay, formatRecentDay } from '../dates';
import { formatChangeLabel } from '../describeChange';
import { describeRange } from '../describePeriod';
import { getChangeAt, getValueAt, type ChartModel, type ChartSeries } from './chartModel';

/** Today's UTC date may still be in the viewer's future, so today's point has no date. */
export function formatPointDay(
  { today, isCurrent }: ChartModel,
  day: Day,
  format: 'recent' | 'short' | 'full',
): string {
  if (isCurrent && day === today) return 'Now';
  return format === 'recent' ? formatRecentDay(day, today) : formatDay(day, format);
}

/** The day that the headline's change is measured from. A value that has no change is dated. */
export function describeHeadline(
  model: ChartModel,
  series: ChartSeries,
  dayIndex: number | null,
): string {
  const { start, current, values, kind } = series;
  const parts = [];
  if (start && getChangeAt(series, dayIndex)) {
    parts.push(`since ${formatRecentDay(start.day, model.today)}`);
  } else if (dayIndex === null && current?.quotedAt && values.at(-1) === null) {
    parts.push(`Stale: last fully quoted ${formatRecentDay(toDay(current.quotedAt), model.today)}`);
  }
  if (kind === 'metal') parts.push('per troy oz');
  return parts.join(' · ');
}

function formatReadingLabel(
  model: ChartModel,
  series: ChartSeries,
  dayIndex: number | null,
): string {
  const value = getValueAt(series, dayIndex);
  if (value === null) return `${series.label}: no price`;
  const change = getChangeAt(series, dayIndex);
  const amount = formatMoney(value, model.currency);
  return `${series.label}: ${amount}${change ? `, ${formatChangeLabel(change)}` : ''}`;
}

/** What a screen reader says of the whole chart. */
export function formatChartLabel(model: ChartModel): string {
  const sentences = model.series.map((series) => {
    const reading = formatReadingLabel(model, series, null);
    if (!series.summary) return `${reading}.`;
    const [high, low] = [series.summary.high, series.summary.low].map(
      ({ value, day }) =>
        `${formatMoney(value, model.currency)}, ${formatPointDay(model, day, 'recent')}`,
    );
    return `${reading}. High ${high}. Low ${low}.`;
  });
  return [`Price chart over ${describeRange(model.range)}.`, ...sentences].join(' ');
}

/** What a screen reader says after stepping to a day. */
export function formatDayLabel(model: ChartModel, dayIndex: number): string {
  const day = formatPointDay(model, model.days[dayIndex] ?? model.today, 'full');
  return [day, ...model.series.map((series) => formatReadingLabel(model, series, dayIndex))].join(
    '. ',
  );
}

export function coversWholeRange({ first, last, range }: RangeSummary): boolean {
  return countDaysBetween(first.day, last.day) === range;
}

/** The days that a summary really covers. */
export function describeSpan({ today }: ChartModel, summary: RangeSummary): string {
  if (coversWholeRange(summary)) return `in ${describeRange(summary.range)}`;
  const firstDay = formatRecentDay(summary.first.day, today);
  if (summary.last.day === today) return `since ${firstDay}`;
  return `from ${firstDay} to ${formatRecentDay(summary.last.day, today)}`;
}

/** Why a series of a comparison has no line. */
export function describeOmission(model: ChartModel, { label, summary }: ChartSeries): string {
  if (!summary) return `${label} is left out: it has no prices for these days.`;
  const startDay = model.series.find(({ start }) => start)?.start?.day ?? summary.first.day;
  return `${label} is left out: it had no value on ${formatRecentDay(startDay, model.today)} to measure a change from.`;
}

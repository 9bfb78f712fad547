import type { Day } from '@troyline/domain/days';
import { formatDay } from '../dates';
import { FONT_SIZES, estimateTextWidth } from '../theme';

export interface DateTick {
  /** The centre of the label. */
  x: number;
  label: string;
}

/** How far the first label may reach past the left of the plot. */
export const DATE_LABEL_OVERHANG = 8;

const LABEL_GAP = 12;
const MAX_DAYS_LABELLED_BY_DAY = 45;
const SHORTEST_MONTH_DAYS = 28;
const DAY_STRIDES = [1, 2, 3, 7, 10, 14];
const MONTH_STRIDES = [1, 2, 3, 4, 6];

const getLabelWidth = (label: string) => estimateTextWidth(label, FONT_SIZES.caption);

function chooseStride(strides: number[], unitWidth: number, widestLabel: string): number {
  const requiredWidth = getLabelWidth(widestLabel) + LABEL_GAP;
  return strides.find((stride) => stride * unitWidth >= requiredWidth) ?? Infinity;
}

function listDayTicks(days: Day[], dayWidth: number): DateTick[] {
  const stride = chooseStride(DAY_STRIDES, dayWidth, '28 May');
  const lastIndex = days.length - 1;
  return days.flatMap((day, index) =>
    (lastIndex - index) % stride === 0
      ? { x: index * dayWidth, label: formatDay(day, 'short') }
      : [],
  );
}

/** January is labelled with its year. */
function listMonthTicks(days: Day[], dayWidth: number): DateTick[] {
  const stride = chooseStride(MONTH_STRIDES, dayWidth * SHORTEST_MONTH_DAYS, '2000');
  const ticks: DateTick[] = [];
  for (const [index, day] of days.entries()) {
    if (!day.endsWith('-01')) continue;
    const monthIndex = new Date(day).getUTCMonth();
    if (monthIndex % stride !== 0) continue;
    ticks.push({ x: index * dayWidth, label: formatDay(day, monthIndex === 0 ? 'year' : 'month') });
  }
  return ticks;
}

/** Evenly spaced labels that never touch. `lastLabel` ends them, and reaches under the value axis. */
export function buildDateTicks(days: Day[], plotWidth: number, lastLabel: string): DateTick[] {
  const dayWidth = plotWidth / (days.length - 1);
  const listTicks = days.length <= MAX_DAYS_LABELLED_BY_DAY ? listDayTicks : listMonthTicks;
  const maxRight = plotWidth - getLabelWidth(lastLabel) / 2 - LABEL_GAP / 2;
  const fittingTicks = listTicks(days, dayWidth).filter(({ x, label }) => {
    const halfWidth = getLabelWidth(label) / 2;
    return x - halfWidth >= -DATE_LABEL_OVERHANG && x + halfWidth <= maxRight;
  });
  return [...fittingTicks, { x: plotWidth, label: lastLabel }];
}

import type { DecimalString } from '@troyline/domain/decimal';
import { formatMoney } from '@troyline/domain/format';
import sortBy from 'lodash/sortBy';
import type { ColorName } from '../theme';
import type { Watch } from '../watchlist/watches';
import type { Extent, Positions } from './paths';

/** An amount that the user has set, drawn across the chart. */
export interface Reference {
  label: string;
  amount: DecimalString;
  color: ColorName;
}

export interface ReferenceMark extends Pick<Reference, 'label' | 'color'> {
  /** `null` if the amount lies beyond the axis, and is only named at that edge. */
  lineY: number | null;
  labelY: number;
}

/** The axis takes in a reference only while the curve keeps this share of its height. */
const MIN_CURVE_SHARE = 0.4;
/** A flat curve counts as varying by this fraction of its value. */
const MIN_RELATIVE_SPAN = 0.01;
const LABEL_HEIGHT = 16;
const LABEL_GAP = 5;

/** An amount in another currency is no level line in `currency`, so it is left out. */
export function listReferences(watch: Watch | undefined, currency: string): Reference[] {
  const candidates = [
    { name: 'Target', money: watch?.target, color: 'up' },
    { name: 'Paid', money: watch?.paid, color: 'muted' },
  ] as const;
  return candidates.flatMap(({ name, money, color }) =>
    money?.currency === currency
      ? { label: `${name} ${formatMoney(money.amount, currency)}`, amount: money.amount, color }
      : [],
  );
}

export function extendToReferences(curveExtent: Extent, references: Reference[]): Extent {
  const [curveMin, curveMax] = curveExtent;
  const maxSpan = Math.max(curveMax - curveMin, curveMax * MIN_RELATIVE_SPAN) / MIN_CURVE_SHARE;
  let [min, max] = curveExtent;
  for (const { amount } of references) {
    const [nextMin, nextMax] = [Math.min(min, Number(amount)), Math.max(max, Number(amount))];
    if (nextMax - nextMin <= maxSpan) [min, max] = [nextMin, nextMax];
  }
  return [min, max];
}

/** Above the line, unless fewer of the curve's points cross the label below it. */
function chooseLabelY(lineY: number, curveYs: Positions): number {
  const countCrossings = (labelY: number) =>
    curveYs.filter((y) => y !== null && y > labelY - LABEL_HEIGHT && y < labelY + LABEL_GAP).length;
  const [aboveY, belowY] = [lineY - LABEL_GAP, lineY + LABEL_HEIGHT];
  return countCrossings(belowY) < countCrossings(aboveY) ? belowY : aboveY;
}

/** The labels stand at the left, inside the plot and clear of each other. */
export function placeReferences(
  references: Reference[],
  curveYs: Positions,
  getY: (position: number) => number,
  plot: { top: number; bottom: number },
): ReferenceMark[] {
  const leftCurveYs = curveYs.slice(0, curveYs.length / 2);
  let minLabelY = plot.top - LABEL_GAP;
  const highestFirst = sortBy(references, ({ amount }) => -Number(amount));
  return highestFirst.map(({ label, amount, color }, index) => {
    const y = getY(Number(amount));
    const maxLabelY = plot.bottom - (references.length - 1 - index) * LABEL_HEIGHT;
    const labelY = Math.min(Math.max(chooseLabelY(y, leftCurveYs), minLabelY), maxLabelY);
    minLabelY = labelY + LABEL_HEIGHT + LABEL_GAP;
    if (y < plot.top) return { label: `↑ ${label}`, color, lineY: null, labelY };
    if (y > plot.bottom) return { label: `↓ ${label}`, color, lineY: null, labelY };
    return { label, color, lineY: y, labelY };
  });
}

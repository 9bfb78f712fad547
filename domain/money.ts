import { Decimal, type DecimalString } from './decimal';
import { floorToCents, toAmount, type ExactAmount } from './exact';

type Direction = 'up' | 'down' | 'flat';

export interface Change {
  amount: DecimalString;
  /** `null` when the start is zero. */
  percent: DecimalString | null;
  direction: Direction;
}

/** Rounds toward minus infinity, so a displayed value is never more than the real one. */
export function roundToCents(amount: DecimalString): DecimalString {
  // Most amounts only need cutting, and a chart formats dozens on every frame of a scrub.
  const truncated = /^\d+\.\d\d/.exec(amount);
  return truncated?.[0] ?? new Decimal(amount).toFixed(2, Decimal.ROUND_FLOOR);
}

function computePercent(part: Decimal, whole: Decimal): DecimalString {
  return part.times(100).dividedBy(whole).toDecimalPlaces(2, Decimal.ROUND_HALF_UP).toFixed(2);
}

function getDirection(difference: Decimal): Direction {
  if (difference.isZero()) return 'flat';
  return difference.isPositive() ? 'up' : 'down';
}

/** A change is the difference of the two displayed amounts, so a reader can check it. */
export function computeChange(from: DecimalString, to: DecimalString): Change {
  const start = new Decimal(roundToCents(from));
  const difference = new Decimal(roundToCents(to)).minus(start);
  return {
    amount: difference.toFixed(2),
    percent: start.isZero() ? null : computePercent(difference, start),
    direction: getDirection(difference),
  };
}

/** One line of a column. Lines between consecutive running totals add up to the cent. */
export function computeLine(totalBefore: ExactAmount, totalAfter: ExactAmount): DecimalString {
  // The difference is in whole cents, so the last two of its four decimals are zeros.
  return toAmount(floorToCents(totalAfter) - floorToCents(totalBefore)).slice(0, -2);
}

/** Where `value` stands from `low` (0) to `high` (100); `null` if they are displayed alike. */
export function computePositionPct(
  value: DecimalString,
  low: DecimalString,
  high: DecimalString,
): DecimalString | null {
  const span = new Decimal(computeChange(low, high).amount);
  return span.isZero() ? null : computePercent(new Decimal(computeChange(low, value).amount), span);
}

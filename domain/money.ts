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

const toCents = (amount: DecimalString) => BigInt(roundToCents(amount).replace('.', ''));
const getMagnitude = (value: bigint) => (value < 0n ? -value : value);

function formatHundredths(hundredths: bigint): DecimalString {
  const digits = getMagnitude(hundredths).toString().padStart(3, '0');
  return `${hundredths < 0n ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** Rounds half away from zero. Returns `null` if `whole` is zero. */
function computePercent(part: bigint, whole: bigint): DecimalString | null {
  if (whole === 0n) return null;
  const doubledHundredths = (part * 20_000n) / whole;
  return formatHundredths((doubledHundredths + (doubledHundredths < 0n ? -1n : 1n)) / 2n);
}

function getDirection(difference: bigint): Direction {
  if (difference === 0n) return 'flat';
  return difference > 0n ? 'up' : 'down';
}

/** A change is the difference of the two displayed amounts, so a reader can check it. */
export function computeChange(from: DecimalString, to: DecimalString): Change {
  const start = toCents(from);
  const difference = toCents(to) - start;
  return {
    amount: formatHundredths(difference),
    percent: computePercent(difference, start),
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
  return computePercent(toCents(value) - toCents(low), toCents(high) - toCents(low));
}

import { Decimal, type DecimalString } from './decimal';

/** A metal price outside these bounds is in another unit. */
export const MIN_USD_PER_OZ = '1';
export const MAX_USD_PER_OZ = '100000';

/**
 * More than double or under half. The metals' largest daily step in 30 years is 32%, so a jump
 * almost always means a changed unit or a typing error.
 */
export function isPriceJump(previous: DecimalString, next: DecimalString): boolean {
  return Decimal.mul(previous, 2).lessThan(next) || Decimal.mul(next, 2).lessThan(previous);
}

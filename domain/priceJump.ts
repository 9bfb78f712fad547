import { Decimal, type DecimalString } from './decimal';

/**
 * More than double or under half. The metals' largest daily step in 30 years is 32%, so a jump
 * almost always means a changed unit or a typing error.
 */
export function isPriceJump(previous: DecimalString, next: DecimalString): boolean {
  return Decimal.mul(previous, 2).lessThan(next) || Decimal.mul(next, 2).lessThan(previous);
}

import { MS_PER_DAY, type Timestamp } from './days';
import type { DecimalString } from './decimal';

/** Prices that are further apart than this are not compared. */
const JUMP_WINDOW_DAYS = 365;

const MIN_JUMP_FACTOR = 2;

/** A metal's USD price per ounce, or a currency's units per USD. */
export interface TimedPrice {
  value: DecimalString;
  pricedAt: Timestamp;
}

/**
 * Whether two prices of one series, in either order, differ by more than a factor of 1 + √days, or
 * of 2 if that is larger. The metals' largest daily step in 30 years is 32%, so a jump almost always
 * means a changed unit or a typing error. At a year the factor is 20, below the 31 of gram to ounce.
 */
export function isPriceJump(first: TimedPrice, second: TimedPrice): boolean {
  const dayCount = Math.abs(Date.parse(first.pricedAt) - Date.parse(second.pricedAt)) / MS_PER_DAY;
  if (dayCount > JUMP_WINDOW_DAYS) return false;
  const maxFactor = Math.max(MIN_JUMP_FACTOR, 1 + Math.sqrt(dayCount));
  const values = [Number(first.value), Number(second.value)];
  return Math.max(...values) > Math.min(...values) * maxFactor;
}

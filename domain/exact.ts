/**
 * Fixed-point arithmetic for valuing metal. An `ExactAmount` keeps the factor 31.1035 (grams per
 * troy ounce) in its denominator, so sums and differences are exact and the only division happens
 * in `toAmount`.
 */
import type { DecimalString } from './decimal';

/** Money in units of 1 / (31.1035 × 10^50). Amounts in one currency add with the `+` operator. */
export type ExactAmount = bigint;

export const GRAMS_PER_TROY_OUNCE = '31.1035';
export const RATE_DECIMALS = 12;
export const PRICE_DECIMALS = 8;
const GRAM_DECIMALS = 30;
const AMOUNT_DECIMALS = 4;
const PERCENT_DECIMALS = 6;

const powersOfTen: bigint[] = [];

function getPowerOfTen(exponent: number): bigint {
  return (powersOfTen[exponent] ??= BigInt(`1${'0'.repeat(exponent)}`));
}

/** Digits past `decimals` are truncated. */
function toScaledInteger(value: DecimalString, decimals: number): bigint {
  const pointIndex = value.indexOf('.');
  if (pointIndex === -1) return BigInt(value) * getPowerOfTen(decimals);
  const fraction = value.slice(pointIndex + 1, pointIndex + 1 + decimals);
  return BigInt(value.slice(0, pointIndex) + fraction) * getPowerOfTen(decimals - fraction.length);
}

export const scaleGrams = (grams: DecimalString) => toScaledInteger(grams, GRAM_DECIMALS);
export const scalePrice = (usdPerOz: DecimalString) => toScaledInteger(usdPerOz, PRICE_DECIMALS);
export const scaleRate = (perUsd: DecimalString) => toScaledInteger(perUsd, RATE_DECIMALS);

const OUNCE_DECIMALS = 4;
const SCALED_OUNCE = toScaledInteger(GRAMS_PER_TROY_OUNCE, OUNCE_DECIMALS);

/** Returns `usd` in the same unit as a product of scaled grams and a scaled price. */
export function scaleCost(usd: DecimalString): bigint {
  return toScaledInteger(usd, GRAM_DECIMALS + PRICE_DECIMALS - OUNCE_DECIMALS) * SCALED_OUNCE;
}

const SMALLEST_AMOUNT: ExactAmount =
  (scaleCost('1') * scaleRate('1')) / toScaledInteger('1', AMOUNT_DECIMALS);

/** Rounds toward minus infinity, to the four decimals that the API carries. */
export function toAmount(exact: ExactAmount): DecimalString {
  const isNegative = exact < 0n;
  const magnitude = (isNegative ? SMALLEST_AMOUNT - 1n - exact : exact) / SMALLEST_AMOUNT;
  const digits = magnitude.toString().padStart(AMOUNT_DECIMALS + 1, '0');
  const sign = isNegative ? '-' : '';
  return `${sign}${digits.slice(0, -AMOUNT_DECIMALS)}.${digits.slice(-AMOUNT_DECIMALS)}`;
}

const CENT: ExactAmount = 100n * SMALLEST_AMOUNT;

/** Rounds toward minus infinity. */
export function floorToCents(exact: ExactAmount): ExactAmount {
  const remainder = exact % CENT;
  return exact - (remainder < 0n ? remainder + CENT : remainder);
}

export function toOptionalAmount(exact: ExactAmount | null): DecimalString | null {
  return exact === null ? null : toAmount(exact);
}

export const HUNDRED_PERCENT = toScaledInteger('100', PERCENT_DECIMALS);

/** What is left of `HUNDRED_PERCENT` after a buyer's discount or a price list's markdown. */
export function scaleRemainder(discountPct: DecimalString): bigint {
  return HUNDRED_PERCENT - toScaledInteger(discountPct, PERCENT_DECIMALS);
}

export function applyDiscount(exact: ExactAmount, discountPct: DecimalString): ExactAmount {
  return (exact * scaleRemainder(discountPct)) / HUNDRED_PERCENT;
}

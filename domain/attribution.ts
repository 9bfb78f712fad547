import type { DecimalString } from './decimal';
import type { ExactAmount } from './exact';
import type { Metal } from './metals';
import { computeLine } from './money';
import type { ScaledPrices } from './value';

/** "What moved it". `floor` is the part of the metals' change that the limit at zero absorbed. */
export type Attribution = Record<Metal | 'floor' | 'exchangeRate', DecimalString>;

type ValueFunction = (prices: ScaledPrices) => ExactAmount | null;

function requireValue(compute: ValueFunction, prices: ScaledPrices): ExactAmount {
  const value = compute(prices);
  if (value === null) throw new Error('attributeChange: first or last lacks a required price');
  return value;
}

/**
 * Splits the change in value between two days by moving one input at a time from its first to its
 * last value: each metal's price at the first day's rate, then the rate. There must be a value on
 * both days.
 */
export function attributeChange(
  { computeValue, computeUnclamped }: Record<'computeValue' | 'computeUnclamped', ValueFunction>,
  first: ScaledPrices,
  last: ScaledPrices,
): Attribution {
  const { perUsd } = first;
  const start = requireValue(computeValue, first);
  const startOffset = start - requireValue(computeUnclamped, first);
  const computeRunningTotal = (usdPerOz: ScaledPrices['usdPerOz']) =>
    startOffset + requireValue(computeUnclamped, { usdPerOz, perUsd });

  const afterPt = computeRunningTotal({ ...first.usdPerOz, Pt: last.usdPerOz.Pt });
  const afterPd = computeRunningTotal({ ...last.usdPerOz, Rh: first.usdPerOz.Rh });
  const afterRh = computeRunningTotal(last.usdPerOz);
  const afterFloor = requireValue(computeValue, { usdPerOz: last.usdPerOz, perUsd });
  const end = requireValue(computeValue, last);

  return {
    Pt: computeLine(start, afterPt),
    Pd: computeLine(afterPt, afterPd),
    Rh: computeLine(afterPd, afterRh),
    floor: computeLine(afterRh, afterFloor),
    exchangeRate: computeLine(afterFloor, end),
  };
}

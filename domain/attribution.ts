import type { DecimalString } from './decimal';
import type { Metal } from './metals';
import { computeLine } from './money';
import { clampToZero, computeUnclampedValue, type Payable, type ScaledPrices } from './value';

/** "What moved it". `floor` is the part of the metals' change that the limit at zero absorbed. */
export type Attribution = Record<Metal | 'floor' | 'exchangeRate', DecimalString>;

/**
 * Splits the change in value between two days by moving one input at a time from its first to its
 * last value: each metal's price at the first day's rate, then the rate. `payable` must have a
 * value on both days.
 */
export function attributeChange(
  payable: Payable,
  first: ScaledPrices,
  last: ScaledPrices,
): Attribution {
  function computeValueAt(usdPerOz: ScaledPrices['usdPerOz'], perUsd = first.perUsd) {
    const value = computeUnclampedValue(payable, { usdPerOz, perUsd });
    if (value === null) throw new Error('attributeChange: first or last lacks a required price');
    return value;
  }

  const unclampedStart = computeValueAt(first.usdPerOz);
  const start = clampToZero(unclampedStart);
  const startOffset = start - unclampedStart;
  const afterPt = startOffset + computeValueAt({ ...first.usdPerOz, Pt: last.usdPerOz.Pt });
  const afterPd = startOffset + computeValueAt({ ...last.usdPerOz, Rh: first.usdPerOz.Rh });
  const afterRh = startOffset + computeValueAt(last.usdPerOz);
  const afterFloor = clampToZero(computeValueAt(last.usdPerOz));
  const end = clampToZero(computeValueAt(last.usdPerOz, last.perUsd));

  return {
    Pt: computeLine(start, afterPt),
    Pd: computeLine(afterPt, afterPd),
    Rh: computeLine(afterPd, afterRh),
    floor: computeLine(afterRh, afterFloor),
    exchangeRate: computeLine(afterFloor, end),
  };
}

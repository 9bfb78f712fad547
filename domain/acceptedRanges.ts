/**
 * The range of each input of the value formula, for imports, the feed and the app's forms. A value
 * outside its range is in another unit, or mistyped.
 */
import type { DecimalString } from './decimal';
import { PRICE_DECIMALS, RATE_DECIMALS } from './exact';
import type { Deductions } from './value';

/** `min` and `max` are inclusive. A value is rounded to `decimals` decimal places. */
export interface AcceptedRange {
  min: DecimalString;
  max: DecimalString;
  decimals: number;
}

export const WEIGHT_KG_RANGE: AcceptedRange = { min: '0.01', max: '100', decimals: 12 };
export const CONTENT_GPT_RANGE: AcceptedRange = { min: '0', max: '100000', decimals: 8 };
export const USD_PER_OZ_RANGE: AcceptedRange = {
  min: '1',
  max: '100000',
  decimals: PRICE_DECIMALS,
};
export const PER_USD_RANGE: AcceptedRange = {
  min: '0.001',
  max: '100000000',
  decimals: RATE_DECIMALS,
};

const RECOVERY_RANGE: AcceptedRange = { min: '0', max: '1', decimals: 6 };

export const DEDUCTION_RANGES: Record<keyof Deductions, AcceptedRange> = {
  recoveryPt: RECOVERY_RANGE,
  recoveryPd: RECOVERY_RANGE,
  recoveryRh: RECOVERY_RANGE,
  moisturePct: { min: '0', max: '50', decimals: 6 },
  recyclingCostPerKg: { min: '0', max: '1000', decimals: 6 },
  logisticsPerUnit: { min: '0', max: '100000', decimals: 6 },
};

import { toValueAmounts, type ValueAmounts } from './catalogValue';
import { Decimal, type DecimalString } from './decimal';
import { scaleCost, toAmount, toOptionalAmount } from './exact';
import { mapMetals, type Metal } from './metals';
import { computeLine } from './money';
import {
  CONTENT_FIELDS,
  RECOVERY_FIELDS,
  clampToZero,
  computeGrams,
  computeNetValue,
  computePayable,
  computeUnclampedValue,
  createOuncePayable,
  type Assay,
  type Deductions,
  type ScaledPrices,
} from './value';

export interface MetalRow {
  contentGpt: DecimalString;
  grams: DecimalString;
  perOz: DecimalString | null;
  refiningLossPct: DecimalString;
}

type DeductionLine = 'refining' | 'moisture' | 'recycling' | 'logistics';

export interface CalculationTable extends ValueAmounts {
  metals: Record<Metal, MetalRow>;
  /** Adds up to the displayed `net`. `floor` brings a negative total back to zero. */
  lines: Record<Metal | DeductionLine | 'floor', DecimalString>;
  gross: DecimalString;
  monolithWeightKg: DecimalString;
  moisturePct: DecimalString;
  /** In the table's currency. */
  recyclingPerKg: DecimalString;
}

const NO_DEDUCTIONS: Deductions = {
  recoveryPt: '1',
  recoveryPd: '1',
  recoveryRh: '1',
  moisturePct: '0',
  recyclingCostPerKg: '0',
  logisticsPerUnit: '0',
};

/** Each running total is the value formula with the later metals and deductions left out. */
export function buildCalculationTable(
  assay: Assay,
  deductions: Deductions,
  prices: ScaledPrices,
): CalculationTable | null {
  const afterLogistics = computeUnclampedValue(computePayable(assay, deductions), prices);
  if (afterLogistics === null || prices.perUsd === null) return null;

  // A subtotal needs no price that the full value did not need, so it is never null.
  const computeSubtotal = (partialAssay: Assay, partialDeductions: Deductions) =>
    computeUnclampedValue(computePayable(partialAssay, partialDeductions), prices) ?? 0n;

  const withoutLogistics = { ...deductions, logisticsPerUnit: '0' };
  const withoutCosts = { ...withoutLogistics, recyclingCostPerKg: '0' };
  const afterPt = computeSubtotal({ ...assay, pdGpt: '0', rhGpt: '0' }, NO_DEDUCTIONS);
  const afterPd = computeSubtotal({ ...assay, rhGpt: '0' }, NO_DEDUCTIONS);
  const gross = computeSubtotal(assay, NO_DEDUCTIONS);
  const afterRefining = computeSubtotal(assay, { ...withoutCosts, moisturePct: '0' });
  const afterMoisture = computeSubtotal(assay, withoutCosts);
  const afterRecycling = computeSubtotal(assay, withoutLogistics);

  return {
    ...toValueAmounts(afterLogistics),
    gross: toAmount(gross),
    monolithWeightKg: assay.monolithWeightKg,
    moisturePct: deductions.moisturePct,
    recyclingPerKg: toAmount(scaleCost(deductions.recyclingCostPerKg) * prices.perUsd),
    metals: mapMetals((metal) => ({
      contentGpt: assay[CONTENT_FIELDS[metal]],
      grams: computeGrams(assay, metal).toFixed(),
      perOz: toOptionalAmount(computeNetValue(createOuncePayable(metal), prices)),
      refiningLossPct: Decimal.sub(1, deductions[RECOVERY_FIELDS[metal]]).times(100).toFixed(),
    })),
    lines: {
      Pt: computeLine(0n, afterPt),
      Pd: computeLine(afterPt, afterPd),
      Rh: computeLine(afterPd, gross),
      refining: computeLine(gross, afterRefining),
      moisture: computeLine(afterRefining, afterMoisture),
      recycling: computeLine(afterMoisture, afterRecycling),
      logistics: computeLine(afterRecycling, afterLogistics),
      floor: computeLine(afterLogistics, clampToZero(afterLogistics)),
    },
  };
}

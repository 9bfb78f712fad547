/** The value formula. Every screen, route, page and job values metal through this module. */
import { Decimal, type DecimalString } from './decimal';
import { GRAMS_PER_TROY_OUNCE, scaleCost, scaleGrams, type ExactAmount } from './exact';
import { memoizeByIdentity } from './memoize';
import { METALS, mapMetals, type Metal } from './metals';

export interface Assay {
  monolithWeightKg: DecimalString;
  ptGpt: DecimalString;
  pdGpt: DecimalString;
  rhGpt: DecimalString;
}

export const ASSAY_FIELDS = ['monolithWeightKg', 'ptGpt', 'pdGpt', 'rhGpt'] as const;

export interface Deductions {
  recoveryPt: DecimalString;
  recoveryPd: DecimalString;
  recoveryRh: DecimalString;
  moisturePct: DecimalString;
  recyclingCostPerKg: DecimalString;
  logisticsPerUnit: DecimalString;
}

/** The part of a value that does not depend on the day, in the scaled integers of `exact.ts`. */
export interface Payable {
  /** Only the metals that the unit contains. */
  metals: { metal: Metal; grams: bigint }[];
  cost: bigint;
}

/** One day's prices in the scaled integers of `exact.ts`; `null` where the day has none. */
export interface ScaledPrices {
  usdPerOz: Record<Metal, bigint | null>;
  perUsd: bigint | null;
}

export const CONTENT_FIELDS = { Pt: 'ptGpt', Pd: 'pdGpt', Rh: 'rhGpt' } as const;
export const RECOVERY_FIELDS = { Pt: 'recoveryPt', Pd: 'recoveryPd', Rh: 'recoveryRh' } as const;

const TONNES_PER_KG = new Decimal('0.001');
const ONE_PERCENT = new Decimal('0.01');

const toTonnes = (weightKg: Decimal | DecimalString) => TONNES_PER_KG.times(weightKg);

export function computeGrams(assay: Assay, metal: Metal): Decimal {
  return toTonnes(assay.monolithWeightKg).times(assay[CONTENT_FIELDS[metal]]);
}

/** Every catalyst of a page or a list is valued with the same deductions. */
export const parseDeductions = memoizeByIdentity((deductions: Deductions) => {
  const dryFraction = Decimal.sub(100, deductions.moisturePct).times(ONE_PERCENT);
  return {
    payableFractions: mapMetals((metal) => dryFraction.times(deductions[RECOVERY_FIELDS[metal]])),
    recyclingCostPerKg: new Decimal(deductions.recyclingCostPerKg),
    logisticsPerUnit: new Decimal(deductions.logisticsPerUnit),
  };
});

/** Step 1, once per catalyst: the grams left after refining loss and moisture, and the costs. */
export function computePayable(assay: Assay, deductions: Deductions): Payable {
  const { payableFractions, recyclingCostPerKg, logisticsPerUnit } = parseDeductions(deductions);
  const weightKg = new Decimal(assay.monolithWeightKg);
  const weightTonnes = toTonnes(weightKg);
  const metals: Payable['metals'] = [];
  for (const metal of METALS) {
    const grams = weightTonnes.times(assay[CONTENT_FIELDS[metal]]);
    if (grams.isZero()) continue;
    metals.push({ metal, grams: scaleGrams(grams.times(payableFractions[metal]).toFixed()) });
  }
  const costUsd = weightKg.times(recyclingCostPerKg).plus(logisticsPerUnit);
  return { metals, cost: scaleCost(costUsd.toFixed()) };
}

/** A metal's price is the value of one troy ounce of it. */
export function createOuncePayable(metal: Metal): Payable {
  return { metals: [{ metal, grams: scaleGrams(GRAMS_PER_TROY_OUNCE) }], cost: 0n };
}

/** Step 2, once per day. Returns `null` if the rate or a contained metal's price is missing. */
export function computeUnclampedValue(payable: Payable, prices: ScaledPrices): ExactAmount | null {
  if (prices.perUsd === null) return null;
  let netUsd = -payable.cost;
  for (const { metal, grams } of payable.metals) {
    const usdPerOz = prices.usdPerOz[metal];
    if (usdPerOz === null) return null;
    netUsd += grams * usdPerOz;
  }
  return netUsd * prices.perUsd;
}

export function clampToZero(exact: ExactAmount): ExactAmount {
  return exact < 0n ? 0n : exact;
}

/** A unit's value stops at zero before any discount, markdown or quantity. */
export function computeNetValue(payable: Payable, prices: ScaledPrices): ExactAmount | null {
  const value = computeUnclampedValue(payable, prices);
  return value === null ? null : clampToZero(value);
}

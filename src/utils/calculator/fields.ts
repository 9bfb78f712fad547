import {
  CONTENT_GPT_RANGE,
  DEDUCTION_RANGES,
  USD_PER_OZ_RANGE,
} from '@troyline/domain/acceptedRanges';
import type { PricingInputs } from '@troyline/domain/api/market';
import { Decimal } from '@troyline/domain/decimal';
import { getCurrencySign } from '@troyline/domain/format';
import { BASE_CURRENCY } from '@troyline/domain/market';
import { METAL_NAMES, mapMetals, type Metal } from '@troyline/domain/metals';
import { GPT_PER_PERCENT, KG_PER_POUND } from '@troyline/domain/units';
import {
  CONTENT_FIELDS,
  RECOVERY_FIELDS,
  type Assay,
  type Deductions,
} from '@troyline/domain/value';
import type { FieldDefinition, Unit } from './numberField';
import type { CalculatorUnits } from './settings';

/** A metal names the field of its price. */
export type FieldName = keyof Assay | Metal | keyof Deductions;

/** Only the fields that the user has typed in. The others follow the catalog and the market. */
export type FieldTexts = Partial<Record<FieldName, string>>;

/** Above the catalog's limit for one unit, because a dealer also values a lot of loose monolith. */
const MAX_WEIGHT_KG = '100000';

/** Enough that rounding an inverse exchange rate up never adds a cent. */
const INVERSE_RATE_DECIMALS = 30;

const PERCENT: Unit = { symbol: '%', factor: '1', magnitude: 'percent' };
const FRACTION_PERCENT: Unit = { ...PERCENT, factor: '0.01' };
const USD_PER_OZ: Unit = { symbol: 'US$/oz', factor: '1', magnitude: 'large', prefillDecimals: 2 };
const SELECTABLE_UNITS = {
  kg: { symbol: 'kg', factor: '1', magnitude: 'small' },
  lb: { symbol: 'lb', factor: KG_PER_POUND, magnitude: 'small', prefillDecimals: 3 },
  'g/t': { symbol: 'g/t', factor: '1', magnitude: 'large' },
  '%': { ...PERCENT, factor: GPT_PER_PERCENT },
} satisfies Record<string, Unit>;

function findRecoveryError(recoveryPct: Decimal): string | undefined {
  const isFraction = recoveryPct.gt(0) && recoveryPct.lt(1);
  return isFraction ? 'must be a percentage, like 95' : undefined;
}

/** `units.costCurrency` is US dollars or `prices.currency`. */
export function defineFields(
  units: CalculatorUnits,
  catalogAssay: Assay | undefined,
  { prices, deductions }: PricingInputs,
): Record<FieldName, FieldDefinition> {
  const costSign = getCurrencySign(units.costCurrency);
  const costPerUsd = units.costCurrency === BASE_CURRENCY ? '1' : prices.perUsd;
  const costUnit: Unit = {
    symbol: costSign,
    // Amounts are displayed rounded down, so a factor rounded down would show 100 as 99.99.
    factor: Decimal.div(1, costPerUsd).toFixed(INVERSE_RATE_DECIMALS, Decimal.ROUND_UP),
    magnitude: 'large',
    prefillDecimals: 2,
  };

  const defineContent = (metal: Metal) => ({
    label: METAL_NAMES[metal],
    unit: SELECTABLE_UNITS[units.contentUnit],
    max: CONTENT_GPT_RANGE.max,
    prefill: catalogAssay?.[CONTENT_FIELDS[metal]],
  });
  const definePrice = (metal: Metal) => ({
    label: `${METAL_NAMES[metal]} price`,
    unit: USD_PER_OZ,
    max: USD_PER_OZ_RANGE.max,
    prefill: prices.quotes[metal]?.usdPerOz,
  });
  const defineDeduction = (name: keyof Deductions, label: string, unit: Unit) => ({
    label,
    unit,
    max: DEDUCTION_RANGES[name].max,
    prefill: deductions[name],
  });
  const defineRecovery = (metal: Metal) => ({
    ...defineDeduction(RECOVERY_FIELDS[metal], `${METAL_NAMES[metal]} recovery`, FRACTION_PERCENT),
    findError: findRecoveryError,
  });

  return {
    monolithWeightKg: {
      label: 'Weight',
      unit: SELECTABLE_UNITS[units.weightUnit],
      max: MAX_WEIGHT_KG,
      prefill: catalogAssay?.monolithWeightKg,
    },
    ptGpt: defineContent('Pt'),
    pdGpt: defineContent('Pd'),
    rhGpt: defineContent('Rh'),
    ...mapMetals(definePrice),
    recoveryPt: defineRecovery('Pt'),
    recoveryPd: defineRecovery('Pd'),
    recoveryRh: defineRecovery('Rh'),
    moisturePct: defineDeduction('moisturePct', 'Moisture', PERCENT),
    recyclingCostPerKg: defineDeduction('recyclingCostPerKg', 'Recycling', {
      ...costUnit,
      symbol: `${costSign}/kg`,
    }),
    logisticsPerUnit: defineDeduction('logisticsPerUnit', 'Logistics', costUnit),
  };
}

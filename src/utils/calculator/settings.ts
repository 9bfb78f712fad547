import { BASE_CURRENCY } from '@troyline/domain/market';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import { z } from 'zod';

export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export const CONTENT_UNITS = ['g/t', '%'] as const;

export const COST_FIELDS = ['recyclingCostPerKg', 'logisticsPerUnit'] as const;
export const PERCENTAGE_FIELDS = ['recoveryPt', 'recoveryPd', 'recoveryRh', 'moisturePct'] as const;
export const DEDUCTION_FIELDS = [...PERCENTAGE_FIELDS, ...COST_FIELDS] as const;

/** What the phone remembers from one calculation to the next. */
export const calculatorSettingsSchema = z.object({
  weightUnit: z.enum(WEIGHT_UNITS),
  contentUnit: z.enum(CONTENT_UNITS),
  costCurrency: z.string(),
  deductionTexts: z.partialRecord(z.enum(DEDUCTION_FIELDS), z.string()),
});

export type CalculatorSettings = z.infer<typeof calculatorSettingsSchema>;
export type CalculatorUnits = Omit<CalculatorSettings, 'deductionTexts'>;

export const DEFAULT_CALCULATOR_SETTINGS: CalculatorSettings = {
  weightUnit: 'kg',
  contentUnit: 'g/t',
  costCurrency: BASE_CURRENCY,
  deductionTexts: {},
};

function areCostsShown({ costCurrency }: CalculatorSettings, viewerCurrency: string): boolean {
  return costCurrency === BASE_CURRENCY || costCurrency === viewerCurrency;
}

/** Costs typed in a currency that the viewer has since left are ignored, never relabelled. */
export function adaptSettingsToCurrency(
  settings: CalculatorSettings,
  viewerCurrency: string,
): CalculatorSettings {
  if (areCostsShown(settings, viewerCurrency)) return settings;
  const deductionTexts = omit(settings.deductionTexts, COST_FIELDS);
  return { ...settings, costCurrency: BASE_CURRENCY, deductionTexts };
}

/** Adds the ignored costs of `stored` to `edited`, unless that sets a cost or a cost currency. */
export function restoreIgnoredCosts(
  edited: CalculatorSettings,
  stored: CalculatorSettings,
  viewerCurrency: string,
): CalculatorSettings {
  const hasNewCosts =
    edited.costCurrency !== BASE_CURRENCY ||
    COST_FIELDS.some((name) => name in edited.deductionTexts);
  if (hasNewCosts || areCostsShown(stored, viewerCurrency)) return edited;
  const deductionTexts = { ...edited.deductionTexts, ...pick(stored.deductionTexts, COST_FIELDS) };
  return { ...edited, costCurrency: stored.costCurrency, deductionTexts };
}

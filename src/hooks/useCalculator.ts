import type { PricingInputs } from '@troyline/domain/api/market';
import type { Assay } from '@troyline/domain/value';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useDeviceState } from '../context/deviceState';
import { evaluateCalculator } from '../utils/calculator/evaluateCalculator';
import type { FieldName, FieldTexts } from '../utils/calculator/fields';
import {
  DEDUCTION_FIELDS,
  adaptSettingsToCurrency,
  restoreIgnoredCosts,
  type CalculatorSettings,
  type CalculatorUnits,
} from '../utils/calculator/settings';

export type CalculatorForm = ReturnType<typeof useCalculator>;

/** Units and typed deductions are stored on the phone. A typed assay or price ends with the screen. */
export function useCalculator(catalogAssay: Assay | undefined, pricingInputs: PricingInputs) {
  const { calculatorStore } = useDeviceState();
  const { currency } = pricingInputs.prices;
  const settings = adaptSettingsToCurrency(useStore(calculatorStore), currency);
  const { deductionTexts, ...units } = settings;
  const [transientTexts, setTransientTexts] = useState<FieldTexts>({});
  const texts: FieldTexts = { ...transientTexts, ...deductionTexts };

  function saveSettings(edited: CalculatorSettings): void {
    calculatorStore.setState((stored) => restoreIgnoredCosts(edited, stored, currency));
  }

  function setTexts(nextTexts: FieldTexts): void {
    setTransientTexts(omit(nextTexts, DEDUCTION_FIELDS));
    if (DEDUCTION_FIELDS.some((name) => nextTexts[name] !== texts[name])) {
      saveSettings({ ...units, deductionTexts: pick(nextTexts, DEDUCTION_FIELDS) });
    }
  }

  const evaluation = evaluateCalculator({ ...units, texts }, catalogAssay, pricingInputs);
  return {
    ...evaluation,
    units,
    hasOverride: (names: readonly FieldName[]) =>
      names.some((name) => evaluation.fields[name].isOverridden),
    setUnits: (changedUnits: Partial<CalculatorUnits>) =>
      saveSettings({ ...settings, ...changedUnits }),
    setText: (name: FieldName, text: string) => setTexts({ ...texts, [name]: text }),
    resetFields: (names: readonly FieldName[]) => setTexts(omit(texts, names)),
  };
}

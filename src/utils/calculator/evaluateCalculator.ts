import type { PricingInputs } from '@troyline/domain/api/market';
import { buildCalculationTable, type CalculationTable } from '@troyline/domain/calculationTable';
import type { Timestamp } from '@troyline/domain/days';
import { Decimal } from '@troyline/domain/decimal';
import { METALS, mapMetals, type Metal } from '@troyline/domain/metals';
import { findOldestQuoteTime, scalePrices } from '@troyline/domain/prices';
import { CONTENT_FIELDS, RECOVERY_FIELDS, type Assay } from '@troyline/domain/value';
import mapValues from 'lodash/mapValues';
import { defineFields, type FieldName, type FieldTexts } from './fields';
import { readNumberField, type NumberField } from './numberField';
import type { CalculatorUnits } from './settings';

type Fields = Record<FieldName, NumberField>;

interface Evaluation {
  fields: Fields;
  /** The oldest market quote that the value uses. */
  quotedAt: Timestamp | null;
  table: CalculationTable | null;
  /** What the user has to type or correct, while `table` is `null`. */
  prompt: string | null;
}

function findPrompt(fields: Fields, containedMetals: Metal[]): string | null {
  const invalidField = Object.values(fields).find(({ error }) => error);
  if (invalidField) return `${invalidField.label} ${invalidField.error}`;

  const hasWeight = fields.monolithWeightKg.value !== null;
  if (METALS.every((metal) => fields[CONTENT_FIELDS[metal]].value === null)) {
    return hasWeight ? 'Type the metal content' : 'Type the weight and the metal content';
  }
  const requiredFields = [
    fields.monolithWeightKg,
    ...containedMetals.flatMap((metal) => [fields[metal], fields[RECOVERY_FIELDS[metal]]]),
  ];
  const emptyField = requiredFields.find(({ value }) => value === null);
  return emptyField ? `Type the ${emptyField.label.toLowerCase()}` : null;
}

export function evaluateCalculator(
  { texts, ...units }: CalculatorUnits & { texts: FieldTexts },
  catalogAssay: Assay | undefined,
  pricingInputs: PricingInputs,
): Evaluation {
  const { prices } = pricingInputs;
  const fields = mapValues(defineFields(units, catalogAssay, pricingInputs), (definition, name) =>
    readNumberField(definition, texts[name as FieldName]),
  );
  // An empty field that `findPrompt` does not require counts as zero.
  const values = mapValues(fields, ({ value }) => value ?? '0');

  const containedMetals = METALS.filter(
    (metal) => !new Decimal(values[CONTENT_FIELDS[metal]]).isZero(),
  );
  const marketPricedMetals = containedMetals.filter((metal) => !fields[metal].isOverridden);
  const quotedAt = findOldestQuoteTime(prices, marketPricedMetals);

  const prompt = findPrompt(fields, containedMetals);
  if (prompt !== null) return { fields, quotedAt, prompt, table: null };

  const quotes = mapMetals((metal) =>
    fields[metal].value === null ? null : { usdPerOz: values[metal] },
  );
  const scaledPrices = scalePrices({ quotes, perUsd: prices.perUsd });
  // `values` has the fields of both an assay and deductions.
  return { fields, quotedAt, prompt, table: buildCalculationTable(values, values, scaledPrices) };
}

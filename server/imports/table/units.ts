import { Decimal, type DecimalString } from '@troyline/domain/decimal';
import { GRAMS_PER_TROY_OUNCE } from '@troyline/domain/exact';
import { removeAccents } from '@troyline/domain/text';
import { GPT_PER_PERCENT, KG_PER_POUND } from '@troyline/domain/units';
import { findForeignCurrency } from './currencies';

export interface Units {
  /** The accepted units, for messages. */
  description: string;
  /** Patterns of unit keys, each with the factor that converts it to the stored unit. */
  factors: [RegExp, DecimalString][];
  /** Whether a dollar sign or `USD` may accompany the unit. */
  isUsd?: boolean;
}

const KILOGRAM = /^(kgs?|kilos?|kilogram(me)?s?)$/;
const GRAM = /^(g|gr|gram(me)?s?)$/;
const POUND = /^(lbs?|pounds?)$/;
const OUNCE = /^((troy|tr?)?(oz|ounces?)|ozt)$/;
const WEIGHT_PATTERNS = [KILOGRAM, GRAM, POUND, OUNCE, /^(t|ton(ne)?s?|dwt)$/];
const PERCENT = /^(wt)?(%|pct|percent(age)?)$/;
const OTHER_UNIT_WORD = /^(\p{Sc}|‰|usd|cents?|pp[mb]|gpt|mg|m?t|ton(ne)?s?|troy|dwt|stones?)$/u;

export const WEIGHT_UNITS: Units = {
  description: 'kg, g or lb',
  factors: [
    [KILOGRAM, '1'],
    [GRAM, '0.001'],
    [POUND, KG_PER_POUND],
  ],
};

export const CONTENT_UNITS: Units = {
  description: 'g/t, ppm, g/kg or %',
  factors: [
    [/^(gpt|ppm|mgkg|(g|grams?)(m?t|ton|tonne))$/, '1'],
    [/^(g|grams?)kg$/, '1000'],
    [PERCENT, GPT_PER_PERCENT],
  ],
};

export const PRICE_UNITS: Units = {
  description: 'USD per troy ounce, gram or kg',
  factors: [
    [OUNCE, '1'],
    [GRAM, GRAMS_PER_TROY_OUNCE],
    [KILOGRAM, Decimal.div(GRAMS_PER_TROY_OUNCE, 1000).toFixed()],
  ],
  isUsd: true,
};

export const COST_PER_KG_UNITS: Units = {
  description: 'USD per kg, lb or tonne',
  factors: [
    [KILOGRAM, '1'],
    [POUND, Decimal.div(1, KG_PER_POUND).toFixed()],
    [/^(t|tonne)$/, '0.001'],
  ],
  isUsd: true,
};

export const COST_PER_UNIT_UNITS: Units = {
  description: 'USD per unit',
  factors: [[/^(unit|piece|each)$/, '1']],
  isUsd: true,
};

export const FRACTION_UNITS: Units = {
  description: 'a fraction or %',
  factors: [
    [/^(fraction|01)$/, '1'],
    [PERCENT, '0.01'],
  ],
};

export const PERCENT_UNITS: Units = { description: '%', factors: [[PERCENT, '1']] };

export const RATE_UNITS: Units = {
  description: 'perUsd, or a currency code, alone or per the --base currency',
  factors: [],
};

/** Lower-case words and signs: `ptUsd/oz (%)` gives `pt`, `usd`, `per`, `oz` and `%`. */
export function splitWords(text: string): string[] {
  const spaced = removeAccents(text)
    .replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2')
    .replaceAll('/', ' per ');
  return spaced.toLowerCase().match(/[\p{L}\p{N}]+|[%‰\p{Sc}]/gu) ?? [];
}

export function isUnitWord(word: string): boolean {
  return (
    [...WEIGHT_PATTERNS, PERCENT, OTHER_UNIT_WORD].some((pattern) => pattern.test(word)) ||
    findForeignCurrency(word.toUpperCase()) !== undefined
  );
}

export type UnitMatch =
  | { type: 'absent' }
  | { type: 'known'; factor: DecimalString }
  | { type: 'unknown'; reason: string };

function toUnitKey(words: string[], units: Units): string {
  // For a rate, "per EUR" is not the same column as "EUR".
  const fullKey =
    units.factors.length > 0 ? words.join('').replace(/per(?!cent)/g, '') : words.join('');
  return units.isUsd ? fullKey.replace(/(us)?(dollars?|\$)|usd/g, '') : fullKey;
}

export function matchUnit(words: string[], units: Units): UnitMatch {
  const key = toUnitKey(words, units);
  if (key === '') return { type: 'absent' };

  const factor = units.factors.find(([pattern]) => pattern.test(key))?.[1];
  if (factor !== undefined) return { type: 'known', factor };

  const currency = findForeignCurrency(words.join(' ').toUpperCase());
  const problem = currency ? `is in ${currency}` : `has the unknown unit "${words.join(' ')}"`;
  return { type: 'unknown', reason: `${problem}; expected ${units.description}` };
}

/** Whether `words` name a unit of the same dimension as `units`, but not the one with `factor`. */
export function isOtherUnit(words: string[], units: Units, factor: DecimalString = '1'): boolean {
  const unit = matchUnit(words, units);
  if (unit.type === 'known') return unit.factor !== factor;
  const isByWeight = units.factors.some(([pattern]) => pattern === KILOGRAM);
  return isByWeight && WEIGHT_PATTERNS.some((pattern) => pattern.test(toUnitKey(words, units)));
}

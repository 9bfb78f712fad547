import { roundToCents } from '@troyline/domain/money';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createDecimalArbitrary } from '../../../test/support/arbitraries';
import { CATALYST } from '../../../test/support/fixtures';
import { DEFAULT_DEDUCTIONS } from '../../../test/support/market';
import { evaluateCalculator } from './evaluateCalculator';
import { DEFAULT_CALCULATOR_SETTINGS, adaptSettingsToCurrency } from './settings';

const QUOTE = { usdPerOz: '1000', quotedAt: '2024-09-30T12:00:00.000Z' };
const QUOTES = { Pt: QUOTE, Pd: QUOTE, Rh: QUOTE };
const OTHER_UNITS = { weightUnit: 'lb', contentUnit: '%', costCurrency: 'ZAR' };

function evaluateTexts(
  texts,
  { quotes = QUOTES, perUsd = '17.172', assay = CATALYST, ...units } = {},
) {
  return evaluateCalculator({ ...DEFAULT_CALCULATOR_SETTINGS, ...units, texts }, assay, {
    prices: { currency: 'ZAR', perUsd, quotes },
    deductions: DEFAULT_DEDUCTIONS,
  });
}

describe('units', () => {
  test('typed pounds and percent are converted exactly', () => {
    expect(
      evaluateTexts({ monolithWeightKg: '2,5', pdGpt: '0,12' }, OTHER_UNITS).fields,
    ).toMatchObject({
      monolithWeightKg: { text: '2,5', value: '1.133980925' },
      pdGpt: { text: '0,12', value: '1200' },
    });
  });

  test('prefills are displayed in the chosen units', () => {
    expect(evaluateTexts({}, OTHER_UNITS).fields).toMatchObject({
      monolithWeightKg: { text: '2.645' },
      pdGpt: { text: '0.312' },
      recoveryRh: { text: '85' },
      recyclingCostPerKg: { text: '68.68' },
    });
  });

  test('a cost that converts to a round amount is displayed as that', () => {
    const { fields } = evaluateTexts({}, { perUsd: '17.5', costCurrency: 'ZAR' });
    expect(fields.recyclingCostPerKg.text).toBe('70');
  });

  test('no choice of units changes a prefilled calculation', () => {
    fc.assert(
      fc.property(
        createDecimalArbitrary(1, 20, 6),
        createDecimalArbitrary(0, 9000, 4),
        (monolithWeightKg, ptGpt) => {
          const assay = { ...CATALYST, monolithWeightKg, ptGpt };
          expect(evaluateTexts({}, { assay, ...OTHER_UNITS }).table).toEqual(
            evaluateTexts({}, { assay }).table,
          );
        },
      ),
    );
  });

  test('retyping a rounded prefill keeps the exact one', () => {
    const { fields } = evaluateTexts({ monolithWeightKg: '2,645' }, OTHER_UNITS);
    expect(fields.monolithWeightKg).toMatchObject({ value: '1.2', isOverridden: false });
  });
});

describe('an ambiguous number', () => {
  test.each([
    ['rhGpt', '310.125', '310.125'],
    ['pdGpt', '3.125', '3125'],
    ['Pt', '950,125', '950.125'],
    ['Pt', '1,200', '1200'],
    ['monolithWeightKg', '1,250', '1.25'],
  ])('in %s, "%s" is read as %s', (name, text, expected) => {
    expect(evaluateTexts({ [name]: text }).fields[name]).toMatchObject({
      value: expected,
      chosenReading: expected,
    });
  });

  test.each(['310', '310.12', '3 120', '0.125'])('"%s" is not one', (rhGpt) => {
    expect(evaluateTexts({ rhGpt }).fields.rhGpt.chosenReading).toBeUndefined();
  });
});

test.each([
  [{ pdGpt: '12x' }, {}, 'Palladium must be a number'],
  [{ rhGpt: '100001' }, {}, 'Rhodium must be at most 100,000 g/t'],
  [{ ptGpt: '90' }, OTHER_UNITS, 'Platinum must be at most 10%'],
  [{ Rh: '200000' }, {}, 'Rhodium price must be at most 100,000 US$/oz'],
  [{ recoveryPd: '101' }, {}, 'Palladium recovery must be at most 100%'],
  [{ recoveryPd: '0.95' }, {}, 'Palladium recovery must be a percentage, like 95'],
  [{ moisturePct: '51' }, {}, 'Moisture must be at most 50%'],
  [{ monolithWeightKg: '' }, {}, 'Type the weight'],
  [{ ptGpt: '', pdGpt: '', rhGpt: '' }, {}, 'Type the metal content'],
  [{ recoveryPt: '' }, {}, 'Type the platinum recovery'],
  [{}, { quotes: { ...QUOTES, Rh: null } }, 'Type the rhodium price'],
])('%j gives no value, and the prompt names the field', (texts, options, prompt) => {
  expect(evaluateTexts(texts, options)).toMatchObject({ table: null, prompt });
});

test('a metal that is not contained needs no price and no recovery', () => {
  expect(evaluateTexts({ rhGpt: '', Rh: '', recoveryRh: '' }).table).not.toBeNull();
});

test('only the market quotes that the value uses date it', () => {
  expect(evaluateTexts({ ptGpt: '0', pdGpt: '', Rh: '5000' }).quotedAt).toBeNull();
});

describe('typed deductions', () => {
  test('replace those of the region', () => {
    const assay = { monolithWeightKg: '2', ptGpt: '1555.175', pdGpt: '0', rhGpt: '0' };
    const texts = {
      recoveryPt: '98%',
      moisturePct: '2',
      recyclingCostPerKg: '1,5',
      logisticsPerUnit: '',
    };
    // 0.1 oz × 1000 × 0.98 × 0.98 − 2 × 1.5
    expect(evaluateTexts(texts, { assay, perUsd: '1' }).table.net).toBe('93.0400');
  });

  test("show a cost in the viewer's currency to the cent", () => {
    fc.assert(
      fc.property(
        createDecimalArbitrary(1, 500, 2),
        createDecimalArbitrary(1, 2000, 6),
        (cost, perUsd) => {
          const texts = { recyclingCostPerKg: cost, logisticsPerUnit: cost };
          const { table } = evaluateTexts(texts, { perUsd, costCurrency: 'ZAR' });
          expect([table.recyclingPerKg, table.lines.logistics].map(roundToCents)).toEqual(
            [cost, `-${cost}`].map(roundToCents),
          );
        },
      ),
    );
  });

  test('lose their costs, but not their percentages, in another currency', () => {
    const settings = {
      costCurrency: 'ZAR',
      deductionTexts: { moisturePct: '2', logisticsPerUnit: '100' },
    };
    expect(adaptSettingsToCurrency(settings, 'EUR')).toEqual({
      costCurrency: 'USD',
      deductionTexts: { moisturePct: '2' },
    });
  });
});

import { expect, test } from 'vitest';
import { CATALYST } from '../../test/support/fixtures';
import { changeUnits, readOwnFigures } from './ownFigures';

const QUOTE = { usdPerOz: '1035', quotedAt: '2024-09-30T12:00:00.000Z' };
const MARKET_PRICES = { currency: 'USD', perUsd: '1', quotes: { Pt: QUOTE, Pd: QUOTE, Rh: null } };

const readFigures = (inputs) =>
  readOwnFigures(
    { weightUnit: 'kg', contentUnit: 'g/t', texts: {}, ...inputs },
    CATALYST,
    MARKET_PRICES,
  );

test('pounds and percent are converted exactly', () => {
  const { formulaInputs } = readFigures({
    weightUnit: 'lb',
    contentUnit: '%',
    texts: { monolithWeightKg: '2,5', pdGpt: '0.312' },
  });
  expect(formulaInputs.assay).toMatchObject({ monolithWeightKg: '1.133980925', pdGpt: '3120' });
});

test('switching a unit converts a prefilled figure without changing it', () => {
  expect(readFigures({ weightUnit: 'lb' }).weight).toMatchObject({
    text: '2.64554715',
    value: '1.2',
    isOwn: false,
  });
});

test('switching a unit converts a typed figure too', () => {
  const inputs = { weightUnit: 'kg', contentUnit: 'g/t', texts: { rhGpt: '90' } };
  expect(changeUnits(inputs, readFigures(inputs), { contentUnit: '%' }).texts).toEqual({
    rhGpt: '0.009',
  });
});

test('a metal that is not contained does not date the value', () => {
  expect(readFigures({ texts: { ptGpt: '0', pdGpt: '' } }).quotedAt).toBeNull();
});

test("retyping the catalog's figure does not make it the user's own", () => {
  expect(readFigures({ texts: { pdGpt: '3,120' } }).isAnyOwn).toBe(false);
});

test.each(['12x', '1000001'])(
  'the content "%s" gives no value, rather than counting as zero',
  (pdGpt) => {
    expect(readFigures({ texts: { pdGpt } }).formulaInputs).toBeNull();
  },
);

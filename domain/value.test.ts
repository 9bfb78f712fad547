import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import valueCases from '../test/cases/value.json';
import { assayArbitrary, deductionsArbitrary, pricesArbitrary } from '../test/support/arbitraries';
import { DEFAULT_DEDUCTIONS, toScaledPrices } from '../test/support/market';
import { buildCalculationTable } from './calculationTable';
import { computeCatalogValue } from './catalogValue';
import { Decimal } from './decimal';
import { toAmount } from './exact';
import { roundToCents } from './money';
import { computeNetValue, computePayable } from './value';

function applySpecifiedFormula(assay, deductions, { usdPerOz, perUsd }) {
  const computeRecovered = (gpt, recovery, price) =>
    Decimal.mul(gpt, assay.monolithWeightKg).div(1000).times(recovery).times(price);
  const afterMoisture = computeRecovered(assay.ptGpt, deductions.recoveryPt, usdPerOz.Pt)
    .plus(computeRecovered(assay.pdGpt, deductions.recoveryPd, usdPerOz.Pd))
    .plus(computeRecovered(assay.rhGpt, deductions.recoveryRh, usdPerOz.Rh))
    .times(Decimal.sub(1, Decimal.div(deductions.moisturePct, 100)));
  const costs = Decimal.mul(deductions.recyclingCostPerKg, assay.monolithWeightKg).plus(
    deductions.logisticsPerUnit,
  );
  return Decimal.max(0, afterMoisture.times(perUsd).div('31.1035').minus(costs.times(perUsd)));
}

function assertForAllInputs(assertRule) {
  fc.assert(fc.property(assayArbitrary, deductionsArbitrary, pricesArbitrary, assertRule));
}

test.each(valueCases)('worked answer: $name', ({ catalyst, deductions, shown, ...prices }) => {
  const table = buildCalculationTable(catalyst, deductions, toScaledPrices(prices));
  const displayed = table && {
    net: roundToCents(table.net),
    offerLow: roundToCents(table.offerLow),
    offerHigh: roundToCents(table.offerHigh),
    belowRecoveryCost: table.belowRecoveryCost,
    lines: table.lines,
  };
  expect(displayed).toEqual(shown);
});

test("the integer formula equals the specification's formula", () => {
  assertForAllInputs((assay, deductions, prices) => {
    const value = computeNetValue(computePayable(assay, deductions), toScaledPrices(prices));
    const expected = applySpecifiedFormula(assay, deductions, prices);
    expect(toAmount(value)).toBe(expected.toFixed(4, Decimal.ROUND_FLOOR));
  });
});

test("the calculation table's lines add up to the displayed value", () => {
  assertForAllInputs((assay, deductions, prices) => {
    const { lines } = buildCalculationTable(assay, deductions, toScaledPrices(prices));
    const value = computeNetValue(computePayable(assay, deductions), toScaledPrices(prices));
    expect(Decimal.sum(...Object.values(lines)).toFixed(2)).toBe(roundToCents(toAmount(value)));
  });
});

describe('computeCatalogValue', () => {
  const assay = { monolithWeightKg: '1', ptGpt: '1000', pdGpt: '500', rhGpt: '0' };
  const quotes = {
    Pt: { usdPerOz: '1000', quotedAt: '2024-09-30T12:00:00.000Z' },
    Pd: { usdPerOz: '1000', quotedAt: '2024-09-29T12:00:00.000Z' },
    Rh: { usdPerOz: '5000', quotedAt: '2024-09-01T12:00:00.000Z' },
  };
  const computeValue = (overrides) =>
    computeCatalogValue(computePayable({ ...assay, ...overrides }, DEFAULT_DEDUCTIONS), {
      currency: 'USD',
      perUsd: '1',
      quotes,
    });

  test('dates the value by the oldest quote of a contained metal', () => {
    expect(computeValue({}).quotedAt).toBe(quotes.Pd.quotedAt);
  });

  test('values a catalyst without any metal at zero', () => {
    expect(computeValue({ ptGpt: '0', pdGpt: '0' })).toMatchObject({
      net: '0.0000',
      quotedAt: null,
    });
  });
});

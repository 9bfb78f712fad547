import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { assayArbitrary, deductionsArbitrary, pricesArbitrary } from '../test/support/arbitraries';
import { TODAY, createMarket, toScaledPrices } from '../test/support/market';
import { computeCatalogValue } from './catalogValue';
import { Decimal } from './decimal';
import {
  computeHistory,
  createCatalystAsset,
  createMetalAsset,
  findLastDayWithoutRate,
} from './history';
import { computeLine } from './money';
import { computeNetValue, computePayable } from './value';

function computePlatinumHistory(getPrices, { range = 7, currency } = {}) {
  return computeHistory(createMetalAsset('Pt'), createMarket(getPrices, { currency }), range);
}

const toNumbers = (values) => values.map((value) => value && Number(value));

test.each([7, 30, 90, 365])('a range of %i days has one point more', (range) => {
  expect(computePlatinumHistory(() => ({ Pt: 1000 }), { range }).values).toHaveLength(range + 1);
});

describe('missing quotes', () => {
  const quoteOnce = (daysAgo) => (daysAgo === 10 ? { Pt: 900 } : {});

  test('a quote is carried for 7 days, then leaves a gap rather than a zero', () => {
    expect(toNumbers(computePlatinumHistory(quoteOnce).values)).toEqual([
      900,
      900,
      900,
      900,
      900,
      null,
      null,
      null,
    ]);
  });

  test('the current value outlives the last point, with its own date', () => {
    expect(computePlatinumHistory(quoteOnce).current).toEqual({
      value: '900.0000',
      quotedAt: '2024-09-20T12:00:00.000Z',
    });
  });

  test('no data gives no summary and no current value', () => {
    expect(computePlatinumHistory(() => ({}))).toMatchObject({ summaries: [], current: null });
  });
});

describe('exchange rates', () => {
  test("each day uses its own rate, not today's", () => {
    const { values } = computePlatinumHistory((daysAgo) => ({ Pt: 1, ZAR: 20 - daysAgo }), {
      currency: 'ZAR',
    });
    expect(toNumbers(values)).toEqual([13, 14, 15, 16, 17, 18, 19, 20]);
  });

  test("a weekend uses Friday's rate, not 1", () => {
    const ratesByDaysAgo = { 3: 17, 0: 18 };
    const { values } = computePlatinumHistory(
      (daysAgo) => ({ Pt: 1, ZAR: ratesByDaysAgo[daysAgo] }),
      { currency: 'ZAR' },
    );
    expect(toNumbers(values.slice(-4))).toEqual([17, 17, 17, 18]);
  });

  test('the last day that has a quote but no rate is reported', () => {
    const market = createMarket((daysAgo) => ({ Pt: 1, ZAR: daysAgo < 20 && 17 }), {
      currency: 'ZAR',
    });
    expect([7, 30].map((range) => findLastDayWithoutRate(market, range))).toEqual([
      null,
      '2024-09-10',
    ]);
  });

  test.each([
    [7, 'ZAR'],
    [8, 'USD'],
  ])('with the last rate %i days old, amounts are in %s', (rateAge, expected) => {
    const market = createMarket((daysAgo) => ({ ZAR: daysAgo === rateAge && 17 }), {
      currency: 'ZAR',
    });
    expect(market.current.currency).toBe(expected);
  });
});

describe('range summary', () => {
  const pricesByDaysAgo = { 7: 100, 6: 130, 5: 100, 0: 130 };
  const [summary] = computePlatinumHistory((daysAgo) => ({
    Pt: pricesByDaysAgo[daysAgo],
    Pd: 1,
  })).summaries;

  test('the earlier day wins a tie for high or low', () => {
    expect([summary.high.day, summary.low.day]).toEqual(['2024-09-24', '2024-09-23']);
  });

  test('the average uses only the days on which a contained metal was quoted', () => {
    expect(summary).toMatchObject({ average: '115.0000', quotedDays: 4 });
  });

  test('it ends today', () => {
    expect(summary.last.day).toBe(TODAY);
  });
});

test('the last point equals the value card', () => {
  fc.assert(
    fc.property(
      assayArbitrary,
      deductionsArbitrary,
      pricesArbitrary,
      (assay, deductions, prices) => {
        const market = createMarket(
          (daysAgo) => daysAgo === 2 && { ...prices.usdPerOz, ZAR: prices.perUsd },
          { currency: 'ZAR' },
        );
        const payable = computePayable(assay, deductions);
        const { values } = computeHistory(createCatalystAsset(payable), market, 7);
        expect(values.at(-1)).toBe(computeCatalogValue(payable, market.current).net);
      },
    ),
  );
});

test('"what moved it" adds up to the displayed change', () => {
  const scaledPrices = pricesArbitrary.map(toScaledPrices);
  fc.assert(
    fc.property(
      assayArbitrary,
      deductionsArbitrary,
      scaledPrices,
      scaledPrices,
      (assay, deductions, first, last) => {
        const payable = computePayable(assay, deductions);
        const lines = Object.values(createCatalystAsset(payable).attributeChange(first, last));
        const change = computeLine(computeNetValue(payable, first), computeNetValue(payable, last));
        expect(Decimal.sum(...lines).toFixed(2)).toBe(change);
      },
    ),
  );
});

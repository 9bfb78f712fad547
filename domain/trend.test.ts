import { describe, expect, test } from 'vitest';
import { createMarket } from '../test/support/market';
import { createMetalAsset } from './history';
import { computeTrend } from './trend';

const computePlatinumTrend = (period, getPrices, options) =>
  computeTrend(createMetalAsset('Pt'), createMarket(getPrices, options), period);

describe("a day's change", () => {
  test("on a Monday is from Friday, at Friday's rate", () => {
    const prices = { 3: { Pt: 1014, ZAR: 10 }, 0: { Pt: 1000, ZAR: 20 } };
    const { movement } = computePlatinumTrend('day', (daysAgo) => prices[daysAgo], {
      currency: 'ZAR',
    });
    expect(movement).toMatchObject({ startDay: '2024-09-27', change: { amount: '9860.00' } });
  });

  test('on a Sunday is from Thursday', () => {
    const prices = { 3: { Pt: 990 }, 2: { Pt: 1000 } };
    const { movement } = computePlatinumTrend('day', (daysAgo) => prices[daysAgo], {
      today: '2024-09-29',
    });
    expect(movement).toMatchObject({ startDay: '2024-09-26', change: { amount: '10.00' } });
  });

  test('ignores days on which only other metals were quoted', () => {
    const trend = computePlatinumTrend('day', (daysAgo) => ({
      Pd: 1,
      Pt: daysAgo % 2 === 0 && 1000,
    }));
    expect(trend).toMatchObject({ movement: { startDay: '2024-09-28' }, hasOwnStart: true });
  });
});

test.each(['day', 30])('if today is a gap, period %s has a value and no movement', (period) => {
  expect(computePlatinumTrend(period, (daysAgo) => ({ Pt: daysAgo >= 21 && 1000 }))).toMatchObject({
    value: '1000.0000',
    movement: null,
  });
});

test('two days of quotes give a movement of one day, whatever the period', () => {
  const { movement } = computePlatinumTrend(30, (daysAgo) => ({ Pt: daysAgo <= 1 && 1000 }));
  expect(movement.dayCount).toBe(1);
});

import { describe, expect, test } from 'vitest';
import { TODAY, createMarket } from '../test/support/market';
import { createMetalAsset } from './history';
import {
  convertTarget,
  createTarget,
  getPass,
  isAtOrBeyond,
  suggestTargetAmount,
  targetSchema,
  trackTarget,
} from './target';

const PLATINUM = createMetalAsset('Pt');
const DOUBLE_PLATINUM = {
  ...PLATINUM,
  fingerprint: 'double',
  computeValue: (prices) => 2n * PLATINUM.computeValue(prices),
};

/** 1000, except for 1100, 1200 and 1100 from 19 to 21 September, and 800 on 25 September. */
const PEAK_PRICES = { 11: 1100, 10: 1200, 9: 1100, 5: 800 };
const getPrices = (daysAgo) => ({ Pt: PEAK_PRICES[daysAgo] ?? 1000, ZAR: 20 });
const MARKET = createMarket(getPrices);

function trackSince(startDay, amount) {
  const target = createTarget({ amount, currency: 'USD' }, '1000');
  return trackTarget(trackTarget(target, PLATINUM, null, startDay), PLATINUM, MARKET, TODAY);
}

test.each([
  ['1000.01', 'up'],
  ['999.99', 'down'],
  ['1000', undefined],
])('at a value of 1000.004, a target of %s points %s', (amount, expected) => {
  expect(createTarget({ amount, currency: 'USD' }, '1000.0040')?.direction).toBe(expected);
});

test('a target is compared with the displayed value', () => {
  expect(isAtOrBeyond('900.0099', { amount: '900', direction: 'down' })).toBe(true);
});

test('a pass gives its first day and the furthest close, after the value has turned', () => {
  expect(getPass(trackSince('2024-09-01', '1100'))).toMatchObject({
    firstDay: '2024-09-19',
    furthest: { day: '2024-09-20', value: '1200.0000' },
  });
});

test('a target below the value is passed by a fall', () => {
  expect(getPass(trackSince('2024-09-01', '900')).firstDay).toBe('2024-09-25');
});

test('closes before the target was set do not count', () => {
  expect(getPass(trackSince('2024-09-22', '1100'))).toBeNull();
});

test('a pass goes when the quote behind it is corrected', () => {
  const correctedMarket = createMarket(() => ({ Pt: 1000 }));
  expect(
    getPass(trackTarget(trackSince('2024-09-01', '1100'), PLATINUM, correctedMarket, TODAY)),
  ).toBeNull();
});

describe('when the history is rewritten', () => {
  test('a pass that was found is kept as it was', () => {
    const target = trackSince('2024-09-01', '1100');
    expect(getPass(trackTarget(target, DOUBLE_PLATINUM, MARKET, TODAY))).toEqual(getPass(target));
  });

  test('a pass that only the new history has is not reported', () => {
    expect(
      getPass(trackTarget(trackSince('2024-09-01', '2100'), DOUBLE_PLATINUM, MARKET, TODAY)),
    ).toBeNull();
  });
});

describe('a target that moves to another currency', () => {
  const target = trackSince('2024-09-01', '1100');
  const converted = convertTarget(target, MARKET, createMarket(getPrices, { currency: 'ZAR' }));

  test("is converted at today's rate", () => {
    expect(converted).toMatchObject({ amount: '22000.00', currency: 'ZAR' });
  });

  test('keeps its pass', () => {
    expect(getPass(converted)).toEqual(getPass(target));
  });
});

test('a target stored by 1.0.0 points up and counts from the day that it is first tracked', () => {
  const target = targetSchema.parse({ amount: '1100', currency: 'USD' });
  expect(trackTarget(target, PLATINUM, MARKET, TODAY)).toMatchObject({
    direction: 'up',
    tracking: { startDay: TODAY, pass: null },
  });
});

test('a suggested target is a round amount', () => {
  expect(suggestTargetAmount('3177.1790', 5)).toBe('3340');
});

import { expect, test } from 'vitest';
import { addDays } from './days';
import { isPriceJump } from './priceJump';

const createPrice = (value, dayOffset) => ({
  value,
  pricedAt: `${addDays('2023-01-01', dayOffset)}T12:00:00.000Z`,
});

test.each([
  { dayCount: 0, highest: '200', jump: '200.01' },
  { dayCount: 1, highest: '200', jump: '200.01' },
  { dayCount: 4, highest: '300', jump: '300.01' },
  { dayCount: 100, highest: '1100', jump: '1100.01' },
  { dayCount: 365, highest: '2010', jump: '2011' },
])('100 may rise to $highest in $dayCount days', ({ dayCount, highest, jump }) => {
  expect(isPriceJump(createPrice('100', 0), createPrice(highest, dayCount))).toBe(false);
  expect(isPriceJump(createPrice('100', 0), createPrice(jump, dayCount))).toBe(true);
});

test('a fall is judged by the same factor as a rise', () => {
  expect(isPriceJump(createPrice('300', 0), createPrice('100', 4))).toBe(false);
  expect(isPriceJump(createPrice('300', 0), createPrice('99.99', 4))).toBe(true);
});

test('the later price may be the first argument', () => {
  expect(isPriceJump(createPrice('300', 4), createPrice('100', 0))).toBe(false);
  expect(isPriceJump(createPrice('301', 4), createPrice('100', 0))).toBe(true);
});

test('prices more than a year apart are not compared', () => {
  expect(isPriceJump(createPrice('100', 0), createPrice('100000', 366))).toBe(false);
});

test("rhodium's fall in 2008, the closest to a jump in 30 years, is not one", () => {
  const peak = { value: '9550', pricedAt: '2008-07-21T12:00:00.000Z' };
  const trough = { value: '1000', pricedAt: '2008-11-25T12:00:00.000Z' };
  expect(isPriceJump(peak, trough)).toBe(false);
});

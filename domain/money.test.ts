import { expect, test } from 'vitest';
import { formatMoney, formatSignedMoney, getCurrencySign } from './format';
import { computeChange, computePositionPct, roundToCents } from './money';
import { isStale } from './prices';
import { CURRENCY_CODES } from './regions';

test.each([
  ['36.2899', '36.28'],
  ['-0.0001', '-0.01'],
])('%s rounds toward minus infinity, to %s', (amount, expected) => {
  expect(roundToCents(amount)).toBe(expected);
});

test('a change is the difference of the displayed amounts', () => {
  expect(computeChange('10.0099', '10.0101').amount).toBe('0.01');
});

test('a percentage rounds to nearest', () => {
  expect(computeChange('3', '5').percent).toBe('66.67');
});

test('a change from a zero start has no percentage', () => {
  expect(computeChange('0.0040', '5')).toEqual({ amount: '5.00', percent: null, direction: 'up' });
});

test.each([
  ['125', '100', '200', '25.00'],
  ['1080', '1080', '1080', null],
])('the position of %s from %s to %s is %s', (value, low, high, expected) => {
  expect(computePositionPct(value, low, high)).toBe(expected);
});

test.each([
  ['3093.4599', 'ZAR', 'R\u00a03,093.45'],
  ['5', 'CAD', 'CA$5.00'],
  ['-1234.5', 'EUR', '−€1,234.50'],
  ['9007199254740993.01', 'IDR', 'IDR\u00a09,007,199,254,740,993.01'],
])('%s %s is displayed as %s', (amount, currency, expected) => {
  expect(formatMoney(amount, currency)).toBe(expected);
});

test('only a gain has a plus sign', () => {
  expect(['1', '0.00'].map((amount) => formatSignedMoney(amount, 'GBP'))).toEqual([
    '+£1.00',
    '£0.00',
  ]);
});

test('no two currencies share a sign', () => {
  expect(new Set(CURRENCY_CODES.map(getCurrencySign)).size).toBe(CURRENCY_CODES.length);
});

test.each([
  ['2024-09-30T12:00:00Z', false],
  ['2024-09-30T12:00:01Z', true],
])('at %s, a quote from noon of the day before is stale: %s', (now, expected) => {
  expect(isStale('2024-09-29T12:00:00.000Z', new Date(now))).toBe(expected);
});

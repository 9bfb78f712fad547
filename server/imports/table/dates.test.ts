import { expect, test } from 'vitest';
import { DATE_ORDERS, hasTimeOfDay, parseDate } from './dates';
import { Notation } from './notation';

const parseWithOrder = (text, order) =>
  parseDate(text, new Notation('--dates', DATE_ORDERS, order));

test.each([
  '2024-09-30',
  '2024/9/30',
  '20240930',
  '30/09/2024',
  '9/30/24',
  '30.09.2024',
  '30 September 2024',
  '30-Sep-24',
  'Sept 30th, 2024',
  'Monday, 30 Sep 2024',
  '45565',
])('%s is the day 2024-09-30', (text) => {
  expect(parseWithOrder(text)).toEqual({ type: 'day', day: '2024-09-30' });
});

test.each([
  '2024-09-30T14:05:00.000Z',
  '2024-09-30 14:05',
  '2024-09-30 16:05:00+02',
  '9/30/2024 2:05 PM',
  '2024-10-01T04:05+14:00',
])('%s is 14:05 UTC', (text) =>
  expect(parseWithOrder(text)).toEqual({ type: 'instant', timestamp: '2024-09-30T14:05:00.000Z' }),
);

test.each([
  '2024-02-30',
  '2024-13-01',
  '31/31/2024',
  'September 2024',
  '2024',
  '2024-09-30 14:05 EST',
  '',
])('"%s" is not a date', (text) => {
  expect(() => parseWithOrder(text)).toThrow('is not a date');
});

test('an ambiguous date names the option that resolves it', () => {
  expect(() => parseWithOrder('01/02/2024')).toThrow('--dates dmy|mdy');
});

test('a date that contradicts --dates is refused', () => {
  expect(() => parseWithOrder('9/30/2024', 'dmy')).toThrow('does not fit --dates dmy');
});

test.each([
  ['2024-09-30', false],
  ['2024-09-30 00:00:00', false],
  ['2024-09-30T00:00:00.000Z', false],
  ['2024-09-30 00:00+05:30', false],
  ['9/30/2024 12:00:00 AM', false],
  ['9/30/2024 12:00:00 PM', true],
  ['2024-09-30 00:00:01', true],
  ['2024-09-30 10:00', true],
])('hasTimeOfDay("%s") is %s', (text, expected) => {
  expect(hasTimeOfDay(text)).toBe(expected);
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createDecimalArbitrary } from '../test/support/arbitraries';
import { formatNumberInput, listNumberReadings, parseNumberInput } from './numberInput';

test.each([
  ['1,2', 'small', '1.2'],
  ['1,200', 'small', '1.2'],
  ['1.200', 'small', '1.2'],
  ['1,200', 'large', '1200'],
  ['1.200', 'large', '1200'],
  ['0,850', 'large', '0.85'],
  ['1 200,5', 'large', '1200.5'],
  ['1.234,56', 'large', '1234.56'],
  ['35,077,120.88', 'large', '35077120.88'],
  [' ,5 ', 'small', '0.5'],
  ['12.', 'small', '12'],
  ['٣١٢٠', 'large', '3120'],
  ['۱٫۲۰۰', 'large', '1.2'],
  ['١٬٢٠٠', 'small', '1200'],
  ['7,5 %', 'percent', '7.5'],
])('"%s" as a %s quantity is %s', (text, magnitude, expected) => {
  expect(parseNumberInput(text, magnitude)).toBe(expected);
});

test.each(['', '.', '-1', '1e3', '1,2,3', '1.200.5', '12 kg', '12%'])(
  '"%s" is not a number',
  (text) => {
    expect(parseNumberInput(text, 'large')).toBeNull();
  },
);

test.each([
  ['310.125', ['310125', '310.125']],
  ['310.12', ['310.12']],
  ['310 125', ['310125']],
])('"%s" has the readings %j', (text, expected) => {
  expect(listNumberReadings(text, 'large')).toEqual(expected);
});

test('a prefilled value is read back unchanged', () => {
  fc.assert(
    fc.property(
      createDecimalArbitrary(0, 2000, 3),
      fc.constantFrom('small', 'large'),
      (value, magnitude) => {
        expect(parseNumberInput(formatNumberInput(value, magnitude), magnitude)).toBe(value);
      },
    ),
  );
});

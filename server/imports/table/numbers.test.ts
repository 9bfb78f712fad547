import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Notation } from './notation';
import { DECIMAL_MARKS, parseQuantity, splitNumber } from './numbers';
import { PRICE_UNITS } from './units';

const PRICE = { units: PRICE_UNITS, storedUnit: 'USD', min: '0', max: '100000', decimals: 8 };

function parsePrice(text, otherTexts = []) {
  const decimalMark = new Notation('--decimal', DECIMAL_MARKS);
  for (const cell of [text, ...otherTexts]) decimalMark.observeReadings(splitNumber(cell).readings);
  return parseQuantity(text, PRICE, undefined, { decimalMark, isCommaSeparated: false });
}

test.each([
  '1234.5',
  '1,234.50',
  '1.234,5',
  '1 234,5',
  "1'234.5",
  '$1,234.50',
  '1234.5 USD',
  '1.2345E+03',
  '１２３４．５',
])('%s reads as 1234.5', (text) => expect(parsePrice(text)).toBe('1234.5'));

test.each([
  '1,23,4',
  '1.2.3',
  '12-15',
  '<5',
  '~900',
  'approx 900',
  '(900)',
  '1.2K',
  'Infinity',
  '#DIV/0!',
  '.',
  '0x10',
])('%s is not a number', (text) => expect(() => parsePrice(text)).toThrow('is not a number'));

test('a cell in another currency is refused by name', () => {
  expect(() => parsePrice('950 EUR')).toThrow('is in EUR');
});

test.each(['1,050', '1.050'])('%s alone is ambiguous', (text) => {
  expect(() => parsePrice(text)).toThrow('--decimal point|comma');
});

test('a point is decimal where thousands would be out of range', () => {
  expect(parsePrice('987.125')).toBe('987.125');
});

test('a file with both decimal marks resolves no ambiguous value', () => {
  expect(() => parsePrice('1,050', ['980.5', '980,5'])).toThrow('uses both notations');
});

test('a number in any common locale is read exactly or refused as ambiguous', () => {
  const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-ZA');
  const scales = fc.constantFrom(1, 10, 100, 1000);
  fc.assert(
    fc.property(fc.nat(100_000), scales, locales, (digits, scale, locale) => {
      let outcome;
      try {
        outcome = parsePrice((digits / scale).toLocaleString(locale));
      } catch (error) {
        outcome = error.constructor.name;
      }
      expect([String(digits / scale), 'AmbiguousValueError']).toContain(outcome);
    }),
  );
});

import { expect, test } from 'vitest';
import { findForeignCurrency } from './currencies';

test.each([
  ['Platinum_EUR', 'EUR'],
  ['ratePerEur', 'Eur'],
  ['Prices in TRY per ounce', 'TRY'],
  ['Prices in Singapore dollars', 'Singapore dollars'],
  ['Prices in pesos', 'pesos'],
  ['Prices (HK$)', 'HK$'],
  ['Prices in kr per ounce', 'kr'],
  ['Prices (£/oz)', '£'],
])('"%s" names the currency %s', (text, expectedCurrency) => {
  expect(findForeignCurrency(text)).toBe(expectedCurrency);
});

test.each([
  'ALL PRICES IN US$',
  'Prices in U.S. dollars',
  'Hong Kong opening, $/oz',
  'Costs in USD per pound',
  'Pt$/oz',
  'R&D prices from Ron and R. Smith',
])('"%s" names no foreign currency', (text) => {
  expect(findForeignCurrency(text)).toBeUndefined();
});

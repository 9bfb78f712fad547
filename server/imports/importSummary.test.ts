import path from 'node:path';
import { expect, test } from 'vitest';
import { setUpOperator } from '../../test/support/setUpOperator';

const { importCase, runCommand, setTime } = await setUpOperator();

const importExample = (kind, name) =>
  runCommand(['import', kind, path.resolve('docs/examples', name)]);

test('a rate import states its latest rate', async () => {
  expect((await importCase('fx-euro.csv', '--base', 'USD')).stdout).toBe(
    '1 USD = 0.8962 EUR on 2024-09-27\nRates: 5 added, 0 changed, 0 unchanged.\n',
  );
});

test('a rate import says if its rates are too old for users to see', async () => {
  setTime('2024-10-05T09:00:00.000Z');
  expect((await importCase('fx-euro.csv', '--base', 'USD')).stdout).toContain(
    'Users will see USD instead of EUR',
  );
});

test('a quote import states its latest quote, also in a dry run', async () => {
  expect((await importCase('quotes-week.csv', '--dry-run')).stdout).toContain(
    '1 troy ounce of Pt = 1,005 USD on 2024-09-26',
  );
});

test('a catalog import states a typical catalyst', async () => {
  expect((await importCase('catalog-alias-separators.csv')).stdout).toContain(
    'A typical catalyst, on line 2: Volkswagen EX1 100 AA, 1.2 kg, with Pt 850, Pd 3,120 and Rh 310 g/t',
  );
});

test("a deductions import states each region's settings", async () => {
  expect((await importExample('deductions', 'deductions.csv')).stdout).toContain(
    'ZA: recovery Pt 96%, Pd 96%, Rh 86%; moisture 1%; 3.5 USD per kg and 4 USD per unit',
  );
});

test('a photo import states the catalyst of its first photo', async () => {
  await importExample('catalog', 'catalog.csv');
  expect((await importExample('photos', 'photos')).stdout).toContain(
    '"EX1 100 AA.png" is named after Volkswagen EX1 100 AA',
  );
});

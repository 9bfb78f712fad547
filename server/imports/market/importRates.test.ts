import { expect, test } from 'vitest';
import { setUpOperator } from '../../../test/support/setUpOperator';

const { db, importCase, importCsv, setTime } = await setUpOperator();

const RATES_PER_EURO = [
  'Date, USD, ZAR, CYP, RUB, ',
  '30 September 2024, 1.1196, 19.2258, 0.58, N/A, ',
];

async function getRates() {
  const rows = await db.selectFrom('fxRates').selectAll().execute();
  return Object.fromEntries(rows.map(({ currency, perUsd }) => [currency, perUsd]));
}

async function listDailyRates(currency) {
  const rows = await db
    .selectFrom('fxRates')
    .selectAll()
    .where('currency', '=', currency)
    .orderBy('asOf')
    .execute();
  return rows.map(({ asOf, perUsd }) => `${asOf.slice(0, 10)} ${perUsd}`);
}

test('a file with a rate a row is read', async () => {
  await importCsv('fx', ['currency,perUsd,asOf', 'zar,17.172,2024-09-30', 'USD,1,2024-09-30']);
  expect(await getRates()).toEqual({ ZAR: '17.172' });
});

test('rates per euro become rates per USD, rounded to 12 decimals', async () => {
  await importCsv('fx', RATES_PER_EURO, '--base', 'EUR');
  expect(await getRates()).toEqual({ EUR: '0.893176134334', ZAR: '17.172025723473' });
});

test('retired currencies are listed as ignored columns', async () => {
  expect((await importCsv('fx', RATES_PER_EURO, '--base', 'EUR')).stdout).toContain(
    'Ignored columns: "CYP"',
  );
});

test('rows of a retired currency are skipped and listed', async () => {
  setTime('2026-01-05T09:00:00.000Z');
  const { stdout } = await importCase('fx-retired-currency.csv');
  expect(stdout).toContain('Ignored rows: "BGN"');
  expect(stdout).toContain('3 added');
});

test('a cell without a digit is a day without a rate, and is listed', async () => {
  expect((await importCase('fx-nd.csv', '--base', 'USD')).stdout).toContain('Ignored cells: "ND"');
  expect(await listDailyRates('ZAR')).toEqual([
    '2024-08-28 17.8',
    '2024-08-29 17.7',
    '2024-08-30 17.82',
    '2024-09-03 17.95',
  ]);
});

test('currency names may stand under the header', async () => {
  await importCase('fx-names-under-header.csv', '--base', 'EUR');
  expect(await listDailyRates('GBP')).toContain('2024-09-25 0.747275326068');
});

test('a file whose times are all midnight, at any offset, holds calendar days', async () => {
  setTime('2024-10-30T09:00:00.000Z');
  await importCase(
    'fx-london-midnight.csv',
    ...'--base USD --column ZAR=Close --direction per-base'.split(' '),
  );
  expect(await listDailyRates('ZAR')).toContain('2024-10-23 17.51');
});

test('importing a file twice changes nothing', async () => {
  await importCsv('fx', RATES_PER_EURO, '--base', 'EUR');
  expect((await importCsv('fx', RATES_PER_EURO, '--base', 'EUR')).stdout).toContain(
    '0 added, 0 changed, 2 unchanged',
  );
});

test('the USD column may have dollar signs, under a title that names the euro', async () => {
  await importCsv('fx', ['Euro rates', 'Date,USD', '2024-09-30,$1.25'], '--base', 'EUR');
  expect(await getRates()).toEqual({ EUR: '0.8' });
});

test('a day at parity is accepted among other days', async () => {
  const lines = ['Date,USD', '2022-08-31,1', '2022-09-01,1.0004'];
  expect((await importCsv('fx', lines, '--base', 'EUR')).stdout).toContain('2 added');
});

test.each(['Rand per US dollar', 'Rates per USD (ZAR, EUR)'])(
  'rates under the title "%s" are per USD',
  async (title) => {
    await importCsv('fx', [title, 'Currency,Rate,Date', 'ZAR,17.17,2024-09-27']);
    expect(await getRates()).toEqual({ ZAR: '17.17' });
  },
);

test('rates per USD are stored as they are', async () => {
  await importCsv('fx', ['Date,EUR,ZAR', '2024-09-30,0.89,17.17'], '--base', 'USD');
  expect(await getRates()).toEqual({ EUR: '0.89', ZAR: '17.17' });
});

test.each([
  [
    'a rate per euro in each row',
    ['date,currency,Rate per EUR', '2024-09-30,ZAR,19.2'],
    [],
    'is in EUR',
  ],
  [
    'a rate a row under a euro title',
    ['Euro reference rates (per EUR)', 'Currency,Rate,Date', 'ZAR,19.2258,2024-09-27'],
    [],
    'The title names the currency EUR',
  ],
  [
    'a --base that its title contradicts',
    ['Rates per EUR', 'Date,ZAR', '2024-09-27,19.2258'],
    ['--base', 'USD'],
    'The title names the currency EUR',
  ],
  [
    'a "From" column of EUR',
    ['From,Currency,Rate,Date', 'EUR,ZAR,19.2258,2024-09-27'],
    [],
    '"EUR" must be USD',
  ],
  [
    'an ignored column of EUR',
    ['Versus,Currency,Rate,Date', 'EUR,ZAR,19.2258,2024-09-27'],
    [],
    '"Versus" holds',
  ],
  [
    '--base EUR and a USD column of ones',
    ['Date,USD,ZAR', '2024-09-26,1,17.2', '2024-09-27,1.00,17.17'],
    ['--base', 'EUR', '--skip-invalid'],
    'The USD column is 1 in every row',
  ],
  ['no --base', RATES_PER_EURO, [], 'Add --base'],
  [
    'a --base that its USD column contradicts',
    RATES_PER_EURO,
    ['--base', 'USD'],
    '"1.1196" must be 1',
  ],
  [
    'rates per euro but no USD column',
    ['Date,ZAR', '2024-09-30,19.2'],
    ['--base', 'EUR'],
    'needs a USD column',
  ],
  ['a rate per 100 units', ['Date,JPY (100)', '2024-09-30,0.7'], ['--base', 'USD'], '"JPY (100)"'],
  [
    'a rate a row in another base',
    ['date,base,currency,rate', '2024-09-30,EUR,ZAR,19.2'],
    [],
    '"EUR" must be USD',
  ],
  [
    'an unknown currency',
    ['currency,perUsd,asOf', 'RAND,17.17,2024-09-30'],
    [],
    '"RAND" is not the ISO 4217 code',
  ],
  [
    'a jump',
    ['Date,ZAR', '2024-09-27,17.1', '2024-09-30,171'],
    ['--base', 'USD'],
    '--accept-jumps',
  ],
])('a file with %s is refused by its cause', async (_, lines, options, expectedMessage) => {
  expect((await importCsv('fx', lines, ...options)).stderr).toContain(expectedMessage);
  expect(await getRates()).toEqual({});
});

test.each(['100', '100.00', '1 000', 'per 10', '100 yen', 'Hundreds'])(
  'the multiplier "%s" in an ignored column stops the import',
  async (multiplier) => {
    const { stderr } = await importCsv(
      'fx',
      [
        'Date,Currency,Units,Rate',
        '2024-09-30,EUR,1,1.12',
        '2024-09-30,GBP,1,1.34',
        `2024-09-30,JPY,${multiplier},0.7`,
      ],
      '--direction',
      'in-base',
    );
    expect(stderr).toContain(`Column "Units" holds "${multiplier}"`);
    expect(await getRates()).toEqual({});
  },
);

test.each([
  ['below the header', ['Units,100', '2024-09-30,0.7'], 'Line 2 holds "100"'],
  ['without a label', [',100 JPY', '2024-09-30,0.7'], 'Line 2 holds "100 JPY"'],
  ['in a footnote', ['2024-09-30,0.7', '1) per 100 yen'], 'Line 3 holds "1) per 100 yen"'],
  ['beside a rate', ['2024-09-27,0.7 per 100', '2024-09-30,0.7'], 'Line 2 holds "0.7 per 100"'],
])('--skip-invalid does not skip a multiplier %s', async (_, rows, expectedMessage) => {
  const options = ['--base', 'USD', '--direction', 'in-base', '--skip-invalid'];
  expect((await importCsv('fx', ['Date,JPY', ...rows], ...options)).stderr).toContain(
    expectedMessage,
  );
  expect(await getRates()).toEqual({});
});

test.each([
  ['a rate of 100', ['Date,JPY', '2024-09-30,100'], []],
  ['a column of ones', ['Date,JPY,Units', '2024-09-30,100,1.0'], []],
  [
    'a 100 among other numbers',
    ['Date,JPY,Low', '2024-09-26,100,98', '2024-09-27,100,99', '2024-09-30,100,100'],
    [],
  ],
  [
    'a column that --column ignores',
    ['Date,JPY,Lot', '2024-09-30,100,10'],
    ['--column', 'ignore=Lot'],
  ],
])('%s is not a multiplier', async (_, lines, options) => {
  await importCsv('fx', lines, '--base', 'USD', ...options);
  expect(await getRates()).toEqual({ JPY: '100' });
});

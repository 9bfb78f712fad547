import { describe, expect, test } from 'vitest';
import { setUpOperator } from '../../../test/support/setUpOperator';

const { db, importCase, importCsv } = await setUpOperator();

const BASE_USD = ['--base', 'USD'];
const UNNAMED_CASE = ['fx-unnamed-direction.csv', ...BASE_USD, '--column', 'EUR=SERIES7'];
const HOME_CURRENCY_CASE = [
  'fx-home-currency-per-unit.csv',
  ...'--base CAD --column USD=FXUSDCAD --column EUR=FXEURCAD --column ZAR=FXZARCAD'.split(' '),
];

/** 1 ÷ 1.1119. */
const EUR_PER_USD = '0.899361453368';

async function getRates(day = '2024-09-23') {
  const rows = await db
    .selectFrom('fxRates')
    .selectAll()
    .where('asOf', '=', `${day}T12:00:00Z`)
    .execute();
  return Object.fromEntries(rows.map(({ currency, perUsd }) => [currency, perUsd]));
}

function storeRate(currency, perUsd, day = '2024-09-20') {
  return db
    .insertInto('fxRates')
    .values({ currency, perUsd, asOf: `${day}T12:00:00Z`, isFromFeed: false })
    .execute();
}

const importColumn = (header, value, ...options) =>
  importCsv('fx', [`Date,${header}`, `2024-09-23,${value}`], ...BASE_USD, ...options);

describe('a mapped column', () => {
  test('is refused with both readings if nothing shows its direction', async () => {
    const { exitCode, stderr } = await importCase(...UNNAMED_CASE, '--skip-invalid');
    expect(exitCode).toBe(1);
    expect(stderr).toContain('1 USD = 1.1194 EUR, with --direction EUR=per-base');
    expect(stderr).toContain('1 EUR = 1.1194 USD, with --direction EUR=in-base');
  });

  test('is refused against another base too', async () => {
    expect((await importCase(...HOME_CURRENCY_CASE)).stderr).toContain(
      '1 ZAR = 0.078 CAD, with --direction ZAR=in-base',
    );
  });

  test('is refused in a file with a rate a row', async () => {
    const lines = ['Date,Currency,Value', '2024-09-23,EUR,1.1119'];
    expect((await importCsv('fx', lines, '--column', 'perUsd=Value')).stderr).toContain(
      '--direction EUR=in-base',
    );
  });

  test('named "USD per EUR" does not overwrite right rates upside down', async () => {
    await importCase('fx-euro.csv', ...BASE_USD);
    await importCase('fx-usd-per-euro.csv', ...BASE_USD, '--column', 'EUR=USD per EUR');
    expect(await getRates()).toEqual({ EUR: EUR_PER_USD });
  });

  test.each([
    ['US dollars per euro', '1.25'],
    ['usd_per_eur', '1.25'],
    ['Euro per U.S. dollar', '0.8'],
    ['EUR per 1 US$', '0.8'],
  ])('takes its direction from the header "%s"', async (header, value) => {
    await importColumn(header, value, '--column', `EUR=${header}`);
    expect(await getRates()).toEqual({ EUR: '0.8' });
  });

  test.each(['2024-09-20', '2024-09-30'])(
    'takes its direction from a rate stored for %s',
    async (day) => {
      await storeRate('EUR', '0.9', day);
      await importCase(...UNNAMED_CASE);
      expect(await getRates()).toEqual({ EUR: EUR_PER_USD });
    },
  );

  test('takes its direction from stored rates against another base', async () => {
    await Promise.all([
      storeRate('CAD', '1.36'),
      storeRate('EUR', '0.9'),
      storeRate('ZAR', '17.5'),
    ]);
    await importCase(...HOME_CURRENCY_CASE);
    expect(await getRates()).toEqual({ CAD: '1.35', EUR: '0.9', ZAR: '18' });
  });

  test.each([
    ['is over 3% from both readings', '1.25', '0.83', '2024-09-20'],
    ['is within 10% of both readings', '1.04', '0.96', '2024-09-20'],
    ['is a month old', '1.25', '0.8', '2024-08-20'],
  ])('is refused if the stored rate %s', async (_, value, storedRate, storedDay) => {
    await storeRate('EUR', storedRate, storedDay);
    expect((await importColumn('Close', value, '--column', 'EUR=Close')).stderr).toContain(
      '--direction',
    );
  });

  test.each([
    ['USD per 100 JPY', 'names 100'],
    ['JPY per EUR', 'names EUR'],
    ['US cents per JPY', 'names cents'],
  ])('named "%s" fits neither direction', async (header, expectedMessage) => {
    const { stderr } = await importColumn(header, '0.7', '--column', `JPY=${header}`);
    expect(stderr).toContain(expectedMessage);
  });

  test('named "USD per 1,000 IDR" fits neither direction', async () => {
    const header = 'USD per 1,000 IDR';
    const { stderr } = await importColumn(`"${header}"`, '0.06', '--column', `IDR=${header}`);
    expect(stderr).toContain('names 1,000');
  });
});

describe('an unmapped column', () => {
  test.each([
    ['fx-zar-per-usd.csv', { ZAR: '17.35' }],
    ['fx-usd-per-euro.csv', { EUR: EUR_PER_USD }],
  ])('in %s takes its direction from its header', async (fileName, expected) => {
    await importCase(fileName, ...BASE_USD);
    expect(await getRates()).toEqual(expected);
  });

  test.each([
    ['a column per currency', ['Date,GBP', '2024-09-23,1.33']],
    ['a rate a row', ['currency,perUsd,asOf', 'GBP,1.33,2024-09-23']],
  ])('in a file with %s is refused if it is upside down', async (_, lines) => {
    await storeRate('GBP', '0.75');
    expect((await importCsv('fx', lines, ...BASE_USD)).stderr).toContain(
      'The stored rates fit in-base',
    );
  });

  test('of USD is refused if the stored rates of other currencies show it upside down', async () => {
    await storeRate('EUR', '0.9');
    const lines = ['Date,USD,EUR', '2024-09-23,1.35,1.50'];
    const { stderr } = await importCsv('fx', lines, '--base', 'CAD', '--direction', 'EUR=in-base');
    expect(stderr).toContain('1 USD = 1.35 CAD, with --direction USD=in-base');
  });

  test('named EUR/USD has no assumed direction', async () => {
    expect((await importColumn('EUR/USD', '1.1119')).stderr).toContain('--direction EUR=in-base');
  });

  test('under the title "US dollars per unit" has no assumed direction', async () => {
    const lines = ['US dollars per unit', 'Date,GBP', '2024-09-23,1.33'];
    expect((await importCsv('fx', lines, ...BASE_USD)).stderr).toContain('--direction GBP=in-base');
  });

  test.each([',ZAR per USD,USD per GBP', ',in USD,in USD', ',USD/ZAR,GBP/USD'])(
    'above the row "%s" has no assumed direction',
    async (descriptionRow) => {
      const lines = ['Date,ZAR,GBP', descriptionRow, '2024-09-23,17.35,1.33'];
      const { stderr } = await importCsv('fx', lines, ...BASE_USD);
      expect(stderr).toContain('--direction GBP=in-base');
    },
  );

  test.each([
    ['Date,EUR,GBP', ['2024-09-23,1.11,1.33']],
    ['currency,rate,asOf', ['EUR,1.11,2024-09-23', 'GBP,1.33,2024-09-23']],
    ['currency,perUsd,asOf', ['EUR,1.11,2024-09-23', 'GBP,1.33,2024-09-23']],
  ])('under "%s" has no assumed direction if another currency is in-base', async (header, rows) => {
    const options = [...BASE_USD, '--direction', 'EUR=in-base'];
    const { stderr } = await importCsv('fx', [header, ...rows], ...options);
    expect(stderr).toContain('--direction GBP=in-base');
  });

  test('is listed in the refusal of another column that is upside down', async () => {
    await storeRate('EUR', '0.9');
    const { stderr } = await importColumn('EUR,GBP', '1.11,1.33');
    expect(stderr).toContain('--direction GBP=in-base');
  });
});

describe('a title', () => {
  function importTitled(title) {
    const lines = [`"${title}"`, 'Date,USD', '2024-09-23,670.5'];
    return importCsv('fx', lines, '--base', 'DKK', '--direction', 'in-base');
  }

  test.each([
    ['DKK per 100 units of foreign currency', 'names 100'],
    ['Price of 1,000 units', 'names 1,000'],
    ['DKK per 10 units', 'names 10'],
  ])('"%s" fits neither direction', async (title, expectedMessage) => {
    expect((await importTitled(title)).stderr).toContain(expectedMessage);
  });

  test('with a 10 in its date names no multiple', async () => {
    expect((await importTitled('Published 2024-10-10 at 10:00')).exitCode).toBe(0);
  });
});

describe('--direction', () => {
  test('without a currency applies to every column', async () => {
    await importCase(...HOME_CURRENCY_CASE, '--direction', 'in-base');
    expect(await getRates()).toEqual({ CAD: '1.35', EUR: '0.9', ZAR: '18' });
  });

  test('with a currency overrides the one without', async () => {
    await importColumn(
      'EUR,ZAR',
      '1.25,17.35',
      '--direction',
      'eur=in-base',
      '--direction',
      'per-base',
    );
    expect(await getRates()).toEqual({ EUR: '0.8', ZAR: '17.35' });
  });

  test('overrides the header', async () => {
    await importColumn('USD per EUR', '0.8', '--direction', 'per-base');
    expect(await getRates()).toEqual({ EUR: '0.8' });
  });

  test('corrects stored rates that are upside down', async () => {
    await storeRate('EUR', '1.1119', '2024-09-23');
    await importCase('fx-euro.csv', ...BASE_USD, '--direction', 'per-base');
    expect(await getRates()).toEqual({ EUR: '0.8994' });
  });

  test('in-base accepts a price below the range of stored rates', async () => {
    await importColumn('IDR', '0.000064', '--direction', 'in-base');
    expect(await getRates()).toEqual({ IDR: '15625' });
  });

  test('in-base rejects a rate that converts to one out of range', async () => {
    expect((await importColumn('IDR', '15625', '--direction', 'in-base')).stderr).toContain(
      'line 2, column "IDR": "15625" reads as 0.000064 per USD, outside the range 0.001 to',
    );
  });

  test('rejects the base as its currency', async () => {
    expect((await importColumn('EUR', '1.25', '--direction', 'USD=in-base')).stderr).toContain(
      'not the base USD',
    );
  });

  test('rejects an unknown direction', async () => {
    expect((await importColumn('EUR', '0.8', '--direction', 'up')).stderr).toContain(
      'It must be per-base or in-base',
    );
  });
});

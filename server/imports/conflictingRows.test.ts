import { describe, expect, test } from 'vitest';
import { setUpOperator } from '../../test/support/setUpOperator';

const { db, importCsv, listCatalysts } = await setUpOperator();

const listErrorLines = (stderr) => stderr.match(/(?<=^line )\d+/gm).map(Number);

describe('quotes with --skip-invalid', () => {
  const importQuotes = (rows) => importCsv('quotes', ['Date,Pt,Pd', ...rows], '--skip-invalid');

  async function listPrices() {
    const rows = await db.selectFrom('metalQuotes').selectAll().orderBy('usdPerOz').execute();
    return rows.map(({ usdPerOz }) => usdPerOz);
  }

  test.each([
    ['a day', ['2024-09-27,1000,', '2024-09-27,1001,'], [3, 4]],
    ['an instant', ['2024-09-27T09:00Z,1000,', '2024-09-27T11:00+02:00,1001,'], [3, 4]],
    ['a day and an instant in it', ['2024-09-27T09:00Z,1000,', '2024-09-27,1001,'], [3, 4]],
    ['a day, a jump apart', ['2024-09-27,32,', '2024-09-27,1000,'], [3, 4]],
    ['a day, one repeated', ['2024-09-27,999,', '2024-09-27,999,', '2024-09-27,998,'], [3, 4, 5]],
  ])('different prices for %s are all listed and skipped', async (_, rows, expectedLines) => {
    const { stderr } = await importQuotes(['2024-09-26,990,', ...rows]);
    expect(await listPrices()).toEqual(['990']);
    expect(listErrorLines(stderr)).toEqual(expectedLines);
  });

  test('each error names a line with another price', async () => {
    const { stderr } = await importQuotes(['2024-09-27,1001,', '2024-09-27,1000,']);
    expect(stderr).toContain('line 2, column "Pt": "1001" differs from line 3');
    expect(stderr).toContain('line 3, column "Pt": "1000" differs from line 2');
  });

  test('a metal on which the rows agree is imported', async () => {
    await importQuotes(['2024-09-27,1000,1040', '2024-09-27,1001,1040.0']);
    expect(await listPrices()).toEqual(['1040']);
  });

  test('the stored price of a day in conflict is kept', async () => {
    await importQuotes(['2024-09-27,995,']);
    await importQuotes(['2024-09-26,990,', '2024-09-27,1000,', '2024-09-27,1001,']);
    expect(await listPrices()).toEqual(['990', '995']);
  });
});

describe('rates with --skip-invalid', () => {
  const importRates = (rows) =>
    importCsv('fx', ['Date,USD,ZAR', ...rows], '--base', 'EUR', '--skip-invalid');
  const listRates = () => db.selectFrom('fxRates').select(['currency', 'perUsd']).execute();

  test('neither of two rates for a day is imported', async () => {
    await importRates(['2024-09-27,1.25,19', '2024-09-27,1.25,20']);
    expect(await listRates()).toEqual([{ currency: 'EUR', perUsd: '0.8' }]);
  });

  test('a USD rate in conflict converts no other rate', async () => {
    await importRates(['2024-09-26,1.25,', '2024-09-27,1.1,19', '2024-09-27,1.2,']);
    expect(await listRates()).toEqual([{ currency: 'EUR', perUsd: '0.8' }]);
  });
});

describe('a catalog with --skip-invalid', () => {
  const LINES = [
    'code,weight_kg,pt_gpt,pd_gpt,rh_gpt',
    'K685,1.2,850,3120,310',
    'K 685,1.2,900,3120,310',
    'K685,1.2,850,3120,310',
    'K700,1,850,3120,310',
  ];

  test('no row of a catalyst in conflict is imported', async () => {
    await importCsv('catalog', LINES, '--skip-invalid');
    expect(await listCatalysts()).toMatchObject([{ code: 'K700' }]);
  });

  test('each row in conflict is listed with one that differs from it', async () => {
    const { stderr } = await importCsv('catalog', LINES, '--skip-invalid');
    expect(stderr).toContain('line 2, column "pt_gpt": "850" differs from "900" on line 3');
    expect(stderr).toContain('line 3, column "pt_gpt": "900" differs from "850" on line 2');
    expect(stderr).toContain('line 4, column "pt_gpt": "850" differs from "900" on line 3');
  });
});

describe('deductions with --skip-invalid', () => {
  const LINES = [
    'region,recycling_per_kg,moisture_pct,recovery_pt,recovery_pd,recovery_rh,logistics_per_unit',
    'ZA,3.5,1,0.96,0.95,0.8,7',
    'ZA,3.5,1,0.96,0.95,0.8,7',
    'ZA,3.5,1,0.96,0.95,0.8,70',
    'NA,3.5,1,0.96,0.95,0.8,7',
    'NA,3.5,1,0.96,0.95,0.8,7',
  ];

  test('no row of a region in conflict is imported', async () => {
    await importCsv('deductions', LINES, '--skip-invalid');
    const rows = await db.selectFrom('deductionSettings').select('regionCode').execute();
    expect(rows.map(({ regionCode }) => regionCode).sort()).toEqual(['NA', 'default']);
  });

  test('each row in conflict is listed and counted as skipped', async () => {
    const { stdout, stderr } = await importCsv('deductions', LINES, '--skip-invalid');
    expect(listErrorLines(stderr)).toEqual([2, 3, 4]);
    expect(stdout).toContain('1 added, 0 changed, 1 unchanged, 3 skipped');
  });
});

import { describe, expect, test } from 'vitest';
import { setUpOperator } from '../../../test/support/setUpOperator';

const { importCsv, importWorkbook } = await setUpOperator();

const QUOTES = { kind: 'quotes', lines: ['Date,Platinum', '2024-09-27,910'] };
const QUOTES_BY_ROW = { kind: 'quotes', lines: ['Metal,Price,Date', 'Pt,910,2024-09-27'] };
const CATALOG = { kind: 'catalog', lines: ['code,weight,pt,pd,rh', 'K685,2.6,850,3120,310'] };
const RATES = { kind: 'fx', lines: ['Date,GBP', '2024-09-27,0.83'], options: ['--base', 'USD'] };
const RATES_BY_ROW = { kind: 'fx', lines: ['Currency,Rate,Date', 'GBP,0.83,2024-09-27'] };
const DEDUCTIONS = {
  kind: 'deductions',
  lines: [
    'region,recycling,moisture_pct,recovery_pt,recovery_pd,recovery_rh,logistics',
    'ZA,3.5,1,0.96,0.95,0.8,7',
  ],
};

function importWithLastRow({ kind, lines, options = [] }, lastRow) {
  return importCsv(kind, [...lines, lastRow], ...options, '--skip-invalid');
}

describe('with --skip-invalid', () => {
  test.each([
    ['All prices in EUR', QUOTES, 'The footnote on line 3 names the currency EUR'],
    ['Prices per gram,', QUOTES, 'The footnote on line 3 names the unit "gram"'],
    ['1) Source: 2024 report, EUR/oz', QUOTES, 'names the currency EUR'],
    ['Prices in EUR, 2024', QUOTES, 'names the currency EUR'],
    ['Weights in lb, 2024 survey', CATALOG, 'names the unit "lb"'],
    [',EUR', QUOTES, 'names the currency EUR'],
    ['Date,Platinum EUR', QUOTES, 'names the currency EUR'],
    ['All prices in EUR', QUOTES_BY_ROW, 'names the currency EUR'],
    ['* EUR/oz', QUOTES_BY_ROW, 'names the currency EUR'],
    ['Weights in lb', CATALOG, 'names the unit "lb"'],
    ['Weights: lb,,,,', CATALOG, 'names the unit "lb"'],
    [',lb,ppm,ppm,ppm', CATALOG, 'names the unit "lb"'],
    ['Costs in ZAR', DEDUCTIONS, 'names the currency ZAR'],
    ['Recycling is per lb,,,,,,', DEDUCTIONS, 'names the unit "lb"'],
    ['All rates per EUR', RATES, 'The footnote on line 3 names the currency EUR'],
    ['Euro reference rates', RATES_BY_ROW, 'names the currency Euro'],
    ['All rates in USD', RATES, '--direction GBP=in-base'],
    ['Rates in cents', RATES, 'The file names cents'],
  ])('the footnote "%s" stops the import (%#)', async (footnote, file, expectedMessage) => {
    expect(await importWithLastRow(file, footnote)).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining(expectedMessage),
    });
  });

  test.each([
    ['Prices in USD per troy ounce', QUOTES],
    ['Prices per gram', { kind: 'quotes', lines: ['Date,Pt (USD/g)', '2024-09-27,32'] }],
    ['Weights in lb', { kind: 'catalog', lines: ['code,Weight lb,pt,pd,rh', CATALOG.lines[1]] }],
    ['Weights in kg; assays in g/t', CATALOG],
    ['Costs in USD; moisture in %', DEDUCTIONS],
    ['All rates per USD', RATES],
    ['US dollars per euro', { ...RATES, lines: ['Date,USD per EUR', '2024-09-27,1.11'] }],
  ])('the footnote "%s" is skipped, since it agrees with the header', async (footnote, file) => {
    expect((await importWithLastRow(file, footnote)).stdout).toContain('1 added');
  });

  test.each([
    ['2024-09-26,910 EUR', QUOTES],
    ['yesterday,910 EUR', QUOTES],
    ['2024-09-26,closed in the euro area', QUOTES],
    ['K686,2 oz,,,', CATALOG],
    ['GR 86 LB,,,,', CATALOG],
    ['**GR 86**,,,,', CATALOG],
    ['LB,tbd,tbd,tbd,tbd,tbd,tbd', DEDUCTIONS],
    ['EUR,N/A,', RATES_BY_ROW],
  ])('the data row "%s" is not a footnote', async (row, file) => {
    expect((await importWithLastRow(file, row)).stdout).toContain('1 added');
  });

  test('a repeated header is not a footnote', async () => {
    const header = 'code,weight,Pt (%),pd,rh';
    const file = { kind: 'catalog', lines: [header, 'K685,1.2,0.085,3120,310'] };
    expect((await importWithLastRow(file, header)).stdout).toContain('1 added');
  });
});

test("a footnote in a workbook's price column stops the import", async () => {
  const { stderr } = await importWorkbook('quotes', (workbook) =>
    workbook.addWorksheet().addRows([
      ['Date', 'Pt'],
      ['2024-09-27', 910],
      ['', 'All prices in EUR'],
    ]),
  );
  expect(stderr).toContain('The footnote on line 3 names the currency EUR');
});

import { expect, test } from '../support/journeyTest';
import { importRealFile } from './importRealFile';

const QUOTE_FILES = [
  { args: ['quotes-jm-hongkong-2026-titled.csv'], rowCount: 30, example: 'Pd 2026-07-09 1241' },
  {
    args: ['quotes-investing-rhodium.csv', '--metal', 'Rh'],
    rowCount: 1568,
    example: 'Rh 2012-01-09 1250',
  },
  {
    args: ['quotes-investing-platinum-semicolons.csv', '--metal', 'Pt'],
    rowCount: 3535,
    example: 'Pt 2012-01-02 1408.55',
  },
];

for (const { args, rowCount, example } of QUOTE_FILES) {
  test(`${args[0]} imports with the right values`, async ({ backend }) => {
    await importRealFile(backend.database, ...args);
    const rows = await backend.db.selectFrom('metalQuotes').selectAll().execute();
    expect(rows).toHaveLength(rowCount);
    expect(
      rows.map((row) => `${row.metal} ${row.quotedAt.slice(0, 10)} ${row.usdPerOz}`),
    ).toContain(example);
  });
}

test('fx-ecb-daily.csv imports as rates per USD', async ({ backend }) => {
  await importRealFile(backend.database, 'fx-ecb-daily.csv', '--base', 'EUR');
  const rates = await backend.db
    .selectFrom('fxRates')
    .select(['asOf', 'perUsd'])
    .where('currency', '=', 'ZAR')
    .execute();
  expect(rates).toEqual([{ asOf: '2026-04-13T12:00:00.000Z', perUsd: '16.590979116741' }]);
});

test('quotes-in-euro.csv is refused by naming its currency', async ({ backend }) => {
  await expect(importRealFile(backend.database, 'quotes-in-euro.csv')).rejects.toMatchObject({
    stderr: expect.stringContaining('EUR'),
  });
});

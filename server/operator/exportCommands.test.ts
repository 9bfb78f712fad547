import ExcelJS from 'exceljs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from 'vitest';
import { setUpOperator } from '../../test/support/setUpOperator';
import { TEST_NOW } from '../../test/support/testClock';

const { db, directory, importCsv, listCatalysts, runCommand } = await setUpOperator();

const CODES = ['0012E45', '04123', '=A1+B2', '+4412', '-4413', '@K14'];

function importCodes() {
  return importCsv('catalog', [
    'code,ref,aliases,brand,models,Weight (lb),pt,pd,rh',
    ...CODES.map(
      (code, index) => `${code},00${index},X1|X2,Škoda,"Fabia ""RS"", <1.4>|R&D",2.65,850.5,3120,0`,
    ),
  ]);
}

test.each(['catalog.csv', 'catalog.xlsx'])('%s imports again unchanged', async (fileName) => {
  await importCodes();
  await runCommand(['export', 'catalog', fileName]);
  expect((await runCommand(['import', 'catalog', fileName])).stdout).toContain(
    '0 added, 0 changed, 6 unchanged',
  );
});

test('an export restores the catalog, with its ids, in an empty database', async () => {
  await importCodes();
  const catalysts = await listCatalysts();
  await runCommand(['export', 'catalog', 'catalog.csv']);
  for (const table of ['catalysts', 'searchKeys', 'searchSuffixes'])
    await db.deleteFrom(table).execute();
  await runCommand(['import', 'catalog', 'catalog.csv']);
  expect(await listCatalysts()).toEqual(catalysts);
});

test('an export whose numbers all have three decimals imports without --decimal', async () => {
  await importCsv(
    'catalog',
    ['code,weight,pt,pd,rh', 'K685,1.125,12.125,0,0'],
    '--decimal',
    'point',
  );
  await runCommand(['export', 'catalog', 'catalog.csv']);
  expect((await runCommand(['import', 'catalog', 'catalog.csv'])).stdout).toContain('1 unchanged');
});

test('no cell of a CSV export starts a formula', async () => {
  await importCodes();
  await runCommand(['export', 'catalog', 'catalog.csv']);
  const csv = await readFile(path.join(directory, 'catalog.csv'), 'utf8');
  expect(csv).toContain(",'=A1+B2,");
  expect(csv).not.toMatch(/,"?[=+\-@]/);
});

test('codes in a workbook export are text cells', async () => {
  await importCodes();
  await runCommand(['export', 'catalog', 'catalog.xlsx']);
  const workbook = await new ExcelJS.Workbook().xlsx.readFile(path.join(directory, 'catalog.xlsx'));
  expect(workbook.worksheets[0].getColumn('C').values.slice(2).sort()).toEqual(CODES.toSorted());
});

test('removed catalysts are not exported', async () => {
  await importCodes();
  await runCommand(['remove', 'catalyst', (await listCatalysts())[0].id]);
  expect((await runCommand(['export', 'catalog', 'catalog.csv'])).stdout).toContain(
    'Exported 5 catalysts',
  );
});

test('snapshots are exported with their code', async () => {
  await importCsv('catalog', ['code,weight,pt,pd,rh', 'K685,1.2,850,3120,310']);
  const [{ id }] = await listCatalysts();
  await db
    .insertInto('valueSnapshots')
    .values({ catalystId: id, day: '2024-09-30', netUsd: '180.1437', takenAt: TEST_NOW })
    .execute();
  await runCommand(['export', 'snapshots', 'snapshots.csv']);
  expect(await readFile(path.join(directory, 'snapshots.csv'), 'utf8')).toBe(
    `\ufeffcatalystId,code,date,netUsd\n${id},K685,2024-09-30,180.1437\n`,
  );
});

test.each([
  ['--from 2024-09-29', ['2024-09-29', '2024-09-30']],
  ['--to 2024-09-29', ['2024-09-28', '2024-09-29']],
  ['--from 2024-09-29 --to 2024-09-29', ['2024-09-29']],
])('%s limits the days of a snapshot export', async (options, expectedDays) => {
  await importCsv('catalog', ['code,weight,pt,pd,rh', 'K685,1.2,850,3120,310']);
  const [{ id }] = await listCatalysts();
  const snapshots = ['2024-09-28', '2024-09-29', '2024-09-30'].map((day) => ({
    catalystId: id,
    day,
    netUsd: '180',
    takenAt: TEST_NOW,
  }));
  await db.insertInto('valueSnapshots').values(snapshots).execute();
  await runCommand(['export', 'snapshots', 'snapshots.csv', ...options.split(' ')]);
  const csv = await readFile(path.join(directory, 'snapshots.csv'), 'utf8');
  expect(csv.match(/2024-09-\d\d/g)).toEqual(expectedDays);
});

test('an export into a missing directory names the path', async () => {
  const result = await runCommand(['export', 'catalog', 'missing/catalog.xlsx']);
  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('catalog.xlsx') });
});

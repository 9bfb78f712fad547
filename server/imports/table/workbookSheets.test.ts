import ExcelJS from 'exceljs';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { setUpOperator } from '../../../test/support/setUpOperator';

const { db, directory, importCase, importWorkbook, listCatalysts, runCommand } =
  await setUpOperator();

const CATALOG_HEADER = ['Brand', 'Code', 'Weight', 'Pt', 'Pd', 'Rh'];

describe('dates', () => {
  /** Imports one quote from a workbook whose XML parts have passed through `editXml`. */
  async function importQuoteTime(date, editXml, { date1904 = false } = {}) {
    const workbook = new ExcelJS.Workbook();
    workbook.properties.date1904 = date1904;
    workbook.addWorksheet().addRows([
      ['Date', 'Pt'],
      [date, 990],
    ]);
    const parts = Object.entries(unzipSync(await workbook.xlsx.writeBuffer())).map(
      ([name, bytes]) => [name, strToU8(editXml(strFromU8(bytes)))],
    );
    await writeFile(path.join(directory, 'edited.xlsx'), zipSync(Object.fromEntries(parts)));
    await runCommand(['import', 'quotes', 'edited.xlsx']);
    const quote = await db.selectFrom('metalQuotes').select('quotedAt').executeTakeFirst();
    return quote?.quotedAt;
  }

  test.each(['1', 'true'])('date1904="%s" counts days from 1904', async (flag) => {
    const quotedAt = await importQuoteTime(
      new Date('2024-09-27'),
      (xml) => xml.replace('date1904="1"', `date1904="${flag}"`),
      { date1904: true },
    );
    expect(quotedAt).toBe('2024-09-27T12:00:00.000Z');
  });

  test('a day number without a date format counts from 1900', async () => {
    expect(await importQuoteTime(45562, (xml) => xml)).toBe('2024-09-27T12:00:00.000Z');
  });

  test('a day number without a date format is refused under date1904', async () => {
    expect(await importQuoteTime(44100, (xml) => xml, { date1904: true })).toBeUndefined();
  });

  test.each([
    ['2024-09-27', '2024-09-27T12:00:00.000Z'],
    ['2024-09-27T00:00:00', '2024-09-27T12:00:00.000Z'],
    ['2024-09-27T14:05:00.000Z', '2024-09-27T14:05:00.000Z'],
  ])('the ISO date cell %s is %s', async (text, expected) => {
    const quotedAt = await importQuoteTime(new Date('2000-01-01'), (xml) =>
      xml.replace('><v>36526<', ` t="d"><v>${text}<`),
    );
    expect(quotedAt).toBe(expected);
  });

  test('a time of day has no binary rounding error', async () => {
    const quotedAt = await importQuoteTime(new Date('2024-09-27T14:05Z'), (xml) => xml);
    expect(quotedAt).toBe('2024-09-27T14:05:00.000Z');
  });
});

describe('cells', () => {
  test.each(['catalog-column-validation.xlsx', 'catalog-column-filter.xlsx'])(
    '%s, with a range over whole columns, has 3 rows',
    async (fileName) => {
      expect((await importCase(fileName)).stdout).toContain('3 added');
    },
  );

  test('a cell merged over several rows applies to each', async () => {
    await importWorkbook('catalog', (workbook) => {
      const sheet = workbook.addWorksheet();
      sheet.addRows([CATALOG_HEADER, ['Kia', 'K1', 1, 900, 0, 0], ['', 'K2', 1, 900, 0, 0]]);
      sheet.mergeCells('A2:A3');
    });
    expect(await listCatalysts()).toMatchObject([{ brand: 'Kia' }, { brand: 'Kia' }]);
  });

  test.each([
    ['a formula without a saved result', { formula: '1+1' }, '"" is blank'],
    ['an error', { error: '#DIV/0!' }, '"#DIV/0!" is not a number'],
  ])('%s is not read as a number', async (_, value, expectedMessage) => {
    const { stderr } = await importWorkbook('catalog', (workbook) => {
      workbook.addWorksheet().addRows([CATALOG_HEADER, ['Kia', 'K1', 1, 900, value, 0]]);
    });
    expect(stderr).toContain(expectedMessage);
  });
});

describe('sheets', () => {
  const FILE_NAME = 'catalog-sheet-per-brand.xlsx';

  test('the output names the other sheets and the option that reads one', async () => {
    expect((await importCase(FILE_NAME)).stdout).toContain(
      'Ignored sheets: "FIAT", "KIA". To import one, add --sheet "FIAT".',
    );
  });

  test('--sheet reads each sheet', async () => {
    for (const name of ['BMW', 'FIAT', 'kia']) await importCase(FILE_NAME, '--sheet', name);
    expect(await listCatalysts()).toHaveLength(6);
  });

  test('an unknown --sheet is refused with the names of the sheets', async () => {
    expect((await importCase(FILE_NAME, '--sheet', 'Audi')).stderr).toContain(
      'no sheet "Audi". Its sheets: "BMW", "FIAT", "KIA"',
    );
  });

  test('a hidden sheet is not read', async () => {
    await importWorkbook('catalog', (workbook) => {
      workbook
        .addWorksheet('Old', { state: 'hidden' })
        .addRows([CATALOG_HEADER, ['Kia', 'K1', 1, 900, 0, 0]]);
      workbook.addWorksheet('New').addRows([CATALOG_HEADER, ['Kia', 'K2', 1, 900, 0, 0]]);
    });
    expect(await listCatalysts()).toMatchObject([{ code: 'K2' }]);
  });
});

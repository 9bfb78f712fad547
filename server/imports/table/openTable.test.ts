import { truncate, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { setUpOperator } from '../../../test/support/setUpOperator';
import { MAX_FILE_BYTES, MAX_ROW_COUNT } from '../limits';

const { directory, importCase, importCsv, importWorkbook, listCatalysts, runCommand } =
  await setUpOperator();

const HEADER = 'code,weight_kg,pt_gpt,pd_gpt,rh_gpt';
const ROW = 'K685,1.2,850,3120,310';
const EXPECTED = {
  code: 'K685',
  monolithWeightKg: '1.2',
  ptGpt: '850',
  pdGpt: '3120',
  rhGpt: '310',
};

describe('a CSV file', () => {
  test.each([
    ['a byte-order mark and CRLF', [`\ufeff${HEADER}\r`, `${ROW}\r`]],
    ['a title and empty rows', ['"Assays; May, 2024"', '', HEADER, ' ', ROW, ',,,,']],
    ['semicolons and decimal commas', ['code;weight;pt;pd;rh', 'K685;1,2;850;3.120;310']],
    [
      'tabs and spaces between thousands',
      ['code\tbrand\tweight\tpt\tpd\trh', 'K685\t\t1,2\t850\t3\u00a0120\t310'],
    ],
    ['thousands commas', [HEADER, 'K685,1.2,850,"3,120",310']],
    ['a separator after every row', [HEADER, `${ROW},`]],
    [
      'other names in another order',
      ['RHODIUM,Pd ppm,Platinum (g/t),monolithWeightKg,Part No.', '310,3120,850,1.2,K685'],
    ],
    ['units in the header', ['code,Weight (g),Pt %,Pd (g/kg),RHPPM', 'K685,1200,0.085,3.12,310']],
    ['a row of units', ['code,weight,pt,pd,rh', ',g,%,ppm,ppm', 'K685,1200,0.085,3120,310']],
    ['units in the cells', ['code,weight,pt,pd,rh', 'K685,1200 g,0.085%,3120 ppm,310']],
    ['a unit column', ['code,weight,unit,pt,pd,rh', 'K685,1200,g,850,3120,310']],
    ['a "Units" column', ['code,weight,Units,pt,pd,rh', 'K685,1200,g,850,3120,310']],
    ['a "Weight UOM" column', ['code,weight,Weight UOM,pt,pd,rh', 'K685,1200,g,850,3120,310']],
    ['a unit column of ppm', ['code,Weight (kg),pt,pd,rh,Unit', `${ROW},ppm`]],
    ['a unit column of g/kg', ['code,weight,pt,pd,rh,Unit', 'K685,1.2,0.85,3.12,0.31,g/kg']],
    ['an unnamed column of kg', ['code,weight,,pt,pd,rh', 'K685,1.2,kg,850,3120,310']],
    ['the currency of an ignored price', [`${HEADER},Price,Currency`, `${ROW},120,EUR`]],
    ['one unit in two spellings', ['code,weight,Pt ppm (g/t),Pd g/MT,rh', ROW]],
    ['the stored units in the title', ['G & T assays in g/t', 'code,weight,pt,pd,rh', ROW]],
    ['semicolons and a weight of 1,200', ['code;weight;pt;pd;rh', 'K685;1,200;850;3120;310']],
  ])('with %s reads like a clean one', async (_, lines) => {
    await importCsv('catalog', lines);
    expect(await listCatalysts()).toMatchObject([EXPECTED]);
  });

  test.each([
    [
      'an unknown unit',
      ['code,Weight (stone),pt,pd,rh', ROW],
      '"Weight (stone)" has the unknown unit',
    ],
    ['grams instead of g/t', ['code,weight,Pt (g),pd,rh', ROW], '"Pt (g)" has the unknown unit'],
    ['two units in one header', ['code,weight_kg (lb),pt,pd,rh', ROW], 'two different units'],
    [
      'a cell in another unit than its header',
      [HEADER, 'K685,2 lb,850,3120,310'],
      'differs from the unit',
    ],
    ['pounds in the title', ['Weights in lbs', 'code,weight,pt,pd,rh', ROW], 'unit "lbs"'],
    ['ounces in the title', ['Weights (oz)', 'code,weight,pt,pd,rh', ROW], 'unit "oz"'],
    ['g/kg in the title', ['Assays in g/kg', 'code,Weight (kg),pt,pd,rh', ROW], 'unit "g/kg"'],
    ['two content units in one header', ['code,weight,Pt ppm (%),pd,rh', ROW], 'unknown unit'],
    [
      'an unnamed column of pounds',
      ['code,weight,,pt,pd,rh', 'K685,2.6,lbs,850,3120,310'],
      'Column 3 holds the unit or currency "lbs"',
    ],
    ['an ignored column of g/kg', ['code,weight,pt,pd,rh,Basis', `${ROW},g/kg`], '"Basis" holds'],
    [
      'a missing cell before an ignored column',
      ['Code,Pt,Pd,Rh,Weight,Analysis#', 'AB1,135,3035,186,0.96,576', 'AB2,3957,242,1.27,54'],
      'line 3: the header has 6 columns, but this row has 5',
    ],
    [
      'a missing cell before a trailing separator',
      ['Code,Pt,Pd,Rh,Weight,Lot,', 'AB1,135,3035,186,0.96,576,', 'AB2,3957,242,1.27,54,'],
      'line 3: the header has 7 columns, but this row has 6',
    ],
    ['both decimal marks equally often', [HEADER, 'K685,1.2,850,"31,20",310'], 'both notations'],
    ['two weight columns', ['code,Weight,pt,pd,rh,Mass', `${ROW},2`], '"Weight" and "Mass"'],
    ['a missing column', ['code,weight,pt,pd', 'K685,1.2,850,3120'], 'Missing columns: "rh_gpt"'],
    [
      'an unquoted decimal comma',
      [HEADER, 'K685,1,2,850,3120,310'],
      'line 2: the header has 5 columns',
    ],
    ['an unclosed quotation mark', [HEADER, ROW, `"${ROW}`], 'Row 3 is not valid CSV'],
    [
      'an undecidable decimal mark',
      ['code;weight;pt;pd;rh', 'K685;1;850;3,120;310'],
      '--decimal point|comma',
    ],
    ['no rows', [HEADER], 'no rows'],
    ['no content', [], 'empty'],
    ['Windows-1252 text', Buffer.from(`${HEADER},brand\n${ROW},Citroën`, 'latin1'), 'CSV UTF-8'],
  ])('with %s is refused by its cause', async (_, content, expectedMessage) => {
    const result = await importCsv('catalog', content);
    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(expectedMessage) });
  });

  test('takes its decimal mark from a later row', async () => {
    await importCsv('catalog', [
      'code;weight;pt;pd;rh',
      'K685;1,200;850;3.120;310',
      'K700;0,9;0;0;0',
    ]);
    expect((await listCatalysts())[0]).toMatchObject(EXPECTED);
  });

  test('has an error in each cell with the less frequent decimal mark', async () => {
    const rows = ['AB1,1.2,850,"3,120.5",310', 'AB2,1,850,"31,20",310'];
    const { stderr } = await importCsv('catalog', [HEADER, ...rows], '--skip-invalid');
    expect(stderr).toContain('line 3, column "pd_gpt": "31,20" does not fit the rest of the file');
    expect(await listCatalysts()).toMatchObject([{ code: 'AB1', pdGpt: '3120.5' }]);
  });

  test('may have a grade G in an ignored column', async () => {
    await importCsv('catalog', [`${HEADER},Grade`, `${ROW},A`, `${ROW},B`, `${ROW},G`]);
    expect(await listCatalysts()).toMatchObject([EXPECTED]);
  });

  test('takes its decimal mark from --decimal', async () => {
    await importCsv(
      'catalog',
      ['code;weight;pt;pd;rh', 'K685;1,200;850;3.120;310'],
      '--decimal',
      'comma',
    );
    expect(await listCatalysts()).toMatchObject([EXPECTED]);
  });

  test('keeps the unit of a header mapped with --column', async () => {
    await importCsv(
      'catalog',
      ['code,Gewicht (g),pt,pd,rh', 'K685,1200,850,3120,310'],
      '--column',
      'weight_kg=Gewicht (g)',
    );
    expect(await listCatalysts()).toMatchObject([EXPECTED]);
  });

  test('converts pounds exactly', async () => {
    await importCsv('catalog', ['code,Weight lb,pt,pd,rh', 'K685,2,850,3120,310']);
    expect(await listCatalysts()).toMatchObject([{ monolithWeightKg: '0.90718474' }]);
  });

  test('lists its ignored columns', async () => {
    const { stdout } = await importCsv('catalog', [`${HEADER},Pt price,Note`, `${ROW},980,rusty`]);
    expect(stdout).toContain('Ignored columns: "Pt price", "Note"');
  });

  test('is refused if stray quotation marks join rows', async () => {
    expect((await importCase('catalog-stray-quotes.csv')).stderr).toContain(
      'line 3: a quotation mark joins this row with the next ones',
    );
    expect(await listCatalysts()).toEqual([]);
  });

  test('may have a note of several lines with separators in it', async () => {
    await importCsv('catalog', [`${HEADER},Note`, `${ROW},"rusty, dented`, 'front, left"']);
    expect(await listCatalysts()).toMatchObject([EXPECTED]);
  });

  test('counts line breaks inside cells in the line of an error', async () => {
    const { stderr } = await importCsv('catalog', [
      HEADER,
      '"K1\r',
      '0",1,0,0,0',
      '',
      'K2,x,0,0,0',
    ]);
    expect(stderr).toContain('line 5, column "weight_kg": "x" is not a number');
  });
});

describe('a workbook', () => {
  function addSheet(workbook, row) {
    const sheet = workbook.addWorksheet('Assays');
    sheet.addRows([['Code', 'Weight', 'Pt', 'Pd', 'Rh'], row]);
    return sheet;
  }

  test('is read from the sheet that has the header', async () => {
    const { stdout } = await importWorkbook('catalog', (workbook) => {
      workbook.addWorksheet('Notes').addRow(['Assays of May']);
      addSheet(workbook, ['K685', 1.2, 850, 3120, 310]);
    });
    expect(await listCatalysts()).toMatchObject([EXPECTED]);
    expect(stdout).toContain('Ignored sheets: "Notes"');
  });

  test('with unknown headers is refused with the options to use', async () => {
    expect((await importCase('catalog-trade-headers.xlsx')).stderr).toContain(
      '--column "code=HEADER" --column "weight_kg=WeightOfCarrier"',
    );
  });

  test('with unknown headers is read with those options', async () => {
    await importCase(
      'catalog-trade-headers.xlsx',
      '--column',
      'code=ConverterRefNo',
      '--column',
      'weight_kg=WeightOfCarrier',
    );
    expect((await listCatalysts())[0]).toMatchObject({
      code: 'EX-100',
      monolithWeightKg: '1.12',
      ptGpt: '1200',
    });
  });

  test('gives formula results, without binary rounding error', async () => {
    await importWorkbook('catalog', (workbook) =>
      addSheet(workbook, [
        'K685',
        { formula: '0.1+0.2', result: 0.1 + 0.2 },
        { formula: '1-1', result: 0 },
        3120,
        310,
      ]),
    );
    expect(await listCatalysts()).toMatchObject([{ monolithWeightKg: '0.3', ptGpt: '0' }]);
  });

  test('reads a formula with an empty result as a blank', async () => {
    await importWorkbook('catalog', (workbook) => {
      const sheet = addSheet(workbook, ['K685', 1.2, 850, 3120, 310]);
      sheet.getCell('F3').value = { formula: 'IF(A3="","",1)', result: '' };
    });
    expect(await listCatalysts()).toMatchObject([EXPECTED]);
  });

  test('converts a cell formatted as a percentage', async () => {
    await importWorkbook('catalog', (workbook) => {
      addSheet(workbook, ['K685', 1.2, 0.00085, 3120, 310]).getCell('C2').numFmt = '0.000%';
    });
    expect(await listCatalysts()).toMatchObject([EXPECTED]);
  });

  test('keeps the leading zeros that a number format displays', async () => {
    await importWorkbook('catalog', (workbook) => {
      addSheet(workbook, [4123, 1.2, 850, 3120, 310]).getCell('A2').numFmt = '00000';
    });
    expect(await listCatalysts()).toMatchObject([{ code: '04123' }]);
  });

  test('refuses a code that became a fraction', async () => {
    const { stderr } = await importWorkbook('catalog', (workbook) =>
      addSheet(workbook, [1706.8, 1.2, 850, 3120, 310]),
    );
    expect(stderr).toContain('"1706.8" was turned into a number');
  });

  test('refuses a code that became a date', async () => {
    const { stderr } = await importWorkbook('catalog', (workbook) =>
      addSheet(workbook, [new Date('2024-03-01'), 1.2, 850, 3120, 310]),
    );
    expect(stderr).toContain('was turned into a date');
  });

  test('that is damaged is refused', async () => {
    await writeFile(path.join(directory, 'damaged.xlsx'), HEADER);
    const { stderr } = await runCommand(['import', 'catalog', 'damaged.xlsx']);
    expect(stderr).toContain('not a readable workbook');
  });
});

describe('limits', () => {
  test('a file over the size limit is refused', async () => {
    const filePath = path.join(directory, 'large.csv');
    await writeFile(filePath, HEADER);
    await truncate(filePath, MAX_FILE_BYTES + 1);
    expect((await runCommand(['import', 'catalog', filePath])).stderr).toContain('limit of 100 MB');
  });

  test('a workbook that unpacks past the size limit is refused', async () => {
    const archive = zipSync(
      { 'xl/worksheets/sheet1.xml': new Uint8Array(MAX_FILE_BYTES + 1) },
      { level: 1 },
    );
    await writeFile(path.join(directory, 'large.xlsx'), archive);
    expect((await runCommand(['import', 'catalog', 'large.xlsx'])).stderr).toContain(
      'unpacks to more',
    );
  });

  test('a row of 20 MB of separators is refused', async () => {
    const { stderr } = await importCsv('catalog', [HEADER, ROW, ','.repeat(20_000_000)]);
    expect(stderr).toContain('Row 3 is longer than the limit of 1 MB');
  });

  test('reading stops after 1,000 errors', async () => {
    const { stderr } = await importCsv('catalog', [HEADER, 'K1,x,0,0,0\n'.repeat(5000)]);
    expect(stderr.match(/^line /gm)).toHaveLength(1000);
    expect(stderr).not.toContain('Read 5,000');
  });

  test.each([
    ['invalid', 'K1,x,0,0,0\n'.repeat(1500)],
    ['conflicting', 'K1,1,900,0,0\nK1,1,950,0,0\n'.repeat(750)],
  ])('--skip-invalid counts more %s rows than it lists', async (_, rows) => {
    const lines = [HEADER, ROW, rows, 'K2,1,900,0,0'];
    expect((await importCsv('catalog', lines, '--skip-invalid')).stdout).toContain(
      '2 added, 0 changed, 0 unchanged, 1500 skipped',
    );
  });

  test('a file over the row limit is refused', async () => {
    const { stderr } = await importCsv('catalog', [
      HEADER,
      'K1,1,0,0,0\n'.repeat(MAX_ROW_COUNT + 1),
    ]);
    expect(stderr).toContain('limit of 1,000,000 rows');
  });
});

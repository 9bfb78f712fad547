import path from 'node:path';
import { beforeEach, describe, expect, test } from 'vitest';
import { setUpOperator } from '../../../test/support/setUpOperator';

const { db, importCase, importCsv, importWorkbook, listCatalysts, runCommand, setTime } =
  await setUpOperator();

const ASSAY_HEADER = 'weight_kg,pt_gpt,pd_gpt,rh_gpt';
const ASSAY = '1.2,850,3120,310';
const LATER_TIME = '2024-10-01T09:00:00.000Z';

/** Imports rows that all have the same weight and contents. */
function importNames(header, rows, ...options) {
  return importCsv(
    'catalog',
    [`${header},${ASSAY_HEADER}`, ...rows.map((row) => `${row},${ASSAY}`)],
    ...options,
  );
}

const importAssays = (rows, ...options) =>
  importCsv('catalog', [`code,${ASSAY_HEADER}`, ...rows], ...options);

async function listSearchKeys() {
  const rows = await db.selectFrom('searchKeys').select('key').orderBy('key').execute();
  return rows.map(({ key }) => key);
}

describe('writing', () => {
  test('stores every column', async () => {
    await importNames('ref,code,aliases,brand,models,manufacturer,monolith_type,body_metal', [
      '7,K685,K 686 | K687,Škoda,Fabia|Octavia,Acme,Ceramic,Steel',
    ]);
    expect(await listCatalysts()).toMatchObject([
      {
        ref: '7',
        code: 'K685',
        serialAliases: ['K 686', 'K687'],
        brand: 'Škoda',
        carModels: ['Fabia', 'Octavia'],
        manufacturer: 'Acme',
        monolithType: 'ceramic',
        bodyMetal: 'Steel',
        contentRevisedAt: null,
      },
    ]);
  });

  test('splits aliases at a spaced slash, a comma and a line break', async () => {
    await importCase('catalog-alias-separators.csv');
    expect((await listCatalysts()).map(({ serialAliases }) => serialAliases)).toEqual([
      ['EX1 100 AB', 'EX1 100 AC'],
      ['EX2-K21', 'EX2-K22'],
      ['EX3-78', 'EX3-79'],
    ]);
  });

  test('keeps a slash inside an alias', async () => {
    await importNames('code,aliases', ['K685,931/1; 931/2']);
    expect(await listCatalysts()).toMatchObject([{ serialAliases: ['931/1', '931/2'] }]);
  });

  test('keeps a decimal comma inside an alias', async () => {
    await importNames('code,aliases', ['K685,"Focus 1,6 TDCi,931/1,932/2"']);
    expect(await listCatalysts()).toMatchObject([
      { serialAliases: ['Focus 1,6 TDCi', '931/1', '932/2'] },
    ]);
  });

  test('importing a file twice changes nothing', async () => {
    const args = ['import', 'catalog', path.resolve('test/cases/search-catalog.csv')];
    await runCommand(args);
    const catalysts = await listCatalysts();
    setTime(LATER_TIME);
    expect((await runCommand(args)).stdout).toContain('0 added, 0 changed, 23 unchanged');
    expect(await listCatalysts()).toEqual(catalysts);
  });

  test('a changed content marks the catalyst as revised', async () => {
    await importAssays(['K685,1.2,850,3120,310']);
    setTime(LATER_TIME);
    await importAssays(['K685,1.2,850,3120,320']);
    expect(await listCatalysts()).toMatchObject([
      { rhGpt: '320', updatedAt: LATER_TIME, contentRevisedAt: LATER_TIME },
    ]);
  });

  test('a changed model marks the catalyst as updated but not revised', async () => {
    await importNames('code,models', ['K685,207']);
    setTime(LATER_TIME);
    await importNames('code,models', ['K685,308']);
    expect(await listCatalysts()).toMatchObject([
      { updatedAt: LATER_TIME, contentRevisedAt: null },
    ]);
  });

  test('updatedAt increases even if the clock is behind it', async () => {
    setTime(LATER_TIME);
    await importNames('code,models', ['K685,207']);
    setTime('2024-09-01T00:00:00.000Z');
    await importNames('code,models', ['K685,308']);
    expect(await listCatalysts()).toMatchObject([{ updatedAt: '2024-10-01T09:00:00.001Z' }]);
  });

  test('columns that a file lacks stay as they are, also for search', async () => {
    await importNames('code,aliases,brand,models', ['K685,K686,Peugeot,207']);
    await importNames('code,models', ['K685,308']);
    expect(await listCatalysts()).toMatchObject([
      { brand: 'Peugeot', serialAliases: ['K686'], vehicleWords: 'PEUGEOT, 308' },
    ]);
    expect(await listSearchKeys()).toEqual(['K685', 'K686']);
  });

  test('a replaced alias leaves the search index', async () => {
    await importNames('code,aliases', ['K685,AB12']);
    await importNames('code,aliases', ['K685,CD34']);
    const suffixes = await db
      .selectFrom('searchSuffixes')
      .select('suffix')
      .orderBy('suffix')
      .execute();
    expect(await listSearchKeys()).toEqual(['CD34', 'K685']);
    expect(suffixes.map(({ suffix }) => suffix)).toEqual(['34', '685', '85', 'D34']);
  });

  test('--dry-run counts and writes nothing', async () => {
    expect((await importNames('code', ['K685'], '--dry-run')).stdout).toContain('1 added');
    expect(await listCatalysts()).toEqual([]);
  });

  test('a long import reports progress', async () => {
    const codes = Array.from({ length: 5000 }, (_, index) => `K${index}`);
    expect((await importNames('code', codes)).stderr).toContain('Read 5,000 of 5,000 rows');
  });

  test('parallel imports of one file add its catalysts once', async () => {
    const args = ['import', 'catalog', path.resolve('test/cases/search-catalog.csv')];
    await Promise.all([runCommand(args), runCommand(args)]);
    expect(await listCatalysts()).toHaveLength(23);
  });
});

describe('errors', () => {
  test.each([
    ['K685,1.2,850,,310', 'column "pd_gpt": "" is blank'],
    ['K685,1200,850,3120,310', 'column "weight_kg": "1200" reads as 1200 kg'],
    ['K685,1.2,-850,3120,310', 'column "pt_gpt": "-850" reads as -850 g/t'],
    ['(),1.2,850,3120,310', 'column "code": "()" needs'],
    ['1.20E+46,1.2,850,3120,310', 'column "code": "1.20E+46" was turned into a number'],
    ['Total,1.2,850,3120,310', 'column "code": "Total" marks a summary row'],
  ])('the row %s is an error', async (row, expectedMessage) => {
    expect((await importAssays([row])).stderr).toContain(`line 2, ${expectedMessage}`);
  });

  test('one error rejects the whole file', async () => {
    const { exitCode } = await importAssays([`K685,${ASSAY}`, 'K686,1.2,,,']);
    expect(exitCode).toBe(1);
    expect(await listCatalysts()).toEqual([]);
  });

  test('--skip-invalid takes the valid rows', async () => {
    const { exitCode } = await importAssays([`K685,${ASSAY}`, 'K686,1.2,,,'], '--skip-invalid');
    expect(exitCode).toBe(0);
    expect(await listCatalysts()).toMatchObject([{ code: 'K685' }]);
  });

  test('a file whose contents are all under 10 g/t is refused', async () => {
    const { stderr } = await importAssays(['K685,1.2,0.08,0.31,0.03'], '--skip-invalid');
    expect(stderr).toContain('under 10 g/t');
  });

  test('a catalyst without any metal is valid', async () => {
    expect((await importAssays(['K685,1.2,0,0,0'])).stdout).toContain('1 added');
  });
});

describe('units', () => {
  test('one rich row does not hide that the contents are in g/kg', async () => {
    const { stderr } = await importCase('catalog-grams-per-kg.csv', '--skip-invalid');
    expect(stderr).toContain('Name the unit in the header, as one of: "Pt %", "Pt g/kg"');
    expect(await listCatalysts()).toEqual([]);
  });

  test.each([
    [
      'one content in %',
      ['code,weight,Pt %,Pd %,Rh', 'K1,1,0.08,0.31,0.03'],
      '"Rh" read as under 10 g/t',
    ],
    [
      'weights in grams',
      ['code,weight,pt,pd,rh', 'K1,1200,900,0,0', 'K2,90,900,0,0'],
      'over 10 kg',
    ],
  ])(
    'a file with %s under a header without a unit is refused',
    async (_, lines, expectedMessage) => {
      expect((await importCsv('catalog', lines, '--skip-invalid')).stderr).toContain(
        expectedMessage,
      );
    },
  );

  test('traces of one metal are accepted under a header that names the unit', async () => {
    expect((await importAssays(['K685,1.2,2400,0,4'])).stdout).toContain('1 added');
  });

  test('one poor row among ordinary ones is accepted', async () => {
    const lines = ['code,weight,pt,pd,rh', 'K1,1,2,3,1', `K2,${ASSAY}`, `K3,${ASSAY}`];
    expect((await importCsv('catalog', lines)).stdout).toContain('3 added');
  });
});

describe('a row without a brand, for a branded catalyst', () => {
  const VOLVO = { brand: 'Volvo', ptGpt: '2600' };

  beforeEach(async () => {
    await importCase('catalog-volvo.csv');
  });

  test('is refused while a column of words is ignored', async () => {
    expect((await importCase('catalog-unread-brand.csv')).stderr).toContain(
      'Add --column "brand=Marke" if it is, or --column "ignore=Marke" if not',
    );
    expect(await listCatalysts()).toMatchObject([VOLVO]);
  });

  test('is refused while the brand may be in the manufacturer column', async () => {
    expect((await importNames('code,Manufacturer', ['EX 500,Fiat'])).stderr).toContain(
      'or --column "manufacturer=Manufacturer" if not',
    );
  });

  test.each(['MG', 'B.M.W.'])('is refused while an ignored column holds %s', async (brand) => {
    await importNames('code,Marke', [`EX 500,${brand}`]);
    expect(await listCatalysts()).toMatchObject([VOLVO]);
  });

  test('is refused even with a new ref', async () => {
    await importNames('ref,code,Marke', ['7,EX 500,Fiat']);
    expect(await listCatalysts()).toMatchObject([VOLVO]);
  });

  test('updates it once --column ignores that column', async () => {
    await importCase('catalog-unread-brand.csv', '--column', 'ignore=Marke');
    expect(await listCatalysts()).toMatchObject([{ brand: 'Volvo', ptGpt: '0' }]);
  });

  test('updates it if the ignored columns hold only numbers and dates', async () => {
    await importNames('code,Lot,Assayed', ['EX 500,17,2024-09-27']);
    expect(await listCatalysts()).toMatchObject([{ brand: 'Volvo', ptGpt: '850' }]);
  });

  const importTitled = (...options) =>
    importCsv('catalog', ['Fiat', `code,${ASSAY_HEADER}`, `EX 500,${ASSAY}`], ...options);

  const importSheet = (sheetName) =>
    importWorkbook('catalog', (workbook) => {
      const lines = [`code,${ASSAY_HEADER}`, `EX 500,${ASSAY}`];
      workbook.addWorksheet(sheetName).addRows(lines.map((line) => line.split(',')));
    });

  test('is refused under a title', async () => {
    expect((await importTitled()).stderr).toContain('may be in "Fiat". Add --brand NAME');
    expect(await listCatalysts()).toMatchObject([VOLVO]);
  });

  test('is refused on a named sheet', async () => {
    expect((await importSheet('Fiat')).stderr).toContain('may be in "Fiat". Add --brand NAME');
    expect(await listCatalysts()).toMatchObject([VOLVO]);
  });

  test('updates it from a sheet with the default name', async () => {
    await importSheet('Sheet1');
    expect(await listCatalysts()).toMatchObject([{ brand: 'Volvo', ptGpt: '850' }]);
  });

  test("updates it below Excel's sep= line", async () => {
    await importCsv('catalog', ['sep=,', `code,${ASSAY_HEADER}`, `EX 500,${ASSAY}`]);
    expect(await listCatalysts()).toMatchObject([{ brand: 'Volvo', ptGpt: '850' }]);
  });

  test('adds a catalyst of the brand that --brand names', async () => {
    await importTitled('--brand', 'Fiat');
    expect(await listCatalysts()).toMatchObject([{ brand: 'Fiat', ptGpt: '850' }, VOLVO]);
  });

  test('updates it with --brand any', async () => {
    await importTitled('--brand', 'any');
    expect(await listCatalysts()).toMatchObject([{ brand: 'Volvo', ptGpt: '850' }]);
  });

  test('--brand is refused for a file with a brand column', async () => {
    const { stderr } = await importNames('code,Make', ['EX 500,Volvo'], '--brand', 'Fiat');
    expect(stderr).toContain('Leave out --brand');
  });

  test('updates it by id', async () => {
    const [{ id }] = await listCatalysts();
    await importNames('id,code,Note', [`${id},EX 500,rusty`]);
    expect(await listCatalysts()).toMatchObject([{ brand: 'Volvo', ptGpt: '850' }]);
  });
});

describe('identity', () => {
  test('brand and code match in any spelling', async () => {
    await importNames('code,brand', ['1K0 178 EA,Audi']);
    const [{ id }] = await listCatalysts();
    await importNames('code,brand', ['1k0-178-ea,AUDI']);
    expect(await listCatalysts()).toMatchObject([{ id }]);
  });

  test('one code under two brands is two catalysts', async () => {
    expect((await importNames('code,brand', ['K685,Citroen', 'K685,Peugeot'])).stdout).toContain(
      '2 added',
    );
  });

  test('one code under two refs is two catalysts, also when imported again', async () => {
    await importNames('ref,code', ['1,K685', '2,K685']);
    expect((await importNames('ref,code', ['1,K685', '2,K685'])).stdout).toContain('2 unchanged');
    expect(await listCatalysts()).toHaveLength(2);
  });

  test('a catalyst keeps its id when it gains a ref', async () => {
    await importNames('code', ['K685']);
    const [{ id }] = await listCatalysts();
    await importNames('ref,code', ['7,K685']);
    expect(await listCatalysts()).toMatchObject([{ id, ref: '7' }]);
  });

  test.each([
    ['a brand', 'code,brand', 'AB1,VW'],
    ['a brand and a ref', 'code,brand,ref', 'AB1,VW,7'],
  ])('a catalyst keeps its id when it gains %s', async (_, header, row) => {
    await importNames('code', ['AB1']);
    const [{ id }] = await listCatalysts();
    await importNames(header, [row]);
    expect(await listCatalysts()).toMatchObject([{ id, brand: 'VW' }]);
  });

  test.each([
    ['two brands have its code', ['AB1,,'], ['AB1,Audi,', 'AB1,VW,'], ['', 'Audi', 'VW']],
    ['a row without a brand matches it', ['AB1,,'], ['AB1,,', 'AB1,VW,'], ['', 'VW']],
    ['a row matches it by ref', ['AB1,,7'], ['AB1,,7', 'AB1,VW,'], ['', 'VW']],
    ['another has its code and no brand', ['AB1,,7', 'AB1,,8'], ['AB1,VW,'], ['', '', 'VW']],
  ])('a catalyst gains no brand if %s', async (_, storedRows, rows, expectedBrands) => {
    await importNames('code,brand,ref', storedRows);
    await importNames('code,brand,ref', rows);
    expect((await listCatalysts()).map(({ brand }) => brand)).toEqual(expectedBrands);
  });

  test('a row with an id can correct the code', async () => {
    await importNames('ref,code', ['7,K685']);
    const [{ id }] = await listCatalysts();
    await importNames('id,code', [`${id},K635`]);
    expect(await listCatalysts()).toMatchObject([{ id, ref: '7', code: 'K635' }]);
    expect(await listSearchKeys()).toEqual(['K635']);
  });

  test('a removed catalyst returns under its id', async () => {
    await importNames('code', ['K685']);
    const [{ id }] = await listCatalysts();
    await runCommand(['remove', 'catalyst', id]);
    await importNames('code', ['K685']);
    expect(await listCatalysts()).toMatchObject([{ id, removedAt: null }]);
    expect(await listSearchKeys()).toEqual(['K685']);
  });

  test('a row that fits several catalysts is an error', async () => {
    await importNames('code,brand', ['K685,Citroen', 'K685,Peugeot']);
    expect((await importNames('code', ['K685'])).stderr).toContain('"K685" fits 2 catalysts');
  });

  test('the ref of a catalyst with another key is an error', async () => {
    await importNames('ref,code', ['7,K685']);
    expect((await importNames('ref,code', ['7,K635'])).stderr).toContain(
      '"7" is the ref of the catalyst K685',
    );
  });

  test('a row with an id cannot take the ref of another catalyst', async () => {
    await importNames('ref,code', ['7,K635', '8,K685']);
    const [{ id }] = await listCatalysts();
    expect((await importNames('id,ref,code', [`${id},8,K635`])).stderr).toContain(
      '"8" is also the ref',
    );
  });

  test('a row that differs from an earlier one for the same catalyst is an error', async () => {
    const { stderr } = await importAssays(['K685,1.2,850,3120,310', 'K 685,1.2,900,3120,310']);
    expect(stderr).toContain('line 3, column "pt_gpt": "900" differs from "850" on line 2');
  });

  test('a repeated row counts as unchanged', async () => {
    expect((await importNames('code', ['K685', 'K685'])).stdout).toContain(
      '1 added, 0 changed, 1 unchanged',
    );
  });
});

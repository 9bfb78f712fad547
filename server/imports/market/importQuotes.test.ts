import { beforeEach, describe, expect, test } from 'vitest';
import { setUpOperator } from '../../../test/support/setUpOperator';

const { db, importCase, importCsv, importWorkbook, setTime } = await setUpOperator();

const importPlatinum = (rows, ...options) =>
  importCsv('quotes', ['Date,Platinum', ...rows], ...options);

function importPlatinumWorkbook(rows, numberFormat = 'General') {
  return importWorkbook('quotes', (workbook) => {
    const sheet = workbook.addWorksheet();
    sheet.addRows([['Date', 'Pt'], ...rows]);
    sheet.getColumn('B').numFmt = numberFormat;
  });
}

async function listQuotes() {
  const rows = await db
    .selectFrom('metalQuotes')
    .selectAll()
    .orderBy('quotedAt')
    .orderBy('usdPerOz')
    .execute();
  return rows.map(
    ({ metal, usdPerOz, quotedAt }) => `${metal} ${usdPerOz} ${quotedAt.slice(0, 16)}`,
  );
}

function insertFeedQuote(quotedAt, usdPerOz) {
  return db
    .insertInto('metalQuotes')
    .values({ metal: 'Pt', quotedAt, usdPerOz, isFromFeed: true })
    .execute();
}

describe('layouts', () => {
  test.each([
    ['a quote a row', ['metal,usdPerOz,quotedAt', 'platinum,1014.5,2024-09-27'], []],
    [
      'a column per metal',
      ['Date,Platinum price (USD/oz),Iridium', '27/09/2024,1014.5000,4650'],
      [],
    ],
    [
      'a price column',
      ['"Date","Price","Open"', '"09/27/2024","1,014.50","990.00"'],
      ['--metal', 'Pt'],
    ],
    ['prices of other metals', ['Date,Gold price (USD),Pt price', '2024-09-27,2650,1014.5'], []],
    ['a row of dashes', ['Date,Pt', ',-', '2024-09-27,1014.5'], []],
    ['blank and N/A prices', ['Date,Pt,Pd,Rh', '2024-09-27,1014.5,,N/A'], []],
    ['currency and unit columns', ['Date,Pt,Currency,Unit', '2024-09-27,1014.5,USD,troy oz'], []],
  ])('a file with %s is read', async (_, lines, options) => {
    await importCsv('quotes', lines, ...options);
    expect(await listQuotes()).toEqual(['Pt 1014.5 2024-09-27T12:00']);
  });

  test('a column of dates needs no header', async () => {
    expect((await importCase('quotes-unnamed-date.csv')).stdout).toContain('8 added');
  });

  test('of two unnamed columns of dates, --column chooses one by position', async () => {
    const lines = [',,Pt', '2024-09-26,2024-09-27,990'];
    expect((await importCsv('quotes', lines)).stderr).toContain('The header has: "#1", "#2", "Pt"');
    await importCsv('quotes', lines, '--column', 'quotedAt=#2');
    expect(await listQuotes()).toEqual(['Pt 990 2024-09-27T12:00']);
  });

  test('a header may have three rows', async () => {
    await importCase('quotes-three-row-header.csv', '--metal', 'Pt');
    expect((await listQuotes())[0]).toBe('Pt 988.5 2024-09-25T12:00');
  });

  test('unknown headers are listed one by one', async () => {
    expect((await importCase('quotes-unknown-headers.csv', '--metal', 'Pt')).stderr).toContain(
      'The header has: "Datum", "Schluss". Say which to read, with --column "Pt=HEADER"',
    );
  });

  test('midnight among other times is an instant', async () => {
    await importPlatinum(['2024-09-27 00:00,990', '2024-09-27 01:00,991']);
    expect(await listQuotes()).toEqual(['Pt 990 2024-09-27T00:00', 'Pt 991 2024-09-27T01:00']);
  });

  test('a price per gram is converted', async () => {
    await importCsv('quotes', ['Date,Platinum per gram', '2024-09-27,32']);
    expect(await listQuotes()).toEqual(['Pt 995.312 2024-09-27T12:00']);
  });

  test('the day and month order comes from a later row', async () => {
    await importPlatinum(['09/10/2024,940', '09/13/2024,990']);
    expect((await listQuotes())[0]).toBe('Pt 940 2024-09-10T12:00');
  });

  test("a workbook's date cells are days", async () => {
    await importPlatinumWorkbook([[new Date('2024-09-02'), 930]]);
    expect(await listQuotes()).toEqual(['Pt 930 2024-09-02T12:00']);
  });

  test('a workbook that mixes date cells with day-first text is refused', async () => {
    const { stderr } = await importPlatinumWorkbook([
      [new Date('2023-12-01'), 1080],
      ['13/01/2023', 1070],
    ]);
    expect(stderr).toContain('mixes date cells with text, such as "13/01/2023" on line 3');
  });

  test('a workbook may mix date cells with ISO dates', async () => {
    await importPlatinumWorkbook([
      [new Date('2023-01-12'), 1080],
      ['2023-01-13', 1070],
    ]);
    expect(await listQuotes()).toEqual(['Pt 1080 2023-01-12T12:00', 'Pt 1070 2023-01-13T12:00']);
  });

  test('a formula with an empty result is a day without a price', async () => {
    await importPlatinumWorkbook([
      ['2024-09-26', 990],
      ['2024-09-27', { formula: 'IFERROR(X1,"")', result: '' }],
    ]);
    expect(await listQuotes()).toEqual(['Pt 990 2024-09-26T12:00']);
  });

  test.each([
    ['#,##0.00\\ [$€-407]', 'is in €'],
    ['[$$-1009]#,##0.00', '"$ of locale 1009"; expected USD'],
    ['[$$-en-AU]#,##0.00', 'expected USD'],
  ])('a workbook cell with the format %s is refused', async (numberFormat, expectedMessage) => {
    const { stderr } = await importPlatinumWorkbook([['2024-09-02', 930]], numberFormat);
    expect(stderr).toContain(expectedMessage);
  });

  test('a workbook cell formatted in US dollars is read', async () => {
    await importPlatinumWorkbook([['2024-09-02', 930]], '[$$-409]#,##0.00');
    expect(await listQuotes()).toEqual(['Pt 930 2024-09-02T12:00']);
  });

  test.each(['Iridium', 'ruthenium', 'Gold', 'XAG'])(
    'a row of %s is skipped and listed',
    async (name) => {
      const { stdout } = await importCsv('quotes', [
        'Date,Metal,Price',
        '2024-09-27,Platinum,995',
        `2024-09-27,${name},4700`,
      ]);
      expect(stdout).toContain(`Ignored rows: "${name}"`);
      expect(await listQuotes()).toEqual(['Pt 995 2024-09-27T12:00']);
    },
  );

  test.each([
    ['Prices in Canadian dollars per ounce', 'Canadian dollars'],
    ['PGM prices (A$/oz)', 'A$'],
    ['Prices in pounds per troy ounce', 'pounds'],
    ['PGM prices (R/oz)', 'R'],
  ])('the title "%s" is refused', async (title, expectedCurrency) => {
    const { stderr } = await importCsv('quotes', [title, 'Date,Platinum ($)', '2024-09-27,1350']);
    expect(stderr).toContain(`The title names the currency ${expectedCurrency},`);
  });

  test.each(['Platinum CA$', 'Platinum A$/oz', 'Platinum Canadian dollars', 'Platinum R/oz'])(
    '--column does not make "%s" a USD column',
    async (header) => {
      const { stderr } = await importCsv(
        'quotes',
        [`Date,${header}`, '2024-09-27,1350'],
        '--column',
        `Pt=${header}`,
      );
      expect(stderr).toContain('expected USD');
    },
  );

  test.each([
    ['euros in a header', ['Date,Platinum_EUR', '2024-09-27,910'], 'is in EUR'],
    ['euros in the title', ['Prices in EUR', 'Date,Platinum', '2024-09-27,910'], 'currency EUR'],
    ['euros in a column', ['Date,Platinum,Currency', '2024-09-27,910,EUR'], 'is in EUR'],
    ['grams in the title', ['USD per gram', 'Date,Platinum', '2024-09-27,32'], 'unit "usd/gram"'],
    ['Canadian dollars in a header', ['Date,Platinum CA$', '2024-09-27,1350'], 'is in CA $'],
    ['a "Currency Code" of EUR', ['Date,Pt,Currency Code', '2024-09-27,910,EUR'], 'is in EUR'],
    ['euros in an ignored column', ['Date,Pt,Basis', '2024-09-27,910,EUR/oz'], '"EUR/oz"'],
    ['grams in an ignored column', ['Date,Pt,Per', '2024-09-27,32,gram'], '"Per" holds'],
    [
      'a currency under the header',
      ['Date,Pt', ',Canadian dollars', '2024-09-27,1350'],
      'currency Canadian dollars',
    ],
    ['a spreadsheet error', ['Date,Pt', '2024-09-27,#REF!'], '"#REF!" is not a number'],
    ['no metal', ['Date,Close', '2024-09-27,1014'], '--metal'],
    [
      'an unknown metal',
      ['metal,price,date', 'Copper,2650,2024-09-27'],
      '"Copper" must be Pt, Pd or Rh',
    ],
    ['an undecidable date order', ['Date,Pt', '01/02/2024,920'], '--dates dmy|mdy'],
    ['a future date', ['Date,Pt', '2024-10-01,1000'], '"2024-10-01" is in the future'],
    ['a price of zero', ['Date,Pt', '2024-09-27,0'], '"0" reads as 0'],
    [
      'two prices for one day',
      ['Date,Pt', '2024-09-27,1000', '2024-09-27,1001'],
      'differs from line 2',
    ],
  ])('a file with %s is refused by its cause', async (_, lines, expectedMessage) => {
    expect((await importCsv('quotes', lines)).stderr).toContain(expectedMessage);
    expect(await listQuotes()).toEqual([]);
  });
});

describe('replacing', () => {
  test("today's quote is stamped now before noon, and is unchanged by a later import", async () => {
    setTime('2024-09-30T08:30:00.000Z');
    await importPlatinum(['2024-09-30,1000']);
    setTime('2024-09-30T16:00:00.000Z');
    expect((await importPlatinum(['2024-09-30,1000.00'])).stdout).toContain('1 unchanged');
    expect(await listQuotes()).toEqual(['Pt 1000 2024-09-30T08:30']);
  });

  test("a day's quote replaces the imported one and not the feed's", async () => {
    await insertFeedQuote('2024-09-27T12:00:00Z', '1020');
    await importPlatinum(['2024-09-27T16:00Z,1000']);
    expect((await importPlatinum(['2024-09-27,1014'])).stdout).toContain('1 changed');
    expect(await listQuotes()).toEqual(['Pt 1014 2024-09-27T12:00', 'Pt 1020 2024-09-27T12:00']);
  });

  test('quotes at different times of one day are all kept', async () => {
    await importPlatinum(['2024-09-27T09:45Z,1000']);
    await importPlatinum(['2024-09-27T14:00Z,1014']);
    expect(await listQuotes()).toHaveLength(2);
  });

  test('--dry-run writes nothing', async () => {
    expect((await importPlatinum(['2024-09-27,1014'], '--dry-run')).stdout).toContain('1 added');
    expect(await listQuotes()).toEqual([]);
  });
});

describe('a day on which a later quote is stored', () => {
  const NOTICE =
    'Users will not see 1 quote of this file, because a later one of the same day is stored: ' +
    "1 troy ounce of Pt = 1,900 USD on 2024-09-27. To show the file's instead, repeat this command with --replace-days.";

  beforeEach(async () => {
    await insertFeedQuote('2024-09-27T13:00:00Z', '1890');
    await insertFeedQuote('2024-09-27T23:45:00Z', '1900');
  });

  test('is reported with the quote that users see', async () => {
    expect((await importPlatinum(['2024-09-27,990'])).stdout).toContain(NOTICE);
  });

  test('is reported again by a repeated import', async () => {
    await importPlatinum(['2024-09-27,990']);
    expect((await importPlatinum(['2024-09-27,990'])).stdout).toContain(NOTICE);
  });

  test.each([
    ['the same price', ['2024-09-27,1900']],
    ['a still later quote', ['2024-09-27T09:00Z,1880', '2024-09-27T23:50Z,1910']],
    ['only the day before', ['2024-09-26,1880']],
  ])('is not reported if the file has %s', async (_, rows) => {
    expect(await importPlatinum(rows)).toMatchObject({
      exitCode: 0,
      stdout: expect.not.stringContaining('Users will not see'),
    });
  });

  test('is replaced with --replace-days, and other days are kept', async () => {
    await insertFeedQuote('2024-09-28T00:00:00Z', '1000');
    await importPlatinum(['2024-09-27,990']);
    await importPlatinum(['2024-09-27,990'], '--replace-days');
    expect(await listQuotes()).toEqual(['Pt 990 2024-09-27T12:00', 'Pt 1000 2024-09-28T00:00']);
  });
});

describe('jumps', () => {
  test('only the spike is an error, also in a file that is newest first', async () => {
    const { stderr } = await importPlatinum([
      '2024-09-27,1010',
      '2024-09-26,10100',
      '2024-09-25,1000',
    ]);
    expect(stderr.match(/line \d+/g)).toEqual(['line 3']);
  });

  test('a jump from the replaced quote is an error', async () => {
    await importPlatinum(['2024-09-27,1000']);
    expect((await importPlatinum(['2024-09-27,499'])).stderr).toContain(
      'the 1000 that it replaces',
    );
  });

  test("a jump from the feed's quote of 7 days before is an error", async () => {
    await insertFeedQuote('2024-09-20T00:00:00Z', '1000');
    expect((await importPlatinum(['2024-09-27,3800'])).stderr).toContain('the 1000 before it');
  });

  test('the allowed step grows with the days between two quotes', async () => {
    expect((await importPlatinum(['2024-09-18,1000', '2024-09-27,4000'])).exitCode).toBe(0);
  });

  test.each([
    ['quotes-earlier-week-per-gram.csv', 'from the 960 after it (2024-09-23)'],
    ['quotes-later-per-gram.csv', 'from the 1005 before it (2024-09-26)'],
  ])('%s is refused beside quotes per ounce', async (fileName, expectedMessage) => {
    setTime('2024-10-08T09:00:00.000Z');
    await importCase('quotes-week.csv');
    expect((await importCase(fileName, '--skip-invalid')).stderr).toContain(expectedMessage);
    expect(await listQuotes()).toHaveLength(4);
  });

  test('a stored quote that the file replaces is not compared with the next day', async () => {
    await importPlatinum(['2024-09-26T16:00Z,600']);
    expect((await importPlatinum(['2024-09-26,1100', '2024-09-27,1300'])).exitCode).toBe(0);
  });

  test('--skip-invalid skips a lone spike', async () => {
    await importPlatinum(
      ['2024-09-25,1000', '2024-09-26,10100', '2024-09-27,1010'],
      '--skip-invalid',
    );
    expect(await listQuotes()).toEqual(['Pt 1000 2024-09-25T12:00', 'Pt 1010 2024-09-27T12:00']);
  });

  test('--skip-invalid stores neither side of a lasting step', async () => {
    const { stderr } = await importPlatinum(
      ['2024-09-02,32', '2024-09-06,1000', '2024-09-12,1010'],
      '--skip-invalid',
    );
    expect(stderr).toContain('line 3, column "Platinum": "1000" makes Pt jump to 1000 from the 32');
    expect(await listQuotes()).toEqual([]);
  });

  test.each([
    ['two rows', ['2024-09-26,32', '2024-09-27,1000']],
    ['a repeated first row', ['2024-09-26,32', '2024-09-26,32', '2024-09-27,1000']],
    ['a third row over a year earlier', ['2022-09-26,900', '2024-09-26,32', '2024-09-27,1000']],
    ['a third row that fits both', ['2024-01-02,100', '2024-01-03,1000', '2024-09-27,1000']],
  ])('--skip-invalid stores neither side of a jump with %s', async (_, rows) => {
    const { stderr } = await importPlatinum(rows, '--skip-invalid');
    expect(stderr).toContain('no other price shows which is right');
    expect(await listQuotes()).toEqual([]);
  });

  test("another metal's prices do not decide a jump", async () => {
    const lines = ['Date,Pd,Pt', '2024-09-26,1000,990', '2024-09-27,32,995'];
    await importCsv('quotes', lines, '--skip-invalid');
    expect(await listQuotes()).toEqual([]);
  });

  test('--skip-invalid skips a last row that jumps from the two before it', async () => {
    await importPlatinum(['2024-09-25,1000', '2024-09-26,1010', '2024-09-27,32'], '--skip-invalid');
    expect(await listQuotes()).toEqual(['Pt 1000 2024-09-25T12:00', 'Pt 1010 2024-09-26T12:00']);
  });

  test('a stored quote decides a jump between two rows', async () => {
    await importPlatinum(['2024-09-25,1000']);
    await importPlatinum(['2024-09-26,1010', '2024-09-27,32'], '--skip-invalid');
    expect(await listQuotes()).toEqual(['Pt 1000 2024-09-25T12:00', 'Pt 1010 2024-09-26T12:00']);
  });

  test('--accept-jumps stores a jump', async () => {
    await importPlatinum(['2024-09-26,1000', '2024-09-27,2001'], '--accept-jumps');
    expect(await listQuotes()).toHaveLength(2);
  });
});

import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { setUpOperator } from '../../test/support/setUpOperator';
import { TEST_NOW } from '../../test/support/testClock';

const { db, importCsv, listCatalysts, runCommand } = await setUpOperator();

async function refreshFromFeed(body, ...options) {
  const feedBody = { timestamp: Date.parse(TEST_NOW) / 1000, base: 'USD', ...body };
  const server = createServer((_, response) => response.end(JSON.stringify(feedBody)));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  try {
    return await runCommand(['refresh', ...options], {
      RATES_FEED_URL: `http://127.0.0.1:${server.address().port}`,
    });
  } finally {
    server.close();
  }
}

test('--help needs no database', async () => {
  const result = await runCommand(['import', 'catalog', '--help'], { DATABASE_URL: '' });
  expect(result).toMatchObject({ exitCode: 0, stdout: expect.stringContaining('weight_kg') });
});

test('a missing DATABASE_URL is named', async () => {
  expect(await runCommand(['status'], { DATABASE_URL: '' })).toMatchObject({
    exitCode: 1,
    stderr: 'DATABASE_URL is required\n',
  });
});

test.each([
  ['import catalog missing.csv', 'No such file or folder'],
  ['import catalog missing.csv --column colour=Red', 'NAME one of: id, ref, code'],
  ['export catalog catalog.xls', 'a .csv or .xlsx file'],
  ['export snapshots a.csv --from 2024-09-30 --to 2024-09-01', 'is after --to'],
  ['refresh', 'RATES_FEED_URL is required'],
  ['remove catalyst K685', 'an id from the catalog export'],
  ['remove catalyst 00000000-0000-4000-8000-000000000000', 'no catalyst with the id'],
  ['remove photo 00000000-0000-4000-8000-000000000000', 'No catalyst has a photo'],
  ['remove quote Pt 2024-02-30', 'a day such as'],
  ['remove quote Pt 2024-09-27', 'no Pt quote on 2024-09-27'],
  ['subscription +27821234567 purchased', 'No buyer is registered'],
  ['subscription +27821234567 purchased --at 2024-10-01', 'is in the future'],
])('"%s" fails with its cause', async (commandLine, expectedMessage) => {
  const result = await runCommand(commandLine.split(' '));
  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(expectedMessage) });
});

test('the example files of the docs import', async () => {
  const outputs = [];
  for (const [kind, fileName, ...options] of [
    ['catalog', 'catalog.csv'],
    ['photos', 'photos'],
    ['quotes', 'quotes.csv'],
    ['fx', 'fx.csv', '--base', 'EUR'],
    ['deductions', 'deductions.csv'],
  ]) {
    outputs.push(
      (await runCommand(['import', kind, path.resolve('docs/examples', fileName), ...options]))
        .stdout,
    );
  }
  expect(outputs.map((output) => output.trim().split('\n').at(-1))).toEqual([
    'Catalysts: 4 added, 0 changed, 0 unchanged.',
    'Photos: 1 added, 0 changed, 0 unchanged.',
    'Quotes: 162 added, 0 changed, 0 unchanged.',
    'Rates: 162 added, 0 changed, 0 unchanged.',
    'Regions: 2 added, 0 changed, 1 unchanged.',
  ]);
});

describe('remove', () => {
  test('a removed catalyst keeps its row and leaves the search index', async () => {
    await importCsv('catalog', ['code,weight,pt,pd,rh', 'K685,1.2,850,3120,310']);
    await runCommand(['remove', 'catalyst', (await listCatalysts())[0].id]);
    expect(await listCatalysts()).toMatchObject([{ removedAt: TEST_NOW }]);
    expect(await db.selectFrom('searchKeys').selectAll().execute()).toEqual([]);
    expect(await db.selectFrom('searchSuffixes').selectAll().execute()).toEqual([]);
  });

  test('removing a quote leaves other metals and days', async () => {
    await importCsv('quotes', [
      'Date,Pt,Pd',
      '2024-09-26T23:59Z,1001,1002',
      '2024-09-27T00:00Z,1003,',
    ]);
    await runCommand(['remove', 'quote', 'pt', '2024-09-26']);
    const quotes = await db
      .selectFrom('metalQuotes')
      .select('usdPerOz')
      .orderBy('usdPerOz')
      .execute();
    expect(quotes).toEqual([{ usdPerOz: '1002' }, { usdPerOz: '1003' }]);
  });

  test("the feed's rate can be removed", async () => {
    await refreshFromFeed({ rates: { ZAR: 17.17, EUR: 0.89 } });
    await runCommand(['remove', 'rate', 'ZAR', '2024-09-30']);
    expect(await db.selectFrom('fxRates').select('currency').execute()).toEqual([
      { currency: 'EUR' },
    ]);
  });
});

describe('refresh', () => {
  test('a jump is held back and fails the command', async () => {
    await importCsv('quotes', ['Date,Pt', '2024-09-27,100']);
    const result = await refreshFromFeed({ rates: { XPT: 0.001 } });
    expect(result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('Pt at 1000, after 100'),
    });
  });

  test('--accept-jumps stores a jump', async () => {
    await importCsv('quotes', ['Date,Pt', '2024-09-27,100']);
    const result = await refreshFromFeed({ rates: { XPT: 0.001 } }, '--accept-jumps');
    expect(result).toMatchObject({
      exitCode: 0,
      stdout: expect.stringContaining('Stored 1 price'),
    });
  });
});

describe('status', () => {
  test('shows the age of each quote, and missing metals', async () => {
    await importCsv('quotes', ['Date,Pt', '2024-09-27,1014']);
    const { stdout } = await runCommand(['status']);
    expect(stdout).toContain(
      'Pt 1014 at 2024-09-27 12:00 UTC (3 days ago), 1 since 2024-09-27; stale',
    );
    expect(stdout).toContain('Rh has no quote');
  });

  test('starts with the open incidents', async () => {
    await refreshFromFeed({ base: 'EUR', rates: { XPT: 0.001 } });
    expect((await runCommand(['status'])).stdout).toMatch(/^Open incidents: 1\n.*base must be USD/);
  });
});

describe('subscription', () => {
  async function insertBuyer() {
    const [id, phone] = [randomUUID(), '+27821234567'];
    await db
      .insertInto('users')
      .values({
        id,
        authSubject: id,
        phone,
        regionCode: 'ZA',
        currency: 'ZAR',
        createdAt: TEST_NOW,
      })
      .execute();
    await db
      .insertInto('buyerProfiles')
      .values({
        id,
        ownerId: id,
        companyName: 'Yard',
        sortName: 'yard',
        regionCode: 'ZA',
        address: '',
        lat: 0,
        lng: 0,
        phone,
        discountPct: '10',
        description: '',
        pageSlug: 'yard',
        subscriptionStatus: 'inactive',
      })
      .execute();
  }

  test('a purchase adds a month from --at', async () => {
    await insertBuyer();
    await runCommand([
      'subscription',
      '+27 82 123 4567',
      'purchased',
      '--at',
      '2024-09-15T10:00+02:00',
    ]);
    expect(await db.selectFrom('buyerProfiles').selectAll().execute()).toMatchObject([
      { subscriptionStatus: 'active', subscriptionExpiresAt: '2024-10-15T08:00:00.000Z' },
    ]);
  });

  test('an event that does not apply fails the command', async () => {
    await insertBuyer();
    const result = await runCommand(['subscription', '+27821234567', 'cancelled']);
    expect(result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('status inactive'),
    });
  });
});

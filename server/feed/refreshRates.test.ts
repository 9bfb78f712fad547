import { describe, expect } from 'vitest';
import { test } from '../../test/support/serverTest';
import { TEST_NOW } from '../../test/support/testClock';
import { refreshRates } from './refreshRates';

const FEED_BODY = {
  timestamp: 1727704800,
  base: 'USD',
  rates: { XPT: 0.001, XPD: 9.66e-4, XRH: 0.00021, ZAR: 17.17 },
};
const YESTERDAY = '2024-09-29T12:00:00Z';

const toSeconds = (timestamp) => Date.parse(timestamp) / 1000;

function refreshFromBody({ db, clock }, overrides, options) {
  const ratesFeed = { fetchRates: async () => ({ ...FEED_BODY, ...overrides }) };
  return refreshRates({ db, clock, ratesFeed }, options);
}

async function selectFeedPrices({ db }) {
  const quotes = await db
    .selectFrom('metalQuotes')
    .selectAll()
    .where('isFromFeed', '=', true)
    .execute();
  const rates = await db.selectFrom('fxRates').selectAll().where('isFromFeed', '=', true).execute();
  return [
    ...quotes.map((row) => `${row.metal} ${row.usdPerOz}`),
    ...rates.map((row) => `${row.currency} ${row.perUsd}`),
  ].sort();
}

test("a metal's price is the reciprocal of its rate, to four decimals", async ({ backend }) => {
  await refreshFromBody(backend, {});
  expect(await selectFeedPrices(backend)).toEqual([
    'Pd 1035.1967',
    'Pt 1000',
    'Rh 4761.9048',
    'ZAR 17.17',
  ]);
});

test("a quote's time is the feed's timestamp", async ({ backend, db }) => {
  await refreshFromBody(backend, {});
  const quote = await db.selectFrom('metalQuotes').selectAll().executeTakeFirst();
  expect(quote.quotedAt).toBe('2024-09-30T14:00:00.000Z');
});

test('fetching the same response twice stores it once', async ({ backend }) => {
  await refreshFromBody(backend, {});
  await refreshFromBody(backend, {});
  expect(await selectFeedPrices(backend)).toHaveLength(4);
});

test('other codes and unusable rates are dropped', async ({ backend }) => {
  await refreshFromBody(backend, {
    rates: { XAU: 0.0004, BTC: 1e-5, XPT: 0, XRH: 4750, EUR: -1, GBP: null, JPY: 1e30, ZAR: 17 },
  });
  expect(await selectFeedPrices(backend)).toEqual(['ZAR 17']);
});

test.for([
  ['another base', { base: 'EUR' }],
  ['a future timestamp', { timestamp: 1727790000 }],
  ['a timestamp in milliseconds', { timestamp: 1727704800000 }],
])('%s stores nothing', async ([, overrides], { backend }) => {
  expect((await refreshFromBody(backend, overrides)).status).toBe('failed');
  expect(await selectFeedPrices(backend)).toEqual([]);
});

test('a feed that changes its unit is held back, and the rest is stored', async ({
  backend,
  seed,
}) => {
  await seed.addPrices({ Pt: 1000 }, YESTERDAY);
  await refreshFromBody(backend, { rates: { XPT: 0.0311035, ZAR: 17 } });
  expect(await selectFeedPrices(backend)).toEqual(['ZAR 17']);
});

test('acceptJumps stores a held price', async ({ backend, seed }) => {
  await seed.addPrices({ ZAR: 5 }, YESTERDAY);
  await refreshFromBody(backend, { rates: { ZAR: 17 } }, { acceptJumps: true });
  expect(await selectFeedPrices(backend)).toEqual(['ZAR 17']);
});

test('a timestamp slightly ahead of the clock is stored as now', async ({ backend }) => {
  const result = await refreshFromBody(backend, { timestamp: toSeconds(TEST_NOW) + 90 });
  expect(result).toMatchObject({ status: 'refreshed', quotedAt: TEST_NOW });
});

test('a price that tripled in 9 days is not a jump', async ({ backend, seed }) => {
  await seed.addPrices({ ZAR: 5 }, '2024-09-21T12:00:00Z');
  await refreshFromBody(backend, { rates: { ZAR: 15 } });
  expect(await selectFeedPrices(backend)).toEqual(['ZAR 15']);
});

test.for([
  ['the price that it replaces', '2024-09-30T14:00:00Z'],
  ['a later price', '2024-09-30T14:30:00Z'],
])('a jump from %s is held back', async ([, storedAt], { backend, seed }) => {
  await seed.addPrices({ ZAR: 5 }, storedAt);
  const { heldPrices } = await refreshFromBody(backend, { rates: { ZAR: 15 } });
  expect(heldPrices).toEqual([{ symbol: 'ZAR', value: '15', storedValue: '5' }]);
});

test('an accepted jump is not held again when the response repeats', async ({ backend, seed }) => {
  await seed.addPrices({ ZAR: 5 }, YESTERDAY);
  await refreshFromBody(backend, {}, { acceptJumps: true });
  expect((await refreshFromBody(backend, {})).heldPrices).toEqual([]);
});

describe("after Friday's prices", () => {
  const [THURSDAY, FRIDAY, SATURDAY, SUNDAY, MONDAY] = [26, 27, 28, 29, 30].map((day) =>
    toSeconds(`2024-09-${day}T12:00:00Z`),
  );

  async function listStoredSymbols(backend, overrides) {
    await refreshFromBody(backend, { timestamp: FRIDAY });
    const { newPrices } = await refreshFromBody(backend, overrides);
    return newPrices.map(({ symbol }) => symbol);
  }

  test("a weekend's repeats leave Thursday as the previous close", async ({
    backend,
    sendRequest,
  }) => {
    await refreshFromBody(backend, { timestamp: THURSDAY, rates: { XPT: 0.00125 } });
    for (const timestamp of [FRIDAY, SATURDAY, SUNDAY])
      await refreshFromBody(backend, { timestamp });
    const { body } = await sendRequest('GET /quotes/latest');
    expect(body.quotes[0].previousDay).toBe('2024-09-26');
  });

  test("a weekend's exchange rates are stored", async ({ backend }) => {
    expect(await listStoredSymbols(backend, { timestamp: SATURDAY })).toEqual(['ZAR']);
  });

  test('one changed metal makes all weekend quotes new', async ({ backend }) => {
    const overrides = { timestamp: SUNDAY, rates: { ...FEED_BODY.rates, XPT: 0.00101 } };
    expect(await listStoredSymbols(backend, overrides)).toEqual(['Pt', 'Pd', 'Rh', 'ZAR']);
  });

  test("a held metal does not make a weekend's repeats new", async ({ backend }) => {
    const overrides = { timestamp: SUNDAY, rates: { ...FEED_BODY.rates, XPT: 0.1 } };
    expect(await listStoredSymbols(backend, overrides)).toEqual(['ZAR']);
  });

  test("Monday's repeats are new quotes", async ({ backend }) => {
    expect(await listStoredSymbols(backend, { timestamp: MONDAY })).toEqual([
      'Pt',
      'Pd',
      'Rh',
      'ZAR',
    ]);
  });
});

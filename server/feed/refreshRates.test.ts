import { expect, onTestFinished } from 'vitest';
import { startHttpServer } from '../../test/support/httpServer';
import { test } from '../../test/support/serverTest';
import { createHttpRatesFeed } from './ratesFeed';
import { refreshRates } from './refreshRates';

const FEED_BODY = {
  timestamp: 1727704800,
  base: 'USD',
  rates: { XPT: 0.001, XPD: 9.66e-4, XRH: 0.00021, ZAR: 17.17 },
};
const YESTERDAY = '2024-09-29T12:00:00Z';

async function refreshFromHandler({ db, clock }, handleRequest, { timeoutMs, ...options } = {}) {
  const feedServer = await startHttpServer(handleRequest);
  onTestFinished(feedServer.stop);
  return refreshRates(
    { db, clock, ratesFeed: createHttpRatesFeed(feedServer.url, timeoutMs) },
    options,
  );
}

function refreshFromBody(backend, overrides, options) {
  return refreshFromHandler(
    backend,
    (_, response) => response.end(JSON.stringify({ ...FEED_BODY, ...overrides })),
    options,
  );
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

test('fetching the same reply twice stores it once', async ({ backend }) => {
  await refreshFromBody(backend, {});
  await refreshFromBody(backend, {});
  expect(await selectFeedPrices(backend)).toHaveLength(4);
});

test('other codes and unusable rates are dropped', async ({ backend }) => {
  await refreshFromBody(backend, {
    rates: { XAU: 0.0004, BTC: 1e-5, XPT: 0, XRH: 4750, EUR: -1, GBP: null, ZAR: 17 },
  });
  expect(await selectFeedPrices(backend)).toEqual(['ZAR 17']);
});

test.for([
  ['an error body under status 200', { success: false, error: { code: 104 } }],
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

test('a feed that hangs times out', async ({ backend }) => {
  const result = await refreshFromHandler(backend, () => {}, { timeoutMs: 50 });
  expect(result).toEqual({ status: 'failed', reason: expect.stringContaining('timeout') });
});

import { describe, expect } from 'vitest';
import { startServerForTest, test } from '../../test/support/serverTest';

async function getPlatinumQuote(sendRequest, currency = 'USD') {
  return (await sendRequest(`GET /quotes/latest?currency=${currency}`)).body.quotes[0];
}

test("the strip compares with the last quoted day's close, at that day's rate", async ({
  seed,
  sendRequest,
}) => {
  await seed.addPrices({ Pt: 990 }, '2024-09-27T09:00:00Z');
  await seed.addPrices({ Pt: 1014, ZAR: 10 }, '2024-09-27T16:00:00Z');
  await seed.addPrices({ Pt: 1000, ZAR: 20 }, '2024-09-30T12:00:00Z');
  expect(await getPlatinumQuote(sendRequest, 'ZAR')).toMatchObject({
    perOz: '20000.0000',
    previousPerOz: '10140.0000',
    previousDay: '2024-09-27',
  });
});

test('a quote is ignored until the clock reaches it', async ({ seed, sendRequest, clock }) => {
  await seed.addPrices({ Pt: 1000 }, '2024-09-30T12:00:00Z');
  await seed.addPrices({ Pt: 1100 }, '2024-09-30T16:00:00Z');
  expect((await getPlatinumQuote(sendRequest)).perOz).toBe('1000.0000');
  clock.advanceBy(3_600_000);
  expect((await getPlatinumQuote(sendRequest)).perOz).toBe('1100.0000');
});

test('a quote older than the charted year is still the latest quote', async ({
  seed,
  sendRequest,
}) => {
  await seed.addPrices({ Pt: 800 }, '2020-01-02T12:00:00Z');
  expect((await getPlatinumQuote(sendRequest)).quotedAt).toBe('2020-01-02T12:00:00.000Z');
});

test('another server answers with a new quote within 2 seconds', async ({
  backend,
  seed,
  db,
  clock,
}) => {
  const sibling = await startServerForTest({ sibling: backend });
  await seed.addPrices({ Pt: 1000 });
  await getPlatinumQuote(sibling.sendRequest);
  await db.updateTable('metalQuotes').set({ usdPerOz: '1001' }).execute();
  clock.advanceBy(2000);
  expect((await getPlatinumQuote(sibling.sendRequest)).perOz).toBe('1001.0000');
});

test('history splits days at midnight UTC', async ({ seed, sendRequest }) => {
  await seed.addPrices({ Pt: 1 }, '2024-09-28T23:59:59Z');
  await seed.addPrices({ Pt: 2 }, '2024-09-29T00:00:00Z');
  const { body } = await sendRequest('GET /history?metal=Pt&range=7');
  expect(body.days.slice(-3)).toEqual(['2024-09-28', '2024-09-29', '2024-09-30']);
  expect(body.series[0].values.slice(-4)).toEqual([null, '1.0000', '2.0000', '2.0000']);
});

test('a catalyst added today has a full year of history', async ({ seed, sendRequest }) => {
  await seed.addDailyPrices(400, () => ({ Pt: 1000, Pd: 1035, Rh: 4750 }));
  const { id } = await seed.addCatalyst();
  const { body } = await sendRequest(`GET /history?catalystId=${id}&range=365`);
  expect(body.series[0].values.filter(Boolean)).toHaveLength(366);
});

describe("the market's version", () => {
  const MARKET_ROUTE = 'GET /market?region=ZA&currency=ZAR&extraCurrencies=EUR';

  async function pollAfter(change, { seed, sendRequest }) {
    await seed.addDailyPrices(10, () => ({ Pt: 1000, ZAR: 17, EUR: 0.9 }));
    const { version } = (await sendRequest(MARKET_ROUTE)).body;
    await change();
    return sendRequest(`${MARKET_ROUTE}&knownVersion=${version}`);
  }

  test.for([
    ['a quote', ({ seed }) => seed.addPrices({ Pt: 1001 })],
    ['an earlier close', ({ seed }) => seed.addPrices({ Pt: 1001 }, '2024-09-25T13:00:00Z')],
    ["the viewer's rate", ({ seed }) => seed.addPrices({ ZAR: 18 })],
    ['an extra rate', ({ seed }) => seed.addPrices({ EUR: 0.91 })],
    ['the deductions', ({ seed }) => seed.setDeductions({ logisticsPerUnit: '7' }, 'ZA')],
    ['the day', ({ clock }) => clock.advanceBy(86_400_000)],
  ])('changes with %s', async ([, change], { backend }) => {
    expect((await pollAfter(() => change(backend), backend)).status).toBe(200);
  });

  test("stays with another currency's rate, so the response is empty", async ({
    backend,
    seed,
  }) => {
    expect(await pollAfter(() => seed.addPrices({ GBP: 0.75 }), backend)).toMatchObject({
      status: 204,
      body: '',
    });
  });
});

import { computeHistory } from '@troyline/domain/history';
import { computeTrend } from '@troyline/domain/trend';
import fc from 'fast-check';
import { describe, expect } from 'vitest';
import {
  assayArbitrary,
  deductionsArbitrary,
  pricesArbitrary,
} from '../../test/support/arbitraries';
import { PRICES } from '../../test/support/fixtures';
import { createMarketInputs } from '../../test/support/market';
import { test } from '../../test/support/serverTest';
import { buildViewerMarket, estimateServerDay } from './viewerMarket';

const IN_RAND = { region: 'ZA', currency: 'ZAR' };
const STORED_MARKET = {
  ...createMarketInputs(() => ({ ...PRICES, EUR: '0.9' }), {
    ...IN_RAND,
    extraCurrencies: ['EUR'],
  }),
  receivedAt: '2030-01-01T10:00:00.000Z',
};

test.for([
  ['ZA', 'USD', 'USD'],
  ['ZA', 'EUR', 'EUR'],
  ['ZA', 'GBP', 'ZAR'],
  ['DE', 'EUR', 'ZAR'],
])(
  'before a new market arrives, a choice of %s and %s shows %s',
  ([region, currency, expected]) => {
    expect(buildViewerMarket(STORED_MARKET, { region, currency }).market.current.currency).toBe(
      expected,
    );
  },
);

test("the server's day advances with the phone's clock, even if that clock is wrong", () => {
  const viewerMarket = buildViewerMarket(STORED_MARKET, IN_RAND);
  expect(estimateServerDay(viewerMarket, new Date('2030-01-03T10:00:00Z'))).toBe('2024-10-02');
});

describe("the phone's amounts equal the server's", () => {
  const itemArbitrary = fc.record({
    assay: assayArbitrary.filter(({ monolithWeightKg }) => monolithWeightKg !== '0'),
    quantity: fc.integer({ min: 1, max: 9999 }),
    markdownPct: fc.integer({ min: 0, max: 50 }).map(String),
  });
  const caseArbitrary = fc.record({
    /** Each entry holds for five days, and `null` leaves them unquoted. */
    prices: fc.array(fc.option(pricesArbitrary, { freq: 3 }), { minLength: 4 }),
    deductions: deductionsArbitrary,
    items: fc.array(itemArbitrary, { minLength: 1, maxLength: 4 }),
  });

  /** Calls `compare` with the phone's market, and a catalyst and a list as the server sends them. */
  function assertForRandomCases({ db, seed, sendRequest }, compare) {
    const property = fc.asyncProperty(caseArbitrary, async ({ prices, deductions, items }) => {
      await db.deleteFrom('metalQuotes').execute();
      await db.deleteFrom('fxRates').execute();
      await seed.addDailyPrices(380, (daysAgo) => {
        const dayPrices = prices[Math.floor(daysAgo / 5) % prices.length];
        return dayPrices ? { ...dayPrices.usdPerOz, ZAR: dayPrices.perUsd } : {};
      });
      await seed.setDeductions(deductions, 'ZA');
      const session = await seed.addUser();
      const getBody = async (path) => (await sendRequest(`GET ${path}`, { session })).body;

      const ids = (await seed.addCatalysts(items.map(({ assay }) => assay))).map(({ id }) => id);
      const records = (await getBody(`/catalyst-summaries?ids=${ids}&values=false`)).items;
      const listItems = items.map(({ quantity, markdownPct }, index) => ({
        catalystId: ids[index],
        quantity,
        markdownPct,
      }));
      const list = await seed.addPriceList(session, { items: listItems });
      await compare({
        getBody,
        phone: buildViewerMarket(await getBody('/market'), IN_RAND),
        catalyst: records[0],
        list: {
          id: list.id,
          items: listItems.map((item, index) => ({ ...item, catalyst: records[index] })),
        },
      });
    });
    return fc.assert(property, { numRuns: 8 });
  }

  test("for a catalyst's value and sparkline", ({ backend }) =>
    assertForRandomCases(backend, async ({ getBody, phone, catalyst }) => {
      const { value, sparkline } = await getBody(`/catalysts/${catalyst.id}`);
      expect(computeTrend(phone.getCatalystAsset(catalyst), phone.market, 30)).toMatchObject({
        value: value?.net ?? null,
        sparkline,
      });
    }));

  test("for a list's year and its statistics", ({ backend }) =>
    assertForRandomCases(backend, async ({ getBody, phone, list }) => {
      const { series } = await getBody(`/history?priceListId=${list.id}&range=365`);
      expect(series[0]).toMatchObject(
        computeHistory(phone.getListAsset(list.items), phone.market, 365),
      );
    }));
});

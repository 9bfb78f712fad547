import { randomUUID } from 'node:crypto';
import { listRangeDays, toDay } from '@troyline/domain/days';
import { insertCatalysts } from '../../dev/sample/insertCatalysts';
import { findOrCreateUser } from '../../server/accounts/findOrCreateUser';
import { createSessions } from '../../server/auth/sessions';
import { recordSubscriptionEvent } from '../../server/buyers/recordSubscriptionEvent';
import { saveBuyerProfile } from '../../server/buyers/saveBuyerProfile';
import { MARKET_CACHE_TTL_MS } from '../../server/market/marketCache';
import { BUYER_PROFILE, CATALYST, PRICES } from './fixtures';

let phoneCount = 0;
export const createPhoneNumber = () => `+2782${String(1_000_000 + phoneCount++)}`;

/** Writes test records straight to the database. */
export function createSeed({ db, clock, settings }) {
  const expireMarketCache = () => clock.advanceBy(MARKET_CACHE_TTL_MS);

  async function addCatalysts(overridesList) {
    const catalysts = overridesList.map((overrides) => ({
      id: randomUUID(),
      ...CATALYST,
      ...overrides,
    }));
    await db
      .transaction()
      .execute((transaction) => insertCatalysts(transaction, catalysts, clock.now()));
    return catalysts;
  }

  /** Each key of a row's `prices` is a metal or a currency. */
  async function insertPrices(rows) {
    const entries = rows.flatMap(({ at, prices }) =>
      Object.entries(prices).map(([symbol, value]) => ({ at, symbol, value: String(value) })),
    );
    const quotes = entries
      .filter(({ symbol }) => symbol.length === 2)
      .map(({ at, symbol, value }) => ({
        metal: symbol,
        usdPerOz: value,
        quotedAt: at,
        isFromFeed: false,
      }));
    const rates = entries
      .filter(({ symbol }) => symbol.length === 3)
      .map(({ at, symbol, value }) => ({
        currency: symbol,
        perUsd: value,
        asOf: at,
        isFromFeed: false,
      }));
    if (quotes.length > 0) await db.insertInto('metalQuotes').values(quotes).execute();
    if (rates.length > 0) await db.insertInto('fxRates').values(rates).execute();
    expireMarketCache();
  }

  async function addUser(pricing = { regionCode: 'ZA', currency: 'ZAR' }) {
    const user = await findOrCreateUser(db, createPhoneNumber(), clock.now());
    await db.updateTable('users').set(pricing).where('id', '=', user.id).execute();
    return createSessions({ db, clock, settings }).startSession({ ...user, ...pricing });
  }

  return {
    addCatalysts,
    addUser,

    addCatalyst: async (overrides = {}) => (await addCatalysts([overrides]))[0],

    addPrices: (prices = PRICES, at = clock.now()) => insertPrices([{ at, prices }]),

    /** Stores `getPrices(daysAgo)` at noon of today and of each of the `dayCount` days before. */
    addDailyPrices: (dayCount, getPrices) =>
      insertPrices(
        listRangeDays(toDay(clock.now()), dayCount).map((day, index) => ({
          at: `${day}T12:00:00Z`,
          prices: getPrices(dayCount - index),
        })),
      ),

    async setDeductions(overrides, regionCode = 'default') {
      const defaults = await db.selectFrom('deductionSettings').selectAll().executeTakeFirst();
      await db
        .insertInto('deductionSettings')
        .values({ ...defaults, ...overrides, regionCode })
        .onConflict((conflict) => conflict.column('regionCode').doUpdateSet(overrides))
        .execute();
      expireMarketCache();
    },

    async addBuyer(overrides = {}, { isSubscribed = true } = {}) {
      const session = await addUser();
      const { id, phone } = session.user;
      const profile = await saveBuyerProfile(db, id, { ...BUYER_PROFILE, ...overrides });
      if (isSubscribed)
        await recordSubscriptionEvent(db, { phone, event: 'purchased', at: clock.now() });
      return { ...profile, session };
    },

    /** Each item is a `catalystId` with an optional `quantity` and `markdownPct`. */
    async addPriceList(session, { title = 'Yard May', items = [], shareToken = null } = {}) {
      const now = clock.now();
      const list = { id: randomUUID(), ownerId: session.user.id, title, shareToken };
      await db
        .insertInto('priceLists')
        .values({
          ...list,
          isDeleted: false,
          revision: 1,
          createdAt: now,
          updatedAt: now,
          titleUpdatedAt: now,
        })
        .execute();
      const rows = items.map((item) => ({
        id: randomUUID(),
        listId: list.id,
        quantity: 1,
        markdownPct: '0',
        updatedAt: now,
        ...item,
      }));
      if (rows.length > 0) await db.insertInto('priceListItems').values(rows).execute();
      clock.advanceBy(1);
      return { ...list, items: rows };
    },

    async addContactRequest(session, buyer, overrides = {}) {
      const request = {
        id: randomUUID(),
        fromUserId: session.user.id,
        buyerId: buyer.id,
        quantity: 1,
        note: '',
        status: 'open',
        createdAt: clock.now(),
        ...overrides,
      };
      await db.insertInto('contactRequests').values(request).execute();
      return request;
    },

    withdrawCatalyst: ({ id }) =>
      db.updateTable('catalysts').set({ removedAt: clock.now() }).where('id', '=', id).execute(),
  };
}

import { randomUUID } from 'node:crypto';
import times from 'lodash/times.js';
import { describe, expect } from 'vitest';
import { countStatuses, test as serverTest } from '../../test/support/serverTest';

const test = serverTest.extend({
  /** A user's list with one item of quantity 3. */
  owner: async ({ seed, sendRequest, clock }, provide) => {
    await seed.addPrices();
    const session = await seed.addUser();
    const catalyst = await seed.addCatalyst();
    const list = await seed.addPriceList(session, {
      items: [{ catalystId: catalyst.id, quantity: 3 }],
    });
    const putItem = (fields, { listId = list.id, itemId = list.items[0].id } = {}) =>
      sendRequest(`PUT /price-lists/${listId}/items/${itemId}`, {
        session,
        body: { catalystId: catalyst.id, quantity: 1, updatedAt: clock.now(), ...fields },
      });
    const getList = async () =>
      (await sendRequest(`GET /price-lists/${list.id}`, { session })).body;
    await provide({ session, catalyst, list, putItem, getList });
  },
});

describe('totals', () => {
  test('a line is worked out from the unrounded value', async ({ owner }) => {
    const { body } = await owner.putItem({ quantity: 9999, markdownPct: 12.5 });
    expect(body).toMatchObject({ unitPrice: '2780.0316', total: '27797536.5386' });
  });

  test('a withdrawn catalyst stays in the list, and adds nothing', async ({ owner, seed }) => {
    await seed.withdrawCatalyst(owner.catalyst);
    expect(await owner.getList()).toMatchObject({
      total: '0.0000',
      items: [{ total: null, catalyst: { isWithdrawn: true } }],
    });
  });

  test('an unquoted metal leaves the list without a total', async ({ owner, db }) => {
    await db.deleteFrom('metalQuotes').where('metal', '=', 'Rh').execute();
    expect((await owner.getList()).total).toBeNull();
  });

  test("the last point of a list's history is its total", async ({ owner, sendRequest }) => {
    const { body } = await sendRequest(`GET /history?priceListId=${owner.list.id}`, {
      session: owner.session,
    });
    expect(body.series[0].values.at(-1)).toBe((await owner.getList()).total);
  });
});

describe('limits under parallel requests', () => {
  test('a user has at most 50 lists', async ({ owner: { session }, sendRequest, clock }) => {
    const createList = () =>
      sendRequest('POST /price-lists', {
        session,
        body: { id: randomUUID(), title: 'List', updatedAt: clock.now() },
      });
    expect(await countStatuses(times(55, createList))).toEqual({ 200: 49, 409: 6 });
  });

  test('a list has at most 500 items', async ({ owner, seed }) => {
    const list = await seed.addPriceList(owner.session, {
      items: times(497, () => ({ catalystId: owner.catalyst.id })),
    });
    const addItem = () => owner.putItem({}, { listId: list.id, itemId: randomUUID() });
    expect(await countStatuses(times(8, addItem))).toEqual({ 200: 3, 409: 5 });
  });
});

describe('a clock set in the future', () => {
  test('does not outrank a later edit', async ({ owner, clock }) => {
    await owner.putItem({ quantity: 7, updatedAt: '2099-01-01T00:00:00Z' });
    clock.advanceBy(1000);
    expect((await owner.putItem({ quantity: 8 })).body.quantity).toBe(8);
  });

  test('does not win through a replay, even after its time has come', async ({ owner, clock }) => {
    const futureEdit = { quantity: 7, updatedAt: new Date(clock.now().getTime() + 60_000) };
    await owner.putItem(futureEdit);
    clock.advanceBy(1000);
    await owner.putItem({ quantity: 8 });
    clock.advanceBy(120_000);
    expect((await owner.putItem(futureEdit)).body.quantity).toBe(8);
  });
});

test('a withdrawn catalyst cannot be added', async ({ owner, seed }) => {
  await seed.withdrawCatalyst(owner.catalyst);
  expect((await owner.putItem({}, { itemId: randomUUID() })).status).toBe(404);
});

test("a list's version changes when one of its catalysts is revised", async ({
  owner,
  db,
  clock,
}) => {
  const { version } = await owner.getList();
  await db.updateTable('catalysts').set({ pdGpt: '1', updatedAt: clock.now() }).execute();
  expect((await owner.getList()).version).not.toBe(version);
});

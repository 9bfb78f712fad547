import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import times from 'lodash/times.js';
import pg from 'pg';
import { describe, expect, onTestFinished, vi } from 'vitest';
import {
  createDeliveryArbitrary,
  createItemEditArbitrary,
  listEditArbitrary,
  toTimestamp,
} from '../../test/support/listEdits';
import { test as serverTest } from '../../test/support/serverTest';
import { advanceUpdatedAt } from '../catalog/advanceUpdatedAt';

const test = serverTest.extend({
  /** A user's list of two catalysts, each 10 at 5%. */
  owner: async ({ seed, sendRequest, clock }, provide) => {
    const session = await seed.addUser();
    const catalysts = await seed.addCatalysts([{ code: 'AB 1' }, { code: 'AB 2' }]);
    const list = await seed.addPriceList(session, {
      items: catalysts.map(({ id }) => ({ catalystId: id, quantity: 10, markdownPct: '5' })),
    });
    const getBody = async (route, body) => (await sendRequest(route, { session, body })).body;
    const getChanges = (since = '') =>
      getBody(`GET /price-lists/${list.id}?values=false&since=${since}`);
    const { cursor } = await getChanges();
    const [{ id: itemId, catalystId }] = list.items;

    function sendEdit(fields) {
      clock.advanceBy(1);
      const edit = { itemId, catalystId, additionId: randomUUID(), updatedAt: clock.now() };
      return getBody(`POST /price-lists/${list.id}/edits?since=${cursor}`, { ...edit, ...fields });
    }
    await provide({ session, catalysts, list, itemId, cursor, getBody, getChanges, sendEdit });
  },
});

describe('values=false', () => {
  test('the index takes one query besides authentication', async ({ owner, seed }) => {
    await seed.addPriceList(owner.session);
    const querySpy = vi.spyOn(pg.Client.prototype, 'query');
    onTestFinished(() => querySpy.mockRestore());
    const { items } = await owner.getBody('GET /price-lists?values=false');
    expect(items).toHaveLength(2);
    expect(querySpy).toHaveBeenCalledTimes(2);
  });

  test('a list comes whole without a cursor', async ({ owner }) => {
    expect(await owner.getChanges()).toMatchObject({
      items: owner.list.items.map(({ id }) => ({ id, quantity: 10, markdownPct: '5' })),
      catalysts: { length: 2 },
    });
  });

  test('an unchanged list has no changes', async ({ owner: { cursor, getChanges } }) => {
    expect(await getChanges(cursor)).toMatchObject({ cursor, items: [], catalysts: [] });
  });

  test('a withdrawal sends only that catalyst', async ({ owner, seed }) => {
    await seed.withdrawCatalyst(owner.catalysts[1]);
    const changes = await owner.getChanges(owner.cursor);
    expect(changes).toMatchObject({ items: [], catalysts: [{ code: 'AB 2', isWithdrawn: true }] });
    expect(changes.cursor).not.toBe(owner.cursor);
  });

  test('a revision is sent although an earlier one was stamped in the future', async ({
    owner,
    db,
    clock,
  }) => {
    const reviseCatalyst = (code, now) =>
      db
        .updateTable('catalysts')
        .set({ pdGpt: '1', updatedAt: advanceUpdatedAt(now) })
        .where('code', '=', code)
        .execute();
    await reviseCatalyst('AB 1', new Date('2099-01-01'));
    const { cursor } = await owner.getChanges();
    await reviseCatalyst('AB 2', clock.now());
    expect((await owner.getChanges(cursor)).catalysts).toMatchObject([{ code: 'AB 2' }]);
  });

  test('a malformed cursor is refused', async ({ owner }) => {
    expect((await owner.getChanges('yesterday')).message).toBe("since: must be a list's cursor");
  });
});

describe('an edit', () => {
  test('returns only the item that it changed', async ({ owner }) => {
    expect(await owner.sendEdit({ type: 'addUnit' })).toMatchObject({
      isApplied: true,
      changes: { items: [{ id: owner.itemId, quantity: 11, markdownPct: '5' }], catalysts: [] },
    });
  });

  test('returns the id of an item that it deleted', async ({ owner }) => {
    const { changes } = await owner.sendEdit({ type: 'deleteItem' });
    expect(changes).toMatchObject({ items: [], deletedItemIds: [owner.itemId] });
  });

  test('returns the catalyst of an item that it restored', async ({ owner }) => {
    await owner.sendEdit({ type: 'deleteItem' });
    const { changes } = await owner.sendEdit({ type: 'addUnit' });
    expect(changes).toMatchObject({ items: [{ quantity: 1 }], catalysts: [{ code: 'AB 1' }] });
  });

  test('sets the markdown of several items', async ({ owner }) => {
    const itemIds = owner.list.items.map(({ id }) => id);
    const { changes } = await owner.sendEdit({ type: 'setMarkdown', itemIds, markdownPct: 15 });
    expect(changes.items).toMatchObject(times(2, () => ({ quantity: 10, markdownPct: '15' })));
  });

  test.for([
    ['type', { type: 'addUnits' }],
    ['additionId', { type: 'addUnit', additionId: undefined }],
    ['quantity', { type: 'putItem', quantity: 0 }],
    ['itemIds', { type: 'setMarkdown', itemIds: [], markdownPct: 5 }],
  ])('with an invalid %s is refused', async ([field, edit], { owner }) => {
    expect((await owner.sendEdit(edit)).message).toMatch(`${field}: `);
  });

  test.for([
    { type: 'renameList', title: 'Yard April' },
    { type: 'deleteList' },
    { type: 'addUnit' },
    { type: 'putItem', quantity: 7 },
    { type: 'setMarkdown', markdownPct: 7 },
    { type: 'deleteItem' },
  ])('of type $type is not applied if it is outranked', async (fields, { owner }) => {
    const edit = { ...fields, itemIds: [owner.itemId], updatedAt: toTimestamp(0) };
    expect((await owner.sendEdit(edit)).isApplied).toBe(false);
  });
});

test('an addition stamped in the future counts once when it is replayed', async ({ owner }) => {
  const addition = { type: 'addUnit', additionId: randomUUID(), updatedAt: '2099-01-01T00:00:00Z' };
  await owner.sendEdit(addition);
  await owner.sendEdit({ type: 'putItem', quantity: 50 });
  expect((await owner.sendEdit(addition)).changes.items).toMatchObject([{ quantity: 50 }]);
});

test('parallel additions all count', async ({ owner }) => {
  await Promise.all(times(12, () => owner.sendEdit({ type: 'addUnit' })));
  expect((await owner.getChanges()).items[0].quantity).toBe(22);
});

test('an addition counts on top of an earlier PUT that arrives later', async ({ owner, clock }) => {
  const { list, itemId } = owner;
  const putBody = { ...list.items[0], quantity: 50, markdownPct: 30, updatedAt: clock.now() };
  await owner.sendEdit({ type: 'addUnit' });
  const item = await owner.getBody(`PUT /price-lists/${list.id}/items/${itemId}`, putBody);
  expect(item).toMatchObject({ quantity: 51, markdownPct: '30' });
});

test('any order of arrival, with repeats, stores one result', async ({ owner }) => {
  const item = { itemId: owner.itemId, catalystId: owner.catalysts[0].id };

  async function mergeIntoNewList(edits) {
    const path = `/price-lists/${randomUUID()}`;
    for (const edit of [
      { type: 'createList', title: 'Yard May', updatedAt: toTimestamp(0) },
      { type: 'putItem', ...item, quantity: 10, updatedAt: toTimestamp(0) },
      ...edits,
    ]) {
      await owner.getBody(`POST ${path}/edits`, edit);
    }
    const { code, title, items } = await owner.getBody(`GET ${path}?values=false`);
    return { code, title, items };
  }

  const editArbitrary = fc.oneof(
    { arbitrary: createItemEditArbitrary(item), weight: 4 },
    { arbitrary: listEditArbitrary, weight: 1 },
  );
  await fc.assert(
    fc.asyncProperty(createDeliveryArbitrary(editArbitrary), async ({ edits, deliveries }) => {
      expect(await mergeIntoNewList(deliveries)).toEqual(await mergeIntoNewList(edits));
    }),
    { numRuns: 15 },
  );
});

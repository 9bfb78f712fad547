import { randomUUID } from 'node:crypto';
import chunk from 'lodash/chunk';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { generateCatalysts } from '../../../dev/sample/generateCatalysts';
import { createMemoryStorage } from '../../../test/support/memoryStorage';
import { createListStorage } from '../priceLists/listStorage';
import { openDeviceState } from './deviceState';
import { createDeviceStorage } from './deviceStorage';

const GROUP = { name: 'texts', capacity: 2, schema: z.string() };
const WATCHLIST = [{ id: 'a', code: '1K0 178 EA', target: { amount: '3500', currency: 'ZAR' } }];

test('an entry of format version 1 opens whole', async () => {
  const backend = createMemoryStorage();
  await backend.setItem('troyline:watchlist', JSON.stringify({ version: 1, value: WATCHLIST }));
  expect((await openDeviceState(backend)).watchlistStore.getState()).toEqual(WATCHLIST);
});

test.each(['{"version":1,"val', '{"version":1,"value":[{"id":5}]}'])(
  'the damaged entry %s is reset and reported',
  async (text) => {
    const backend = createMemoryStorage();
    await backend.setItem('troyline:watchlist', text);
    const { watchlistStore, storage } = await openDeviceState(backend);
    expect([watchlistStore.getState(), storage.faultStore.getState()]).toEqual([[], 'damaged']);
  },
);

test("a full storage gives up saved replies for the user's own data", async () => {
  const { storage, responseCache } = await openDeviceState(createMemoryStorage({ capacity: 120 }));
  const entry = { key: 'note', schema: z.string() };
  await responseCache.saveResponse(GROUP, 'a', 'reply');
  await storage.writeEntry(entry, 'x'.repeat(80));
  expect([await storage.readEntry(entry), await responseCache.readResponse(GROUP, 'a')]).toEqual([
    'x'.repeat(80),
    null,
  ]);
});

test('a write that still does not fit is reported', async () => {
  const storage = createDeviceStorage(createMemoryStorage({ capacity: 0 }));
  await storage.writeEntry({ key: 'note', schema: z.string() }, 'x');
  expect(storage.faultStore.getState()).toBe('full');
});

test('a cache group evicts the least recently saved reply', async () => {
  const backend = createMemoryStorage();
  const { responseCache } = await openDeviceState(backend);
  await Promise.all(
    ['a', 'b', 'a', 'c'].map((key) => responseCache.saveResponse(GROUP, key, `Škoda ${key}`)),
  );
  expect(await responseCache.readResponses(GROUP, '')).toEqual(['Škoda c', 'Škoda a']);
  expect(await responseCache.readResponse(GROUP, 'b')).toBeNull();
});

test('a list whose items could not be saved is not read back with its old items', async () => {
  const backend = createMemoryStorage();
  const listStorage = createListStorage(createDeviceStorage(backend), 'user');
  const createSnapshot = (updatedAt) => ({
    inputs: null,
    lists: [{ id: 'may', title: 'May', shareUrl: null, updatedAt, summary: null, items: [] }],
  });
  await listStorage.writeSnapshot(createSnapshot('first'), { lists: [] });

  const { setItem } = backend;
  backend.setItem = (key, value) =>
    key.endsWith(':may') ? Promise.reject(new Error('storage is full')) : setItem(key, value);
  await listStorage.writeSnapshot(createSnapshot('second'), { lists: [] });
  expect((await listStorage.readSnapshot()).lists).toEqual([]);
});

test("50 lists of 500 items take under 4 of Android's 6 MB", async () => {
  const backend = createMemoryStorage();
  const items = [...generateCatalysts(25_000, 1)].map((catalyst, index) => ({
    id: randomUUID(),
    catalystId: catalyst.id,
    catalyst: { ...catalyst, isWithdrawn: false },
    quantity: (index % 97) + 1,
    markdownPct: '12.5',
    updatedAt: new Date(1.7e12 + index * 61_237).toISOString(),
  }));
  const lists = chunk(items, 500).map((listItems) => ({
    id: randomUUID(),
    title: 'Yard',
    shareUrl: null,
    updatedAt: '',
    summary: null,
    items: listItems,
  }));
  await createListStorage(createDeviceStorage(backend), 'user').writeSnapshot(
    { lists, inputs: null },
    { lists: [] },
  );
  expect(backend.entries.size).toBe(51);
  expect(backend.getSize()).toBeLessThan(4 * 1024 * 1024);
});

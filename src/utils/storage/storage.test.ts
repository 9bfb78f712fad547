import { randomUUID } from 'node:crypto';
import chunk from 'lodash/chunk';
import { expect, test } from 'vitest';
import { generateCatalysts } from '../../../dev/sample/generateCatalysts';
import { createMemoryStorage } from '../../../test/support/memoryStorage';
import { createListStorage } from '../priceLists/listStorage';
import { createDeviceStorage } from './deviceStorage';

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

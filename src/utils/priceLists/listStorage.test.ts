import { randomUUID } from 'node:crypto';
import { catalystRecordSchema } from '@troyline/domain/api/catalog';
import { formatMoney } from '@troyline/domain/format';
import { computeListTotal } from '@troyline/domain/priceLists/totals';
import chunk from 'lodash/chunk';
import { describe, expect, test } from 'vitest';
import { generateCatalysts } from '../../../dev/sample/generateCatalysts';
import { createMemoryStorage } from '../../../test/support/memoryStorage';
import { TEST_NOW } from '../../../test/support/testClock';
import { RELEASED_STORAGE } from '../../../test/upgrade/releasedData';
import { openDeviceState } from '../storage/deviceState';
import { createDeviceStorage } from '../storage/deviceStorage';
import { buildViewerMarket } from '../viewerMarket';
import { createListStorage } from './listStorage';
import { openListStore } from './listStore';
import { describeEdit } from './queuedEdits';

const HEADER = { id: 'may', title: 'May', shareUrl: null, updatedAt: TEST_NOW };

test('a list whose items could not be saved is not read back with its old items', async () => {
  const backend = createMemoryStorage();
  const listStorage = createListStorage(createDeviceStorage(backend), 'user');
  await listStorage.writeLists([{ ...HEADER, cursor: '1-0', items: [] }], []);

  const { setItem } = backend;
  backend.setItem = (key, value) =>
    key.endsWith(':may') ? Promise.reject(new Error('storage is full')) : setItem(key, value);
  await listStorage.writeLists([{ ...HEADER, cursor: '2-0', items: [] }], []);
  expect(await listStorage.readLists()).toEqual([]);
});

test("50 lists of 500 items take under 4 of Android's 6 MB", async () => {
  const backend = createMemoryStorage();
  const recordFields = { photoIds: [], updatedAt: TEST_NOW, revision: null, isWithdrawn: false };
  const items = [...generateCatalysts(25_000, 1)].map((catalyst, index) => ({
    id: randomUUID(),
    catalystId: catalyst.id,
    catalyst: catalystRecordSchema.parse({ ...catalyst, ...recordFields }),
    quantity: (index % 97) + 1,
    markdownPct: '12.5',
    updatedAt: new Date(1.7e12 + index * 61_237).toISOString(),
  }));
  const lists = chunk(items, 500).map((listItems) => ({
    ...HEADER,
    id: randomUUID(),
    items: listItems,
  }));
  await createListStorage(createDeviceStorage(backend), 'user').writeLists(lists, []);
  expect(backend.entries.size).toBe(51);
  expect(backend.getSize()).toBeLessThan(4 * 1024 * 1024);
});

describe.each([1, 2])('the storage of release 1.0.0, at offline start %i', (startCount) => {
  async function openReleasedLists() {
    const backend = createMemoryStorage();
    for (const [key, text] of Object.entries(RELEASED_STORAGE)) backend.entries.set(key, text);
    let stores, listStore;
    for (let start = 0; start < startCount; start++) {
      stores = await openDeviceState(backend);
      const listStorage = createListStorage(stores.storage, stores.sessionStore.getState().user.id);
      listStore = await openListStore(listStorage, stores.catalystStore);
    }
    return { ...stores, ...listStore.getState() };
  }

  test('has the totals that the release showed', async () => {
    const { lists, marketStore, pricingStore } = await openReleasedLists();
    const { market, getListAsset } = buildViewerMarket(
      marketStore.getState(),
      pricingStore.getState(),
    );
    const totals = lists.map(({ title, items }) => [
      title,
      formatMoney(computeListTotal(getListAsset(items), market.current).total, 'ZAR').slice(2),
    ]);
    expect(Object.fromEntries(totals)).toEqual({
      'Yard May': '14,856.25',
      'Back shelf': '1,010.20',
      'Two phones': '10,769.15',
      'Trailer load': '9,784.14',
      'New stock': '6,943.47',
    });
  });

  test('keeps its rejected edit', async () => {
    const { outbox } = await openReleasedLists();
    expect(outbox.rejections.map(({ edit }) => describeEdit(edit))).toEqual(['Saving 7 × KT 6043']);
  });
});

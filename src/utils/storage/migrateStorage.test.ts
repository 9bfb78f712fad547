import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { CATALYST, getDailyPrices } from '../../../test/support/fixtures';
import { DEFAULT_DEDUCTIONS, createMarket } from '../../../test/support/market';
import { createMemoryStorage } from '../../../test/support/memoryStorage';
import { openDeviceState } from './deviceState';
import { createDeviceStorage } from './deviceStorage';

const ROW = { ...CATALYST, id: randomUUID(), photoIds: [], updatedAt: '2024-09-01T00:00:00.000Z' };

async function writeCachedResponse(storage, group, subject, response) {
  const key = `US:USD:${subject}`;
  await storage.writeEntry({ key: `cache:${group}` }, [key]);
  await storage.writeEntry({ key: `cache:${group}:${key}`, isCompressed: true }, response);
}

test('the cached row of an unstarred catalyst does not replace its viewed assay', async () => {
  const backend = createMemoryStorage();
  const storage = createDeviceStorage(backend);
  await writeCachedResponse(storage, 'watchlist', '', { summaries: [ROW], withdrawnIds: [] });
  await writeCachedResponse(storage, 'catalysts', ROW.id, {
    ...ROW,
    ptGpt: '900',
    prices: createMarket(getDailyPrices).current,
    deductions: DEFAULT_DEDUCTIONS,
  });

  const { catalystStore } = await openDeviceState(backend);
  expect(catalystStore.getState().get(ROW.id).ptGpt).toBe('900');
});

import { expect, test, vi } from 'vitest';
import { CATALYST, getDailyPrices } from '../../../test/support/fixtures';
import { createMarketInputs } from '../../../test/support/market';
import { createMemoryStorage } from '../../../test/support/memoryStorage';
import { MAX_VIEWED_CATALYSTS } from './catalystStore';
import { openDeviceState } from './deviceState';

function createRecord(id, overrides) {
  const updatedAt = '2024-09-01T00:00:00.000Z';
  return {
    ...CATALYST,
    id,
    photoIds: [],
    updatedAt,
    revision: null,
    isWithdrawn: false,
    ...overrides,
  };
}

const REVISED = { ptGpt: '900', updatedAt: '2024-09-02T00:00:00.000Z' };

async function startDevice() {
  const backend = createMemoryStorage();
  const state = await openDeviceState(backend);
  return {
    ...state,
    backend,
    viewCatalyst(record) {
      state.catalystStore.saveCatalysts([record]);
      state.catalystStore.markViewed(record.id);
    },
    async restartDevice() {
      await state.storage.removeEntries(() => false);
      return openDeviceState(backend);
    },
  };
}

const listIds = ({ catalystStore }) => [...catalystStore.getState().keys()];

test('an older record does not replace a newer one', async () => {
  const { catalystStore } = await startDevice();
  catalystStore.saveCatalysts([createRecord('a', REVISED)]);
  catalystStore.saveCatalysts([createRecord('a')]);
  expect(catalystStore.getState().get('a').ptGpt).toBe('900');
});

test('an unchanged record keeps its identity', async () => {
  const { catalystStore } = await startDevice();
  const record = createRecord('a');
  catalystStore.saveCatalysts([record]);
  catalystStore.saveCatalysts([createRecord('a')]);
  expect(catalystStore.getState().get('a')).toBe(record);
});

test('a revision that arrives with a search is stored for the viewed catalyst', async () => {
  const device = await startDevice();
  device.viewCatalyst(createRecord('a'));
  device.catalystStore.saveCatalysts([createRecord('a', REVISED)]);
  expect((await device.restartDevice()).catalystStore.getState().get('a').ptGpt).toBe('900');
});

test('the least recently viewed catalyst is dropped past the limit', async () => {
  const device = await startDevice();
  const ids = Array.from({ length: MAX_VIEWED_CATALYSTS }, (_, index) => String(index));
  for (const id of [...ids, '0', 'new']) device.viewCatalyst(createRecord(id));
  const keptIds = listIds(await device.restartDevice());
  expect(ids.filter((id) => !keptIds.includes(id))).toEqual(['1']);
});

test("a recent search's results are kept", async () => {
  const device = await startDevice();
  device.catalystStore.saveCatalysts([createRecord('a'), createRecord('b')]);
  device.recentSearchStore.setState([{ q: '1k0', mode: 'code', resultIds: ['b'] }], true);
  expect(listIds(await device.restartDevice())).toEqual(['b']);
});

test('the watched catalysts outlast a start at which the watchlist was unreadable', async () => {
  const device = await startDevice();
  device.catalystStore.saveCatalysts([createRecord('watched')]);
  device.watchlistStore.setState([{ id: 'watched', code: CATALYST.code, target: null }], true);
  await device.restartDevice();

  const { catalystStore, storage } = await openDeviceState({
    ...device.backend,
    getItem: (key) =>
      key === 'troyline:watchlist'
        ? Promise.reject(new Error('read failed'))
        : device.backend.getItem(key),
  });
  catalystStore.saveCatalysts([createRecord('searched')]);
  await storage.removeEntries(() => false);

  expect(listIds(await device.restartDevice())).toEqual(['watched']);
});

async function restartAfterFullStorage() {
  const device = await startDevice();
  device.marketStore.setState({
    ...createMarketInputs(getDailyPrices),
    version: 'v',
    receivedAt: '',
  });
  device.viewCatalyst(createRecord('viewed'));
  device.viewCatalyst(createRecord('watched'));
  device.watchlistStore.setState([{ id: 'watched', code: CATALYST.code, target: null }], true);
  await device.restartDevice();
  vi.spyOn(device.backend, 'setItem').mockRejectedValueOnce(new Error('storage is full'));
  device.pricingStore.setState({ region: 'ZA', currency: 'ZAR' });
  return device.restartDevice();
}

test('a full storage evicts viewed catalysts and not watched ones', async () => {
  expect(listIds(await restartAfterFullStorage())).toEqual(['watched']);
});

test('a full storage keeps the market', async () => {
  expect((await restartAfterFullStorage()).marketStore.getState().version).toBe('v');
});

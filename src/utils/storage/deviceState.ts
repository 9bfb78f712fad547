import { createStore } from 'zustand/vanilla';
import { DEFAULT_CALCULATOR_SETTINGS } from '../calculator/settings';
import { DEFAULT_SELECTION } from '../chart/selection';
import { openCatalystStore } from './catalystStore';
import { createDeviceStorage, type StorageBackend, type StorageEntry } from './deviceStorage';
import { ENTRIES } from './entries';
import { migrateStorage } from './migrateStorage';

export type DeviceState = Awaited<ReturnType<typeof openDeviceState>>;

/** Loads what the phone remembers into stores that save every change. */
export async function openDeviceState(backend: StorageBackend) {
  const storage = createDeviceStorage(backend);

  async function openStore<Value>(entry: StorageEntry<Value>, defaultValue: NoInfer<Value>) {
    const storedValue = await storage.readEntry(entry);
    const store = createStore<Value>(() => storedValue ?? defaultValue);
    store.subscribe((value) => void storage.writeEntry(entry, value));
    return { ...store, isUnreadable: storage.isUnreadable(entry.key) };
  }

  await migrateStorage(storage);
  const state = {
    storage,
    pricingStore: await openStore(ENTRIES.pricing, null),
    sessionStore: await openStore(ENTRIES.session, null),
    pendingSignOutStore: await openStore(ENTRIES.pendingSignOuts, []),
    unconfirmedOfferStore: await openStore(ENTRIES.unconfirmedOffers, []),
    recentSearchStore: await openStore(ENTRIES.recentSearches, []),
    watchlistStore: await openStore(ENTRIES.watchlist, []),
    periodStore: await openStore(ENTRIES.period, 'day'),
    chartStore: await openStore(ENTRIES.chart, DEFAULT_SELECTION),
    calculatorStore: await openStore(ENTRIES.calculator, DEFAULT_CALCULATOR_SETTINGS),
    marketStore: await openStore(ENTRIES.market, null),
    catalystStore: await openCatalystStore(storage),
  };

  // Unconfirmed offers belong to the signed-in user.
  state.sessionStore.subscribe((session, previous) => {
    if (previous && previous.user.id !== session?.user.id)
      state.unconfirmedOfferStore.setState([], true);
  });

  const { catalystStore, watchlistStore, chartStore, recentSearchStore } = state;
  await catalystStore.persistCatalysts(
    ENTRIES.watchedCatalysts,
    () => [...watchlistStore.getState().map(({ id }) => id), ...chartStore.getState().catalystIds],
    [watchlistStore, chartStore],
  );
  await catalystStore.persistCatalysts(
    ENTRIES.searchedCatalysts,
    () => recentSearchStore.getState().flatMap(({ resultIds }) => resultIds ?? []),
    [recentSearchStore],
  );
  return state;
}

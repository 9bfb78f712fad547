import { sessionSchema } from '@troyline/domain/api/accounts';
import { currencyCodeSchema, regionCodeSchema } from '@troyline/domain/api/fields';
import { SEARCH_MODES } from '@troyline/domain/api/search';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { DEFAULT_SELECTION, selectionSchema } from '../chart/selection';
import { watchlistSchema } from '../watchlist';
import { createDeviceStorage, type StorageBackend } from './deviceStorage';
import { createResponseCache } from './responseCache';

const pricingSchema = z.object({ region: regionCodeSchema, currency: currencyCodeSchema });
const recentSearchesSchema = z.array(z.object({ q: z.string(), mode: z.enum(SEARCH_MODES) }));

export type DeviceState = Awaited<ReturnType<typeof openDeviceState>>;

/** Loads what the phone remembers into stores that save every change. */
export async function openDeviceState(backend: StorageBackend) {
  const storage = createDeviceStorage(backend);

  async function openStore<Value>(
    key: string,
    schema: z.ZodType<Value>,
    defaultValue: NoInfer<Value>,
  ): Promise<StoreApi<Value>> {
    const savedValue = await storage.readEntry({ key, schema });
    const store = createStore<Value>(() => savedValue ?? defaultValue);
    store.subscribe((value) => void storage.writeEntry({ key, schema }, value));
    return store;
  }

  const [pricingStore, recentSearchStore, watchlistStore, chartStore, sessionStore] =
    await Promise.all([
      openStore('pricing', pricingSchema.nullable(), null),
      openStore('recent-searches', recentSearchesSchema, []),
      openStore('watchlist', watchlistSchema, []),
      openStore('chart', selectionSchema, DEFAULT_SELECTION),
      openStore('session', sessionSchema.nullable(), null),
    ]);

  return {
    storage,
    responseCache: createResponseCache(storage),
    pricingStore,
    recentSearchStore,
    watchlistStore,
    chartStore,
    sessionStore,
  };
}

import type { CatalystRecord } from '@troyline/domain/api/catalog';
import isEqual from 'lodash/isEqual';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { DeviceStorage, StorageEntry } from './deviceStorage';
import { ENTRIES } from './entries';

export const MAX_VIEWED_CATALYSTS = 200;

export type CatalystsById = ReadonlyMap<string, CatalystRecord>;

interface IdSource {
  /** Its entry could not be read, so it lacks the ids that were stored. */
  isUnreadable?: boolean;
  subscribe(listener: () => void): unknown;
}

/** The newest record of each catalyst wins. Returns `known` itself if nothing changes. */
export function mergeCatalysts(known: CatalystsById, records: CatalystRecord[]): CatalystsById {
  const changes = new Map<string, CatalystRecord>();
  for (const record of records) {
    const current = changes.get(record.id) ?? known.get(record.id);
    if (current && (current.updatedAt > record.updatedAt || isEqual(current, record))) continue;
    changes.set(record.id, record);
  }
  return changes.size === 0 ? known : new Map([...known, ...changes]);
}

export function pickCatalysts(catalystsById: CatalystsById, ids: string[]): CatalystRecord[] {
  return [...new Set(ids)].flatMap((id) => catalystsById.get(id) ?? []);
}

export type CatalystStore = Awaited<ReturnType<typeof openCatalystStore>>;

/** Every catalyst that the phone knows, by id and without amounts. */
export async function openCatalystStore(storage: DeviceStorage) {
  const store = createStore<CatalystsById>(() => new Map());

  function saveCatalysts(records: CatalystRecord[]): void {
    store.setState(mergeCatalysts(store.getState(), records), true);
  }

  /**
   * Loads `entry` into the store, and from then on keeps the catalysts of `listIds` in it.
   * `idSources` are the stores that `listIds` reads. Returns what the entry held.
   */
  async function persistCatalysts(
    entry: StorageEntry<CatalystRecord[]>,
    listIds: () => string[],
    idSources: IdSource[],
  ): Promise<CatalystRecord[]> {
    let storedRecords = (await storage.readEntry(entry)) ?? [];
    saveCatalysts(storedRecords);
    if (idSources.some((source) => source.isUnreadable)) return storedRecords;

    function writeIfChanged(): void {
      const records = pickCatalysts(store.getState(), listIds());
      if (shallow(records, storedRecords)) return;
      storedRecords = records;
      void storage.writeEntry(entry, records);
    }
    for (const source of [store, ...idSources]) source.subscribe(writeIfChanged);
    return storedRecords;
  }

  const viewedIdStore = createStore<string[]>(() => []);
  const viewed = await persistCatalysts(ENTRIES.viewedCatalysts, viewedIdStore.getState, [
    viewedIdStore,
  ]);
  viewedIdStore.setState(
    viewed.map(({ id }) => id),
    true,
  );

  function markViewed(id: string): void {
    const viewedIds = [...new Set([id, ...viewedIdStore.getState()])];
    viewedIdStore.setState(viewedIds.slice(0, MAX_VIEWED_CATALYSTS), true);
  }

  return { ...store, saveCatalysts, persistCatalysts, markViewed };
}

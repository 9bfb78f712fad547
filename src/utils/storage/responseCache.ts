import { z } from 'zod';
import { CACHE_KEY_PREFIX, type DeviceStorage, type StorageEntry } from './deviceStorage';

/** One kind of server reply, of which the `capacity` most recently loaded are kept. */
export interface CacheGroup<Value> {
  name: string;
  capacity: number;
  schema: z.ZodType<Value>;
}

/** Groups whose name starts with this hold a user's own data, and are cleared at sign-out. */
export const PRIVATE_GROUP_PREFIX = 'private-';

const keyListSchema = z.array(z.string());

function getIndexEntry(group: { name: string }): StorageEntry<string[]> {
  return { key: CACHE_KEY_PREFIX + group.name, schema: keyListSchema };
}

function getValueEntry<Value>(group: CacheGroup<Value>, key: string): StorageEntry<Value> {
  return {
    key: `${CACHE_KEY_PREFIX}${group.name}:${key}`,
    schema: group.schema,
    isCompressed: true,
  };
}

export function createResponseCache(storage: DeviceStorage) {
  const readKeys = async (group: { name: string }) =>
    (await storage.readEntry(getIndexEntry(group))) ?? [];

  const readResponse = <Value>(group: CacheGroup<Value>, key: string) =>
    storage.readEntry(getValueEntry(group, key));

  async function updateGroup<Value>(group: CacheGroup<Value>, key: string, value: Value | null) {
    const otherKeys = (await readKeys(group)).filter((savedKey) => savedKey !== key);
    const keys = value === null ? otherKeys : [key, ...otherKeys];
    const evictedKeys = value === null ? [key] : keys.slice(group.capacity);
    for (const evictedKey of evictedKeys) {
      const evictedEntry = getValueEntry(group, evictedKey);
      await storage.removeEntries((storageKey) => storageKey === evictedEntry.key);
    }
    await storage.writeEntry(getIndexEntry(group), keys.slice(0, group.capacity));
    if (value !== null) await storage.writeEntry(getValueEntry(group, key), value);
  }

  let lastUpdate = Promise.resolve();

  return {
    readResponse,

    /** Most recent first. */
    async readResponses<Value>(group: CacheGroup<Value>, keyPrefix: string): Promise<Value[]> {
      const keys = (await readKeys(group)).filter((key) => key.startsWith(keyPrefix));
      const values = await Promise.all(keys.map((key) => readResponse(group, key)));
      return values.filter((value) => value !== null);
    },

    /** `null` removes the reply. Updates run one at a time, because each rewrites an index. */
    saveResponse<Value>(group: CacheGroup<Value>, key: string, value: Value | null): Promise<void> {
      lastUpdate = lastUpdate.then(() => updateGroup(group, key, value));
      return lastUpdate;
    },

    clearPrivateGroups: () =>
      storage.removeEntries((key) => key.startsWith(CACHE_KEY_PREFIX + PRIVATE_GROUP_PREFIX)),
  };
}

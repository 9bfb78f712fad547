import { strFromU8, strToU8, unzlibSync, zlibSync } from 'fflate';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

/** Raise this with a migration in `decodeEntry` whenever a released entry's schema changes. */
const FORMAT_VERSION = 1;

const KEY_PREFIX = 'troyline:';

/** Entries under this key are copies of server replies, and are dropped when storage is full. */
export const CACHE_KEY_PREFIX = 'cache:';

export interface StorageBackend {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiRemove(keys: string[]): Promise<void>;
}

export interface StorageEntry<Value> {
  key: string;
  schema: z.ZodType<Value>;
  /** For large values: Android allows 6 MB in all, and 2 MB an entry. */
  isCompressed?: boolean;
}

type StorageFault = 'damaged' | 'full';

function encodeEntry<Value>(entry: StorageEntry<Value>, value: Value): string {
  const json = JSON.stringify({ version: FORMAT_VERSION, value });
  return entry.isCompressed ? btoa(strFromU8(zlibSync(strToU8(json), { level: 1 }), true)) : json;
}

function decodeEntry<Value>(entry: StorageEntry<Value>, text: string): Value {
  const json = entry.isCompressed ? strFromU8(unzlibSync(strToU8(atob(text), true))) : text;
  const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), value: entry.schema });
  return envelopeSchema.parse(JSON.parse(json)).value;
}

export type DeviceStorage = ReturnType<typeof createDeviceStorage>;

/** No method rejects. A fault that costs the user their own data is published in `faultStore`. */
export function createDeviceStorage(backend: StorageBackend) {
  const faultStore = createStore<StorageFault | null>(() => null);

  function reportFault(key: string, fault: StorageFault): void {
    if (!key.startsWith(CACHE_KEY_PREFIX)) faultStore.setState(fault);
  }

  async function removeMatching(isMatch: (key: string) => boolean): Promise<void> {
    try {
      const keys = await backend.getAllKeys();
      const matchingKeys = keys.filter(
        (key) => key.startsWith(KEY_PREFIX) && isMatch(key.slice(KEY_PREFIX.length)),
      );
      if (matchingKeys.length > 0) await backend.multiRemove(matchingKeys);
    } catch {
      faultStore.setState('damaged');
    }
  }

  let lastWrite = Promise.resolve();

  /** Writes run in order, so that a retried write never replaces a later one. */
  function enqueueWrite(write: () => Promise<void>): Promise<void> {
    lastWrite = lastWrite.then(write);
    return lastWrite;
  }

  return {
    faultStore,

    async readEntry<Value>(entry: StorageEntry<Value>): Promise<Value | null> {
      try {
        await lastWrite;
        const text = await backend.getItem(KEY_PREFIX + entry.key);
        return text === null ? null : decodeEntry(entry, text);
      } catch {
        reportFault(entry.key, 'damaged');
        return null;
      }
    },

    writeEntry<Value>(entry: StorageEntry<Value>, value: Value): Promise<void> {
      const setItem = () => backend.setItem(KEY_PREFIX + entry.key, encodeEntry(entry, value));
      return enqueueWrite(async () => {
        try {
          await setItem();
        } catch {
          await removeMatching((key) => key.startsWith(CACHE_KEY_PREFIX));
          await setItem().catch(() => reportFault(entry.key, 'full'));
        }
      });
    },

    removeEntries: (isMatch: (key: string) => boolean) =>
      enqueueWrite(() => removeMatching(isMatch)),
  };
}

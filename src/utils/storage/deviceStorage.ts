import { strFromU8, strToU8, unzlibSync, zlibSync } from 'fflate';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

/**
 * The version of the envelope. An entry's schema must accept what every release stored under its
 * key; any other change takes a new key and a step in `migrateStorage`.
 */
const FORMAT_VERSION = 1;

const KEY_PREFIX = 'troyline:';

/** Entries under this key can be fetched again, and are dropped when storage is full. */
export const CACHE_KEY_PREFIX = 'cache:';

/** An entry that cannot be decoded is moved to its key with this suffix. */
const DAMAGED_KEY_SUFFIX = ':damaged';

const READ_RETRY_DELAYS_MS = [50, 250];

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

type StorageError = 'unreadable' | 'damaged' | 'full';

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

/**
 * No method rejects, and what could not be read is never overwritten. An error that affects the
 * user's own data is published in `errorStore`.
 */
export function createDeviceStorage(backend: StorageBackend) {
  const errorStore = createStore<StorageError | null>(() => null);
  /** Keys whose last read failed. Writes to them are refused. */
  const unreadableKeys = new Set<string>();

  function reportError(key: string, error: StorageError): void {
    if (!key.startsWith(CACHE_KEY_PREFIX)) errorStore.setState(error);
  }

  async function readWithRetries<Result>(read: () => Promise<Result>): Promise<Result> {
    for (const delayMs of READ_RETRY_DELAYS_MS) {
      try {
        return await read();
      } catch {
        await new Promise((resolve) => setTimeout(resolve, delayMs));
      }
    }
    return read();
  }

  async function listKeys(): Promise<string[]> {
    const keys = await readWithRetries(() => backend.getAllKeys()).catch(() => {
      errorStore.setState('unreadable');
      return [];
    });
    return keys
      .filter((key) => key.startsWith(KEY_PREFIX))
      .map((key) => key.slice(KEY_PREFIX.length));
  }

  async function removeMatching(isMatch: (key: string) => boolean): Promise<void> {
    const keys = (await listKeys()).filter(isMatch).map((key) => KEY_PREFIX + key);
    if (keys.length === 0) return;
    await backend.multiRemove(keys).catch(() => errorStore.setState('unreadable'));
  }

  async function readValue<Value>(entry: StorageEntry<Value>): Promise<Value | null> {
    const backendKey = KEY_PREFIX + entry.key;
    const text = await readWithRetries(() => backend.getItem(backendKey));
    if (text === null) return null;
    try {
      return decodeEntry(entry, text);
    } catch {
      await backend.setItem(backendKey + DAMAGED_KEY_SUFFIX, text);
      await backend.multiRemove([backendKey]);
      reportError(entry.key, 'damaged');
      return null;
    }
  }

  async function writeValue<Value>(entry: StorageEntry<Value>, value: Value): Promise<void> {
    if (unreadableKeys.has(entry.key)) return reportError(entry.key, 'unreadable');
    const setItem = () => backend.setItem(KEY_PREFIX + entry.key, encodeEntry(entry, value));
    try {
      await setItem();
    } catch {
      await removeMatching((key) => key.startsWith(CACHE_KEY_PREFIX));
      await setItem().catch(() => reportError(entry.key, 'full'));
    }
  }

  let lastWrite = Promise.resolve();

  /** Writes run in order, so that a retried write never replaces a later one. */
  function enqueueWrite(write: () => Promise<void>): Promise<void> {
    lastWrite = lastWrite.then(write);
    return lastWrite;
  }

  return {
    errorStore,
    listKeys,

    /** Whether the last `readEntry` of `key` returned `null` because the read failed. */
    isUnreadable: (key: string) => unreadableKeys.has(key),

    async readEntry<Value>(entry: StorageEntry<Value>): Promise<Value | null> {
      await lastWrite;
      try {
        const value = await readValue(entry);
        unreadableKeys.delete(entry.key);
        return value;
      } catch {
        unreadableKeys.add(entry.key);
        reportError(entry.key, 'unreadable');
        return null;
      }
    },

    writeEntry: <Value>(entry: StorageEntry<Value>, value: Value) =>
      enqueueWrite(() => writeValue(entry, value)),

    removeEntries: (isMatch: (key: string) => boolean) =>
      enqueueWrite(() => removeMatching(isMatch)),
  };
}

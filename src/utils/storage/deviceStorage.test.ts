import { describe, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { createMemoryStorage } from '../../../test/support/memoryStorage';
import { createDeviceStorage } from './deviceStorage';

const NOTE = { key: 'note', schema: z.string() };
const CACHED = { key: 'cache:text', schema: z.string() };

async function createStorageWithNote() {
  const backend = createMemoryStorage();
  await createDeviceStorage(backend).writeEntry(NOTE, 'original');
  return { backend, storage: createDeviceStorage(backend) };
}

describe('a failed read', () => {
  test('is retried', async () => {
    const { backend, storage } = await createStorageWithNote();
    vi.spyOn(backend, 'getItem').mockRejectedValueOnce(new Error('database is locked'));
    expect(await storage.readEntry(NOTE)).toBe('original');
  });

  test('that persists leaves the entry safe from the next write', async () => {
    const { backend, storage } = await createStorageWithNote();
    const getItem = vi.spyOn(backend, 'getItem').mockRejectedValue(new Error('database is locked'));
    await storage.readEntry(NOTE);
    getItem.mockRestore();
    await storage.writeEntry(NOTE, 'replacement');
    expect(await createDeviceStorage(backend).readEntry(NOTE)).toBe('original');
  });

  test('that persists is not reported as damage', async () => {
    const { backend, storage } = await createStorageWithNote();
    vi.spyOn(backend, 'getItem').mockRejectedValue(new Error('database is locked'));
    await storage.readEntry(NOTE);
    expect(storage.errorStore.getState()).toBe('unreadable');
  });
});

describe.each(['{"version":1,"val', '{"version":1,"value":5}', '{"version":9,"value":"text"}'])(
  'the undecodable entry %s',
  (text) => {
    async function readDamagedNote() {
      const backend = createMemoryStorage();
      await backend.setItem('troyline:note', text);
      const storage = createDeviceStorage(backend);
      await storage.readEntry(NOTE);
      return { backend, storage };
    }

    test('is reported', async () => {
      expect((await readDamagedNote()).storage.errorStore.getState()).toBe('damaged');
    });

    test('is kept when its key is written again', async () => {
      const { backend, storage } = await readDamagedNote();
      await storage.writeEntry(NOTE, 'replacement');
      expect([...backend.entries.values()]).toContain(text);
    });
  },
);

test("a full storage gives up cached entries for the user's own data", async () => {
  const storage = createDeviceStorage(createMemoryStorage({ capacity: 120 }));
  await storage.writeEntry(CACHED, 'response');
  await storage.writeEntry(NOTE, 'x'.repeat(80));
  expect(await storage.listKeys()).toEqual([NOTE.key]);
});

test('a write that still does not fit is reported', async () => {
  const storage = createDeviceStorage(createMemoryStorage({ capacity: 0 }));
  await storage.writeEntry(NOTE, 'x');
  expect(storage.errorStore.getState()).toBe('full');
});

import { catalystRecordSchema } from '@troyline/domain/api/catalog';
import { itemFieldsSchema, listHeaderSchema } from '@troyline/domain/api/priceLists';
import { z } from 'zod';
import type { DeviceStorage } from '../storage/deviceStorage';
import { ROW_DEFAULTS } from '../storage/readResponseCaches';
import type { LocalList } from './localLists';
import { queuedEditSchema } from './queuedEdits';

const USER_KEY = /^user:([^:]+):/;

/** Release 1.0.0 stored only some fields of an item's catalyst. */
function completeCatalyst(fields: { catalystId?: string; catalyst?: object }) {
  const { catalystId: id, catalyst } = fields;
  return {
    ...fields,
    catalyst: { ...ROW_DEFAULTS, id, photoIds: [], revision: null, ...catalyst },
  };
}

const storedEditSchema = z.preprocess(completeCatalyst, queuedEditSchema);

const outboxSchema = z.object({
  queue: z.array(storedEditSchema),
  rejections: z.array(z.object({ edit: storedEditSchema, reason: z.string() })),
});

/** The edits that the server has not taken. */
export type Outbox = z.infer<typeof outboxSchema>;

export const EMPTY_OUTBOX: Outbox = { queue: [], rejections: [] };

const indexSchema = z.object({ lists: z.array(listHeaderSchema.partial({ cursor: true })) });

const itemSchema = itemFieldsSchema.extend({ catalyst: catalystRecordSchema });

const itemsSchema = z.object({
  items: z.array(z.preprocess(completeCatalyst, itemSchema)),
  /** Shows whether the items and the index are from the same write. */
  cursor: z.string().optional(),
});

export async function listStoredUserIds(storage: DeviceStorage): Promise<string[]> {
  return (await storage.listKeys()).flatMap((key) => USER_KEY.exec(key)?.[1] ?? []);
}

export type ListStorage = ReturnType<typeof createListStorage>;

/**
 * Each list's items have their own entry, which keeps entries small. Items and edits are stored
 * with their catalysts, so that one is never saved without the other.
 */
export function createListStorage(storage: DeviceStorage, userId: string) {
  const keyPrefix = `user:${userId}:`;
  const indexEntry = { key: `${keyPrefix}lists`, schema: indexSchema };
  const outboxEntry = { key: `${keyPrefix}outbox`, schema: outboxSchema, isCompressed: true };
  const getItemsEntry = (listId: string) => ({
    key: `${indexEntry.key}:${listId}`,
    schema: itemsSchema,
    isCompressed: true,
  });

  return {
    /** Resolves to `null` if the read failed. */
    async readOutbox(): Promise<Outbox | null> {
      const outbox = await storage.readEntry(outboxEntry);
      return storage.isUnreadable(outboxEntry.key) ? null : (outbox ?? EMPTY_OUTBOX);
    },

    writeOutbox(outbox: Outbox): Promise<void> {
      return outbox.queue.length + outbox.rejections.length > 0
        ? storage.writeEntry(outboxEntry, outbox)
        : storage.removeEntries((key) => key === outboxEntry.key);
    },

    /**
     * Resolves to `null` if no lists were stored. A list whose items were not saved is left out,
     * and is fetched again by the next sync.
     */
    async readLists(): Promise<LocalList[] | null> {
      const index = await storage.readEntry(indexEntry);
      if (!index) return null;
      const lists: LocalList[] = [];
      for (const header of index.lists) {
        const saved = await storage.readEntry(getItemsEntry(header.id));
        if (saved && saved.cursor === header.cursor) lists.push({ ...header, items: saved.items });
      }
      return lists;
    },

    /** Every write is queued before this returns, so later writes and removals follow them. */
    writeLists(lists: LocalList[], previousLists: LocalList[]): Promise<void> {
      const keptKeys = lists.map(({ id }) => getItemsEntry(id).key);
      void storage.removeEntries(
        (key) => key.startsWith(`${indexEntry.key}:`) && !keptKeys.includes(key),
      );
      for (const { id, items, cursor } of lists) {
        const isSaved = previousLists.some(
          (list) => list.items === items && list.cursor === cursor,
        );
        if (!isSaved) void storage.writeEntry(getItemsEntry(id), { items, cursor });
      }
      return storage.writeEntry(indexEntry, indexSchema.parse({ lists }));
    },

    removeLists: () => storage.removeEntries((key) => key.startsWith(indexEntry.key)),

    removeListsAndOutbox: () => storage.removeEntries((key) => key.startsWith(keyPrefix)),
  };
}

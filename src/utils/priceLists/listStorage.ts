import { pricingInputsSchema, type PricingInputs } from '@troyline/domain/api/market';
import { z } from 'zod';
import type { DeviceStorage } from '../storage/deviceStorage';
import { localListSchema, queuedEditSchema, type LocalList } from './localLists';

/** The lists as the server last confirmed them. */
export interface Snapshot {
  lists: LocalList[];
  /** `null` until the lists have been fetched once. */
  inputs: (PricingInputs & { requestedCurrency: string }) | null;
}

const outboxSchema = z.object({
  queue: z.array(queuedEditSchema),
  rejections: z.array(z.object({ edit: queuedEditSchema, reason: z.string() })),
});

/** The edits that the server has not taken. */
export type Outbox = z.infer<typeof outboxSchema>;

const indexSchema = z.object({
  lists: z.array(localListSchema.omit({ items: true })),
  inputs: pricingInputsSchema.extend({ requestedCurrency: z.string() }).nullable(),
});

/** `version` shows whether the items and the index are from the same write. */
const itemsEntrySchema = z.object({ items: localListSchema.shape.items, version: z.string() });

function getVersion({ summary, updatedAt }: Omit<LocalList, 'items'>): string {
  return summary?.version ?? updatedAt;
}

export type ListStorage = ReturnType<typeof createListStorage>;

/** Each list's items have their own entry, which keeps entries small and writes cheap. */
export function createListStorage(storage: DeviceStorage, userId: string) {
  const snapshotKey = `user:${userId}:lists`;
  const indexEntry = { key: snapshotKey, schema: indexSchema };
  const outboxEntry = { key: `user:${userId}:outbox`, schema: outboxSchema, isCompressed: true };
  const getItemsEntry = (listId: string) => ({
    key: `${snapshotKey}:${listId}`,
    schema: itemsEntrySchema,
    isCompressed: true,
  });

  return {
    async readOutbox(): Promise<Outbox> {
      return (await storage.readEntry(outboxEntry)) ?? { queue: [], rejections: [] };
    },

    writeOutbox: (outbox: Outbox) => storage.writeEntry(outboxEntry, outbox),

    /** A list whose items were not saved is left out, and is fetched again by the next sync. */
    async readSnapshot(): Promise<Snapshot> {
      const index = await storage.readEntry(indexEntry);
      const lists: LocalList[] = [];
      for (const list of index?.lists ?? []) {
        const saved = await storage.readEntry(getItemsEntry(list.id));
        if (saved?.version === getVersion(list)) lists.push({ ...list, items: saved.items });
      }
      return { lists, inputs: index?.inputs ?? null };
    },

    /** Every write is queued before this returns, so later writes and removals follow them. */
    writeSnapshot(snapshot: Snapshot, previous: Snapshot): Promise<void> {
      const keptKeys = snapshot.lists.map(({ id }) => getItemsEntry(id).key);
      void storage.removeEntries(
        (key) => key.startsWith(`${snapshotKey}:`) && !keptKeys.includes(key),
      );
      for (const list of snapshot.lists) {
        const version = getVersion(list);
        const isSaved = previous.lists.some(
          (saved) => saved.items === list.items && getVersion(saved) === version,
        );
        if (isSaved) continue;
        void storage.writeEntry(
          getItemsEntry(list.id),
          itemsEntrySchema.parse({ ...list, version }),
        );
      }
      return storage.writeEntry(indexEntry, indexSchema.parse(snapshot));
    },

    removeSnapshot: () => storage.removeEntries((key) => key.startsWith(snapshotKey)),

    removeOutbox: () => storage.removeEntries((key) => key === outboxEntry.key),
  };
}

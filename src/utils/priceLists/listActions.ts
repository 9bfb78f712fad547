import type { CatalystRecord } from '@troyline/domain/api/catalog';
import { createInvalidRequestError } from '@troyline/domain/api/errors';
import { MAX_QUANTITY } from '@troyline/domain/api/fields';
import { listedCatalystSchema, type PriceListItem } from '@troyline/domain/api/priceLists';
import { sharePriceListEndpoint, unsharePriceListEndpoint } from '@troyline/domain/api/sharing';
import { assertItemLimit, assertListLimit } from '@troyline/domain/priceLists/merge';
import { randomUUID } from 'expo-crypto';
import type { ListSync } from './listSync';

/** Returns the new list's id. Throws the server's own error if the limit is already reached. */
export function createList(sync: ListSync, title: string): string {
  assertListLimit(sync.store.getState().lists.length + 1);
  const listId = randomUUID();
  sync.enqueueEdit({ type: 'createList', listId, title });
  return listId;
}

export function saveItem(
  sync: ListSync,
  listId: string,
  item: Omit<PriceListItem, 'updatedAt'>,
): void {
  const { id: itemId, catalystId, catalyst, quantity, markdownPct } = item;
  sync.enqueueEdit({
    type: 'putItem',
    listId,
    itemId,
    catalystId,
    catalyst,
    quantity,
    markdownPct,
  });
}

/** Adds one unit, and returns how many the list now has. A repeat raises the quantity. */
export function addUnit(sync: ListSync, listId: string, catalyst: CatalystRecord): number {
  const items = sync.store.getState().lists.find(({ id }) => id === listId)?.items ?? [];
  const existing = items.find((item) => item.catalystId === catalyst.id);
  if (!existing) assertItemLimit(items.length + 1);

  const quantity = (existing?.quantity ?? 0) + 1;
  if (quantity > MAX_QUANTITY) {
    const message = `A price list holds at most ${MAX_QUANTITY} of one catalyst.`;
    throw createInvalidRequestError(message);
  }
  saveItem(sync, listId, {
    id: existing?.id ?? randomUUID(),
    catalystId: catalyst.id,
    catalyst: listedCatalystSchema.parse({ ...catalyst, isWithdrawn: false }),
    quantity,
    markdownPct: existing?.markdownPct ?? '0',
  });
  return quantity;
}

/** Needs a connection: a link must not seem revoked, or ready, before the server agrees. */
export async function setListShared(sync: ListSync, id: string, isShared: boolean): Promise<void> {
  if (sync.store.getState().outbox.queue.length > 0) await sync.syncLists();
  const { outbox, error } = sync.store.getState();
  if (outbox.queue.length > 0 && error) throw error;

  if (isShared) {
    const { url } = await sync.api.request(sharePriceListEndpoint, { params: { id } });
    sync.setShareUrl(id, url);
  } else {
    await sync.api.request(unsharePriceListEndpoint, { params: { id } });
    sync.setShareUrl(id, null);
  }
}

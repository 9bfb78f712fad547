import { catalystRecordSchema, type CatalystRecord } from '@troyline/domain/api/catalog';
import { ApiError } from '@troyline/domain/api/errors';
import { MAX_QUANTITY } from '@troyline/domain/api/fields';
import { assertItemLimit, assertListLimit } from '@troyline/domain/priceLists/merge';
import { randomUUID } from 'expo-crypto';
import type { ListSync } from './listSync';
import type { LocalItem } from './localLists';

export interface ItemForm extends Pick<LocalItem, 'quantity' | 'markdownPct'> {
  isMarkdownForAll: boolean;
}

function getItems(sync: ListSync, listId: string): LocalItem[] {
  return sync.store.getState().lists.find(({ id }) => id === listId)?.items ?? [];
}

/** Returns the new list's id. Throws the server's own error if the limit is already reached. */
export function createList(sync: ListSync, title: string): string {
  assertListLimit(sync.store.getState().lists.length + 1);
  const listId = randomUUID();
  sync.enqueueEdit({ type: 'createList', listId, title });
  return listId;
}

/** Queues only what differs from `item`, which is the item as the form first showed it. */
export function saveItem(sync: ListSync, listId: string, item: LocalItem, form: ItemForm): void {
  const { id: itemId, catalystId, catalyst } = item;
  const { quantity, isMarkdownForAll } = form;
  const hasOwnMarkdown = !isMarkdownForAll && form.markdownPct !== item.markdownPct;
  const markdownPct = hasOwnMarkdown ? form.markdownPct : undefined;

  if (quantity !== item.quantity) {
    const fields = {
      catalystId,
      catalyst,
      quantity,
      markdownPct,
      shownMarkdownPct: item.markdownPct,
    };
    sync.enqueueEdit({ type: 'putItem', listId, itemId, ...fields });
  } else if (markdownPct !== undefined) {
    const { code } = catalyst;
    sync.enqueueEdit({ type: 'setMarkdown', listId, itemIds: [itemId], markdownPct, code });
  }
  if (isMarkdownForAll) {
    const itemIds = getItems(sync, listId).map(({ id }) => id);
    if (itemIds.length === 0) return;
    sync.enqueueEdit({ type: 'setMarkdown', listId, itemIds, markdownPct: form.markdownPct });
  }
}

/** Adds one unit, and returns how many the item now has. */
export function addUnit(sync: ListSync, listId: string, catalyst: CatalystRecord): number {
  const items = getItems(sync, listId);
  const existing = items.find((item) => item.catalystId === catalyst.id);
  if (!existing) assertItemLimit(items.length + 1);

  const quantity = (existing?.quantity ?? 0) + 1;
  if (quantity > MAX_QUANTITY) {
    const message = `A price list holds at most ${MAX_QUANTITY} of one catalyst.`;
    throw new ApiError(409, { code: 'too_many_units', message });
  }
  sync.enqueueEdit({
    type: 'addUnit',
    listId,
    // A new item takes its catalyst's id, so that two phones that add one catalyst make one item.
    itemId: existing?.id ?? catalyst.id,
    additionId: randomUUID(),
    shownMarkdownPct: existing?.markdownPct,
    catalystId: catalyst.id,
    catalyst: catalystRecordSchema.parse(catalyst),
  });
  return quantity;
}

import {
  listedCatalystSchema,
  priceListItemSchema,
  priceListSummarySchema,
} from '@troyline/domain/api/priceLists';
import { z } from 'zod';

/** A price list as the phone holds it. */
export const localListSchema = priceListSummarySchema
  .pick({ id: true, title: true, shareUrl: true, updatedAt: true })
  .extend({
    items: z.array(priceListItemSchema),
    /** What the server last said of these items; `null` once they have been edited on the phone. */
    summary: priceListSummarySchema.nullable(),
  });

const editHeaderSchema = z.object({ listId: z.string(), updatedAt: z.string() });

export const queuedEditSchema = z.discriminatedUnion('type', [
  editHeaderSchema.extend({ type: z.literal(['createList', 'renameList']), title: z.string() }),
  editHeaderSchema.extend({ type: z.literal('deleteList'), title: z.string() }),
  editHeaderSchema.extend({
    type: z.literal('putItem'),
    itemId: z.string(),
    catalystId: z.string(),
    catalyst: listedCatalystSchema,
    quantity: z.number(),
    markdownPct: z.string(),
  }),
  editHeaderSchema.extend({ type: z.literal('deleteItem'), itemId: z.string(), code: z.string() }),
]);

export type LocalList = z.infer<typeof localListSchema>;
export type QueuedEdit = z.infer<typeof queuedEditSchema>;

function editList(list: LocalList, edit: QueuedEdit): LocalList {
  const { updatedAt } = edit;
  switch (edit.type) {
    case 'renameList':
      return { ...list, updatedAt, title: edit.title };
    case 'putItem': {
      const { itemId: id, catalystId, catalyst, quantity, markdownPct } = edit;
      const item = { id, catalystId, catalyst, quantity, markdownPct, updatedAt };
      const items = list.items.some((stored) => stored.id === id)
        ? list.items.map((stored) => (stored.id === id ? item : stored))
        : [...list.items, item];
      return { ...list, updatedAt, items, summary: null };
    }
    case 'deleteItem': {
      const items = list.items.filter((stored) => stored.id !== edit.itemId);
      return { ...list, updatedAt, items, summary: null };
    }
    default:
      return list;
  }
}

/** Shows an edit before the server has merged it. Applying an edit twice changes nothing more. */
export function applyEdit(lists: LocalList[], edit: QueuedEdit): LocalList[] {
  const { listId: id, updatedAt } = edit;
  if (edit.type === 'deleteList') return lists.filter((list) => list.id !== id);
  if (edit.type === 'createList' && !lists.some((list) => list.id === id)) {
    return [
      { id, title: edit.title, shareUrl: null, updatedAt, items: [], summary: null },
      ...lists,
    ];
  }
  return lists.map((list) => (list.id === id ? editList(list, edit) : list));
}

export function describeEdit(edit: QueuedEdit): string {
  switch (edit.type) {
    case 'createList':
      return `Creating “${edit.title}”`;
    case 'renameList':
      return `Renaming a list to “${edit.title}”`;
    case 'deleteList':
      return `Deleting “${edit.title}”`;
    case 'putItem':
      return `Saving ${edit.quantity} × ${edit.catalyst.code}`;
    case 'deleteItem':
      return `Removing ${edit.code}`;
  }
}

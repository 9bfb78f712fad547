import type { CatalystRecord } from '@troyline/domain/api/catalog';
import { MAX_QUANTITY } from '@troyline/domain/api/fields';
import type { ItemFields, ListChanges, ListHeader } from '@troyline/domain/api/priceLists';
import { computeChecksum } from '@troyline/domain/priceLists/checksum';
import type { CatalystsById } from '../storage/catalystStore';
import type { QueuedEdit } from './queuedEdits';

export interface LocalItem extends ItemFields {
  catalyst: CatalystRecord;
}

/** A price list as the phone holds it. */
export interface LocalList extends Omit<ListHeader, 'cursor'> {
  /** Absent if the list has to be fetched whole. */
  cursor?: string;
  items: LocalItem[];
}

/** Gives each item the catalyst store's record. Returns `list` itself if nothing changes. */
export function joinCatalysts(list: LocalList, catalystsById: CatalystsById): LocalList {
  const getCatalyst = (item: LocalItem) => catalystsById.get(item.catalystId) ?? item.catalyst;
  if (list.items.every((item) => item.catalyst === getCatalyst(item))) return list;
  return { ...list, items: list.items.map((item) => ({ ...item, catalyst: getCatalyst(item) })) };
}

/** Returns `null` if `knownItems` with `changes` applied are not the server's items. */
export function applyChanges(knownItems: LocalItem[], changes: ListChanges): LocalList | null {
  const { items: changedItems, deletedItemIds, catalysts, checksum, ...header } = changes;
  const records = [...knownItems.map((item) => item.catalyst), ...catalysts];
  const catalystsById = new Map(records.map((record) => [record.id, record]));
  const itemsById = new Map([...knownItems, ...changedItems].map((item) => [item.id, item]));
  for (const id of deletedItemIds) itemsById.delete(id);

  const items = [...itemsById.values()].flatMap((item) => {
    const catalyst = catalystsById.get(item.catalystId);
    return catalyst ? [{ ...item, catalyst }] : [];
  });
  return computeChecksum(items) === checksum ? { ...header, items } : null;
}

function upsertItem(items: LocalItem[], edit: QueuedEdit & { type: 'addUnit' | 'putItem' }) {
  const { itemId: id, catalystId, catalyst, updatedAt } = edit;
  const known = items.find((item) => item.id === id);
  // The server has merged this edit, but the edit has not left the queue yet.
  if (known?.updatedAt === updatedAt) return items;

  const { quantity = 0, markdownPct = edit.shownMarkdownPct ?? '0' } = known ?? {};
  const fields =
    edit.type === 'addUnit'
      ? { quantity: Math.min(quantity + 1, MAX_QUANTITY), markdownPct }
      : { quantity: edit.quantity, markdownPct: edit.markdownPct ?? markdownPct };
  const edited = { id, catalystId, catalyst, updatedAt, ...fields };
  return known ? items.map((item) => (item === known ? edited : item)) : [...items, edited];
}

function editItems(items: LocalItem[], edit: QueuedEdit): LocalItem[] {
  switch (edit.type) {
    case 'addUnit':
    case 'putItem':
      return upsertItem(items, edit);
    case 'setMarkdown': {
      const itemIds = new Set(edit.itemIds);
      const { markdownPct } = edit;
      return items.map((item) => (itemIds.has(item.id) ? { ...item, markdownPct } : item));
    }
    case 'deleteItem':
      return items.filter((item) => item.id !== edit.itemId);
    default:
      return items;
  }
}

/** Shows an edit before the server has merged it. */
export function applyEdit(lists: LocalList[], edit: QueuedEdit): LocalList[] {
  const { listId: id, updatedAt } = edit;
  if (edit.type === 'deleteList') return lists.filter((list) => list.id !== id);
  if (edit.type === 'createList') {
    const isKnown = lists.some((list) => list.id === id);
    return isKnown
      ? lists
      : [{ id, title: edit.title, shareUrl: null, updatedAt, items: [] }, ...lists];
  }
  return lists.map((list) => {
    if (list.id !== id) return list;
    return {
      ...list,
      title: edit.type === 'renameList' ? edit.title : list.title,
      items: editItems(list.items, edit),
      updatedAt: updatedAt > list.updatedAt ? updatedAt : list.updatedAt,
    };
  });
}

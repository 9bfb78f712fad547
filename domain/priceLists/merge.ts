/** Last write wins, item by item. Deletions are kept as tombstones, so a replay changes nothing. */
import { ApiError, createNotFoundError } from '../api/errors';
import type { Timestamp } from '../days';
import type { DecimalString } from '../decimal';

export const MAX_PRICE_LISTS = 50;
export const MAX_PRICE_LIST_ITEMS = 500;

export interface ListRecord {
  title: string;
  titleUpdatedAt: Timestamp;
  /** The latest edit to the list or to any of its items. */
  updatedAt: Timestamp;
  isDeleted: boolean;
}

interface ItemFields {
  catalystId: string;
  quantity: number;
  markdownPct: DecimalString;
}

interface ItemRecord extends Omit<ItemFields, 'catalystId'> {
  /** `null` in the tombstone of a deleted item. */
  catalystId: string | null;
  updatedAt: Timestamp;
}

interface EditHeader {
  listId: string;
  updatedAt: Timestamp;
}

export type ItemEdit = EditHeader &
  (({ type: 'putItem'; itemId: string } & ItemFields) | { type: 'deleteItem'; itemId: string });

export type Edit =
  | ItemEdit
  | (EditHeader & ({ type: 'createList' | 'renameList'; title: string } | { type: 'deleteList' }));

export function createListNotFoundError(): ApiError {
  return createNotFoundError('This price list no longer exists.');
}

/** An edit must outrank the edit that it follows, even if the clock is behind. */
export function getNextEditTime(previousEditAt: Timestamp | undefined, now: Date): Timestamp {
  const earliestMs = previousEditAt ? Date.parse(previousEditAt) + 1 : 0;
  return new Date(Math.max(now.getTime(), earliestMs)).toISOString();
}

/** A deletion wins a tie, so that replaying an edit cannot undo a deletion of the same instant. */
function isNewer(edit: Edit, storedAt: Timestamp): boolean {
  const isDeletion = edit.type === 'deleteList' || edit.type === 'deleteItem';
  return isDeletion ? edit.updatedAt >= storedAt : edit.updatedAt > storedAt;
}

/** An edit newer than the list's deletion restores the list. */
export function mergeList(stored: ListRecord | undefined, edit: Edit): ListRecord {
  const { updatedAt } = edit;
  if (!stored) {
    if (edit.type !== 'createList') throw createListNotFoundError();
    return { title: edit.title, titleUpdatedAt: updatedAt, updatedAt, isDeleted: false };
  }

  const merged = { ...stored };
  if (edit.type !== 'createList' && isNewer(edit, stored.updatedAt)) {
    merged.updatedAt = updatedAt;
    merged.isDeleted = edit.type === 'deleteList';
  }
  if (edit.type === 'renameList' && isNewer(edit, stored.titleUpdatedAt)) {
    merged.title = edit.title;
    merged.titleUpdatedAt = updatedAt;
  }
  return merged;
}

/** An edit to a deleted list is merged, in case a newer edit restores the list, but is a 404. */
export function assertEditVisible(merged: ListRecord, edit: Edit): void {
  if (merged.isDeleted && edit.type !== 'deleteList') throw createListNotFoundError();
}

export function mergeItem(stored: ItemRecord | undefined, edit: ItemEdit): ItemRecord {
  if (stored && !isNewer(edit, stored.updatedAt)) return stored;
  const { updatedAt } = edit;
  if (edit.type === 'deleteItem')
    return { catalystId: null, quantity: 0, markdownPct: '0', updatedAt };
  const { catalystId, quantity, markdownPct } = edit;
  return { catalystId, quantity, markdownPct, updatedAt };
}

export function assertListLimit(listCount: number): void {
  if (listCount <= MAX_PRICE_LISTS) return;
  const message = `You can keep ${MAX_PRICE_LISTS} price lists. Delete one first.`;
  throw new ApiError(409, { code: 'too_many_lists', message });
}

export function assertItemLimit(itemCount: number): void {
  if (itemCount <= MAX_PRICE_LIST_ITEMS) return;
  const message = `A price list holds ${MAX_PRICE_LIST_ITEMS} items. Remove one, or start another list.`;
  throw new ApiError(409, { code: 'too_many_items', message });
}

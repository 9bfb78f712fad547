/** Edits merge by their `updatedAt`, so neither their order of arrival nor a replay matters. */
import { ApiError, createNotFoundError } from '../api/errors';
import type { Edit } from '../api/listEdits';
import type { Timestamp } from '../days';

export const MAX_PRICE_LISTS = 50;
export const MAX_PRICE_LIST_ITEMS = 500;

export interface ListRecord {
  title: string;
  titleUpdatedAt: Timestamp;
  /** The latest edit to the list or to any of its items. */
  updatedAt: Timestamp;
  isDeleted: boolean;
  shareToken: string | null;
  /** When `shareToken` was issued; `null` if that was not recorded. */
  sharedAt: Timestamp | null;
}

/** A last-write-wins field. */
export interface Register<Value> {
  value: Value;
  updatedAt: Timestamp;
}

/** The smaller value wins a tie, so that the order of arrival does not decide it. */
export function mergeRegister<Value extends number | string>(
  stored: Register<Value>,
  written: Register<Value>,
): Register<Value> {
  const isTie = written.updatedAt === stored.updatedAt;
  const isWinner = isTie ? written.value < stored.value : written.updatedAt > stored.updatedAt;
  return isWinner ? written : stored;
}

export function createListNotFoundError(): ApiError {
  return createNotFoundError('This price list no longer exists.');
}

/** An edit must outrank the edit that it follows, even if the clock is behind. */
export function getNextEditTime(previousEditAt: Timestamp | undefined, now: Date): Timestamp {
  const earliestMs = previousEditAt ? Date.parse(previousEditAt) + 1 : 0;
  return new Date(Math.max(now.getTime(), earliestMs)).toISOString();
}

/**
 * A deletion wins a tie. One that wins always revokes the link, because a slow clock can stamp it
 * before `sharedAt`. One that loses to a newer edit revokes only a link that is older than itself.
 */
function mergeDeletion(stored: ListRecord, updatedAt: Timestamp): ListRecord {
  const unshared = { ...stored, shareToken: null, sharedAt: null };
  if (updatedAt >= stored.updatedAt) return { ...unshared, updatedAt, isDeleted: true };
  const isSharedLater = stored.sharedAt !== null && stored.sharedAt > updatedAt;
  return isSharedLater ? stored : unshared;
}

/** An edit newer than the list's deletion restores the list. */
export function mergeList(stored: ListRecord | undefined, edit: Edit): ListRecord {
  const { updatedAt } = edit;
  if (edit.type === 'createList') {
    const created = { title: edit.title, titleUpdatedAt: updatedAt, updatedAt, isDeleted: false };
    return stored ?? { ...created, shareToken: null, sharedAt: null };
  }
  if (!stored) throw createListNotFoundError();
  if (edit.type === 'deleteList') return mergeDeletion(stored, updatedAt);

  const list = updatedAt > stored.updatedAt ? { ...stored, updatedAt, isDeleted: false } : stored;
  if (edit.type !== 'renameList') return list;
  const title = mergeRegister(
    { value: stored.title, updatedAt: stored.titleUpdatedAt },
    { value: edit.title, updatedAt },
  );
  return { ...list, title: title.value, titleUpdatedAt: title.updatedAt };
}

/** An edit to a deleted list is merged, in case a newer edit restores the list, but is a 404. */
export function assertEditVisible(merged: ListRecord, edit: Edit): void {
  if (merged.isDeleted && edit.type !== 'deleteList') throw createListNotFoundError();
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

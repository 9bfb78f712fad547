import type { Edit } from '@troyline/domain/api/listEdits';
import { isEditApplied } from '@troyline/domain/priceLists/isEditApplied';
import {
  assertEditVisible,
  assertListLimit,
  createListNotFoundError,
  mergeList,
  type ListRecord,
} from '@troyline/domain/priceLists/merge';
import { sql } from 'kysely';
import { runAsUser } from '../accounts/runAsUser';
import type { Database } from '../database/connect';
import type { RouteContext } from '../http/server';
import { clampEditTime } from './clampEditTime';
import { ROW_COUNT } from './queries';
import { saveItems } from './saveItems';

/** Returns the list's new revision. */
async function saveList(
  db: Database,
  list: ListRecord,
  { id, ownerId, now }: { id: string; ownerId: string; now: Date },
): Promise<number> {
  // No row is returned if the id belongs to another user's list.
  const { revision } = await db
    .insertInto('priceLists')
    .values({ ...list, id, ownerId, revision: 1, createdAt: now })
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet({ ...list, revision: sql`price_lists.revision + 1` })
        .where('priceLists.ownerId', '=', ownerId),
    )
    .returning('revision')
    .executeTakeFirstOrThrow(createListNotFoundError);

  const { rowCount } = await db
    .selectFrom('priceLists')
    .select(ROW_COUNT)
    .where('ownerId', '=', ownerId)
    .where('isDeleted', '=', false)
    .executeTakeFirstOrThrow();
  assertListLimit(rowCount);
  return revision;
}

/**
 * Merges one edit into the owner's stored list, and returns false if a newer edit outranks it.
 * Exceeding a limit rolls the edit back.
 */
export async function saveEdit(
  { db, preparedPool, clock }: RouteContext,
  ownerId: string,
  requestedEdit: Edit,
): Promise<boolean> {
  const saved = await runAsUser(db, ownerId, async (transaction) => {
    const now = clock.now();
    const list = await transaction
      .selectFrom('priceLists')
      .select(['title', 'titleUpdatedAt', 'updatedAt', 'isDeleted', 'shareToken', 'sharedAt'])
      .where('id', '=', requestedEdit.listId)
      .where('ownerId', '=', ownerId)
      .executeTakeFirst();

    const updatedAt = await clampEditTime(transaction, requestedEdit, {
      userId: ownerId,
      list,
      now,
    });
    const edit = { ...requestedEdit, updatedAt };
    const mergedList = mergeList(list, edit);
    const revision = await saveList(transaction, mergedList, { id: edit.listId, ownerId, now });
    const items = await saveItems({ db: transaction, preparedPool }, edit, revision);
    return { list: mergedList, items };
  });
  assertEditVisible(saved.list, requestedEdit);
  return isEditApplied(requestedEdit, saved.list, saved.items);
}

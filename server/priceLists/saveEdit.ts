import {
  assertEditVisible,
  assertItemLimit,
  assertListLimit,
  createListNotFoundError,
  mergeItem,
  mergeList,
  type Edit,
  type ItemEdit,
  type ListRecord,
} from '@troyline/domain/priceLists/merge';
import { sql } from 'kysely';
import { runAsUser } from '../accounts/runAsUser';
import { requireCatalyst } from '../catalog/queries';
import type { Database } from '../database/connect';
import type { PreparedPool } from '../database/preparedPool';
import type { RouteContext } from '../http/server';
import { clampEditTime } from './clampEditTime';

const ROW_COUNT = sql<number>`count(*)::integer`.as('rowCount');

async function saveList(
  db: Database,
  list: ListRecord,
  { id, ownerId, now }: { id: string; ownerId: string; now: Date },
): Promise<void> {
  const revision = sql<number>`price_lists.revision + 1`;
  const revocation = list.isDeleted ? { shareToken: null } : {};
  // No row is returned if the id belongs to another user's list.
  await db
    .insertInto('priceLists')
    .values({ ...list, id, ownerId, revision: 1, createdAt: now })
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet({ ...list, ...revocation, revision })
        .where('priceLists.ownerId', '=', ownerId),
    )
    .returning('id')
    .executeTakeFirstOrThrow(createListNotFoundError);

  const { rowCount } = await db
    .selectFrom('priceLists')
    .select(ROW_COUNT)
    .where('ownerId', '=', ownerId)
    .where('isDeleted', '=', false)
    .executeTakeFirstOrThrow();
  assertListLimit(rowCount);
}

async function saveItem(db: Database, preparedPool: PreparedPool, edit: ItemEdit): Promise<void> {
  const listItems = db.selectFrom('priceListItems').where('listId', '=', edit.listId);
  const stored = await listItems
    .select(['catalystId', 'quantity', 'markdownPct', 'updatedAt'])
    .where('id', '=', edit.itemId)
    .executeTakeFirst();
  const item = mergeItem(stored, edit);

  // A withdrawn catalyst cannot be added, but an item that already has it can still be changed.
  const addedCatalystId = item.catalystId === stored?.catalystId ? null : item.catalystId;
  if (addedCatalystId) await requireCatalyst(preparedPool, addedCatalystId);

  await db
    .insertInto('priceListItems')
    .values({ ...item, listId: edit.listId, id: edit.itemId })
    .onConflict((conflict) => conflict.columns(['listId', 'id']).doUpdateSet(item))
    .execute();

  if (!addedCatalystId) return;
  const { rowCount } = await listItems
    .select(ROW_COUNT)
    .where('catalystId', 'is not', null)
    .executeTakeFirstOrThrow();
  assertItemLimit(rowCount);
}

/** Merges one edit into the owner's stored list. Exceeding a limit rolls the edit back. */
export async function saveEdit(
  { db, preparedPool, clock }: RouteContext,
  ownerId: string,
  requestedEdit: Edit,
): Promise<void> {
  const savedList = await runAsUser(db, ownerId, async (transaction) => {
    const now = clock.now();
    const list = await transaction
      .selectFrom('priceLists')
      .select(['title', 'titleUpdatedAt', 'updatedAt', 'isDeleted'])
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
    await saveList(transaction, mergedList, { id: edit.listId, ownerId, now });
    if ('itemId' in edit) await saveItem(transaction, preparedPool, edit);
    return mergedList;
  });
  assertEditVisible(savedList, requestedEdit);
}

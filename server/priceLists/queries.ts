import type { PriceListItem } from '@troyline/domain/api/priceLists';
import { createListNotFoundError } from '@troyline/domain/priceLists/merge';
import { sql } from 'kysely';
import type { Database } from '../database/connect';

const LIST_VERSION = sql<string>`concat(revision, ':', (
  select sum(extract(epoch from greatest(catalysts.updated_at, removed_at)))
  from price_list_items join catalysts on catalysts.id = catalyst_id
  where list_id = price_lists.id
))`;

export function selectOwnLists(db: Database, ownerId: string) {
  return db
    .selectFrom('priceLists')
    .select(['id', 'title', 'shareToken', 'createdAt', 'updatedAt', LIST_VERSION.as('version')])
    .where('ownerId', '=', ownerId)
    .where('isDeleted', '=', false)
    .orderBy('createdAt', 'desc')
    .orderBy('id');
}

/** Somebody else's list is as unknown as one that does not exist. */
export function requireOwnList(db: Database, ownerId: string, listId: string) {
  return selectOwnLists(db, ownerId)
    .where('id', '=', listId)
    .executeTakeFirstOrThrow(createListNotFoundError);
}

export type StoredList = Awaited<ReturnType<typeof requireOwnList>>;

/** In the order in which they were added. The join leaves out tombstones. */
export async function selectItems(
  db: Database,
  listId: string,
  onlyItemId?: string,
): Promise<PriceListItem[]> {
  let query = db
    .selectFrom('priceListItems as item')
    .innerJoin('catalysts', 'catalysts.id', 'item.catalystId')
    .select(['item.id', 'catalysts.id as catalystId', 'quantity', 'markdownPct', 'item.updatedAt'])
    .select(['code', 'brand', 'carModels', 'monolithWeightKg', 'ptGpt', 'pdGpt', 'rhGpt'])
    .select(sql<boolean>`removed_at is not null`.as('isWithdrawn'))
    .where('listId', '=', listId)
    .orderBy('sequence');
  if (onlyItemId) query = query.where('item.id', '=', onlyItemId);

  const rows = await query.execute();
  return rows.map(({ id, catalystId, quantity, markdownPct, updatedAt, ...catalyst }) => ({
    id,
    catalystId,
    catalyst,
    quantity,
    markdownPct,
    updatedAt,
  }));
}

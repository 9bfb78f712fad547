import type { ListedCatalyst, PriceListItem } from '@troyline/domain/api/priceLists';
import { createListNotFoundError } from '@troyline/domain/priceLists/merge';
import type { ItemInputs } from '@troyline/domain/priceLists/totals';
import { sql } from 'kysely';
import { ASSAY_COLUMNS, toJsonExpression } from '../catalog/queries';
import type { Database } from '../database/connect';

export const ROW_COUNT = sql<number>`count(*)::integer`.as('rowCount');

export const LIST_VERSION = sql<string>`concat(revision, ':', (
  select sum(extract(epoch from greatest(catalysts.updated_at, removed_at)))
  from price_list_items join catalysts on catalysts.id = catalyst_id
  where list_id = price_lists.id
))`.as('version');

export function selectOwnLists(db: Database, ownerId: string) {
  return db
    .selectFrom('priceLists')
    .select(['id', 'title', 'shareToken', 'createdAt', 'updatedAt'])
    .where('ownerId', '=', ownerId)
    .where('isDeleted', '=', false)
    .orderBy('createdAt', 'desc')
    .orderBy('id');
}

/** Somebody else's list is as unknown as one that does not exist. */
export function requireOwnList(db: Database, ownerId: string, listId: string) {
  return selectOwnLists(db, ownerId)
    .select(LIST_VERSION)
    .where('id', '=', listId)
    .executeTakeFirstOrThrow(createListNotFoundError);
}

export type StoredList = Awaited<ReturnType<typeof requireOwnList>>;

const INPUT_COLUMNS = `${ASSAY_COLUMNS}, removed_at is not null as "isWithdrawn"`;
const CATALYST_INPUTS = sql.raw<ItemInputs['catalyst']>(toJsonExpression(INPUT_COLUMNS));
const LISTED_CATALYST = sql.raw<ListedCatalyst>(
  toJsonExpression(`code, brand, car_models as "carModels", ${INPUT_COLUMNS}`),
);

/** The join leaves out tombstones. */
function selectListItems(db: Database, listId: string) {
  return db
    .selectFrom('priceListItems as item')
    .innerJoin('catalysts', 'catalysts.id', 'item.catalystId')
    .select(['quantity', 'markdownPct'])
    .where('listId', '=', listId);
}

export function selectItemInputs(db: Database, listId: string): Promise<ItemInputs[]> {
  return selectListItems(db, listId).select(CATALYST_INPUTS.as('catalyst')).execute();
}

/** In the order in which they were added. */
export function selectItems(
  db: Database,
  listId: string,
  onlyItemId?: string,
): Promise<PriceListItem[]> {
  const query = selectListItems(db, listId)
    .select(['item.id', 'catalysts.id as catalystId', 'item.updatedAt'])
    .select(LISTED_CATALYST.as('catalyst'))
    .orderBy('sequence');
  return (onlyItemId ? query.where('item.id', '=', onlyItemId) : query).execute();
}

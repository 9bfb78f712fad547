import type { Edit } from '@troyline/domain/api/listEdits';
import { assertItemLimit } from '@troyline/domain/priceLists/merge';
import { mergeItem, type ItemRecord } from '@troyline/domain/priceLists/mergeItem';
import { requireCatalyst } from '../catalog/queries';
import type { Database } from '../database/connect';
import type { RouteContext } from '../http/server';
import { ROW_COUNT } from './queries';

type Connections = Pick<RouteContext, 'db' | 'preparedPool'>;

function selectItemRecords(db: Database, listId: string, itemIds: string[]) {
  return db
    .selectFrom('priceListItems')
    .select(['id', 'catalystId', 'quantity', 'markdownPct', 'updatedAt', 'mergeState'])
    .where('listId', '=', listId)
    .where('id', 'in', itemIds)
    .execute();
}

async function upsertItems(
  db: Database,
  items: (ItemRecord & { id: string })[],
  { listId, revision }: { listId: string; revision: number },
): Promise<void> {
  if (items.length === 0) return;
  await db
    .insertInto('priceListItems')
    .values(items.map((item) => ({ ...item, listId, revision, addedInRevision: revision })))
    .onConflict((conflict) =>
      conflict.columns(['listId', 'id']).doUpdateSet((expression) => ({
        catalystId: expression.ref('excluded.catalystId'),
        quantity: expression.ref('excluded.quantity'),
        markdownPct: expression.ref('excluded.markdownPct'),
        updatedAt: expression.ref('excluded.updatedAt'),
        mergeState: expression.ref('excluded.mergeState'),
        revision,
      })),
    )
    .execute();
}

async function saveItem(
  { db, preparedPool }: Connections,
  edit: Edit & { itemId: string },
  revision: number,
): Promise<ItemRecord> {
  const { listId, itemId: id } = edit;
  const [stored] = await selectItemRecords(db, listId, [id]);
  const item = { ...mergeItem(stored, edit), id };
  if (item.catalystId === null || item.catalystId === stored?.catalystId) {
    await upsertItems(db, [item], { listId, revision });
    return item;
  }

  // A withdrawn catalyst cannot be added, but an item that already has it can still be changed.
  await requireCatalyst(preparedPool, item.catalystId);
  // A new row gets a new `sequence` and `addedInRevision`.
  await db.deleteFrom('priceListItems').where('listId', '=', listId).where('id', '=', id).execute();
  await upsertItems(db, [item], { listId, revision });

  const { rowCount } = await db
    .selectFrom('priceListItems')
    .select(ROW_COUNT)
    .where('listId', '=', listId)
    .where('catalystId', 'is not', null)
    .executeTakeFirstOrThrow();
  assertItemLimit(rowCount);
  return item;
}

/** Merges `edit` into the items that it names, marks them with `revision`, and returns them. */
export async function saveItems(
  connections: Connections,
  edit: Edit,
  revision: number,
): Promise<ItemRecord[]> {
  if ('itemId' in edit) return [await saveItem(connections, edit, revision)];
  if (edit.type !== 'setMarkdown') return [];

  const { db } = connections;
  const storedItems = await selectItemRecords(db, edit.listId, edit.itemIds);
  const items = storedItems.map((stored) => ({ ...mergeItem(stored, edit), id: stored.id }));
  await upsertItems(db, items, { listId: edit.listId, revision });
  return items;
}

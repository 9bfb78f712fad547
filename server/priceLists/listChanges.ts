/** The responses to `values=false`, from which a client keeps its own copy of its lists. */
import type { CatalystRecord } from '@troyline/domain/api/catalog';
import type { ListChanges, ListHeader } from '@troyline/domain/api/priceLists';
import { computeChecksum } from '@troyline/domain/priceLists/checksum';
import { createListNotFoundError } from '@troyline/domain/priceLists/merge';
import { sql, type InferResult } from 'kysely';
import { CATALOG_UPDATED_AT, CATALYST_UPDATED_AT } from '../catalog/advanceUpdatedAt';
import { CATALYST_RECORD } from '../catalog/queries';
import type { Database } from '../database/connect';
import type { RouteContext } from '../http/server';
import { getShareUrl } from '../sharing/shareUrl';
import { selectOwnLists } from './queries';

interface Cursor {
  revision: number;
  catalogUpdatedAtMs: number;
}

const INITIAL_CURSOR: Cursor = { revision: 0, catalogUpdatedAtMs: 0 };

function parseCursor(text: string): Cursor {
  const [revision, catalogUpdatedAtMs] = text.split('-');
  return { revision: Number(revision), catalogUpdatedAtMs: Number(catalogUpdatedAtMs) };
}

function selectHeaders(db: Database, ownerId: string) {
  return selectOwnLists(db, ownerId).select([
    'revision',
    CATALOG_UPDATED_AT.as('catalogUpdatedAt'),
  ]);
}

function toHeader(
  row: InferResult<ReturnType<typeof selectHeaders>>[number],
  publicUrl: string,
): ListHeader {
  return {
    ...row,
    shareUrl: row.shareToken && getShareUrl(publicUrl, row.shareToken),
    cursor: `${row.revision}-${Date.parse(row.catalogUpdatedAt)}`,
  };
}

/** One query, which reads no item. */
export async function loadListHeaders(
  { db, settings }: RouteContext,
  ownerId: string,
): Promise<ListHeader[]> {
  const rows = await selectHeaders(db, ownerId).execute();
  return rows.map((row) => toHeader(row, settings.PUBLIC_URL));
}

async function selectChangedCatalysts(
  db: Database,
  listId: string,
  cursor: Cursor,
): Promise<CatalystRecord[]> {
  const rows = await db
    .selectFrom('priceListItems')
    .innerJoin('catalysts', 'catalysts.id', 'catalystId')
    .select(sql.raw<CatalystRecord>(CATALYST_RECORD).as('catalyst'))
    .distinctOn('catalysts.id')
    .where('listId', '=', listId)
    .where((expression) =>
      expression.or([
        expression('addedInRevision', '>', cursor.revision),
        expression(CATALYST_UPDATED_AT, '>', new Date(cursor.catalogUpdatedAtMs)),
      ]),
    )
    .execute();
  return rows.map((row) => row.catalyst);
}

/** The header is read first, so a concurrent edit is at worst sent twice, and never skipped. */
export async function loadListChanges(
  { db, settings }: RouteContext,
  { ownerId, listId, since }: { ownerId: string; listId: string; since?: string },
): Promise<ListChanges> {
  const cursor = since ? parseCursor(since) : INITIAL_CURSOR;
  const headerRow = await selectHeaders(db, ownerId)
    .where('id', '=', listId)
    .executeTakeFirstOrThrow(createListNotFoundError);
  const itemRows = await db
    .selectFrom('priceListItems')
    .select(['id', 'catalystId', 'quantity', 'markdownPct', 'updatedAt', 'revision'])
    .where('listId', '=', listId)
    .orderBy('sequence')
    .execute();

  const isChanged = (row: { revision: number }) => row.revision > cursor.revision;
  const tombstones = itemRows.filter((row) => row.catalystId === null);
  const items = itemRows.flatMap(({ catalystId, ...row }) =>
    catalystId === null ? [] : [{ ...row, catalystId }],
  );
  return {
    ...toHeader(headerRow, settings.PUBLIC_URL),
    items: items.filter(isChanged),
    deletedItemIds: since ? tombstones.filter(isChanged).map(({ id }) => id) : [],
    catalysts: await selectChangedCatalysts(db, listId, cursor),
    checksum: computeChecksum(items),
  };
}

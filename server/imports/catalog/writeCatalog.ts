import { sql } from 'kysely';
import { advanceUpdatedAt } from '../../catalog/advanceUpdatedAt';
import type { Database } from '../../database/connect';
import { recomputeSearchColumns, updateSearchIndex } from '../../search/searchIndex';
import type { ImportCounts } from '../importRun';
import { CATALOG_COLUMNS, CONTENT_COLUMNS, type CatalogColumn } from './catalogFields';

const ASSAY_COLUMNS: CatalogColumn[] = ['monolithWeightKg', ...CONTENT_COLUMNS];
const SEARCHED_COLUMNS = ['code', 'serialAliases', 'brand', 'carModels'] as const;

/** The id and ref to store come from `matches`, not from the row. */
function omitIdentity(columns: CatalogColumn[]): CatalogColumn[] {
  return columns.filter((column) => column !== 'id' && column !== 'ref');
}

function listColumns(columns: readonly CatalogColumn[], tableName?: string) {
  return sql.join(columns.map((column) => sql.ref(tableName ? `${tableName}.${column}` : column)));
}

function compareColumns(columns: CatalogColumn[]) {
  return sql`(${listColumns(columns, 'staged')}) is distinct from (${listColumns(columns, 'stored')})`;
}

/** Creates the temporary table `changes`, with one row for each catalyst to add or change. */
export async function planChanges(
  transaction: Database,
  fileColumns: CatalogColumn[],
): Promise<ImportCounts> {
  const searchedColumns = SEARCHED_COLUMNS.filter((column) => fileColumns.includes(column));
  await sql`
    create temporary table changes on commit drop as
    select line, catalyst_id, catalyst_ref, stored.id is null is_new,
      stored.removed_at is not null or ${compareColumns(searchedColumns)} needs_indexing
    from (select distinct on (catalyst_id) * from matches order by catalyst_id, line) first_matches
    join staged_catalysts staged using (line)
    left join catalysts stored on stored.id = catalyst_id
    where stored.removed_at is not null
      or stored.ref is distinct from catalyst_ref
      or ${compareColumns(omitIdentity(fileColumns))};
    analyze changes`.execute(transaction);

  const { rows } = await sql<ImportCounts>`
    select count(*) filter (where is_new)::integer added,
      count(*) filter (where not is_new)::integer changed,
      ((select count(*) from matches) - count(*))::integer unchanged
    from changes`.execute(transaction);
  return rows[0] as ImportCounts;
}

export async function writeChanges(
  transaction: Database,
  fileColumns: CatalogColumn[],
  now: Date,
): Promise<void> {
  const updatedColumns = omitIdentity(fileColumns);
  await sql`
    update catalysts stored
    set (${listColumns(updatedColumns)}) = (${listColumns(updatedColumns, 'staged')}),
      ref = catalyst_ref,
      updated_at = ${advanceUpdatedAt(now)},
      content_revised_at =
        case when ${compareColumns(ASSAY_COLUMNS)} then ${now} else content_revised_at end,
      removed_at = null
    from changes join staged_catalysts staged using (line)
    where stored.id = catalyst_id and not is_new`.execute(transaction);
  // A changed catalyst's search columns can depend on stored columns that the file lacks.
  await recomputeSearchColumns(
    transaction,
    sql`select catalyst_id from changes where needs_indexing and not is_new`,
  );

  const insertedColumns = listColumns(omitIdentity(CATALOG_COLUMNS));
  await sql`
    insert into catalysts (id, ref, ${insertedColumns}, search_codes, vehicle_words, updated_at)
    select catalyst_id, catalyst_ref, ${insertedColumns}, search_codes, vehicle_words, ${now}
    from changes join staged_catalysts using (line)
    where is_new order by catalyst_id`.execute(transaction);
  await sql`analyze catalysts`.execute(transaction);
}

export async function indexChanges(transaction: Database): Promise<void> {
  await updateSearchIndex(transaction, sql`select catalyst_id from changes where needs_indexing`);
  await sql`analyze search_keys, search_suffixes, search_vehicles`.execute(transaction);
}

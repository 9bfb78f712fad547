import { sql, type RawBuilder } from 'kysely';
import mapValues from 'lodash/mapValues.js';
import type { Database } from '../../database/connect';
import { rejectRows } from '../rejectRows';
import { IGNORED_FIELD_NAME, quoteTexts } from '../table/matchColumns';
import type { Table } from '../table/openTable';
import { CATALOG_COLUMNS, CATALOG_FIELDS, type CatalogColumn } from './catalogFields';

interface Conflict {
  line: number;
  columnName: CatalogColumn;
  value: string;
  reason: string;
}

const AMBIGUOUS_ROWS = sql<Conflict>`
  select line, 'code' column_name, code as value,
    format('fits %s catalysts; tell them apart by brand, ref or id', match_count) reason
  from matches join staged_catalysts using (line)
  where match_count > 1`;

const REFS_OF_ANOTHER_KEY = sql<Conflict>`
  select line, 'ref' column_name, ref as value,
    format('is the ref of the catalyst %s, not of %s', catalyst_key, code) reason
  from matches join staged_catalysts using (line)
  where id is null and key <> catalyst_key`;

const REFS_OF_ANOTHER_ID = sql<Conflict>`
  select distinct on (line) line, 'ref' column_name, staged.ref as value,
    format('is also the ref of the catalyst %s with id %s', other.key, other.id) reason
  from staged_catalysts staged
  join identities other on other.ref = staged.ref and other.id <> staged.id and not other.is_removed
  where not exists (select from catalysts where (id, ref) = (staged.id, staged.ref))
  order by line`;

/** Rows of one catalyst may spell its code differently, and its brand in any letter case. */
function selectComparedValue(tableName: string, column: CatalogColumn): RawBuilder<string> {
  const value = sql.ref(`${tableName}.${column === 'code' ? 'key' : column}`);
  return column === 'brand' ? sql`lower(${value})` : sql`${value}::text`;
}

const COMPARED_VALUES = CATALOG_COLUMNS.filter((column) => column !== 'id' && column !== 'ref').map(
  (column) => sql`(
    ${sql.lit(column)},
    ${selectComparedValue('staged', column)},
    ${selectComparedValue('other', column)}
  )`,
);

/** For each `line` and `other_line` in `tableName`, the first column in which the two rows differ. */
function selectDifferences(tableName: string) {
  return sql`
    select pair.line, other_line, difference.* from ${sql.table(tableName)} pair
    join staged_catalysts staged on staged.line = pair.line
    join staged_catalysts other on other.line = other_line,
    lateral (
      select * from (values ${sql.join(COMPARED_VALUES)}) compared (column_name, value, other_value)
      where value is distinct from other_value limit 1
    ) difference
    where pair.line <> other_line`;
}

/**
 * Every row of a catalyst whose rows differ, since any may be the wrong one. A row is paired with
 * the catalyst's first row or, if it equals that one, with the first row that does not.
 */
const CONTRADICTING_ROWS = sql<Conflict>`
  with first_pairs as (
    select line, min(line) over (partition by catalyst_id) other_line from matches
  ), differences as (
    ${selectDifferences('first_pairs')}
  ), remaining_pairs as (
    select line, differing_line other_line
    from (table first_pairs except select line, other_line from differences) equal_pairs
    join (select other_line, min(line) differing_line from differences group by other_line) conflicts
      using (other_line)
  )
  select line, column_name, value,
    format('differs from "%s" on line %s, which is the same catalyst', other_value, other_line) reason
  from (table differences union all ${selectDifferences('remaining_pairs')}) all_differences`;

/** A column that may hold the brand, with the field that `--column` would confirm it as. */
interface BrandCandidate {
  header: string;
  fieldName: string;
}

/** The trade also calls a car's brand its manufacturer. */
function listBrandCandidates({ columns, ignoredTextColumns }: Table): BrandCandidate[] {
  const { manufacturer } = CATALOG_FIELDS;
  const candidates = ignoredTextColumns.map((header) => ({
    header,
    fieldName: IGNORED_FIELD_NAME,
  }));
  const column = columns.get(manufacturer);
  if (!column || column.isMapped) return candidates;
  return [{ header: column.header, fieldName: manufacturer.name }, ...candidates];
}

/** A text without letters, a sheet's default name, or Excel's `sep=` line. */
const UNBRANDED_LABEL = /^(\P{L}*|sheet ?\d*|sep=.?)$/iu;

/** Says where a file without a brand column may name its brand, and which option settles that. */
function describeUnreadBrand(table: Table): string | undefined {
  const { title, sheetName = '' } = table;
  const labels = [title, sheetName].filter((text) => !UNBRANDED_LABEL.test(text));
  const candidates = listBrandCandidates(table);
  if (candidates.length === 0) {
    if (labels.length === 0) return undefined;
    return `${quoteTexts(labels)}. Add --brand NAME if it is, or --brand any if not`;
  }
  const headers = candidates.map(({ header }) => header);
  const options = candidates.map(({ header, fieldName }) => `--column "${fieldName}=${header}"`);
  return `${quoteTexts(headers)}. Add --column "brand=${headers[0]}" if it is, or ${options.join(' ')} if not`;
}

/** Rows that match a branded catalyst by code alone. */
function selectUnconfirmedBrands(unreadBrand: string) {
  const reason = `but the file's brand may be in ${unreadBrand}`;
  return sql<Conflict>`
    select line, 'code' column_name, staged.code as value,
      format('would update the %s catalyst, %s', stored.brand, ${reason}::text) reason
    from matches join staged_catalysts staged using (line)
    join catalysts stored on stored.id = catalyst_id
    where stored.brand <> '' and staged.id is null and (staged.ref = stored.ref) is not true`;
}

/** Moves the rows whose catalyst is in doubt from `matches` to `table.errors`. */
export async function rejectConflicts(
  transaction: Database,
  table: Table,
  isBrandStated: boolean,
): Promise<void> {
  const { columns, errors } = table;
  const queries = [AMBIGUOUS_ROWS, REFS_OF_ANOTHER_KEY, REFS_OF_ANOTHER_ID, CONTRADICTING_ROWS];
  const unreadBrand = isBrandStated ? undefined : describeUnreadBrand(table);
  if (unreadBrand) queries.unshift(selectUnconfirmedBrands(unreadBrand));
  const headers = mapValues(CATALOG_FIELDS, (field) => columns.get(field)?.header ?? field.name);
  for (const query of queries) {
    await rejectRows(
      transaction,
      errors,
      sql`
        delete from matches using (${query}) conflict where matches.line = conflict.line
        returning conflict.line, ${JSON.stringify(headers)}::jsonb ->> column_name as header,
          coalesce(value, '') as text, reason`,
    );
  }
}

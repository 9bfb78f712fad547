import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/connect';
import { createCellFault, type Fault } from '../importRun';
import type { Columns } from '../table/fields';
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
    ${selectComparedValue('later', column)},
    ${selectComparedValue('earlier', column)}
  )`,
);

const CONTRADICTING_ROWS = sql<Conflict>`
  select later.line, column_name, value,
    format('differs from "%s" on line %s, which is the same catalyst', earlier_value, first_line) reason
  from (select line, min(line) over (partition by catalyst_id) first_line from matches) repeats
  join staged_catalysts later on later.line = repeats.line
  join staged_catalysts earlier on earlier.line = first_line,
  lateral (
    select * from (values ${sql.join(COMPARED_VALUES)}) pair (column_name, value, earlier_value)
    where value is distinct from earlier_value limit 1
  ) difference
  where repeats.line > first_line`;

/** Removes from `matches` the rows whose catalyst is in doubt, and returns them as faults. */
export async function rejectConflicts(transaction: Database, columns: Columns): Promise<Fault[]> {
  const faults: Fault[] = [];
  for (const query of [
    AMBIGUOUS_ROWS,
    REFS_OF_ANOTHER_KEY,
    REFS_OF_ANOTHER_ID,
    CONTRADICTING_ROWS,
  ]) {
    const { rows } = await sql<Conflict>`
      delete from matches using (${query}) conflict where matches.line = conflict.line
      returning conflict.line, column_name, coalesce(value, '') as value, reason
    `.execute(transaction);
    for (const { line, columnName, value, reason } of rows) {
      const field = CATALOG_FIELDS[columnName];
      faults.push(createCellFault(line, columns.get(field)?.header ?? field.name, value, reason));
    }
  }
  return faults;
}

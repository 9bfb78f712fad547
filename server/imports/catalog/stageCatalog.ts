import { toSearchKey } from '@troyline/domain/search/keys';
import { sql } from 'kysely';
import type { Database } from '../../database/connect';
import { computeSearchColumns } from '../../search/searchIndex';
import { ImportError } from '../errors';
import { stageRows } from '../stageRows';
import type { Table } from '../table/openTable';
import { parseCatalogRow } from './parseCatalogRow';

const MIN_HIGHEST_CONTENT_GPT = 10;

const STAGED_COLUMN_TYPES = {
  line: 'integer',
  key: 'text collate "C"',
  id: 'uuid',
  ref: 'text',
  code: 'text',
  serialAliases: 'text[]',
  brand: 'text',
  carModels: 'text[]',
  manufacturer: 'text',
  monolithType: 'text',
  bodyMetal: 'text',
  monolithWeightKg: 'numeric',
  ptGpt: 'numeric',
  pdGpt: 'numeric',
  rhGpt: 'numeric',
  searchCodes: 'text[]',
  vehicleWords: 'text',
};

async function* readCatalysts(table: Table) {
  for await (const row of table.readRows()) {
    const catalyst = parseCatalogRow(row, table.columns);
    if (!catalyst) continue;
    const searchColumns = computeSearchColumns(catalyst);
    yield { line: row.line, key: toSearchKey(catalyst.code), ...catalyst, ...searchColumns };
  }
}

/** Contents in % or g/kg that are read as g/t would value every catalyst at nothing. */
async function assertPlausibleContents(transaction: Database): Promise<void> {
  const { rows } = await sql<{ highest: string }>`
    select highest
    from (select max(greatest(pt_gpt, pd_gpt, rh_gpt)) highest from staged_catalysts) contents
    where highest > 0 and highest < ${MIN_HIGHEST_CONTENT_GPT}`.execute(transaction);
  if (!rows[0]) return;
  throw new ImportError(
    `Every metal content is under ${MIN_HIGHEST_CONTENT_GPT} g/t (the highest is ${rows[0].highest}), ` +
      'which cannot be right. Name the unit in the headers, such as "Pt %" or "Pt g/kg".',
  );
}

/** Fills the temporary table `staged_catalysts` with the valid rows of `table`. */
export async function stageCatalog(transaction: Database, table: Table): Promise<void> {
  await stageRows(transaction, 'staged_catalysts', STAGED_COLUMN_TYPES, readCatalysts(table));
  await sql`analyze staged_catalysts (line, id, ref)`.execute(transaction);
  await assertPlausibleContents(transaction);
}

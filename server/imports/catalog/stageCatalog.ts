import { toSearchKey } from '@troyline/domain/search/keys';
import { sql } from 'kysely';
import type { Database } from '../../database/connect';
import { computeSearchColumns } from '../../search/searchIndex';
import { stageRows } from '../stageRows';
import type { Table } from '../table/openTable';
import { parseCatalogRow } from './parseCatalogRow';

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

async function* readCatalysts(table: Table, brand?: string) {
  for await (const row of table.readRows()) {
    const catalyst = parseCatalogRow(row, table.columns);
    if (!catalyst) continue;
    if (brand) catalyst.brand = brand;
    const searchColumns = computeSearchColumns(catalyst);
    yield { line: row.line, key: toSearchKey(catalyst.code), ...catalyst, ...searchColumns };
  }
}

/** Fills the temporary table `staged_catalysts` with the valid rows of `table`. */
export async function stageCatalog(
  transaction: Database,
  table: Table,
  brand?: string,
): Promise<void> {
  await stageRows(
    transaction,
    'staged_catalysts',
    STAGED_COLUMN_TYPES,
    readCatalysts(table, brand),
  );
  await sql`analyze staged_catalysts (line, id, ref)`.execute(transaction);
}

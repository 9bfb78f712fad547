import { runExclusively } from '../../database/locks';
import {
  shouldWrite,
  type ImportReport,
  type ImportServices,
  type WriteOptions,
} from '../importRun';
import { openTable, type TableOptions } from '../table/openTable';
import { CATALOG_COLUMNS, CATALOG_FIELDS, UNIT_FIELD } from './catalogFields';
import { matchCatalysts } from './matchCatalysts';
import { rejectConflicts } from './rejectConflicts';
import { stageCatalog } from './stageCatalog';
import { indexChanges, planChanges, writeChanges } from './writeCatalog';

export async function importCatalog(
  { db, clock, reportProgress }: ImportServices,
  filePath: string,
  options: TableOptions & WriteOptions,
): Promise<ImportReport> {
  const fields = [...Object.values(CATALOG_FIELDS), UNIT_FIELD];
  const table = await openTable(filePath, fields, options, reportProgress);
  const fileColumns = CATALOG_COLUMNS.filter((column) => table.columns.has(CATALOG_FIELDS[column]));

  return runExclusively(db, 'catalog', async (transaction) => {
    await stageCatalog(transaction, table);

    table.reportStep('Comparing with the catalog');
    await matchCatalysts(transaction, fileColumns);
    const faults = table.faults.concat(await rejectConflicts(transaction, table.columns));
    const counts = await planChanges(transaction, fileColumns);

    if (shouldWrite(faults, options) && counts.added + counts.changed > 0) {
      table.reportStep('Writing catalysts');
      await writeChanges(transaction, fileColumns, clock.now());
      table.reportStep('Updating the search index');
      await indexChanges(transaction);
    }
    return { counts, faults, notes: table.notes };
  });
}

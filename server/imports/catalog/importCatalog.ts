import { runExclusively } from '../../database/locks';
import { shouldWrite, type ImportReport, type ImportServices } from '../importRun';
import { openTable, type TableOptions } from '../table/openTable';
import { CATALOG_COLUMNS, CATALOG_FIELDS, UNIT_FIELD } from './catalogFields';
import { matchCatalysts } from './matchCatalysts';
import { rejectConflicts } from './rejectConflicts';
import { stageCatalog } from './stageCatalog';
import { assertPlausibleUnits, describeTypicalRow } from './typicalRow';
import { indexChanges, planChanges, writeChanges } from './writeCatalog';

export async function importCatalog(
  { db, clock, reportProgress }: ImportServices,
  filePath: string,
  options: TableOptions,
): Promise<ImportReport> {
  const fields = [...Object.values(CATALOG_FIELDS), UNIT_FIELD];
  const table = await openTable(filePath, fields, options, reportProgress);
  const fileColumns = CATALOG_COLUMNS.filter((column) => table.columns.has(CATALOG_FIELDS[column]));

  return runExclusively(db, 'catalog', async (transaction) => {
    await stageCatalog(transaction, table);
    await assertPlausibleUnits(transaction, table.columns);

    table.reportStep('Comparing with the catalog');
    await matchCatalysts(transaction, fileColumns);
    await rejectConflicts(transaction, table);
    const counts = await planChanges(transaction, fileColumns);

    if (shouldWrite(table.errors, options) && counts.added + counts.changed > 0) {
      table.reportStep('Writing catalysts');
      await writeChanges(transaction, fileColumns, clock.now());
      table.reportStep('Updating the search index');
      await indexChanges(transaction);
    }
    const summary = await describeTypicalRow(transaction);
    return { counts, errors: table.errors, notes: table.notes, summary };
  });
}

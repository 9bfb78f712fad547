import { runExclusively } from '../../database/locks';
import { ImportError } from '../errors';
import { shouldWrite, type ImportReport, type ImportServices } from '../importRun';
import { openTable, type TableOptions } from '../table/openTable';
import { getCellText } from '../table/sheet';
import { CATALOG_COLUMNS, CATALOG_FIELDS, UNIT_FIELD } from './catalogFields';
import { matchCatalysts } from './matchCatalysts';
import { rejectConflicts } from './rejectConflicts';
import { stageCatalog } from './stageCatalog';
import { assertPlausibleUnits, describeTypicalRow } from './typicalRow';
import { indexChanges, planChanges, writeChanges } from './writeCatalog';

interface CatalogOptions extends TableOptions {
  /** The brand of every row, or `any` to match rows by code alone. */
  brand?: string;
}

export async function importCatalog(
  { db, clock, reportProgress }: ImportServices,
  filePath: string,
  options: CatalogOptions,
): Promise<ImportReport> {
  const fields = [...Object.values(CATALOG_FIELDS), UNIT_FIELD];
  const table = await openTable(filePath, fields, options, reportProgress);
  const fileColumns = CATALOG_COLUMNS.filter((column) => table.columns.has(CATALOG_FIELDS[column]));
  const hasBrandColumn = fileColumns.includes('brand');
  const brandOption = getCellText(options.brand);
  if (hasBrandColumn && brandOption)
    throw new ImportError('The file has a brand column. Leave out --brand.');
  const brand = brandOption.toLowerCase() === 'any' ? '' : brandOption;
  if (brand) fileColumns.push('brand');

  return runExclusively(db, 'catalog', async (transaction) => {
    await stageCatalog(transaction, table, brand);
    await assertPlausibleUnits(transaction, table.columns);

    table.reportStep('Comparing with the catalog');
    await matchCatalysts(transaction, fileColumns);
    await rejectConflicts(transaction, table, hasBrandColumn || brandOption !== '');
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

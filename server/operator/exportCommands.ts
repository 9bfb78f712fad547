import type { Day } from '@troyline/domain/days';
import { formatCount } from '@troyline/domain/text';
import type { Command } from 'commander';
import path from 'node:path';
import type { Database } from '../database/connect';
import {
  CATALOG_COLUMNS,
  CATALOG_FIELDS,
  CONTENT_COLUMNS,
  type CatalogColumn,
} from '../imports/catalog/catalogFields';
import { printLines, runWithDatabase, type OperatorContext } from './context';
import { parseDay, parseExportPath } from './parseArguments';
import { writeTable } from './writeTable';

const BATCH_SIZE = 2000;

/** Both days are inclusive, and an absent one leaves that end open. */
interface DayRange {
  from?: Day;
  to?: Day;
}

function formatCell(column: CatalogColumn, value: string | string[] | null): string {
  if (Array.isArray(value)) return value.join('|');
  if (value === null) return '';
  // A content of 3.125 could be read back as 3,125; 3.1250 cannot.
  return CONTENT_COLUMNS.includes(column) && /^\d{1,3}\.\d{3}$/.test(value) ? `${value}0` : value;
}

function exportCatalog(db: Database, filePath: string): Promise<number> {
  const columns = Object.values(CATALOG_FIELDS).map((field) => ({
    header: field.name,
    isNumeric: 'quantity' in field,
  }));
  const catalysts = db
    .selectFrom('catalysts')
    .select([...CATALOG_COLUMNS, 'photoIds'])
    .where('removedAt', 'is', null)
    .orderBy('brand')
    .orderBy('code')
    .orderBy('id')
    .stream(BATCH_SIZE);
  return writeTable(filePath, [...columns, { header: 'photo_ids' }], catalysts, (catalyst) => [
    ...CATALOG_COLUMNS.map((column) => formatCell(column, catalyst[column])),
    catalyst.photoIds.join('|'),
  ]);
}

function exportSnapshots(db: Database, filePath: string, { from, to }: DayRange): Promise<number> {
  if (from && to && from > to) throw new Error(`--from ${from} is after --to ${to}.`);
  const columns = [
    { header: 'catalystId' },
    { header: 'code' },
    { header: 'date' },
    { header: 'netUsd', isNumeric: true },
  ];
  const snapshots = db
    .selectFrom('valueSnapshots')
    .innerJoin('catalysts', 'catalysts.id', 'catalystId')
    .select(['catalystId', 'code', 'day', 'netUsd'])
    .where('day', '>=', from ?? '-infinity')
    .where('day', '<=', to ?? 'infinity')
    .orderBy('catalystId')
    .orderBy('day')
    .stream(BATCH_SIZE);
  return writeTable(filePath, columns, snapshots, ({ catalystId, code, day, netUsd }) => [
    catalystId,
    code,
    day,
    netUsd,
  ]);
}

export function addExportCommands(program: Command, context: OperatorContext): void {
  const parent = program.command('export').description('export the catalog or the value snapshots');

  function addExportCommand(name: string, rowNoun: string, exportRows: typeof exportSnapshots) {
    return parent
      .command(name)
      .argument('<file>', 'the .csv or .xlsx file to write', parseExportPath)
      .action(async (file: string, range: DayRange) => {
        const filePath = path.resolve(context.workingDirectory, file);
        const rowCount = await runWithDatabase(context, (db) => exportRows(db, filePath, range));
        printLines(context.stdout, [`Exported ${formatCount(rowCount, rowNoun)} to ${filePath}`]);
      });
  }

  addExportCommand('catalog', 'catalyst', exportCatalog).description(
    'every catalyst with its id, in the form that "import catalog" reads',
  );
  addExportCommand('snapshots', 'snapshot', exportSnapshots)
    .description('the USD value published for each catalyst on each day')
    .option('--from <day>', 'the first UTC day to export, such as 2024-09-01', parseDay)
    .option('--to <day>', 'the last UTC day to export', parseDay);
}

import { formatNumber } from '@troyline/domain/format';
import union from 'lodash/union.js';
import { stat } from 'node:fs/promises';
import { ImportError } from '../errors';
import type { WriteOptions } from '../importRun';
import { MAX_FILE_BYTES, MAX_FILE_MB, MAX_ROW_COUNT } from '../limits';
import { MAX_LISTED_ERRORS, RowErrors } from '../rowErrors';
import { checkTitle } from './checkTitle';
import { estimateCsvRowCount, listCsvSheets } from './csvSheets';
import { DATE_ORDERS, hasTimeOfDay, listDayReadings, type DateOrder } from './dates';
import type { Columns, Field } from './fields';
import { findHeader, type Header } from './findHeader';
import { IgnoredColumns } from './ignoredColumns';
import { matchColumns, parseColumnMappings, quoteTexts } from './matchColumns';
import { Notation } from './notation';
import { DECIMAL_MARKS, splitNumber, type DecimalMark } from './numbers';
import {
  getCellText,
  isBlankCell,
  isDateCell,
  isWorkbookPath,
  type Cell,
  type Sheet,
  type SheetRow,
} from './sheet';
import { TableRow, type TableFormat, type TableLog } from './tableRow';

const PROGRESS_INTERVAL_ROWS = 5000;

export interface TableOptions extends WriteOptions {
  /** Mappings of the form `code=Description`. */
  column?: string[];
  sheet?: string;
  decimal?: DecimalMark;
  dates?: DateOrder;
}

export interface Table extends TableLog, Pick<Header, 'headers' | 'title'> {
  columns: Columns;
  /** The names of the ignored columns that hold words. */
  ignoredTextColumns: string[];
  /** Without `skipInvalid`, stops once there are more errors than can be listed. */
  readRows(): AsyncGenerator<TableRow>;
  /** Reports a step of the import, if the file has at least `PROGRESS_INTERVAL_ROWS` rows. */
  reportStep(message: string): void;
}

const formatInteger = (count: number) => formatNumber(String(count));

async function listSheets(filePath: string): Promise<Sheet[]> {
  const stats = await stat(filePath);
  if (!stats.isFile()) throw new ImportError(`${filePath} is not a file.`);
  if (stats.size > MAX_FILE_BYTES) {
    throw new ImportError(`The file is larger than the limit of ${MAX_FILE_MB} MB. Split it.`);
  }
  if (!isWorkbookPath(filePath)) return listCsvSheets(filePath);
  // The workbook library is slow to load.
  const { listWorkbookSheets } = await import('./workbookSheets');
  return listWorkbookSheets(filePath);
}

const listSheetNames = (sheets: Sheet[]) => sheets.flatMap(({ name }) => name ?? []);

function filterSheets(sheets: Sheet[], chosenName?: string): Sheet[] {
  if (chosenName === undefined) return sheets;
  const sheet = sheets.find(({ name }) => name?.toLowerCase() === chosenName.toLowerCase());
  if (sheet) return [sheet];
  const names = quoteTexts(listSheetNames(sheets)) || 'none';
  throw new ImportError(`The file has no sheet "${chosenName}". Its sheets: ${names}.`);
}

function assertWithinRowLimit(rowCount: number): void {
  if (rowCount <= MAX_ROW_COUNT) return;
  throw new ImportError(
    `The file has more than the limit of ${formatInteger(MAX_ROW_COUNT)} rows. Split it.`,
  );
}

function isDataRow({ line, cells }: SheetRow, header: Header): boolean {
  return line > header.lastLine && !cells.every(isBlankCell);
}

/** The first pass: counts rows and cells, collects evidence in `format`, and checks whole columns. */
async function scanRows(header: Header, format: TableFormat) {
  const ignoredColumns = new IgnoredColumns(header.headers, format.columns);
  const cellCounts = new Set<number>();
  let rowCount = 0;
  let hasDateCell = false;
  let orderDependentDate: string | undefined;
  for await (const row of header.sheet.readRows()) {
    if (!isDataRow(row, header)) continue;
    assertWithinRowLimit(++rowCount);
    cellCounts.add(row.cells.length);
    ignoredColumns.observeRow(row.cells);
    for (const [field, { index }] of format.columns) {
      const cell = row.cells[index] ?? '';
      if (field.quantity) format.decimalMark.observeReadings(splitNumber(cell).readings);
      if (!field.isDate) continue;
      const readings = listDayReadings(getCellText(cell));
      format.dateOrder.observeReadings(readings);
      format.hasTimesOfDay ||= hasTimeOfDay(getCellText(cell));
      hasDateCell ||= isDateCell(cell);
      if (readings.dmy !== readings.mdy)
        orderDependentDate ??= `"${getCellText(cell)}" on line ${row.line}`;
    }
  }
  if (rowCount === 0) throw new ImportError('The file has a header but no rows.');
  if (hasDateCell && orderDependentDate) {
    throw new ImportError(
      `The date column mixes date cells with text, such as ${orderDependentDate}, so the ` +
        'spreadsheet may have swapped day and month in the date cells. Import the original CSV file.',
    );
  }
  ignoredColumns.assertNoConflictingUnit();
  return { rowCount, cellCounts, ignoredColumns };
}

/**
 * A missing or unquoted delimiter shifts numbers into the wrong columns, where they look valid.
 * A row may differ from the header only by unnamed trailing cells, and only if every row does.
 */
function createAlignmentCheck({ sheet, headers }: Header, cellCounts: Set<number>) {
  const minCellCount = Math.min(...cellCounts);
  const maxCellCount = Math.max(...cellCounts);
  const namedColumnCount = headers.findLastIndex(Boolean) + 1;
  return (cells: Cell[]): boolean => {
    if (sheet.delimiter === undefined || cells.length === headers.length) return true;
    if (cells.length < headers.length) {
      return cells.length === maxCellCount && cells.length >= namedColumnCount;
    }
    return cells.length === minCellCount && cells.slice(namedColumnCount).every(isBlankCell);
  };
}

function describeIgnoredParts(headers: string[], sheetNames: string[]): string[] {
  return [
    ...(headers.length > 0 ? [`Ignored columns: ${quoteTexts(headers)}`] : []),
    ...(sheetNames.length > 0
      ? [
          `Ignored sheets: ${quoteTexts(sheetNames)}. To import one, add --sheet "${sheetNames[0]}".`,
        ]
      : []),
  ];
}

/** Opens a CSV or XLSX file, finds the columns of `fields`, and decides the file's notation. */
export async function openTable(
  filePath: string,
  fields: Field[],
  options: TableOptions,
  reportProgress: (message: string) => void,
): Promise<Table> {
  const mappedHeaders = parseColumnMappings(options.column ?? [], fields);
  const sheets = await listSheets(filePath);
  const header = await findHeader(filterSheets(sheets, options.sheet), fields, mappedHeaders);
  const columns = matchColumns(header, union(fields, [...mappedHeaders.keys()]), mappedHeaders);
  checkTitle(header.title, columns);
  if (!isWorkbookPath(filePath)) {
    assertWithinRowLimit(await estimateCsvRowCount(filePath, header.lastLine));
  }

  const format: TableFormat = {
    columns,
    decimalMark: new Notation('--decimal', DECIMAL_MARKS, options.decimal),
    dateOrder: new Notation('--dates', DATE_ORDERS, options.dates),
    hasTimesOfDay: false,
    isCommaSeparated: header.sheet.delimiter === ',',
  };
  const { rowCount, cellCounts, ignoredColumns } = await scanRows(header, format);
  const isAligned = createAlignmentCheck(header, cellCounts);
  const errors = new RowErrors();
  const otherSheetNames = listSheetNames(sheets.filter((sheet) => sheet !== header.sheet));
  const notes = new Set(describeIgnoredParts(ignoredColumns.listHeaders(), otherSheetNames));

  async function* readRows(): AsyncGenerator<TableRow> {
    let readCount = 0;
    for await (const row of header.sheet.readRows()) {
      if (errors.count > MAX_LISTED_ERRORS && !options.skipInvalid) return;
      if (!isDataRow(row, header)) continue;
      const { line, cells } = row;
      if (row.hasJoinedRows) {
        const message = `line ${line}: a quotation mark joins this row with the next ones; remove it, or close it on this line`;
        errors.add({ line, message });
      } else if (isAligned(cells)) {
        yield new TableRow(line, cells, format, { errors, notes });
      } else {
        const message =
          `line ${line}: the header has ${header.headers.length} columns, but this row has ` +
          `${cells.length}; look for a missing separator, or one inside a value without quotation marks`;
        errors.add({ line, message });
      }
      if (++readCount % PROGRESS_INTERVAL_ROWS === 0) {
        reportProgress(`Read ${formatInteger(readCount)} of ${formatInteger(rowCount)} rows`);
      }
    }
  }

  return {
    columns,
    title: header.title,
    headers: header.headers,
    ignoredTextColumns: ignoredColumns.listTextColumns(),
    errors,
    notes,
    readRows,
    reportStep(message) {
      if (rowCount >= PROGRESS_INTERVAL_ROWS) reportProgress(message);
    },
  };
}

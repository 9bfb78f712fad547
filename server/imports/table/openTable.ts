import { formatNumber } from '@troyline/domain/format';
import union from 'lodash/union.js';
import { stat } from 'node:fs/promises';
import { ImportError } from '../errors';
import type { WriteOptions } from '../importRun';
import { MAX_FILE_BYTES, MAX_FILE_MB } from '../limits';
import { MAX_LISTED_ERRORS, RowErrors } from '../rowErrors';
import { checkCaption, type Caption } from './captions';
import { estimateCsvRowCount, listCsvSheets } from './csvSheets';
import { DATE_ORDERS, type DateOrder } from './dates';
import type { Columns, Field } from './fields';
import { findHeader, type Header } from './findHeader';
import { matchColumns, parseColumnMappings, quoteTexts } from './matchColumns';
import { Notation } from './notation';
import { DECIMAL_MARKS, type DecimalMark } from './numbers';
import { assertWithinRowLimit, isDataRow, scanRows } from './scanRows';
import { isWorkbookPath, type Sheet } from './sheet';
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
  sheetName?: string;
  /** The title, then the footnotes. */
  captions: Caption[];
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
  const titleCaption = { location: 'The title', text: header.title };
  checkCaption(titleCaption, columns);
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
  const maxErrorCount = options.skipInvalid ? Infinity : MAX_LISTED_ERRORS;
  const { rowCount, ignoredColumns, footnotes, isAligned } = await scanRows(
    header,
    format,
    maxErrorCount,
  );
  const errors = new RowErrors();
  const otherSheetNames = listSheetNames(sheets.filter((sheet) => sheet !== header.sheet));
  const notes = new Set(describeIgnoredParts(ignoredColumns.listHeaders(), otherSheetNames));

  async function* readRows(): AsyncGenerator<TableRow> {
    let readCount = 0;
    for await (const row of header.sheet.readRows()) {
      if (errors.count > maxErrorCount) return;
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
    captions: [titleCaption, ...footnotes],
    sheetName: header.sheet.name,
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

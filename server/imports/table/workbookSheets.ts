import { read, utils, type CellObject, type ParsingOptions, type Range } from '@e965/xlsx';
import { Decimal } from '@troyline/domain/decimal';
import { unzipSync } from 'fflate';
import { readFile } from 'node:fs/promises';
import { ImportError } from '../errors';
import { MAX_FILE_BYTES, MAX_FILE_MB } from '../limits';
import type { Cell, Sheet, SheetRow } from './sheet';

const PARSING_OPTIONS: ParsingOptions = {
  dense: true,
  cellNF: true,
  cellDates: true,
  UTC: true,
  cellHTML: false,
  cellText: false,
  // With formulas, the library gives 0 for one that has no saved result.
  cellFormula: false,
};

/** Spreadsheets keep 15 digits; any further ones are binary rounding error. */
const SIGNIFICANT_DIGITS = 15;

/** A dollar sign with a locale other than the United States (409), such as Canada's `[$$-1009]`. */
const FOREIGN_DOLLAR_FORMAT = /\[\$\$-(?!(?:0*409|[a-z]+-US)\])([^\]]+)\]/i;

/** The unit that a number format displays: `[$€-407]0.00`, `0.0 "lb"`, `£0`, `0\g`. */
function findFormatUnit(numberFormat: string): string {
  const [positiveFormat = ''] = numberFormat.replace(/[_*]./g, '').split(';');
  const locale = FOREIGN_DOLLAR_FORMAT.exec(positiveFormat)?.[1];
  if (locale) return `$ of locale ${locale}`;
  const literals = positiveFormat.matchAll(/\[\$([^\]-]*)[^\]]*\]|"([^"]*)"|\\(.)|([%\p{Sc}])/gu);
  return [...literals].map((match) => match.slice(1).join('').trim()).join('');
}

function toNumberCell(number: number, numberFormat: string): Cell {
  const isPercentage = numberFormat.replace(/"[^"]*"|[\\_]./g, '').includes('%');
  const value = new Decimal(number)
    .toSignificantDigits(SIGNIFICANT_DIGITS)
    .times(isPercentage ? 100 : 1)
    .toFixed();
  const unit = findFormatUnit(numberFormat);
  // The format `00000` displays the code 4123 as 04123.
  const text = /^0+$/.test(numberFormat) ? value.padStart(numberFormat.length, '0') : value;
  return { type: 'number', text, value, unit };
}

function toCell(cell: CellObject | undefined): Cell {
  if (!cell) return '';
  const { t: type, v: value, z: numberFormat = '' } = cell;
  if (type === 'e') return utils.format_cell(cell) || '#VALUE!';
  if (typeof value === 'number') return toNumberCell(value, String(numberFormat));
  if (!(value instanceof Date)) return String(value ?? '');
  // A workbook's time has no zone, and is a binary fraction of a day: 14:05 can be 14:04:59.999.
  const date = new Date(Math.round(value.getTime() / 1000) * 1000);
  if (Number.isNaN(date.getTime())) return '#VALUE!';
  return { type: 'date', text: date.toISOString().replace('.000Z', '') };
}

/** Repeats a cell that is merged over several rows, such as a brand, in each of them. */
function fillMergedCells(rows: CellObject[][], merges: Range[]): void {
  for (const { s: start, e: end } of merges) {
    const cell = rows[start.r]?.[start.c];
    if (cell) rows.slice(start.r, end.r + 1).forEach((row) => (row[start.c] = cell));
  }
}

function* readWorksheetRows(rows: CellObject[][], previewCount?: number): Generator<SheetRow> {
  for (const [index, row] of rows.slice(0, previewCount).entries()) {
    if (row) yield { line: index + 1, cells: Array.from(row, toCell) };
  }
}

/** Reads only the archive's directory. */
function measureUnpackedBytes(archive: Buffer): number {
  let byteCount = 0;
  unzipSync(archive, {
    filter({ originalSize }) {
      byteCount += originalSize;
      return false;
    },
  });
  return byteCount;
}

function parseWorkbook(archive: Buffer): Sheet[] {
  const workbook = read(archive, PARSING_OPTIONS);
  return workbook.SheetNames.flatMap((name, index) => {
    if (workbook.Workbook?.Sheets?.[index]?.Hidden) return [];
    const worksheet = workbook.Sheets[name];
    if (!worksheet) throw new Error(`Worksheet "${name}" failed to parse`);
    const rows = worksheet['!data'] ?? [];
    fillMergedCells(rows, worksheet['!merges'] ?? []);
    return {
      name,
      isDate1904: workbook.Workbook?.WBProps?.date1904,
      readRows: (previewCount?: number) => readWorksheetRows(rows, previewCount),
    };
  });
}

/** The visible sheets. Loads the whole workbook, hence the limit on its unpacked size. */
export async function listWorkbookSheets(filePath: string): Promise<Sheet[]> {
  const archive = await readFile(filePath);
  try {
    if (measureUnpackedBytes(archive) <= MAX_FILE_BYTES) return parseWorkbook(archive);
  } catch {
    throw new ImportError(
      'The file is not a readable workbook. Save it again as .xlsx, without a password.',
    );
  }
  throw new ImportError(
    `The workbook unpacks to more than the limit of ${MAX_FILE_MB} MB. Save it as "CSV UTF-8".`,
  );
}

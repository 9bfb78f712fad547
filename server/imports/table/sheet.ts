import type { DecimalString } from '@troyline/domain/decimal';
import path from 'node:path';

/** CSV cells are text. A workbook also has typed cells, whose notation is never ambiguous. */
export type Cell =
  | string
  | { type: 'number'; text: string; value: DecimalString; unit: string }
  | { type: 'date'; text: string };

export interface SheetRow {
  line: number;
  cells: Cell[];
  /** A quoted CSV cell spans lines of which several have the delimiters of a whole row. */
  hasJoinedRows?: boolean;
}

/** A worksheet, or a CSV file as split by one delimiter. */
export interface Sheet {
  name?: string;
  delimiter?: string;
  /** Whether the workbook counts days from 1904 instead of 1900. */
  isDate1904?: boolean;
  /** With `previewCount`, reads only that many rows and tolerates malformed ones. */
  readRows(previewCount?: number): AsyncIterable<SheetRow> | Iterable<SheetRow>;
}

export function isWorkbookPath(filePath: string): boolean {
  return path.extname(filePath).toLowerCase() === '.xlsx';
}

const NEEDS_NORMALIZATION = /[^ -~]| {2}/;

/** The cell's text on one line, without invisible characters or surrounding spaces. */
export function getCellText(cell: Cell = ''): string {
  if (typeof cell !== 'string') return cell.text;
  if (!NEEDS_NORMALIZATION.test(cell)) return cell.trim();
  return cell
    .normalize('NFC')
    .replace(/[\u00ad\u200b\u200e\u200f]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

export function isDateCell(cell: Cell): boolean {
  return typeof cell !== 'string' && cell.type === 'date';
}

export function isBlankCell(cell?: Cell): boolean {
  return getCellText(cell) === '';
}

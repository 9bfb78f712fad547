import { Decimal } from '@troyline/domain/decimal';
import type { CellValue, Worksheet } from 'exceljs';
import { unzipSync } from 'fflate';
import { readFile } from 'node:fs/promises';
import { ImportError } from '../errors';
import { MAX_FILE_BYTES, MAX_FILE_MB } from '../limits';
import type { Cell, Sheet, SheetRow } from './sheet';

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

function toCell(value: CellValue, numberFormat = ''): Cell {
  if (value === null || value === undefined) return '';
  if (typeof value === 'number') return toNumberCell(value, numberFormat);
  if (typeof value !== 'object') return String(value);
  if (value instanceof Date) {
    if (Number.isNaN(value.getTime())) return '#VALUE!';
    // A workbook's dates have no time zone; the library returns them as UTC.
    return { type: 'date', text: value.toISOString().replace(/(\.000)?Z$/, '') };
  }
  if ('richText' in value) return value.richText.map((run) => run.text).join('');
  if ('error' in value) return value.error;
  if ('hyperlink' in value) return toCell(value.text);
  // The library omits the result of a formula that evaluates to the empty string.
  return '';
}

function* readWorksheetRows(worksheet: Worksheet, previewCount = Infinity): Generator<SheetRow> {
  const lastLine = Math.min(worksheet.rowCount, previewCount);
  for (let line = 1; line <= lastLine; line++) {
    const row = worksheet.findRow(line);
    if (!row) continue;
    const cells = new Array<Cell>(row.cellCount).fill('');
    row.eachCell((cell, columnNumber) => {
      cells[columnNumber - 1] = toCell(cell.master.result ?? cell.value, cell.numFmt);
    });
    yield { line, cells };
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

/**
 * Loads the whole workbook, hence the limit on its unpacked size. The library's streaming reader
 * decodes each chunk separately, which corrupts a character that spans two chunks.
 */
export async function listWorkbookSheets(filePath: string): Promise<Sheet[]> {
  const { default: ExcelJS } = await import('exceljs');
  const workbook = new ExcelJS.Workbook();
  const archive = await readFile(filePath);
  try {
    if (measureUnpackedBytes(archive) > MAX_FILE_BYTES) {
      throw new ImportError(
        `The workbook unpacks to more than the limit of ${MAX_FILE_MB} MB. Save it as "CSV UTF-8".`,
      );
    }
    await workbook.xlsx.readFile(filePath);
  } catch (error) {
    if (error instanceof ImportError) throw error;
    throw new ImportError(
      'The file is not a readable workbook. Save it again as .xlsx, without a password.',
    );
  }
  return workbook.worksheets
    .filter(({ state }) => state !== 'hidden' && state !== 'veryHidden')
    .map((worksheet) => ({
      name: worksheet.name,
      readRows: (previewCount) => readWorksheetRows(worksheet, previewCount),
    }));
}

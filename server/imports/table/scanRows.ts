import { formatNumber } from '@troyline/domain/format';
import clamp from 'lodash/clamp.js';
import { ImportError } from '../errors';
import { MAX_ROW_COUNT } from '../limits';
import { checkCaption, readFootnote, type Caption } from './captions';
import { hasTimeOfDay, isSerialDay, listDayReadings } from './dates';
import type { Header } from './findHeader';
import { IgnoredColumns } from './ignoredColumns';
import { createMultiplierError, hasExchangeRates, isMultiplier } from './multipliers';
import { splitNumber } from './numbers';
import { getCellText, isBlankCell, isDateCell, type Cell, type SheetRow } from './sheet';
import type { TableFormat } from './tableRow';

/** Bounds memory. `checkCaption` still runs on every footnote. */
const MAX_RETAINED_FOOTNOTES = 1000;

export function assertWithinRowLimit(rowCount: number): void {
  if (rowCount <= MAX_ROW_COUNT) return;
  throw new ImportError(
    `The file has more than the limit of ${formatNumber(String(MAX_ROW_COUNT))} rows. Split it.`,
  );
}

export function isDataRow({ line, cells }: SheetRow, header: Header): boolean {
  return line > header.lastLine && !cells.every(isBlankCell);
}

/** Whether `cells` differ from the header by no more than unnamed trailing cells. */
function canBeAligned({ sheet, headers }: Header, cells: Cell[]): boolean {
  if (sheet.delimiter === undefined || cells.length === headers.length) return true;
  const namedColumnCount = headers.findLastIndex(Boolean) + 1;
  return cells.length < headers.length
    ? cells.length >= namedColumnCount
    : cells.slice(namedColumnCount).every(isBlankCell);
}

/**
 * A missing or unquoted delimiter shifts numbers into the wrong columns, where they look valid.
 * A CSV row may be shorter or longer than the header only if every row is.
 */
function createAlignmentCheck(header: Header, cellCounts: Set<number>) {
  const { sheet, headers } = header;
  const expectedCount = clamp(headers.length, Math.min(...cellCounts), Math.max(...cellCounts));
  return (cells: Cell[]) =>
    sheet.delimiter === undefined ||
    (cells.length === expectedCount && canBeAligned(header, cells));
}

/** A multiplier applies to other rows too, so its row cannot be skipped. A dated 100 is a rate. */
function assertNoRowMultiplier({ line, cells }: SheetRow, hasDate: boolean): void {
  const multiplier = cells
    .map((cell) => getCellText(cell))
    .find((text) => (!hasDate || /^\d.* per /i.test(text)) && isMultiplier(text));
  if (multiplier)
    throw createMultiplierError(`Line ${line}`, multiplier, 'correct or delete the line');
}

/**
 * The first pass: counts rows and cells, collects evidence in `format`, and checks whole columns.
 * Stops after more than `maxErrorCount` rows that are certain to be invalid.
 */
export async function scanRows(header: Header, format: TableFormat, maxErrorCount: number) {
  const ignoredColumns = new IgnoredColumns(header.headers, format.columns);
  const cellCounts = new Set<number>();
  const isRateTable = hasExchangeRates(format.columns);
  const footnotes: Caption[] = [];
  let rowCount = 0;
  let errorCount = 0;
  let hasDateCell = false;
  let orderDependentDate: string | undefined;
  for await (const row of header.sheet.readRows()) {
    if (errorCount > maxErrorCount) break;
    if (!isDataRow(row, header)) continue;
    assertWithinRowLimit(++rowCount);
    cellCounts.add(row.cells.length);
    let isInvalid = !canBeAligned(header, row.cells);
    const numberIndexes: number[] = [];
    let hasDate = false;
    ignoredColumns.observeRow(row.cells);
    for (const [field, { index }] of format.columns) {
      const cell = row.cells[index] ?? '';
      if (field.quantity) {
        const { readings } = splitNumber(cell);
        format.decimalMark.observeReadings(readings);
        if ((readings.point ?? readings.comma) !== null) numberIndexes.push(index);
        else if (field.isRequired) isInvalid = true;
      }
      if (!field.isDate) continue;
      const text = getCellText(cell);
      if (header.sheet.isDate1904 && isSerialDay(text)) {
        throw new ImportError(
          `The workbook counts days from 1904, so the date "${text}" on line ${row.line} can mean ` +
            'two days, four years apart. Format the column as dates, and check them.',
        );
      }
      const readings = listDayReadings(text);
      if ((readings.dmy ?? readings.mdy) === null && /\d/.test(text)) isInvalid = true;
      hasDate = Boolean(readings.dmy ?? readings.mdy);
      format.dateOrder.observeReadings(readings);
      format.hasTimesOfDay ||= hasTimeOfDay(text);
      hasDateCell ||= isDateCell(cell);
      if (readings.dmy !== readings.mdy) orderDependentDate ??= `"${text}" on line ${row.line}`;
    }
    if (isRateTable) assertNoRowMultiplier(row, hasDate);
    // A comma can put one number of a footnote into a numeric column: `Prices in EUR, 2024`.
    if (!hasDate && numberIndexes.length <= 1) {
      const cells = row.cells.slice(0, numberIndexes[0]);
      const footnote = readFootnote({ ...row, cells }, header.headers, format.columns);
      checkCaption(footnote, format.columns);
      if (footnote.text && footnotes.length < MAX_RETAINED_FOOTNOTES) footnotes.push(footnote);
    }
    if (isInvalid) errorCount++;
  }
  if (rowCount === 0) throw new ImportError('The file has a header but no rows.');
  if (hasDateCell && orderDependentDate) {
    throw new ImportError(
      `The date column mixes date cells with text, such as ${orderDependentDate}, so the ` +
        'spreadsheet may have swapped day and month in the date cells. Import the original CSV file.',
    );
  }
  if (isRateTable) ignoredColumns.assertNoMultiplier();
  ignoredColumns.assertNoConflictingUnit();
  const isAligned = createAlignmentCheck(header, cellCounts);
  return { rowCount, ignoredColumns, footnotes, isAligned };
}

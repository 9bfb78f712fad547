import type { DecimalString } from '@troyline/domain/decimal';
import { CellError, ImportError } from '../errors';
import { createRowError, type CellSource, type RowErrors } from '../rowErrors';
import { parseDate, type DateOrder, type ParsedDate } from './dates';
import type { Columns, Field, QuantityField } from './fields';
import { AmbiguousValueError, type Notation } from './notation';
import { parseQuantity, type NumberFormat } from './numbers';
import { getCellText, type Cell } from './sheet';

export interface TableFormat extends NumberFormat {
  columns: Columns;
  dateOrder: Notation<DateOrder>;
  /** False if every time in the file is midnight, so that it holds calendar days. */
  hasTimesOfDay: boolean;
}

/** Grows while rows are read. */
export interface TableLog {
  errors: RowErrors;
  /** Ignored columns, sheets, rows and cells. */
  notes: Set<string>;
}

const MAX_NOTE_COUNT = 100;

const MISSING_VALUE = /^(|#?n\/?a|n\.a\.|null|nan|[-–—.]+)$/i;

/**
 * One data row. A `read` method returns `undefined` if the file lacks the column or the cell is
 * invalid; an invalid cell also adds to `log.errors` and clears `isValid`.
 */
export class TableRow {
  isValid = true;

  constructor(
    readonly line: number,
    private readonly cells: Cell[],
    private readonly format: TableFormat,
    private readonly log: TableLog,
  ) {}

  getSource(field: Field): CellSource {
    const header = this.format.columns.get(field)?.header ?? field.name;
    return { line: this.line, header, text: this.getText(field) };
  }

  getText(field: Field): string {
    const column = this.format.columns.get(field);
    return column ? getCellText(this.cells[column.index]) : '';
  }

  /** False for a blank cell, `N/A` and the like. */
  hasValue(field: Field): boolean {
    return !MISSING_VALUE.test(this.getText(field));
  }

  /** Also false, with a note, for any other text without a digit, except a spreadsheet error. */
  hasNumber(field: Field): boolean {
    if (!this.hasValue(field)) return false;
    if (/\p{N}|^#/u.test(this.getText(field))) return true;
    this.noteIgnored('cells', field);
    return false;
  }

  noteIgnored(part: 'rows' | 'cells', field: Field): void {
    const { notes } = this.log;
    if (notes.size < MAX_NOTE_COUNT) notes.add(`Ignored ${part}: "${this.getText(field)}"`);
  }

  rejectCell(field: Field, reason: string): void {
    this.isValid = false;
    this.log.errors.add(createRowError(this.getSource(field), reason));
  }

  readCell<Value>(field: Field, parseCell: (cell: Cell) => Value): Value | undefined {
    const column = this.format.columns.get(field);
    if (!column) return undefined;
    try {
      return parseCell(this.cells[column.index] ?? '');
    } catch (error) {
      if (error instanceof AmbiguousValueError) {
        throw new ImportError(createRowError(this.getSource(field), error.message).message);
      }
      if (!(error instanceof CellError)) throw error;
      this.rejectCell(field, error.message);
      return undefined;
    }
  }

  readQuantity(
    field: QuantityField,
    factor = this.format.columns.get(field)?.factor,
  ): DecimalString | undefined {
    return this.readCell(field, (cell) => parseQuantity(cell, field.quantity, factor, this.format));
  }

  readDate(field: Field): ParsedDate | undefined {
    const { dateOrder, hasTimesOfDay } = this.format;
    return this.readCell(field, (cell) => parseDate(getCellText(cell), dateOrder, !hasTimesOfDay));
  }
}

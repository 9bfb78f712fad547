import type { DecimalString } from '@troyline/domain/decimal';
import { CellError, ImportError } from '../errors';
import { createCellFault, type Fault } from '../importRun';
import { parseDate, type DateOrder, type ParsedDate } from './dates';
import type { Columns, Field, QuantityField } from './fields';
import { AmbiguousValueError, type Notation } from './notation';
import { parseQuantity, type NumberFormat } from './numbers';
import { getCellText, type Cell } from './sheet';

export interface TableFormat extends NumberFormat {
  columns: Columns;
  dateOrder: Notation<DateOrder>;
}

const MISSING_VALUE = /^(|#?n\/?a|n\.a\.|null|nan|[-–—.]+)$/i;

/**
 * One data row. A `read` method returns `undefined` if the file lacks the column or the cell is
 * invalid; an invalid cell also adds to `faults` and clears `isValid`.
 */
export class TableRow {
  isValid = true;

  constructor(
    readonly line: number,
    private readonly cells: Cell[],
    private readonly format: TableFormat,
    private readonly faults: Fault[],
  ) {}

  getHeader(field: Field): string {
    return this.format.columns.get(field)?.header ?? field.name;
  }

  getText(field: Field): string {
    const column = this.format.columns.get(field);
    return column ? getCellText(this.cells[column.index]) : '';
  }

  /** False for a blank cell, `N/A` and the like. */
  hasValue(field: Field): boolean {
    return !MISSING_VALUE.test(this.getText(field));
  }

  rejectCell(field: Field, reason: string): void {
    this.isValid = false;
    this.faults.push(this.createFault(field, reason));
  }

  readCell<Value>(field: Field, parseCell: (cell: Cell) => Value): Value | undefined {
    const column = this.format.columns.get(field);
    if (!column) return undefined;
    try {
      return parseCell(this.cells[column.index] ?? '');
    } catch (error) {
      if (error instanceof AmbiguousValueError) {
        throw new ImportError(this.createFault(field, error.message).message);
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
    return this.readCell(field, (cell) => parseDate(getCellText(cell), this.format.dateOrder));
  }

  private createFault(field: Field, reason: string): Fault {
    return createCellFault(this.line, this.getHeader(field), this.getText(field), reason);
  }
}

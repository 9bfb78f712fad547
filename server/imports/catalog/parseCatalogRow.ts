import type { MonolithType } from '@troyline/domain/api/catalog';
import { idSchema } from '@troyline/domain/api/fields';
import { MAX_KEY_LENGTH, MIN_KEY_LENGTH, toSearchKey } from '@troyline/domain/search/keys';
import { CellError } from '../errors';
import type { Columns, QuantityField } from '../table/fields';
import { resolveUnitFactor } from '../table/numbers';
import { getCellText, isDateCell, type Cell } from '../table/sheet';
import type { TableRow } from '../table/tableRow';
import {
  CONTENT_UNITS,
  isUnitWord,
  matchUnit,
  splitWords,
  WEIGHT_UNITS,
  type Units,
} from '../table/units';
import { CATALOG_FIELDS, UNIT_FIELD } from './catalogFields';

const MAX_TEXT_LENGTH = 200;
const MAX_LIST_LENGTH = 2000;

/** The apostrophe with which an export keeps a cell from being run as a formula. */
const FORMULA_ESCAPE = /^'(?=[=+\-@＝＋－＠])/;
const SPREADSHEET_ERROR = /^#(N\/A|NAME\?|(REF|VALUE|NUM|NULL|DIV\/0)!)$/;
const CODE_AS_NUMBER = /^(\d([.,]\d+)?E\+\d+|\d+\.0)$/i;
/** A number cell drops trailing decimal zeros, and digits past the fifteenth. */
const LOSSLESS_NUMBER = /^\d{1,15}$/;
const SUMMARY_LABEL = /^((grand |sub)?totals?|sum|average):?$/i;
/** Neither the slash of `931/1` nor a comma between single digits, as in `1,6 TDI`, separates. */
const ALIAS_SEPARATOR = /[|;]|(?<!\b\d),|,(?!\d(?!\d))| \/|\/ /;

function parseText(cell: Cell, maxLength = MAX_TEXT_LENGTH): string {
  if (isDateCell(cell)) {
    throw new CellError('was turned into a date; format the column as text and type it again');
  }
  const text = getCellText(cell).replace(FORMULA_ESCAPE, '');
  if (SPREADSHEET_ERROR.test(text)) throw new CellError('is a spreadsheet error');
  if (text.length > maxLength) throw new CellError(`is longer than ${maxLength} characters`);
  return text;
}

/** Splits at `separator` and at line breaks. */
function parseList(cell: Cell, separator: string | RegExp = '|'): string[] {
  const singleLine = typeof cell === 'string' ? cell.replace(/[\r\n]+/g, '|') : cell;
  const items = parseText(singleLine, MAX_LIST_LENGTH).split(separator);
  return [...new Set(items.map((item) => item.trim()).filter(Boolean))];
}

function assertNotConvertedToNumber(cell: Cell): void {
  const isTruncated =
    typeof cell !== 'string' && cell.type === 'number' && !LOSSLESS_NUMBER.test(cell.value);
  if (isTruncated || CODE_AS_NUMBER.test(getCellText(cell))) {
    throw new CellError('was turned into a number; format the column as text and type it again');
  }
}

function assertSearchable(code: string): void {
  const { length } = toSearchKey(code);
  if (length < MIN_KEY_LENGTH || length > MAX_KEY_LENGTH) {
    throw new CellError(`needs ${MIN_KEY_LENGTH} to ${MAX_KEY_LENGTH} letters or digits in a code`);
  }
}

function parseCode(cell: Cell): string {
  assertNotConvertedToNumber(cell);
  const code = parseText(cell);
  if (SUMMARY_LABEL.test(code)) throw new CellError('marks a summary row, not a catalyst');
  assertSearchable(code);
  return code;
}

function parseAliases(cell: Cell): string[] {
  assertNotConvertedToNumber(cell);
  const aliases = parseList(cell, ALIAS_SEPARATOR);
  aliases.forEach(assertSearchable);
  return aliases;
}

function parseRef(cell: Cell): string | null {
  assertNotConvertedToNumber(cell);
  return parseText(cell) || null;
}

function parseId(cell: Cell): string {
  const id = idSchema.safeParse(getCellText(cell)).data;
  if (id) return id;
  throw new CellError('is not an id from an export; for your own numbers use --column ref=HEADER');
}

function parseMonolithType(cell: Cell): MonolithType {
  const name = splitWords(getCellText(cell)).join('');
  if (name === 'ceramic') return 'ceramic';
  if (['metallic', 'metal', 'foil'].includes(name)) return 'metallic';
  throw new CellError('must be ceramic or metallic');
}

/** Returns `undefined` for a blank cell, and for a unit of sale such as "pcs". */
function classifyUnit(unitText: string): Units | undefined {
  const words = splitWords(unitText);
  if (matchUnit(words, CONTENT_UNITS).type === 'known') return CONTENT_UNITS;
  return words.some(isUnitWord) ? WEIGHT_UNITS : undefined;
}

/** Reads the weight and the contents, and applies the unit column to those of its dimension. */
function readAssay(row: TableRow, columns: Columns) {
  const unitText = row.getText(UNIT_FIELD);
  const rowUnits = classifyUnit(unitText);

  function readQuantity(field: QuantityField) {
    if (field.quantity.units !== rowUnits) return row.readQuantity(field);
    const factor = row.readCell(UNIT_FIELD, () =>
      resolveUnitFactor(unitText, field.quantity, columns.get(field)?.factor),
    );
    return row.readQuantity(field, factor);
  }

  return {
    monolithWeightKg: readQuantity(CATALOG_FIELDS.monolithWeightKg),
    ptGpt: readQuantity(CATALOG_FIELDS.ptGpt),
    pdGpt: readQuantity(CATALOG_FIELDS.pdGpt),
    rhGpt: readQuantity(CATALOG_FIELDS.rhGpt),
  };
}

/** Returns `null` for an invalid row. Optional values are empty where the file has none. */
export function parseCatalogRow(row: TableRow, columns: Columns) {
  const fields = CATALOG_FIELDS;
  const catalyst = {
    id: row.hasValue(fields.id) ? row.readCell(fields.id, parseId) : null,
    ref: row.hasValue(fields.ref) ? row.readCell(fields.ref, parseRef) : null,
    code: row.readCell(fields.code, parseCode) ?? '',
    serialAliases: row.hasValue(fields.serialAliases)
      ? (row.readCell(fields.serialAliases, parseAliases) ?? [])
      : [],
    brand: row.readCell(fields.brand, parseText) ?? '',
    carModels: row.readCell(fields.carModels, parseList) ?? [],
    manufacturer: row.readCell(fields.manufacturer, parseText) ?? '',
    monolithType: row.hasValue(fields.monolithType)
      ? row.readCell(fields.monolithType, parseMonolithType)
      : null,
    bodyMetal: row.readCell(fields.bodyMetal, parseText) ?? '',
    ...readAssay(row, columns),
  };
  return row.isValid ? catalyst : null;
}

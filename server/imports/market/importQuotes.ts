import { USD_PER_OZ_RANGE } from '@troyline/domain/acceptedRanges';
import { mapMetals, METALS, type Metal } from '@troyline/domain/metals';
import { ImportError } from '../errors';
import type { ImportReport, ImportServices } from '../importRun';
import type { Field, Quantity, QuantityField } from '../table/fields';
import { suggestMappings } from '../table/matchColumns';
import { resolveUnitFactor } from '../table/numbers';
import { openTable, type Table } from '../table/openTable';
import type { TableRow } from '../table/tableRow';
import { PRICE_UNITS } from '../table/units';
import {
  importPrices,
  type PriceOptions,
  type RowPrice,
  type RowPriceReader,
} from './importPrices';
import { findMetal, isOtherMetal, listMetalNames } from './metalNames';
import { QUOTE_SERIES } from './priceSeries';
import { createDateField } from './priceTime';

interface QuoteOptions extends PriceOptions {
  metal?: Metal;
}

const NEUTRAL_WORDS = ['price', 'spot', 'close', 'closing', 'last'];

const PRICE: Quantity = {
  ...USD_PER_OZ_RANGE,
  units: PRICE_UNITS,
  storedUnit: 'USD per ounce',
  neutralWords: NEUTRAL_WORDS,
};

const DATE_FIELD = createDateField('quotedAt');
const METAL_FIELD: Field = { name: 'metal', synonyms: ['symbol', 'commodity'] };
const PRICE_FIELD: QuantityField = {
  name: 'usdPerOz',
  synonyms: ['price', 'close'],
  quantity: PRICE,
};
const METAL_PRICE_FIELDS = mapMetals<QuantityField>((metal) => ({
  name: metal,
  synonyms: listMetalNames(metal),
  quantity: { ...PRICE, neutralWords: [...NEUTRAL_WORDS, ...listMetalNames(metal)] },
}));

/** For files that give the currency or the unit in each row instead of in the header. */
const UNIT_FIELDS: Field[] = [
  { name: 'currency', synonyms: ['currency code', 'price currency', 'ccy'] },
  { name: 'unit', synonyms: ['price unit', 'weight unit', 'units', 'uom', 'unit of measure'] },
];

const FIELDS = [
  DATE_FIELD,
  METAL_FIELD,
  ...Object.values(METAL_PRICE_FIELDS),
  PRICE_FIELD,
  ...UNIT_FIELDS,
];

function readQuote(table: Table, row: TableRow, metal: Metal, field: QuantityField): RowPrice[] {
  if (!row.hasNumber(field)) return [];
  let factor = table.columns.get(field)?.factor;
  for (const unitField of UNIT_FIELDS.filter((candidate) => row.hasValue(candidate))) {
    const unit = row.readCell(unitField, () => ({
      factor: resolveUnitFactor(row.getText(unitField), PRICE, factor),
    }));
    if (!unit) return [];
    factor = unit.factor;
  }
  const value = row.readQuantity(field, factor);
  return value === undefined ? [] : [{ symbol: metal, value, field }];
}

/** Reads a row that names its metal. Other precious metals are listed in `table.notes`. */
function readNamedQuote(table: Table, row: TableRow, chosenMetal?: Metal): RowPrice[] {
  const name = row.getText(METAL_FIELD);
  const metal = findMetal(name);
  if (metal && (!chosenMetal || metal === chosenMetal))
    return readQuote(table, row, metal, PRICE_FIELD);

  if (isOtherMetal(name)) row.noteIgnored('rows', METAL_FIELD);
  else row.rejectCell(METAL_FIELD, `must be ${chosenMetal ?? 'Pt, Pd or Rh'}`);
  return [];
}

function chooseLayout(table: Table, chosenMetal?: Metal): RowPriceReader {
  const { columns } = table;
  const metals = METALS.filter((metal) => columns.has(METAL_PRICE_FIELDS[metal]));
  const priceHeader = columns.get(PRICE_FIELD)?.header;

  if (priceHeader === undefined) {
    const chosenMetals = metals.filter((metal) => !chosenMetal || metal === chosenMetal);
    if (chosenMetals.length === 0) {
      const fieldName = columns.has(METAL_FIELD) ? PRICE_FIELD.name : (chosenMetal ?? 'Pt');
      throw new ImportError(
        `The file has no column of ${chosenMetal ?? 'Pt, Pd or Rh'} prices. ` +
          suggestMappings(table.headers, [`${fieldName}=HEADER`]),
      );
    }
    return (row) =>
      chosenMetals.flatMap((metal) => readQuote(table, row, metal, METAL_PRICE_FIELDS[metal]));
  }

  if (metals.length > 0) {
    throw new ImportError(
      `The file has both a "${priceHeader}" column and a column for ${metals.join(', ')}. Keep one layout.`,
    );
  }

  if (columns.has(METAL_FIELD)) return (row) => readNamedQuote(table, row, chosenMetal);

  if (!chosenMetal) {
    throw new ImportError(
      `The file does not say which metal "${priceHeader}" is for. Add --metal Pt|Pd|Rh.`,
    );
  }
  return (row) => readQuote(table, row, chosenMetal, PRICE_FIELD);
}

export async function importQuotes(
  services: ImportServices,
  filePath: string,
  options: QuoteOptions,
): Promise<ImportReport> {
  const table = await openTable(filePath, FIELDS, options, services.reportProgress);
  const readRowPrices = chooseLayout(table, options.metal);
  return importPrices(
    services,
    { table, series: QUOTE_SERIES, dateField: DATE_FIELD, readRowPrices },
    options,
  );
}

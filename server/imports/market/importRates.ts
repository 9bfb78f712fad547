import { PER_USD_RANGE } from '@troyline/domain/acceptedRanges';
import { Decimal } from '@troyline/domain/decimal';
import { RATE_DECIMALS } from '@troyline/domain/exact';
import { BASE_CURRENCY } from '@troyline/domain/market';
import { isCurrencyCode } from '@troyline/domain/regions';
import { ImportError } from '../errors';
import type { ImportReport, ImportServices } from '../importRun';
import { findForeignCurrency, FOREIGN_CURRENCY_CODES, mentionsUsd } from '../table/currencies';
import type { Field, Quantity, QuantityField } from '../table/fields';
import { openTable, type Table } from '../table/openTable';
import type { TableRow } from '../table/tableRow';
import { RATE_UNITS } from '../table/units';
import {
  importPrices,
  type PriceOptions,
  type RowPrice,
  type RowPriceReader,
} from './importPrices';
import { RATE_SERIES } from './priceSeries';
import { createDateField } from './priceTime';

interface RateOptions extends PriceOptions {
  /** The currency of which one unit buys the amounts in a file with a column per currency. */
  base?: string;
}

const RATE: Quantity = {
  ...PER_USD_RANGE,
  units: RATE_UNITS,
  storedUnit: 'per unit of the base currency',
  neutralWords: ['rate'],
  hasFineDecimals: true,
};

/** The words of a title that state the base, as in "per EUR" or "against the Swiss franc". */
const TITLE_BASE = /\b(per|against|base)\b\S*( \S+){0,3}/i;
const USD_TITLE_BASE = /\b(per|against|base( currency)?)\W+(the |1 )?(usd|u\.?s)\b/i;

const DATE_FIELD = createDateField('asOf');
const CURRENCY_FIELD: Field = {
  name: 'currency',
  synonyms: [
    'currency code',
    'quote currency',
    'target currency',
    'to currency',
    'ccy',
    'code',
    'to',
  ],
};
const BASE_FIELD: Field = {
  name: 'base',
  synonyms: ['base currency', 'base ccy', 'source currency', 'from currency', 'from'],
};
const PER_USD_FIELD: QuantityField = {
  name: 'perUsd',
  synonyms: ['units per usd', 'exchange rate', 'rate'],
  quantity: RATE,
};
const USD_FIELD: QuantityField = {
  name: BASE_CURRENCY,
  quantity: { ...RATE, units: { ...RATE_UNITS, isUsd: true } },
};
const FOREIGN_CURRENCY_FIELDS: QuantityField[] = FOREIGN_CURRENCY_CODES.map((name) => ({
  name,
  quantity: RATE,
}));

const FIELDS = [
  DATE_FIELD,
  CURRENCY_FIELD,
  BASE_FIELD,
  PER_USD_FIELD,
  USD_FIELD,
  ...FOREIGN_CURRENCY_FIELDS,
];

/** Rejects a row whose base column names another currency than `base`. */
function checkBaseColumn(row: TableRow, base: string): boolean {
  const isSameBase = !row.hasValue(BASE_FIELD) || row.getText(BASE_FIELD).toUpperCase() === base;
  if (!isSameBase) row.rejectCell(BASE_FIELD, `must be ${base}`);
  return isSameBase;
}

/** Rejects a row in which the base currency's own rate, in `field`, is not 1. */
function checkBaseRate(row: TableRow, field: QuantityField, base: string): boolean {
  if (!row.hasValue(field)) return true;
  const rate = row.readQuantity(field);
  if (rate !== undefined && rate !== '1')
    row.rejectCell(field, `must be 1, since the rates are per ${base}; check --base`);
  return rate === '1';
}

function readSingleRate(row: TableRow): RowPrice[] {
  const currency = row.getText(CURRENCY_FIELD).toUpperCase();
  if (!isCurrencyCode(currency)) {
    row.rejectCell(CURRENCY_FIELD, 'is not the ISO 4217 code of a currency in use, such as ZAR');
    return [];
  }
  if (!checkBaseColumn(row, BASE_CURRENCY) || !row.hasValue(PER_USD_FIELD)) return [];
  if (currency === BASE_CURRENCY) {
    checkBaseRate(row, PER_USD_FIELD, BASE_CURRENCY);
    return [];
  }
  const value = row.readQuantity(PER_USD_FIELD);
  return value === undefined ? [] : [{ symbol: currency, value, field: PER_USD_FIELD }];
}

/** Reads a row with a column per currency, and converts its rates from per `base` to per USD. */
function readRateColumns(row: TableRow, fields: QuantityField[], base: string): RowPrice[] {
  const baseField = [USD_FIELD, ...fields].find(({ name }) => name === base);
  if (!checkBaseColumn(row, base) || (baseField && !checkBaseRate(row, baseField, base))) return [];

  const rates = fields
    .filter((field) => field !== baseField && row.hasValue(field))
    .flatMap((field) => {
      const value = row.readQuantity(field);
      return value === undefined ? [] : [{ symbol: field.name, value, field }];
    });
  if (base === BASE_CURRENCY) return rates;

  const usdPerBase = row.hasValue(USD_FIELD) ? row.readQuantity(USD_FIELD) : undefined;
  if (usdPerBase === undefined) return [];
  return [...rates, { symbol: base, value: '1', field: USD_FIELD }].map((rate) => ({
    ...rate,
    value: Decimal.div(rate.value, usdPerBase)
      .toDecimalPlaces(RATE_DECIMALS, Decimal.ROUND_HALF_UP)
      .toFixed(),
  }));
}

/** Throws if `titleText` names a foreign currency, for rates that are about to be read as per USD. */
function assertUsdTitle(titleText: string): void {
  const currency = findForeignCurrency(titleText);
  if (!currency || USD_TITLE_BASE.test(titleText)) return;
  throw new ImportError(
    `The title names the currency ${currency}, but the rates would be read as per USD. ` +
      'If they are, write "per USD" in the title. Other rates need a column per currency and --base.',
  );
}

function chooseLayout({ columns, notes, title }: Table, base?: string): RowPriceReader {
  const titleBase = TITLE_BASE.exec(title)?.[0] ?? '';
  const rateHeader = columns.get(PER_USD_FIELD)?.header;
  if (columns.has(CURRENCY_FIELD) && rateHeader !== undefined) {
    const isBaseExplicit = columns.has(BASE_FIELD) || mentionsUsd(rateHeader);
    assertUsdTitle(isBaseExplicit ? titleBase : title);
    const statedBase = findForeignCurrency(rateHeader) ?? base;
    if (statedBase === undefined || statedBase === BASE_CURRENCY) return readSingleRate;
    throw new ImportError(
      `Rates per ${statedBase} need a column per currency. A file with one rate a row must be per USD.`,
    );
  }

  const fields = FOREIGN_CURRENCY_FIELDS.filter((field) => columns.has(field));
  if (fields.length === 0 && !columns.has(USD_FIELD)) {
    throw new ImportError(
      'The file needs the columns currency and perUsd, or a column per currency, such as ZAR. ' +
        `Map one with --column NAME=HEADER. ${notes.join('. ')}`,
    );
  }
  if (base === undefined) {
    throw new ImportError(
      'The file does not say which currency its rates are per. Add --base EUR or --base USD.',
    );
  }
  if (base !== BASE_CURRENCY && !columns.has(USD_FIELD)) {
    throw new ImportError(`--base ${base} needs a USD column, to convert the rates to per USD.`);
  }
  if (base === BASE_CURRENCY) assertUsdTitle(titleBase);
  return (row) => readRateColumns(row, fields, base);
}

/** One day at parity is possible, but a USD column that is 1 throughout means rates per USD. */
async function assertNotPerUsd(table: Table, base: string): Promise<void> {
  let hasUsdRate = false;
  // The import's own pass reports the faults.
  for await (const row of table.readRows([])) {
    const rate = row.readQuantity(USD_FIELD);
    if (rate === undefined) continue;
    if (rate !== '1') return;
    hasUsdRate = true;
  }
  if (!hasUsdRate) return;
  throw new ImportError(
    `The USD column is 1 in every row, so the rates are per USD, not per ${base}. Use --base USD.`,
  );
}

export async function importRates(
  services: ImportServices,
  filePath: string,
  options: RateOptions,
): Promise<ImportReport> {
  const table = await openTable(filePath, FIELDS, options, services.reportProgress);
  const readRowPrices = chooseLayout(table, options.base);
  if (options.base && options.base !== BASE_CURRENCY) await assertNotPerUsd(table, options.base);
  return importPrices(
    services,
    { table, series: RATE_SERIES, dateField: DATE_FIELD, readRowPrices },
    options,
  );
}

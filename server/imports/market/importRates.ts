import { PER_USD_RANGE } from '@troyline/domain/acceptedRanges';
import { Decimal } from '@troyline/domain/decimal';
import { BASE_CURRENCY } from '@troyline/domain/market';
import { CURRENCY_CODES, isCurrencyCode } from '@troyline/domain/regions';
import { sql } from 'kysely';
import type { Database } from '../../database/connect';
import { ImportError } from '../errors';
import type { ImportReport, ImportServices } from '../importRun';
import type { Caption } from '../table/captions';
import { CURRENCY_NAMES, findForeignCurrency, mentionsUsd } from '../table/currencies';
import type { Field, Quantity, QuantityField } from '../table/fields';
import { suggestMappings } from '../table/matchColumns';
import { openTable, type Table } from '../table/openTable';
import type { TableRow } from '../table/tableRow';
import { RATE_UNITS } from '../table/units';
import { convertRates } from './convertRates';
import {
  importPrices,
  type PriceOptions,
  type RowPrice,
  type RowPriceReader,
} from './importPrices';
import { RATE_SERIES } from './priceSeries';
import { createDateField } from './priceTime';
import type { DirectionOption } from './rateDirection';

interface RateOptions extends PriceOptions {
  /** The currency against which a file with a column per currency quotes its rates. */
  base?: string;
  direction?: DirectionOption[];
}

/** A rate as the file gives it, in either direction. */
const RATE: Quantity = {
  ...PER_USD_RANGE,
  min: Decimal.div(1, PER_USD_RANGE.max).toFixed(),
  units: RATE_UNITS,
  storedUnit: 'against the base currency',
  neutralWords: ['rate'],
  hasFineDecimals: true,
  isExchangeRate: true,
};

/** The words of a caption that state the base, as in "per EUR" or "against the Swiss franc". */
const BASE_PHRASE = /\b(per|against|base)\b\S*( \S+){0,3}/i;
const USD_BASE_PHRASE = /\b(per|against|base( currency)?)\W+(the |1 )?(usd|u\.?s)\b/i;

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

function createCurrencyField(currency: string, base: string): QuantityField {
  return {
    name: currency,
    synonyms: [`${currency} per ${base}`, `${base} per ${currency}`],
    quantity:
      currency === BASE_CURRENCY ? { ...RATE, units: { ...RATE_UNITS, isUsd: true } } : RATE,
  };
}

/** Rejects a row whose base column names another currency than `base`. */
function checkBaseColumn(row: TableRow, base: string): boolean {
  const isSameBase = !row.hasValue(BASE_FIELD) || row.getText(BASE_FIELD).toUpperCase() === base;
  if (!isSameBase) row.rejectCell(BASE_FIELD, `must be ${base}`);
  return isSameBase;
}

/** Rejects a row in which the base currency's own rate, in `field`, is not 1. */
function checkBaseRate(row: TableRow, field: QuantityField, base: string): boolean {
  if (!row.hasNumber(field)) return true;
  const rate = row.readQuantity(field);
  if (rate !== undefined && rate !== '1')
    row.rejectCell(field, `must be 1, since the rates are per ${base}; check --base`);
  return rate === '1';
}

function readSingleRate(row: TableRow): RowPrice[] {
  const currency = row.getText(CURRENCY_FIELD).toUpperCase();
  if (!isCurrencyCode(currency)) {
    const isIsoCode = /^[A-Z]{3}$/.test(currency) && CURRENCY_NAMES.of(currency) !== undefined;
    if (isIsoCode) row.noteIgnored('rows', CURRENCY_FIELD);
    else row.rejectCell(CURRENCY_FIELD, 'is not the ISO 4217 code of a currency, such as ZAR');
    return [];
  }
  if (!checkBaseColumn(row, BASE_CURRENCY) || !row.hasNumber(PER_USD_FIELD)) return [];
  if (currency === BASE_CURRENCY) {
    checkBaseRate(row, PER_USD_FIELD, BASE_CURRENCY);
    return [];
  }
  const value = row.readQuantity(PER_USD_FIELD);
  return value === undefined
    ? []
    : [{ symbol: currency, value, usdValue: '1', field: PER_USD_FIELD }];
}

/** Reads a row with a column per currency. The USD column gives the rate of `base` itself. */
function readRateColumns(row: TableRow, fields: QuantityField[], base: string): RowPrice[] {
  const baseField = fields.find(({ name }) => name === base);
  if (!checkBaseColumn(row, base) || (baseField && !checkBaseRate(row, baseField, base))) return [];

  const rates = fields
    .filter((field) => field !== baseField && row.hasNumber(field))
    .flatMap((field) => {
      const value = row.readQuantity(field);
      return value === undefined ? [] : [{ value, field }];
    });
  const usdRate = rates.find(({ field }) => field.name === BASE_CURRENCY);
  const usdValue = base === BASE_CURRENCY ? '1' : usdRate?.value;
  if (usdValue === undefined) return [];
  return rates.map(({ value, field }) =>
    field === usdRate?.field
      ? { symbol: base, value: '1', usdValue, field }
      : { symbol: field.name, value, usdValue, field },
  );
}

/** Throws if a caption names a foreign currency, for rates that are about to be read as per USD. */
function assertUsdCaptions(captions: Caption[]): void {
  for (const { location, text } of captions) {
    const currency = findForeignCurrency(text);
    if (!currency || USD_BASE_PHRASE.test(text)) continue;
    throw new ImportError(
      `${location} names the currency ${currency}, but the rates would be read as per USD. ` +
        'If they are, write "per USD" there. Other rates need a column per currency and --base.',
    );
  }
}

function extractBasePhrase({ location, text }: Caption): Caption {
  return { location, text: BASE_PHRASE.exec(text)?.[0] ?? '' };
}

function chooseLayout(
  { columns, headers, captions }: Table,
  currencyFields: QuantityField[],
  base?: string,
): RowPriceReader {
  const basePhrases = captions.map(extractBasePhrase);
  const rateHeader = columns.get(PER_USD_FIELD)?.header;
  if (columns.has(CURRENCY_FIELD) && rateHeader !== undefined) {
    const isBaseExplicit = columns.has(BASE_FIELD) || mentionsUsd(rateHeader);
    assertUsdCaptions(isBaseExplicit ? basePhrases : captions);
    const statedBase = findForeignCurrency(rateHeader) ?? base;
    if (statedBase === undefined || statedBase === BASE_CURRENCY) return readSingleRate;
    throw new ImportError(
      `Rates per ${statedBase} need a column per currency. A file with one rate a row must be per USD.`,
    );
  }

  const fields = currencyFields.filter((field) => columns.has(field));
  if (fields.length === 0) {
    const fieldName = columns.has(CURRENCY_FIELD) ? PER_USD_FIELD.name : 'CURRENCY';
    throw new ImportError(
      'The file needs the columns currency and perUsd, or a column per currency, such as ZAR. ' +
        suggestMappings(headers, [`${fieldName}=HEADER`]),
    );
  }
  if (base === undefined) {
    throw new ImportError(
      'The file does not say which currency its rates are per. Add --base EUR or --base USD.',
    );
  }
  if (base !== BASE_CURRENCY && !fields.some(({ name }) => name === BASE_CURRENCY)) {
    throw new ImportError(`--base ${base} needs a USD column, to convert the rates to per USD.`);
  }
  const hasUsdHeaders = fields.every((field) => mentionsUsd(columns.get(field)?.header ?? ''));
  if (base === BASE_CURRENCY && !hasUsdHeaders) assertUsdCaptions(basePhrases);
  return (row) => readRateColumns(row, fields, base);
}

/** One day at parity is possible, but a USD column that is 1 throughout means rates per USD. */
async function assertNotPerUsd(transaction: Database, base: string): Promise<void> {
  const { rows } = await sql`select from staged_prices having bool_and(usd_value = 1)`.execute(
    transaction,
  );
  if (rows.length === 0) return;
  throw new ImportError(
    `The USD column is 1 in every row, so the rates are per USD, not per ${base}. Use --base USD.`,
  );
}

export async function importRates(
  services: ImportServices,
  filePath: string,
  options: RateOptions,
): Promise<ImportReport> {
  const { base = BASE_CURRENCY, direction = [] } = options;
  if (direction.some(({ currency }) => currency === base)) {
    throw new ImportError(`--direction takes the currency of a column, not the base ${base}.`);
  }
  const currencyFields = CURRENCY_CODES.map((currency) => createCurrencyField(currency, base));
  const fields = [DATE_FIELD, CURRENCY_FIELD, BASE_FIELD, PER_USD_FIELD, ...currencyFields];
  const table = await openTable(filePath, fields, options, services.reportProgress);
  const readRowPrices = chooseLayout(table, currencyFields, options.base);

  async function convertPrices(transaction: Database) {
    if (base !== BASE_CURRENCY) await assertNotPerUsd(transaction, base);
    await convertRates(transaction, table, base, direction);
  }

  return importPrices(
    services,
    { table, series: RATE_SERIES, dateField: DATE_FIELD, readRowPrices, base, convertPrices },
    options,
  );
}

import { Decimal, type DecimalString } from '@troyline/domain/decimal';
import { formatNumber } from '@troyline/domain/format';
import { sql, type RawBuilder } from 'kysely';

/** Metal quotes and exchange rates follow the same rules, in tables with different names. */
export interface PriceSeries {
  noun: string;
  table: RawBuilder<unknown>;
  symbol: RawBuilder<unknown>;
  time: RawBuilder<unknown>;
  value: RawBuilder<unknown>;
  describePrice(symbol: string, value: DecimalString): string;
}

const DISPLAYED_DIGITS = 7;

const formatValue = (value: DecimalString) =>
  formatNumber(new Decimal(value).toSignificantDigits(DISPLAYED_DIGITS).toFixed());

export const QUOTE_SERIES: PriceSeries = {
  noun: 'quote',
  table: sql.table('metalQuotes'),
  symbol: sql.ref('metal'),
  time: sql.ref('quotedAt'),
  value: sql.ref('usdPerOz'),
  describePrice: (metal, value) => `1 troy ounce of ${metal} = ${formatValue(value)} USD`,
};

export const RATE_SERIES: PriceSeries = {
  noun: 'rate',
  table: sql.table('fxRates'),
  symbol: sql.ref('currency'),
  time: sql.ref('asOf'),
  value: sql.ref('perUsd'),
  describePrice: (currency, value) => `1 USD = ${formatValue(value)} ${currency}`,
};

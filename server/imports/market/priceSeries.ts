import { sql, type RawBuilder } from 'kysely';

/** Metal quotes and exchange rates follow the same rules, in tables with different names. */
export interface PriceSeries {
  noun: string;
  table: RawBuilder<unknown>;
  symbol: RawBuilder<unknown>;
  time: RawBuilder<unknown>;
  value: RawBuilder<unknown>;
}

export const QUOTE_SERIES: PriceSeries = {
  noun: 'quote',
  table: sql.table('metalQuotes'),
  symbol: sql.ref('metal'),
  time: sql.ref('quotedAt'),
  value: sql.ref('usdPerOz'),
};

export const RATE_SERIES: PriceSeries = {
  noun: 'rate',
  table: sql.table('fxRates'),
  symbol: sql.ref('currency'),
  time: sql.ref('asOf'),
  value: sql.ref('perUsd'),
};

import type { DecimalString } from '@troyline/domain/decimal';
import { sql } from 'kysely';
import type { Database } from '../../database/connect';
import { runExclusively } from '../../database/locks';
import {
  shouldWrite,
  type ImportReport,
  type ImportServices,
  type WriteOptions,
} from '../importRun';
import { stageRows } from '../stageRows';
import type { Field } from '../table/fields';
import type { Table, TableOptions } from '../table/openTable';
import type { TableRow } from '../table/tableRow';
import type { PriceSeries } from './priceSeries';
import { readPriceTime } from './priceTime';
import { reviewPrices, type FilePrice } from './reviewPrices';

export interface PriceOptions extends TableOptions, WriteOptions {
  acceptJumps?: boolean;
}

export interface RowPrice {
  symbol: string;
  value: DecimalString;
  /** The column that a fault in this price points to. */
  field: Field;
}

export type RowPriceReader = (row: TableRow) => RowPrice[];

interface PriceFile {
  table: Table;
  series: PriceSeries;
  dateField: Field;
  readRowPrices: RowPriceReader;
}

const STAGED_COLUMN_TYPES = {
  symbol: 'text',
  value: 'numeric',
  pricedAt: 'timestamptz',
  periodStart: 'timestamptz',
  periodEnd: 'timestamptz',
  line: 'integer',
  header: 'text',
  text: 'text',
};

async function* readFilePrices(
  { table, dateField, readRowPrices }: PriceFile,
  now: Date,
): AsyncGenerator<FilePrice> {
  for await (const row of table.readRows()) {
    const prices = readRowPrices(row);
    if (prices.length === 0 && !row.hasValue(dateField)) continue;
    const time = readPriceTime(row, dateField, now.toISOString());
    if (!time) continue;
    for (const { symbol, value, field } of prices) {
      yield {
        symbol,
        value,
        ...time,
        line: row.line,
        header: row.getHeader(field),
        text: row.getText(field),
      };
    }
  }
}

async function writePrices(transaction: Database, { table, symbol, time, value }: PriceSeries) {
  // The equality on the day lets PostgreSQL hash the join.
  await sql`
    delete from ${table} using staged_prices staged
    where ${symbol} = staged.symbol and not is_from_feed
      and date_trunc('day', ${time}, 'UTC') = date_trunc('day', period_start, 'UTC')
      and ${time} between period_start and period_end`.execute(transaction);
  await sql`
    insert into ${table} (${symbol}, ${time}, is_from_feed, ${value})
    select symbol, priced_at, false, value from staged_prices order by symbol, priced_at`.execute(
    transaction,
  );
  await sql`analyze ${table}`.execute(transaction);
}

/** Imports metal quotes or exchange rates. The counts are of prices, of which a row can have several. */
export function importPrices(
  { db, clock }: ImportServices,
  file: PriceFile,
  options: PriceOptions,
): Promise<ImportReport> {
  const { table, series } = file;
  return runExclusively(db, 'market', async (transaction) => {
    await stageRows(
      transaction,
      'staged_prices',
      STAGED_COLUMN_TYPES,
      readFilePrices(file, clock.now()),
    );

    table.reportStep('Comparing with the stored prices');
    const { counts, faults: priceFaults } = await reviewPrices(
      transaction,
      series,
      options.acceptJumps ?? false,
    );
    const faults = table.faults.concat(priceFaults);

    if (shouldWrite(faults, options) && counts.added + counts.changed > 0) {
      table.reportStep('Writing prices');
      await writePrices(transaction, series);
    }
    return { counts, faults, notes: table.notes };
  });
}

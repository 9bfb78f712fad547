import type { DecimalString } from '@troyline/domain/decimal';
import { sql } from 'kysely';
import type { Database } from '../../database/connect';
import { runExclusively } from '../../database/locks';
import { shouldWrite, type ImportReport, type ImportServices } from '../importRun';
import { stageRows } from '../stageRows';
import type { Field } from '../table/fields';
import type { Table, TableOptions } from '../table/openTable';
import type { TableRow } from '../table/tableRow';
import type { PriceSeries } from './priceSeries';
import { readPriceTime } from './priceTime';
import { rejectConflictingPrices } from './rejectConflictingPrices';
import { reviewPrices, type FilePrice, type ReviewOptions } from './reviewPrices';
import { summarizePrices } from './summarizePrices';

export type PriceOptions = TableOptions & ReviewOptions;

export interface RowPrice {
  symbol: string;
  value: DecimalString;
  /** For an exchange rate, the US dollar's rate against the same base. */
  usdValue?: DecimalString;
  /** The column that an error in this price points to. */
  field: Field;
}

export type RowPriceReader = (row: TableRow) => RowPrice[];

interface PriceFile {
  table: Table;
  series: PriceSeries;
  dateField: Field;
  readRowPrices: RowPriceReader;
  /** For exchange rates, the currency that the file's rates are against. */
  base?: string;
  /** Updates `staged_prices`, if its values are not yet in the stored unit. */
  convertPrices?: (transaction: Database) => Promise<void>;
}

const STAGED_COLUMN_TYPES = {
  symbol: 'text',
  value: 'numeric',
  usdValue: 'numeric',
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
): AsyncGenerator<FilePrice & Pick<RowPrice, 'usdValue'>> {
  for await (const row of table.readRows()) {
    const prices = readRowPrices(row);
    if (prices.length === 0 && !row.hasValue(dateField)) continue;
    const time = readPriceTime(row, dateField, now.toISOString());
    if (!time) continue;
    for (const { symbol, value, usdValue, field } of prices) {
      yield { symbol, value, usdValue, ...time, ...row.getSource(field) };
    }
  }
}

async function writePrices(
  transaction: Database,
  { table, symbol, time, value }: PriceSeries,
  { replaceDays }: ReviewOptions,
) {
  const isReplaced = replaceDays
    ? sql`true`
    : sql`not is_from_feed and ${time} between period_start and period_end`;
  await sql`
    delete from ${table} using staged_prices staged
    where ${symbol} = staged.symbol and ${isReplaced}
      and date_trunc('day', ${time}, 'UTC') = date_trunc('day', period_start, 'UTC')
  `.execute(transaction);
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
    await file.convertPrices?.(transaction);
    const { errors, notes } = table;
    await rejectConflictingPrices(transaction, errors, file.base);
    const review = await reviewPrices(transaction, series, errors, options);
    const { counts } = review;

    if (shouldWrite(errors, options) && counts.added + counts.changed > 0) {
      table.reportStep('Writing prices');
      await writePrices(transaction, series, options);
    }
    return { counts, errors, notes, summary: summarizePrices(review, series, clock.now()) };
  });
}

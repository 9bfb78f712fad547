/**
 * Converts `staged_prices` from the file's rates to units per USD. A staged row has the currency's
 * rate against the base in `value`, and the US dollar's in `usd_value`. The base's own rate is 1, so
 * the row with the base as its symbol stands for the USD column.
 */
import { PER_USD_RANGE } from '@troyline/domain/acceptedRanges';
import { toDay } from '@troyline/domain/days';
import { RATE_DECIMALS } from '@troyline/domain/exact';
import { BASE_CURRENCY, MAX_CARRY_DAYS } from '@troyline/domain/market';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/connect';
import { ImportError } from '../errors';
import { rejectRows } from '../rejectRows';
import { describeOutOfRange } from '../table/numbers';
import type { Table } from '../table/openTable';
import {
  assertPlainRate,
  chooseDirection,
  findStatedDirection,
  type Direction,
  type DirectionOption,
  type RateColumn,
} from './rateDirection';
import type { FilePrice } from './reviewPrices';

/** The stored rates decide a direction if its reading is this near, and the other this far away. */
const MAX_NEAR_DEVIATION = 0.03;
const MIN_FAR_DEVIATION = 0.1;

/** A column with its latest rate. */
type SampledColumn = RateColumn & FilePrice;

/** The casts set the precision of the division. */
function selectPerUsd(direction: Direction, usdDirection: Direction): RawBuilder<string> {
  const selectPerBase = (columnName: string, columnDirection: Direction) => {
    const rate = sql`${sql.ref(columnName)}::numeric(50, 32)`;
    return columnDirection === 'per-base' ? rate : sql`(1 / ${rate})`;
  };
  return sql`(${selectPerBase('value', direction)} / ${selectPerBase('usdValue', usdDirection)})`;
}

/**
 * By symbol, the direction that agrees with the stored rates in most of the file's weeks. While
 * `usdDirection` is unknown, the USD column is read in the same direction as the tested one.
 */
async function compareWithStored(transaction: Database, usdDirection?: Direction) {
  const selectDeviation = (direction: Direction) =>
    sql`abs(${selectPerUsd(direction, usdDirection ?? direction)} / per_usd - 1)`;
  const isDecisive = (near: Direction, far: Direction) =>
    sql`${selectDeviation(near)} <= ${MAX_NEAR_DEVIATION} and ${selectDeviation(far)} > ${MIN_FAR_DEVIATION}`;
  const maxDistance = sql`make_interval(days => ${MAX_CARRY_DAYS})`;
  const { rows } = await sql<{ symbol: string; direction: Direction | null }>`
    select symbol, mode() within group (order by case
      when ${isDecisive('per-base', 'in-base')} then 'per-base'
      when ${isDecisive('in-base', 'per-base')} then 'in-base'
    end) direction
    from weekly_rates, lateral (
      select per_usd from (
        (select * from fx_rates
          where currency = symbol and as_of between priced_at - ${maxDistance} and priced_at
          order by as_of desc limit 1)
        union all
        (select * from fx_rates
          where currency = symbol and as_of between priced_at and priced_at + ${maxDistance}
          order by as_of limit 1)
      ) neighbors
      order by greatest(as_of - priced_at, priced_at - as_of) limit 1
    ) nearest
    group by symbol`.execute(transaction);
  return new Map(rows.map(({ symbol, direction }) => [symbol, direction ?? undefined]));
}

/** Every rate is divided by the USD column, so that column's direction is settled first. */
async function findStoredDirections(
  transaction: Database,
  columns: SampledColumn[],
  options: DirectionOption[],
) {
  const directions = await compareWithStored(transaction);
  const usdColumn = columns.find(({ currency }) => currency === BASE_CURRENCY);
  if (!usdColumn) return directions;

  const { symbol } = usdColumn;
  const usdDirection = findStatedDirection(usdColumn, options) ?? directions.get(symbol);
  if (!usdDirection) return directions;
  return (await compareWithStored(transaction, usdDirection)).set(symbol, directions.get(symbol));
}

/** Creates the temporary table `weekly_rates`, with each symbol's last staged rate of each week. */
async function sampleColumns(
  transaction: Database,
  { columns, captions }: Table,
  base: string,
): Promise<SampledColumn[]> {
  await sql`
    create temporary table weekly_rates on commit drop as
    select distinct on (symbol, week) *, date_trunc('week', priced_at) as week
    from staged_prices order by symbol, week, priced_at desc`.execute(transaction);
  const { rows } = await sql<FilePrice>`
    select distinct on (symbol) * from weekly_rates order by symbol, week desc
  `.execute(transaction);
  return rows.map((price) => ({
    ...price,
    currency: price.symbol === base ? BASE_CURRENCY : price.symbol,
    base,
    captionText: captions.map(({ text }) => text).join(' '),
    isMapped: [...columns.values()].some(
      ({ header, isMapped }) => isMapped && header === price.header,
    ),
  }));
}

function describeReadings({ header, text, pricedAt, currency, base }: SampledColumn): string {
  return (
    `Column "${header}" on ${toDay(pricedAt)} can mean:\n` +
    `  1 ${base} = ${text} ${currency}, with --direction ${currency}=per-base\n` +
    `  1 ${currency} = ${text} ${base}, with --direction ${currency}=in-base`
  );
}

/** Returns the symbols whose columns are `in-base`. Throws if any column's direction is in doubt. */
async function listInBaseSymbols(
  transaction: Database,
  columns: SampledColumn[],
  options: DirectionOption[],
): Promise<string[]> {
  const storedDirections = await findStoredDirections(transaction, columns, options);
  const isKnownInBase = (column: SampledColumn) =>
    (findStatedDirection(column, options) ?? storedDirections.get(column.symbol)) === 'in-base';
  const inBaseHeaders = columns.filter(isKnownInBase).map(({ header }) => header);
  const getDirection = (column: SampledColumn) =>
    chooseDirection(column, options, {
      storedDirection: storedDirections.get(column.symbol),
      inBaseHeaders,
    });

  const descriptions = columns
    .filter((column) => !getDirection(column))
    .map((column) => {
      const direction = storedDirections.get(column.symbol);
      return describeReadings(column) + (direction ? `\n  The stored rates fit ${direction}.` : '');
    });
  if (descriptions.length > 0) {
    throw new ImportError(
      `${descriptions.join('\n')}\nNothing was imported. Add the option of the right reading. ` +
        'Without a currency, as in --direction in-base, it applies to every column.',
    );
  }
  return columns.filter((column) => getDirection(column) === 'in-base').map(({ symbol }) => symbol);
}

export async function convertRates(
  transaction: Database,
  table: Table,
  base: string,
  options: DirectionOption[],
): Promise<void> {
  const columns = await sampleColumns(transaction, table, base);
  columns.forEach(assertPlainRate);
  const inBaseSymbols = await listInBaseSymbols(transaction, columns, options);
  const usdDirection = inBaseSymbols.includes(base) ? 'in-base' : 'per-base';
  await sql`
    update staged_prices set value = trim_scale(round(
      case when symbol = any(${inBaseSymbols}) then ${selectPerUsd('in-base', usdDirection)}
        else ${selectPerUsd('per-base', usdDirection)} end,
      ${RATE_DECIMALS}
    ))`.execute(transaction);

  const reason = `reads as %s per USD, ${describeOutOfRange(PER_USD_RANGE)}`;
  await rejectRows(
    transaction,
    table.errors,
    sql`
      delete from staged_prices where value not between ${PER_USD_RANGE.min} and ${PER_USD_RANGE.max}
      returning line, header, text, format(${reason}, value) reason`,
  );
}

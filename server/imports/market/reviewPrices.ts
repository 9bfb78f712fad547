import { countDaysBetween, toDay, type Timestamp } from '@troyline/domain/days';
import type { DecimalString } from '@troyline/domain/decimal';
import { MAX_CARRY_DAYS } from '@troyline/domain/market';
import { isPriceJump } from '@troyline/domain/priceJump';
import { sql } from 'kysely';
import type { Database } from '../../database/connect';
import { createCellFault, type Fault, type ImportCounts } from '../importRun';
import { readBatches } from '../readBatches';
import type { PriceSeries } from './priceSeries';
import type { PriceTime } from './priceTime';

/** A metal's USD price per ounce or a currency's units per USD, with the cell that it came from. */
export interface FilePrice extends PriceTime {
  symbol: string;
  value: DecimalString;
  line: number;
  header: string;
  text: string;
}

interface ComparedPrice extends FilePrice {
  rowId: string;
  replacedValue: DecimalString | null;
  /** The latest stored price before this one that this one does not replace. */
  storedValue: DecimalString | null;
  storedAt: Timestamp | null;
  isStoredFromFeed: boolean | null;
}

/** The price with which the next one in time is compared. */
type Baseline = Pick<FilePrice, 'symbol' | 'value' | 'pricedAt' | 'periodEnd'>;

/**
 * `trim_scale` makes equal values equal as strings. The interval only bounds the index scan;
 * `findBaseline` applies the exact limit.
 */
function selectComparedPrices({ table, symbol, time, value }: PriceSeries) {
  return sql<ComparedPrice>`
    select staged.ctid::text row_id, staged.*, replaced.*, stored.*
    from staged_prices staged
    left join lateral (
      select trim_scale(${value}) replaced_value from ${table}
      where ${symbol} = staged.symbol and not is_from_feed
        and ${time} between period_start and period_end
      order by ${time} desc limit 1
    ) replaced on true
    left join lateral (
      select trim_scale(${value}) stored_value, ${time} stored_at, is_from_feed is_stored_from_feed
      from ${table}
      where ${symbol} = staged.symbol
        and ${time} between priced_at - make_interval(days => ${MAX_CARRY_DAYS + 2}) and priced_at
        and (is_from_feed or ${time} < period_start)
      order by ${time} desc, is_from_feed desc limit 1
    ) stored on true
    order by symbol, period_start, period_end desc, line`;
}

/** The later of the stored price and the file's own price before `price`, if it is recent. */
function findBaseline(price: ComparedPrice, fileBaseline?: Baseline): Baseline | undefined {
  const { symbol, storedValue, storedAt, isStoredFromFeed } = price;
  let baseline = fileBaseline?.symbol === symbol ? fileBaseline : undefined;
  if (storedValue !== null && storedAt !== null) {
    const supersededUntil = isStoredFromFeed ? baseline?.pricedAt : baseline?.periodEnd;
    if (supersededUntil === undefined || storedAt > supersededUntil) {
      baseline = { symbol, value: storedValue, pricedAt: storedAt, periodEnd: storedAt };
    }
  }
  if (!baseline) return undefined;
  const ageDays = countDaysBetween(toDay(baseline.pricedAt), toDay(price.pricedAt));
  return ageDays <= MAX_CARRY_DAYS ? baseline : undefined;
}

function describeJump(price: ComparedPrice, baseline?: Baseline): string | undefined {
  const { symbol, value, replacedValue } = price;
  const formatReason = (previous: string) =>
    `makes ${symbol} jump to ${value} from ${previous}; if that is right, add --accept-jumps`;
  if (replacedValue !== null && isPriceJump({ ...price, value: replacedValue }, price)) {
    return formatReason(`the ${replacedValue} that it replaces`);
  }
  if (baseline && isPriceJump({ ...price, value: baseline.value }, price)) {
    return formatReason(`the ${baseline.value} before it`);
  }
  return undefined;
}

/** Returns a function that classifies prices in the order of `selectComparedPrices`. */
function createPriceClassifier(acceptJumps: boolean) {
  let lastAccepted: FilePrice | undefined;
  let fileBaseline: Baseline | undefined;

  return (price: ComparedPrice): keyof ImportCounts | Fault => {
    const createFault = (reason: string) =>
      createCellFault(price.line, price.header, price.text, reason);

    if (lastAccepted?.symbol === price.symbol && price.periodStart <= lastAccepted.periodEnd) {
      if (price.value === lastAccepted.value) return 'unchanged';
      return createFault(
        `differs from line ${lastAccepted.line}, which gives ${price.symbol} for the same date`,
      );
    }

    const isUnchanged = price.value === price.replacedValue;
    if (!isUnchanged && !acceptJumps) {
      const baseline = findBaseline(price, fileBaseline);
      const jump = describeJump(price, baseline);
      if (jump) {
        // Keeps the baseline recent, or a run in the wrong unit would pass after its first week.
        fileBaseline = baseline && { ...baseline, pricedAt: price.pricedAt };
        return createFault(jump);
      }
    }

    lastAccepted = price;
    fileBaseline = price;
    if (isUnchanged) return 'unchanged';
    return price.replacedValue === null ? 'added' : 'changed';
  };
}

/** Compares `staged_prices` with the stored ones, and leaves in it only the prices to write. */
export async function reviewPrices(
  transaction: Database,
  series: PriceSeries,
  acceptJumps: boolean,
): Promise<{ counts: ImportCounts; faults: Fault[] }> {
  const classifyPrice = createPriceClassifier(acceptJumps);
  const counts = { added: 0, changed: 0, unchanged: 0 };
  const faults: Fault[] = [];

  for await (const prices of readBatches(transaction, selectComparedPrices(series))) {
    const discardedRowIds: string[] = [];
    for (const price of prices) {
      const outcome = classifyPrice(price);
      if (typeof outcome === 'string') counts[outcome]++;
      else faults.push(outcome);
      if (outcome !== 'added' && outcome !== 'changed') discardedRowIds.push(price.rowId);
    }
    await sql`
      delete from staged_prices where ctid = any(array(select unnest(${discardedRowIds}::tid[])))
    `.execute(transaction);
  }
  return { counts, faults };
}

import { toDay, type Timestamp } from '@troyline/domain/days';
import type { DecimalString } from '@troyline/domain/decimal';
import { isPriceJump, type TimedPrice } from '@troyline/domain/priceJump';
import { sql } from 'kysely';
import type { Database } from '../../database/connect';
import { ImportError } from '../errors';
import type { ImportCounts } from '../importRun';
import { readBatches } from '../readBatches';
import { createRowError, type CellSource, type RowError, type RowErrors } from '../rowErrors';
import { JumpEvidence, toTimedPrice } from './jumpEvidence';
import type { PriceSeries } from './priceSeries';
import type { PriceTime } from './priceTime';

export interface ReviewOptions {
  acceptJumps?: boolean;
  /** Replaces everything that is stored for the file's days, the feed's prices included. */
  replaceDays?: boolean;
}

/** A metal's USD price per ounce or a currency's units per USD, with the cell that it came from. */
export interface FilePrice extends PriceTime, CellSource {
  symbol: string;
  value: DecimalString;
}

export interface ComparedPrice extends FilePrice {
  rowId: string;
  replacedValue: DecimalString | null;
  /** The nearest stored prices on each side, other than those that this price replaces. */
  previousValue: DecimalString | null;
  previousAt: Timestamp | null;
  isPreviousFromFeed: boolean | null;
  nextValue: DecimalString | null;
  nextAt: Timestamp | null;
  /** For the file's last price of a day: a different stored price that users see instead. */
  overridingValue: DecimalString | null;
}

export interface PriceReview {
  counts: ImportCounts;
  /** The last valid price of each symbol. */
  latestPrices: Map<string, ComparedPrice>;
  overriddenCount: number;
  lastOverridden?: ComparedPrice;
}

/**
 * `trim_scale` makes equal values equal as strings. At equal times the feed's price is the later
 * one. An unchanged price is not tested for a jump, so it needs no previous one.
 */
function selectComparedPrices({ table, symbol, time, value }: PriceSeries) {
  const isLater = sql`
    ${symbol} = staged.symbol and ${time} >= priced_at and (is_from_feed or ${time} > period_end)`;
  const dayEnd = sql`date_trunc('day', priced_at, 'UTC') + interval '24 hours'`;
  return sql<ComparedPrice>`
    select row_id, symbol, value, priced_at, period_start, period_end, line, header, text,
      replaced.*, previous.*, next.*,
      case when next_at < ${dayEnd} and next_in_file_at >= ${dayEnd} then (
        select nullif(trim_scale(${value}), staged.value) from ${table}
        where ${isLater} and ${time} < ${dayEnd}
        order by ${time} desc, is_from_feed desc limit 1
      ) end overriding_value
    from (
      select ctid::text row_id, *,
        lead(priced_at, 1, priced_at + interval '24 hours') over (
          partition by symbol order by period_start, period_end desc, line
        ) next_in_file_at
      from staged_prices
    ) staged
    left join lateral (
      select trim_scale(${value}) replaced_value from ${table}
      where ${symbol} = staged.symbol and not is_from_feed
        and ${time} between period_start and period_end
      order by ${time} desc limit 1
    ) replaced on true
    left join lateral (
      select trim_scale(${value}) previous_value, ${time} previous_at,
        is_from_feed is_previous_from_feed
      from ${table}
      where replaced_value is distinct from staged.value
        and ${symbol} = staged.symbol and ${time} < priced_at
        and (is_from_feed or ${time} < period_start)
      order by ${time} desc, is_from_feed desc limit 1
    ) previous on true
    left join lateral (
      select trim_scale(${value}) next_value, ${time} next_at from ${table}
      where ${isLater} order by ${time}, is_from_feed limit 1
    ) next on true
    order by symbol, period_start, period_end desc, line`;
}

/** The later of the stored price and the file's own price before `price`. */
function findPreviousPrice(price: ComparedPrice, fileBefore?: FilePrice): TimedPrice | undefined {
  const stored = toTimedPrice(price.previousValue, price.previousAt);
  if (!stored || !fileBefore) return stored ?? fileBefore;
  const supersededUntil = price.isPreviousFromFeed ? fileBefore.pricedAt : fileBefore.periodEnd;
  return stored.pricedAt > supersededUntil ? stored : fileBefore;
}

function describeJump(price: ComparedPrice, fileBefore?: FilePrice): string | undefined {
  const neighbors = Object.entries({
    'that it replaces': toTimedPrice(price.replacedValue, price.pricedAt),
    'before it': findPreviousPrice(price, fileBefore),
    'after it': toTimedPrice(price.nextValue, price.nextAt),
  });
  const [relation, neighbor] =
    neighbors.find(([, other]) => other && isPriceJump(other, price)) ?? [];
  if (!neighbor) return undefined;
  return `makes ${price.symbol} jump to ${price.value} from the ${neighbor.value} ${relation} (${toDay(neighbor.pricedAt)})`;
}

/** Returns a function that classifies prices in the order of `selectComparedPrices`. */
function createPriceClassifier({ acceptJumps, replaceDays }: ReviewOptions) {
  let lastAccepted: FilePrice | undefined;
  let lastJump: { symbol: string; error: RowError } | undefined;

  return (price: ComparedPrice): keyof ImportCounts | 'repeated' | RowError => {
    const fileBefore = lastAccepted?.symbol === price.symbol ? lastAccepted : undefined;
    if (fileBefore && price.periodStart <= fileBefore.periodEnd) return 'repeated';

    const isUnchanged = price.value === price.replacedValue;
    const jump = isUnchanged || acceptJumps ? undefined : describeJump(price, fileBefore);
    if (jump) {
      // Either side of a lasting step can be the wrong one, so only a lone spike can be skipped.
      if (lastJump?.symbol === price.symbol) {
        throw new ImportError(
          `${lastJump.error.message}\nNothing was imported, because line ${price.line} jumps too. Check the unit.`,
        );
      }
      const error = createRowError(price, `${jump}; if that is right, add --accept-jumps`);
      lastJump = { symbol: price.symbol, error };
      return error;
    }

    lastJump = undefined;
    lastAccepted = price;
    if (price.replacedValue === null) return 'added';
    return isUnchanged && !(replaceDays && price.overridingValue) ? 'unchanged' : 'changed';
  };
}

/**
 * Compares `staged_prices` with the stored ones, and leaves in it only the prices to write.
 * `rejectConflictingPrices` must have run, so that prices with overlapping periods are equal.
 */
export async function reviewPrices(
  transaction: Database,
  series: PriceSeries,
  errors: RowErrors,
  options: ReviewOptions,
): Promise<PriceReview> {
  const classifyPrice = createPriceClassifier(options);
  const jumpEvidence = new JumpEvidence();
  const review: PriceReview = {
    counts: { added: 0, changed: 0, unchanged: 0 },
    latestPrices: new Map(),
    overriddenCount: 0,
  };

  /** Returns whether `price` is to be written. */
  function recordPrice(price: ComparedPrice): boolean {
    const outcome = classifyPrice(price);
    if (typeof outcome !== 'string') {
      jumpEvidence.observeRejected(price, outcome);
      errors.add(outcome);
      return false;
    }
    if (outcome !== 'repeated') jumpEvidence.observeAccepted(price);
    review.counts[outcome === 'repeated' ? 'unchanged' : outcome]++;
    review.latestPrices.set(price.symbol, price);
    if (options.replaceDays) return outcome !== 'repeated';
    if (price.overridingValue !== null) {
      review.overriddenCount++;
      review.lastOverridden = price;
    }
    return outcome === 'added' || outcome === 'changed';
  }

  for await (const prices of readBatches(transaction, selectComparedPrices(series))) {
    const discardedRowIds: string[] = [];
    for (const price of prices) {
      if (!recordPrice(price)) discardedRowIds.push(price.rowId);
    }
    await sql`
      delete from staged_prices where ctid = any(array(select unnest(${discardedRowIds}::tid[])))
    `.execute(transaction);
  }
  jumpEvidence.assertDecided();
  return review;
}

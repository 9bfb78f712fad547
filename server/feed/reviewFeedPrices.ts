import type { Timestamp } from '@troyline/domain/days';
import { Decimal, type DecimalString } from '@troyline/domain/decimal';
import { isMetal } from '@troyline/domain/metals';
import { isPriceJump, type TimedPrice } from '@troyline/domain/priceJump';
import { sql } from 'kysely';
import differenceBy from 'lodash/differenceBy.js';
import type { Database } from '../database/connect';
import { QUOTE_SERIES, RATE_SERIES, type PriceSeries } from '../imports/market/priceSeries';
import type { FeedPrice, FeedPrices } from './parseFeedBody';

type StoredPrice = FeedPrice & TimedPrice;

export interface HeldPrice extends FeedPrice {
  /** The stored price from which `value` is a jump. */
  storedValue: DecimalString;
}

export interface FeedReview {
  newPrices: FeedPrice[];
  heldPrices: HeldPrice[];
}

/** Each symbol's stored prices just before, at and just after `quotedAt`, oldest first. */
async function selectAdjacentPrices(
  db: Database,
  series: PriceSeries,
  { quotedAt, prices }: FeedPrices,
): Promise<StoredPrice[]> {
  const { table, time } = series;
  const selectPrice = sql`
    select ${series.value} as value, ${time} as priced_at
    from ${table} where ${series.symbol} = symbol`;
  const { rows } = await sql<StoredPrice>`
    select * from unnest(${prices.map(({ symbol }) => symbol)}::text[]) symbol, lateral (
      (${selectPrice} and ${time} < ${quotedAt} order by ${time} desc, is_from_feed desc limit 1)
      union all (${selectPrice} and ${time} = ${quotedAt} order by is_from_feed desc limit 1)
      union all (${selectPrice} and ${time} > ${quotedAt} order by ${time} limit 1)
    ) adjacent
    order by priced_at`.execute(db);
  return rows;
}

function isSameValue(price: FeedPrice, stored: StoredPrice | undefined): boolean {
  return stored !== undefined && new Decimal(price.value).equals(stored.value);
}

function findJumps({ quotedAt, prices }: FeedPrices, storedPrices: StoredPrice[]): HeldPrice[] {
  return prices.flatMap((price) => {
    const adjacentPrices = storedPrices.filter(({ symbol }) => symbol === price.symbol);
    // A jump that the operator has accepted is not held again when the feed repeats its response.
    const replaced = adjacentPrices.find(({ pricedAt }) => pricedAt === quotedAt);
    if (isSameValue(price, replaced)) return [];

    const timedPrice = { value: price.value, pricedAt: quotedAt };
    const jumpOrigin = adjacentPrices.find((stored) => isPriceJump(stored, timedPrice));
    return jumpOrigin ? [{ ...price, storedValue: jumpOrigin.value }] : [];
  });
}

function isWeekend(timestamp: Timestamp): boolean {
  const [sunday, saturday] = [0, 6];
  return [saturday, sunday].includes(new Date(timestamp).getUTCDay());
}

/**
 * Some feeds repeat Friday's metal prices with weekend timestamps. A weekday's repeat is a real
 * quote: rhodium has been unchanged for 42 days in a row.
 */
function dropWeekendRepeats({ quotedAt, prices }: FeedPrices, storedPrices: StoredPrice[]) {
  const findLastStored = ({ symbol }: FeedPrice) =>
    storedPrices.findLast((stored) => stored.symbol === symbol && stored.pricedAt <= quotedAt);
  const isRepeat = prices
    .filter(({ symbol }) => isMetal(symbol))
    .every((price) => isSameValue(price, findLastStored(price)));
  return isWeekend(quotedAt) && isRepeat ? prices.filter(({ symbol }) => !isMetal(symbol)) : prices;
}

/** Compares a response with the stored prices. A weekend's repeats are in neither list. */
export async function reviewFeedPrices(
  db: Database,
  feedPrices: FeedPrices,
  acceptJumps: boolean,
): Promise<FeedReview> {
  const storedPrices = [
    ...(await selectAdjacentPrices(db, QUOTE_SERIES, feedPrices)),
    ...(await selectAdjacentPrices(db, RATE_SERIES, feedPrices)),
  ];
  const heldPrices = acceptJumps ? [] : findJumps(feedPrices, storedPrices);
  const prices = differenceBy(feedPrices.prices, heldPrices, 'symbol');
  return { newPrices: dropWeekendRepeats({ ...feedPrices, prices }, storedPrices), heldPrices };
}

import type { Clock } from '@troyline/domain/clock';
import type { Timestamp } from '@troyline/domain/days';
import { isMetal } from '@troyline/domain/metals';
import { sql } from 'kysely';
import differenceBy from 'lodash/differenceBy.js';
import partition from 'lodash/partition.js';
import { closeIncidents, openIncident } from '../alerts/incidents';
import type { Database } from '../database/connect';
import { isLockTimeout, runExclusively } from '../database/locks';
import { describeError } from '../describeError';
import { QUOTE_SERIES, RATE_SERIES, type PriceSeries } from '../imports/market/priceSeries';
import { parseFeedBody, type FeedPrice, type FeedPrices } from './parseFeedBody';
import type { RatesFeed } from './ratesFeed';
import { reviewFeedPrices, type FeedReview, type HeldPrice } from './reviewFeedPrices';

type RefreshResult =
  | { status: 'failed'; reason: string }
  | ({ status: 'refreshed'; quotedAt: Timestamp } & FeedReview);

const FEED_FAILURE_KEY = 'feed-failure';

const LOCK_TIMEOUT_REASON =
  'its prices cannot be stored, because an import or another command has locked them. ' +
  'If that command is suspended, resume it or end it.';

const getHeldPriceKey = ({ symbol }: FeedPrice) => `held-price:${symbol}`;

async function upsertPrices(db: Database, series: PriceSeries, { quotedAt, prices }: FeedPrices) {
  const { table, symbol, time, value } = series;
  if (prices.length === 0) return;
  await sql`
    insert into ${table} (${symbol}, ${time}, is_from_feed, ${value})
    select symbol, ${quotedAt}, true, value
    from json_to_recordset(${JSON.stringify(prices)}) as price (symbol text, value numeric)
    on conflict (${symbol}, ${time}, is_from_feed) do update set ${value} = excluded.${value}
  `.execute(db);
}

function describeHeldPrice({ symbol, value, storedValue }: HeldPrice): string {
  return (
    `The feed gives ${value} for ${symbol}, after ${storedValue}, so it is held back. ` +
    'If it is right, run: operator refresh --accept-jumps'
  );
}

async function storeFeedPrices(
  transaction: Database,
  { quotedAt, prices }: FeedPrices,
  { now, acceptJumps }: { now: Date; acceptJumps: boolean },
): Promise<FeedReview> {
  const review = await reviewFeedPrices(transaction, { quotedAt, prices }, acceptJumps);
  const [quotes, rates] = partition(review.newPrices, ({ symbol }) => isMetal(symbol));
  await upsertPrices(transaction, QUOTE_SERIES, { quotedAt, prices: quotes });
  await upsertPrices(transaction, RATE_SERIES, { quotedAt, prices: rates });

  for (const price of review.heldPrices) {
    const message = describeHeldPrice(price);
    await openIncident(transaction, { key: getHeldPriceKey(price), message, openedAt: now });
  }
  const acceptedPrices = differenceBy(prices, review.heldPrices, 'symbol');
  await closeIncidents(transaction, [FEED_FAILURE_KEY, ...acceptedPrices.map(getHeldPriceKey)]);
  await transaction.updateTable('feedState').set({ lastSuccessAt: now }).execute();
  return review;
}

/** Fetches the feed once, stores what passes the guards, and opens an incident for the rest. */
export async function refreshRates(
  { db, clock, ratesFeed }: { db: Database; clock: Clock; ratesFeed: RatesFeed },
  { acceptJumps = false } = {},
): Promise<RefreshResult> {
  await db.updateTable('feedState').set({ lastAttemptAt: clock.now() }).execute();
  try {
    const feedPrices = parseFeedBody(await ratesFeed.fetchRates(), clock.now());
    const review = await runExclusively(db, 'market', (transaction) =>
      storeFeedPrices(transaction, feedPrices, { now: clock.now(), acceptJumps }),
    );
    return { status: 'refreshed', quotedAt: feedPrices.quotedAt, ...review };
  } catch (error) {
    const reason = isLockTimeout(error) ? LOCK_TIMEOUT_REASON : describeError(error);
    const message = `The rates feed is failing: ${reason}`;
    await openIncident(db, { key: FEED_FAILURE_KEY, message, openedAt: clock.now() });
    return { status: 'failed', reason };
  }
}

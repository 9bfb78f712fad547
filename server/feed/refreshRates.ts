import type { Clock } from '@troyline/domain/clock';
import type { Timestamp } from '@troyline/domain/days';
import type { DecimalString } from '@troyline/domain/decimal';
import { isMetal } from '@troyline/domain/metals';
import { isPriceJump } from '@troyline/domain/priceJump';
import { sql } from 'kysely';
import type { Database } from '../database/connect';
import { runExclusively } from '../database/locks';
import { describeError } from '../describeError';
import { closeIncidents, openIncident } from './incidents';
import { parseFeedBody, type FeedPrice } from './parseFeedBody';
import type { RatesFeed } from './ratesFeed';

interface HeldPrice extends FeedPrice {
  previous: DecimalString;
}

type RefreshResult =
  | { status: 'failed'; reason: string }
  | { status: 'refreshed'; quotedAt: Timestamp; stored: FeedPrice[]; held: HeldPrice[] };

const FEED_FAILURE_KEY = 'feed-failure';

const getHeldPriceKey = ({ symbol }: FeedPrice) => `held-price:${symbol}`;

async function findJumps(db: Database, prices: FeedPrice[], now: Date): Promise<HeldPrice[]> {
  const { rows } = await sql<{ symbol: string; previous: DecimalString | null }>`
    select symbol, coalesce(
      (select usd_per_oz from metal_quotes where metal = symbol and quoted_at <= ${now}
        order by quoted_at desc, is_from_feed desc limit 1),
      (select per_usd from fx_rates where currency = symbol and as_of <= ${now}
        order by as_of desc, is_from_feed desc limit 1)
    ) as previous
    from unnest(${prices.map(({ symbol }) => symbol)}::text[]) symbol`.execute(db);
  const previousBySymbol = new Map(rows.map((row) => [row.symbol, row.previous]));
  return prices.flatMap((price) => {
    const previous = previousBySymbol.get(price.symbol);
    const pricedAt = now.toISOString();
    return previous && isPriceJump({ value: previous, pricedAt }, { value: price.value, pricedAt })
      ? [{ ...price, previous }]
      : [];
  });
}

async function storePrice(db: Database, { symbol, value }: FeedPrice, quotedAt: Timestamp) {
  if (isMetal(symbol)) {
    await db
      .insertInto('metalQuotes')
      .values({ metal: symbol, usdPerOz: value, quotedAt, isFromFeed: true })
      .onConflict((conflict) =>
        conflict.constraint('metal_quotes_pkey').doUpdateSet({ usdPerOz: value }),
      )
      .execute();
  } else {
    await db
      .insertInto('fxRates')
      .values({ currency: symbol, perUsd: value, asOf: quotedAt, isFromFeed: true })
      .onConflict((conflict) => conflict.constraint('fx_rates_pkey').doUpdateSet({ perUsd: value }))
      .execute();
  }
}

function describeHeldPrice({ symbol, value, previous }: HeldPrice): string {
  return (
    `The feed gives ${value} for ${symbol}, after ${previous}, so it is held back. ` +
    'If it is right, run: operator refresh --accept-jumps'
  );
}

/** Fetches the feed once, stores what passes the guards, and opens an incident for the rest. */
export async function refreshRates(
  { db, clock, ratesFeed }: { db: Database; clock: Clock; ratesFeed: RatesFeed },
  { acceptJumps = false } = {},
): Promise<RefreshResult> {
  await db.updateTable('feedState').set({ lastAttemptAt: clock.now() }).execute();

  let feedBody;
  try {
    feedBody = parseFeedBody(await ratesFeed.fetchRates(), clock.now());
  } catch (error) {
    const reason = describeError(error);
    const message = `The rates feed is failing: ${reason}`;
    await openIncident(db, { key: FEED_FAILURE_KEY, message, openedAt: clock.now() });
    return { status: 'failed', reason };
  }

  const { quotedAt, prices } = feedBody;
  const now = clock.now();
  return runExclusively(db, 'market', async (transaction) => {
    const held = acceptJumps ? [] : await findJumps(transaction, prices, now);
    const stored = prices.filter((price) => !held.some(({ symbol }) => symbol === price.symbol));
    for (const price of stored) await storePrice(transaction, price, quotedAt);
    for (const price of held) {
      const message = describeHeldPrice(price);
      await openIncident(transaction, { key: getHeldPriceKey(price), message, openedAt: now });
    }
    await closeIncidents(transaction, [FEED_FAILURE_KEY, ...stored.map(getHeldPriceKey)]);
    await transaction.updateTable('feedState').set({ lastSuccessAt: now }).execute();
    return { status: 'refreshed', quotedAt, stored, held };
  });
}

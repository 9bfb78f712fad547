import { listRangeDays, toDay } from '@troyline/domain/days';
import { METALS } from '@troyline/domain/metals';
import type { Database } from '../../server/database/connect';
import { SAMPLE_CURRENCIES, getSampleQuote, getSampleRate } from './sampleMarket';

const HISTORY_DAYS = 400;

/** Adds the weekday quotes and rates that are missing from the last 400 days, and one for now. */
export async function insertMarketHistory(db: Database, now: Date): Promise<void> {
  const weekdayNoons = listRangeDays(toDay(now), HISTORY_DAYS)
    .map((day) => new Date(`${day}T12:00:00Z`))
    .filter((noon) => noon < now && ![0, 6].includes(noon.getUTCDay()));
  const instants = [...weekdayNoons, now];

  const quotes = instants.flatMap((quotedAt) =>
    METALS.map((metal) => ({
      metal,
      quotedAt,
      isFromFeed: true,
      usdPerOz: getSampleQuote(metal, quotedAt).toFixed(2),
    })),
  );
  const rates = instants.flatMap((asOf) =>
    SAMPLE_CURRENCIES.map((currency) => ({
      currency,
      asOf,
      isFromFeed: true,
      perUsd: getSampleRate(currency, asOf).toFixed(5),
    })),
  );
  await db
    .insertInto('metalQuotes')
    .values(quotes)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await db
    .insertInto('fxRates')
    .values(rates)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

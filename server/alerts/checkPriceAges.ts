import { MS_PER_DAY, addDays, toDay, type Day } from '@troyline/domain/days';
import { BASE_CURRENCY, MAX_CARRY_DAYS } from '@troyline/domain/market';
import { METALS, METAL_NAMES } from '@troyline/domain/metals';
import { CURRENCY_CODES } from '@troyline/domain/regions';
import { sql } from 'kysely';
import difference from 'lodash/difference.js';
import type { Database } from '../database/connect';
import { closeIncidents, openIncident } from './incidents';

/** Outlasts a weekend with two holidays, and ends before a rate expires after `MAX_CARRY_DAYS`. */
const MAX_PRICE_AGE_DAYS = 5;

/** A currency without a rate for this long has been dropped, unless an account still uses it. */
const DROPPED_CURRENCY_DAYS = 30;

const STALE_RATES_KEY_PREFIX = 'stale-rates:';

/** A metal that was never quoted counts as unquoted since the first quote of any metal. */
async function checkQuoteAges(db: Database, now: Date): Promise<void> {
  for (const metal of METALS) {
    const { rows } = await sql<{ since: string | null }>`
      select coalesce(
        (select max(quoted_at) from metal_quotes where metal = ${metal} and quoted_at <= ${now}),
        (select min(quoted_at) from metal_quotes)
      ) as since`.execute(db);
    const since = rows[0]?.since;
    const key = `unquoted:${metal}`;
    if (since && now.getTime() - Date.parse(since) >= MAX_PRICE_AGE_DAYS * MS_PER_DAY) {
      const message = `${METAL_NAMES[metal]} has had no quote since ${since}.`;
      await openIncident(db, { key, message, openedAt: now });
    } else {
      await closeIncidents(db, [key]);
    }
  }
}

/** Currencies whose rates stopped on the same day share one incident. */
async function checkRateAges(db: Database, now: Date): Promise<void> {
  const today = toDay(now);
  const { rows } = await sql<{ lastDay: Day; currencies: string[] }>`
    select last_day, array_agg(code order by code) as currencies
    from unnest(${CURRENCY_CODES}::text[]) code, lateral (
      select (max(as_of) at time zone 'UTC')::date as last_day from fx_rates where currency = code
    ) latest
    where last_day <= ${addDays(today, -MAX_PRICE_AGE_DAYS)}
      and (last_day > ${addDays(today, -DROPPED_CURRENCY_DAYS)} or code in (select currency from users))
    group by last_day`.execute(db);

  const incidents = rows.map(({ lastDay, currencies }) => ({
    key: STALE_RATES_KEY_PREFIX + lastDay,
    message:
      `No rate has arrived since ${lastDay} for ${currencies.join(', ')}. ` +
      `From ${addDays(lastDay, MAX_CARRY_DAYS + 1)}, users see ${BASE_CURRENCY} instead.`,
    openedAt: now,
  }));
  for (const incident of incidents) await openIncident(db, incident);

  const openIncidents = await db
    .selectFrom('incidents')
    .select('key')
    .where('key', '^@', STALE_RATES_KEY_PREFIX)
    .execute();
  const getKey = ({ key }: { key: string }) => key;
  await closeIncidents(db, difference(openIncidents.map(getKey), incidents.map(getKey)));
}

/** Opens an incident for the metals and currencies whose prices have stopped, and closes the rest. */
export async function checkPriceAges(db: Database, now: Date): Promise<void> {
  await checkQuoteAges(db, now);
  await checkRateAges(db, now);
}

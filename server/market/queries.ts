import type { Day, Timestamp } from '@troyline/domain/days';
import type { DecimalString } from '@troyline/domain/decimal';
import type { Metal } from '@troyline/domain/metals';
import { sql } from 'kysely';
import type { Database } from '../database/connect';

export interface DailyPrice {
  day: Day;
  price: DecimalString;
}

interface Close extends DailyPrice {
  quotedAt: Timestamp;
}

const DAY_START = sql`(day::timestamp at time zone 'UTC')`;
const DAY_END = sql`((day + 1)::timestamp at time zone 'UTC')`;

/** Changes when market data is written, or when the clock passes a stored quote or rate. */
export async function selectMarketFingerprint(db: Database, now: Date): Promise<string> {
  const { rows } = await sql`
    select
      version,
      (select max(quoted_at) from metal_quotes where quoted_at <= ${now}) as latest_quote,
      (select max(as_of) from fx_rates where as_of <= ${now}) as latest_rate
    from market_version`.execute(db);
  return JSON.stringify(rows);
}

/** The last quote of each of `days`, and of the metal's last two quoted days however old. */
export async function selectCloses(
  db: Database,
  { metal, days, now }: { metal: Metal; days: Day[]; now: Date },
): Promise<Close[]> {
  const { rows } = await sql<Close>`
    with latest as (
      select (max(quoted_at) at time zone 'UTC')::date as day
      from metal_quotes where metal = ${metal} and quoted_at <= ${now}
    ), previous as (
      select (max(quoted_at) at time zone 'UTC')::date as day
      from metal_quotes where metal = ${metal} and quoted_at < (select ${DAY_START} from latest)
    ), days as (
      select day from latest union select day from previous union select unnest(${days}::date[])
    )
    select day, close.* from days, lateral (
      select usd_per_oz as price, quoted_at from metal_quotes
      where metal = ${metal}
        and quoted_at >= ${DAY_START} and quoted_at < ${DAY_END} and quoted_at <= ${now}
      order by quoted_at desc, is_from_feed desc limit 1
    ) close
    order by day`.execute(db);
  return rows;
}

/** The last rate of each of `days`. */
export async function selectDailyRates(
  db: Database,
  { currency, days, now }: { currency: string; days: Day[]; now: Date },
): Promise<DailyPrice[]> {
  const { rows } = await sql<DailyPrice>`
    select day, rate.per_usd as price from unnest(${days}::date[]) day, lateral (
      select per_usd from fx_rates
      where currency = ${currency}
        and as_of >= ${DAY_START} and as_of < ${DAY_END} and as_of <= ${now}
      order by as_of desc, is_from_feed desc limit 1
    ) rate
    order by day`.execute(db);
  return rows;
}

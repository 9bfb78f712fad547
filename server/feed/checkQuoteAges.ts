import { MS_PER_DAY } from '@troyline/domain/days';
import { METALS, METAL_NAMES } from '@troyline/domain/metals';
import { sql } from 'kysely';
import type { Database } from '../database/connect';
import { closeIncidents, openIncident } from './incidents';

const MAX_UNQUOTED_DAYS = 5;

/** A metal that was never quoted counts as unquoted since the first quote of any metal. */
export async function checkQuoteAges(db: Database, now: Date): Promise<void> {
  for (const metal of METALS) {
    const { rows } = await sql<{ since: string | null }>`
      select coalesce(
        (select max(quoted_at) from metal_quotes where metal = ${metal} and quoted_at <= ${now}),
        (select min(quoted_at) from metal_quotes)
      ) as since`.execute(db);
    const since = rows[0]?.since;
    const key = `unquoted:${metal}`;
    if (since && now.getTime() - Date.parse(since) >= MAX_UNQUOTED_DAYS * MS_PER_DAY) {
      const message = `${METAL_NAMES[metal]} has had no quote since ${since}.`;
      await openIncident(db, { key, message, openedAt: now });
    } else {
      await closeIncidents(db, [key]);
    }
  }
}

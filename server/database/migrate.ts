import { Migrator, sql, type Migration } from 'kysely';
import type { Database } from './connect';
import { catalogMigration } from './migrations/0001_catalog';
import { marketMigration } from './migrations/0002_market';
import { accountsMigration } from './migrations/0003_accounts';
import { buyersMigration } from './migrations/0004_buyers';
import { gracePeriodsMigration } from './migrations/0005_grace_periods';
import { migrateSearchTerms } from './migrations/0006_search_terms';
import { listMergingMigration } from './migrations/0007_list_merging';

function createMigration(statements: string): Migration {
  return {
    async up(db) {
      await sql.raw(statements).execute(db);
    },
  };
}

/** Append only: a released migration is never edited. */
const MIGRATIONS = {
  '0001_catalog': createMigration(catalogMigration),
  '0002_market': createMigration(marketMigration),
  '0003_accounts': createMigration(accountsMigration),
  '0004_buyers': createMigration(buyersMigration),
  '0005_grace_periods': createMigration(gracePeriodsMigration),
  '0006_search_terms': { up: migrateSearchTerms },
  '0007_list_merging': createMigration(listMergingMigration),
};

/** Safe to run from several processes at once; the migrator holds a lock. */
export async function migrateDatabase(db: Database): Promise<void> {
  const { rows } = await sql<{ serverEncoding: string }>`show server_encoding`.execute(db);
  const encoding = rows[0]?.serverEncoding;
  if (encoding !== 'UTF8')
    throw new Error(`DATABASE_URL must name a UTF8 database, not ${encoding}`);

  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error instanceof Error) throw error;
}

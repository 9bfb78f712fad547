import { sql } from 'kysely';
import type { Database } from '../../server/database/connect';
import { DEV_MARKER_TABLE } from '../../server/database/devMarker';
import { isSampleDatabase } from '../sample/fillSampleData';
import { DatabaseSetupError } from './localServer';

const REFUSAL_MESSAGE =
  'The database in DATABASE_URL has users, and npm run dev would let anyone on this network sign in as them.\n' +
  'Unset DATABASE_URL, or if the database is only a trial, run once: npm run dev -- --adopt';

async function hasTable(db: Database, tableName: string): Promise<boolean> {
  const { rows } = await sql`select where to_regclass(${tableName}) is not null`.execute(db);
  return rows.length > 0;
}

async function hasUsers(db: Database): Promise<boolean> {
  if (!(await hasTable(db, 'users'))) return false;
  const { rows } = await sql`select from users limit 1`.execute(db);
  return rows.length > 0;
}

/**
 * Marks `db`, which need not be migrated, as the dev server's own. Throws, and writes nothing, if
 * its users may be real ones, unless `adopt` is set.
 */
export async function markDevDatabase(db: Database, { adopt = false } = {}): Promise<void> {
  if (await hasTable(db, DEV_MARKER_TABLE)) return;
  const mayHaveRealUsers = (await hasUsers(db)) && !(await isSampleDatabase(db));
  if (mayHaveRealUsers && !adopt) throw new DatabaseSetupError(REFUSAL_MESSAGE);
  await sql`create table ${sql.table(DEV_MARKER_TABLE)} ()`.execute(db);
}

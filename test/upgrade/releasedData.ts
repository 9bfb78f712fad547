import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import pg from 'pg';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDevDatabaseUrl,
  replaceDatabaseName,
} from '../../dev/database/localServer';
import { connectDatabase } from '../../server/database/connect';
import { migrateDatabase } from '../../server/database/migrate';

export function readFixture(fileName) {
  return readFileSync(path.join(import.meta.dirname, 'fixtures', fileName), 'utf8');
}

/** The phone's storage as release 1.0.0 left it: each full key with its raw text. */
export const RELEASED_STORAGE = JSON.parse(readFixture('storage-1.0.0.json'));

/** Like `createTestDatabase`, but the migrations run on the database of release 1.0.0. */
export async function restoreReleasedDatabase() {
  const name = `troyline_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(getDevDatabaseUrl(), name);
  await createDatabaseIfMissing(url);

  // The dump empties its connection's search_path, so it cannot use a pooled connection.
  const client = new pg.Client(url);
  await client.connect();
  await client.query(readFixture('database-1.0.0.sql')).finally(() => client.end());

  const db = connectDatabase(url);
  await migrateDatabase(db);
  return {
    url,
    db,
    async drop() {
      await db.destroy();
      await dropDatabase(url);
    },
  };
}

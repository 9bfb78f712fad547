import { randomBytes } from 'node:crypto';
import pg from 'pg';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDevDatabaseUrl,
  replaceDatabaseName,
} from '../../dev/database/localServer';
import { connectDatabase } from '../../server/database/connect';
import { migrateDatabase } from '../../server/database/migrate';

/** A dump empties its connection's search_path, so it cannot use a pooled connection. */
async function restoreDump(url, dump) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(dump).finally(() => client.end());
}

/**
 * Creates a migrated database with a random name on the server of DATABASE_URL. The SQL of `dump`
 * runs before the migrations.
 */
export async function createTestDatabase({ dump } = {}) {
  const name = `troyline_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(getDevDatabaseUrl(), name);
  await createDatabaseIfMissing(url);
  if (dump) await restoreDump(url, dump);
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

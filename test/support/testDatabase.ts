import { randomBytes } from 'node:crypto';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDevDatabaseUrl,
  replaceDatabaseName,
} from '../../dev/database/localServer';
import { connectDatabase } from '../../server/database/connect';
import { migrateDatabase } from '../../server/database/migrate';

/** Creates a migrated database with a random name on the server of DATABASE_URL. */
export async function createTestDatabase() {
  const name = `troyline_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(getDevDatabaseUrl(), name);
  await createDatabaseIfMissing(url);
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

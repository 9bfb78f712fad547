import { sql } from 'kysely';
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { copyFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { runExclusively } from '../database/locks';
import { setUpOperator } from '../../test/support/setUpOperator';

const { db, url, directory, listCatalysts } = await setUpOperator();

const CATALOG_PATH = 'docs/examples/catalog.csv';
const env = { ...process.env, DATABASE_URL: url };

async function countBlockedWriters() {
  const { rows } = await sql`
    select from pg_stat_activity
    where datname = current_database() and wait_event = 'relation' and query like '%search_suffixes%'`.execute(
    db,
  );
  return rows.length;
}

test("a relative path under npm run starts in the operator's directory", async () => {
  await copyFile(CATALOG_PATH, path.join(directory, 'own.csv'));
  const args = ['--prefix', process.cwd(), 'run', 'operator', '--', 'import', 'catalog', 'own.csv'];
  await promisify(execFile)('npm', args, { cwd: directory, env });
  expect(await listCatalysts()).toHaveLength(4);
});

test('status succeeds when its reader closes the pipe', async () => {
  const args = ['--import', 'tsx', 'server/operator/main.ts', 'status'];
  const child = spawn(process.execPath, args, { env });
  child.stdout.destroy();
  const [exitCode] = await once(child, 'exit');
  expect(exitCode).toBe(0);
});

test('an import killed after writing its catalysts leaves the database as it was', async () => {
  await db.transaction().execute(async (transaction) => {
    // The import writes the search index last, so it blocks here with its catalysts inserted.
    await sql`lock table search_suffixes`.execute(transaction);
    const args = ['--import', 'tsx', 'server/operator/main.ts', 'import', 'catalog', CATALOG_PATH];
    const child = spawn(process.execPath, args, { env, stdio: 'ignore' });
    await expect.poll(countBlockedWriters, { timeout: 40_000 }).toBe(1);
    child.kill('SIGKILL');
    await once(child, 'exit');
  });
  // The lock is free once PostgreSQL has ended the killed import's transaction.
  expect(await runExclusively(db, 'catalog', listCatalysts)).toEqual([]);
});

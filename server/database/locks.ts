import { sql } from 'kysely';
import pg from 'pg';
import type { Database } from './connect';

const LOCK_NOT_AVAILABLE = '55P03';

export function isLockTimeout(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === LOCK_NOT_AVAILABLE;
}

/** Runs `work` in a transaction, one at a time among all servers that use the same `lockName`. */
export function runExclusively<Result>(
  db: Database,
  lockName: string,
  work: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    await sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`.execute(transaction);
    return work(transaction);
  });
}

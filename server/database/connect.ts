import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import Cursor from 'pg-cursor';
import type { Tables } from './tables';

/** A connection pool, or a transaction on one. */
export type Database = Kysely<Tables>;

export interface PoolOptions extends pg.PoolConfig {
  /** The longest that one query, or one transaction, may keep its connection. */
  checkoutTimeoutMs?: number;
}

export const CONNECTION_TIMEOUT_MS = 10_000;

/** Also bounds how long connections that a failover has silenced stay in the pool. */
const IDLE_TIMEOUT_MS = 10_000;

/**
 * In milliseconds. Each exceeds the one before: PostgreSQL frees a suspended server's locks before
 * their waiters time out, and cancels a slow statement before its connection is taken for dead.
 */
export const REQUEST_TIMEOUTS = {
  idle_in_transaction_session_timeout: 4000,
  lock_timeout: 7000,
  statement_timeout: 8000,
  checkoutTimeoutMs: 10_000,
} satisfies PoolOptions;

const parseInstant = pg.types.getTypeParser(pg.types.builtins.TIMESTAMPTZ) as (
  text: string,
) => Date;

// Days stay strings, so that they never pass through the process's time zone.
pg.types.setTypeParser(pg.types.builtins.DATE, (text) => text);
pg.types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => parseInstant(text).toISOString());

/**
 * A lost connection rejects the query that is using it, and the pool then replaces it. It also
 * emits `error`, which would end the process if nothing listened.
 */
function ignoreConnectionError(): void {}

/**
 * Closes a connection that stays checked out for `timeoutMs`, which rejects its query. With pg's own
 * `query_timeout`, Kysely would return the silent connection to the pool.
 */
function limitCheckoutTime(pool: pg.Pool, timeoutMs: number): void {
  const timers = new WeakMap<pg.PoolClient, NodeJS.Timeout>();
  pool.on('acquire', (client) => {
    timers.set(
      client,
      setTimeout(() => void client.end(), timeoutMs),
    );
  });
  pool.on('release', (_error, client) => clearTimeout(timers.get(client)));
}

export function createPool(
  databaseUrl: string,
  { checkoutTimeoutMs, ...config }: PoolOptions,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    keepAlive: true,
    ...config,
  })
    .on('error', ignoreConnectionError)
    .on('connect', (client) => client.on('error', ignoreConnectionError));
  if (checkoutTimeoutMs) limitCheckoutTime(pool, checkoutTimeoutMs);
  return pool;
}

/** Without `options` no query times out, as imports, exports and migrations require. */
export function connectDatabase(databaseUrl: string, options: PoolOptions = {}): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: createPool(databaseUrl, options), cursor: Cursor }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

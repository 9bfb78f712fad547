import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import Cursor from 'pg-cursor';
import type { Tables } from './tables';

/** A connection pool, or a transaction on one. */
export type Database = Kysely<Tables>;

const CONNECTION_TIMEOUT_MS = 10_000;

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

export function createPool(databaseUrl: string, config: pg.PoolConfig = {}): pg.Pool {
  return new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    ...config,
  })
    .on('error', ignoreConnectionError)
    .on('connect', (client) => client.on('error', ignoreConnectionError));
}

export function connectDatabase(databaseUrl: string): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: createPool(databaseUrl), cursor: Cursor }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

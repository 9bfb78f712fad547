import { userInfo } from 'node:os';
import pg from 'pg';

const DEV_DATABASE_NAME = 'troyline_dev';
const UNDEFINED_DATABASE = '3D000';
const INSUFFICIENT_PRIVILEGE = '42501';

/** Its message tells a developer what to do, in two lines. */
export class DatabaseSetupError extends Error {}

export function getDevDatabaseUrl(): string {
  const username = encodeURIComponent(userInfo().username);
  return process.env.DATABASE_URL ?? `postgres://${username}@127.0.0.1:5432/${DEV_DATABASE_NAME}`;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function quoteDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

function explainFailure(error: unknown, databaseUrl: string): string {
  const { host, username } = new URL(databaseUrl);
  const useSetting = `set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/${DEV_DATABASE_NAME}`;
  if (error instanceof pg.DatabaseError && error.code === INSUFFICIENT_PRIVILEGE) {
    return (
      `PostgreSQL role "${username}" may not create databases.\n` +
      `As a superuser run ALTER ROLE "${username}" CREATEDB, or ${useSetting}`
    );
  }
  if (error instanceof pg.DatabaseError || String(error).includes('password')) {
    return (
      `PostgreSQL at ${host} refused the login of "${username}" (${String(error)}).\n` +
      `Create that role with createuser --createdb --pwprompt, and ${useSetting}`
    );
  }
  return `PostgreSQL does not answer at ${host}.\nStart it, or ${useSetting}`;
}

async function executeStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client(databaseUrl);
  try {
    await client.connect();
    await client.query(statement);
  } catch (error) {
    throw new DatabaseSetupError(explainFailure(error, databaseUrl), { cause: error });
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await executeStatement(databaseUrl, 'select 1');
  } catch (error) {
    const { cause } = error as DatabaseSetupError;
    if (!(cause instanceof pg.DatabaseError && cause.code === UNDEFINED_DATABASE)) throw error;
    await executeStatement(
      replaceDatabaseName(databaseUrl, 'postgres'),
      `create database ${quoteDatabaseName(databaseUrl)} template template0 encoding 'UTF8'`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await executeStatement(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `drop database if exists ${quoteDatabaseName(databaseUrl)} with (force)`,
  );
}

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import pg from 'pg';
import { test as baseTest, vi } from 'vitest';
import { createApiClient } from '../../src/utils/apiClient';
import { startHttpServer } from '../support/httpServer';
import { startProductionServer } from '../support/productionServer';
import { startSmtpServer } from '../support/smtpServer';
import { createTestClock } from '../support/testClock';
import { startTestServer } from '../support/testServer';
import { startDatabaseProxy } from './databaseProxy';

export const BUILD_DIRECTORY = 'test/resilience/dist';
export const APPLICATION_NAME = 'troyline-under-test';
export const POLL_OPTIONS = { timeout: 40_000, interval: 50 };

function createCluster({ db, database, seed }, resources) {
  const databaseEnvironment = { DATABASE_URL: database.url, PGAPPNAME: APPLICATION_NAME };

  async function trackResource(pendingResource) {
    const resource = await pendingResource;
    resources.push(resource);
    return resource;
  }

  return {
    db,
    seed,
    startHttpServer: (handleRequest) => trackResource(startHttpServer(handleRequest)),
    startSmtpServer: (options) => trackResource(startSmtpServer(options)),
    startDatabaseProxy: () => trackResource(startDatabaseProxy(database.url)),

    async startServer({ smsGateway, ...environment } = {}) {
      const server = await trackResource(
        startProductionServer(BUILD_DIRECTORY, {
          ...databaseEnvironment,
          REQUESTS_PER_MINUTE: '1000000',
          ...(smsGateway && { SMS_GATEWAY_URL: `${smsGateway.url}/?to={to}&text={text}` }),
          ...environment,
        }),
      );
      const fetchStatus = async (path, options) => (await fetch(server.url + path, options)).status;
      return { ...server, api: createApiClient(server.url), fetchStatus };
    },

    startOperator(...args) {
      const child = spawn(process.execPath, [`${BUILD_DIRECTORY}/operator.mjs`, ...args], {
        env: databaseEnvironment,
        stdio: 'ignore',
      });
      resources.push({ stop: () => child.kill('SIGKILL') });
      return {
        sendSignal: (signal) => child.kill(signal),
        exitCode: once(child, 'exit').then(([exitCode]) => exitCode),
      };
    },

    /** Blocks every query on `tableName`, so that a process can be caught at a known statement. */
    async lockTable(tableName) {
      const client = new pg.Client(database.url);
      await client.connect();
      resources.push({ stop: () => client.end() });
      await client.query(`begin; lock table ${tableName}`);
      const selectBlockedQueries = () =>
        client.query(
          'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))',
        );
      return {
        waitForBlockedQuery: () =>
          vi.waitUntil(async () => (await selectBlockedQueries()).rowCount > 0, POLL_OPTIONS),
        release: () => client.end(),
      };
    },
  };
}

/** A vitest `test` whose `cluster` starts built processes on a new database, and stops them. */
export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- vitest reads a fixture's dependencies from the pattern
  cluster: async ({}, provide) => {
    const backend = await startTestServer({ clock: createTestClock(new Date().toISOString()) });
    const resources = [backend];
    await provide(createCluster(backend, resources));
    for (const resource of resources.reverse()) await resource.stop();
  },
});

import countBy from 'lodash/countBy.js';
import { onTestFinished, test as baseTest } from 'vitest';
import { startTestServer } from './testServer';

/** Starts a server that is stopped when the running test ends. */
export async function startServerForTest(options) {
  const backend = await startTestServer(options);
  onTestFinished(() => backend.stop());
  return backend;
}

/** A vitest `test` whose fixtures are a server on a new database, and its parts. */
export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- vitest reads a fixture's dependencies from the pattern
  backend: async ({}, provide) => {
    const backend = await startTestServer();
    await provide(backend);
    await backend.stop();
  },
  seed: ({ backend }, provide) => provide(backend.seed),
  sendRequest: ({ backend }, provide) => provide(backend.sendRequest),
  clock: ({ backend }, provide) => provide(backend.clock),
  db: ({ backend }, provide) => provide(backend.db),
});

/** How many of the responses have each HTTP status. */
export async function countStatuses(pendingResponses) {
  return countBy(await Promise.all(pendingResponses), 'status');
}

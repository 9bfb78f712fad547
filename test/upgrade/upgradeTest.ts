import { test as serverTest } from '../support/serverTest';
import { startUpgradedServer } from './upgradedServer';

/** A vitest `test` whose fixtures are those of `startUpgradedServer`. */
export const test = serverTest.extend({
  // eslint-disable-next-line no-empty-pattern -- vitest reads a fixture's dependencies from the pattern
  backend: async ({}, provide) => {
    const backend = await startUpgradedServer();
    await provide(backend);
    await backend.stop();
  },
  signIn: ({ backend }, provide) => provide(backend.signIn),
});

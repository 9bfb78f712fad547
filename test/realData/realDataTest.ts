import { test as journeyTest } from '../support/journeyTest';
import { createTestDatabase } from '../support/testDatabase';
import { importRealFile } from './importRealFile';

/** A journey `test` on the real prices, rates and assay log, which each worker imports once. */
export const test = journeyTest.extend({
  sharedDatabase: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from the pattern
    async ({}, provide) => {
      const database = await createTestDatabase();
      await importRealFile(database, 'quotes-jm-london-1994-2024.csv');
      await importRealFile(database, 'fx-ecb-history.csv', '--base', 'EUR');
      await importRealFile(
        database,
        'catalog-buyer-assay-log.csv',
        ...'--column code=Description --column ref=Column1 --skip-invalid'.split(' '),
      );
      await provide(database);
      await database.drop();
    },
    { scope: 'worker' },
  ],
});

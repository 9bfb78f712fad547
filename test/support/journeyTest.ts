import { test as baseTest, expect } from '@playwright/test';
import { createPhone } from './phone';
import { TEST_NOW, createTestClock } from './testClock';
import { startTestServer } from './testServer';
import { DEV_WEB_DIRECTORY, serveWebApp } from './webApp';

export { expect };

/** A Playwright `test` with a real server on a new database, and phones that run the dev entry. */
export const test = baseTest.extend({
  startTime: [TEST_NOW, { option: true }],
  /** A database that outlives the test; by default each test gets a new one. */
  sharedDatabase: [undefined, { scope: 'worker' }],

  backend: async ({ startTime, sharedDatabase }, provide) => {
    const backend = await startTestServer({
      sibling: sharedDatabase && { database: sharedDatabase },
      clock: createTestClock(startTime, { isFrozen: false }),
    });
    backend.settings.PUBLIC_URL = await backend.server.listen({ host: '127.0.0.1', port: 0 });
    await provide(backend);
    await backend.stop();
  },

  seed: ({ backend }, provide) => provide(backend.seed),

  openPhone: async ({ browser, backend }, provide) => {
    const webApp = await serveWebApp(DEV_WEB_DIRECTORY);
    const phones = [];

    await provide(
      async (
        path,
        {
          pricing = { region: 'ZA', currency: 'ZAR' },
          session = null,
          storedEntries,
          ...options
        } = {},
      ) => {
        const phone = await createPhone(browser, {
          webUrl: webApp.url,
          devSettings: {
            apiPort: backend.server.server.address().port,
            clockOffsetMs: backend.clock.now().getTime() - Date.now(),
            isSampleData: false,
          },
          storedEntries: { pricing, session, ...storedEntries },
          ...options,
        });
        phones.push(phone);
        await phone.page.goto(path);
        return phone;
      },
    );

    for (const phone of phones) await phone.context.close();
    webApp.stop();
    expect(phones.flatMap((phone) => phone.pageErrors)).toEqual([]);
  },
});

import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { requestSignInCodeEndpoint } from '@troyline/domain/api/signIn';
import { putPriceListItemEndpoint } from '@troyline/domain/api/priceLists';
import { searchCatalystsEndpoint } from '@troyline/domain/api/search';
import { MS_PER_DAY } from '@troyline/domain/days';
import { sql } from 'kysely';
import times from 'lodash/times.js';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { createApiClient } from '../../src/utils/apiClient';
import { startHttpServer } from '../support/httpServer';
import { runNpmScript, startProductionServer } from '../support/productionServer';
import { createPhoneNumber } from '../support/seed';
import { startServerForTest } from '../support/serverTest';
import { startSmtpServer } from '../support/smtpServer';
import { createTestClock } from '../support/testClock';

const BUILD_DIRECTORY = 'test/faults/dist';
const MAX_REQUESTS_PER_CLIENT = 480;
const POLL_OPTIONS = { timeout: 40_000, interval: 10 };

beforeAll(() => runNpmScript(['build:server', BUILD_DIRECTORY]));

/** Production servers on one database, whose feed, SMS gateway and SMTP server all hang. */
async function startCluster(serverCount) {
  const backend = await startServerForTest({ clock: createTestClock(new Date().toISOString()) });
  const heldSmsResponses = [];
  const hangingServer = await startHttpServer(
    (request, response) => request.url.startsWith('/sms') && heldSmsResponses.push(response),
  );
  const smtpServer = await startSmtpServer({ isHanging: true });
  onTestFinished(hangingServer.stop);
  onTestFinished(smtpServer.stop);

  // Quotes this old open an incident, so the servers try to send mail.
  await backend.seed.addPrices(undefined, new Date(Date.now() - 6 * MS_PER_DAY));
  const environment = {
    DATABASE_URL: backend.database.url,
    PGAPPNAME: 'troyline-under-test',
    REQUESTS_PER_MINUTE: '1000000',
    RATES_FEED_URL: `${hangingServer.url}/feed`,
    SMS_GATEWAY_URL: `${hangingServer.url}/sms?to={to}&text={text}`,
    SMTP_URL: smtpServer.url,
  };
  const servers = await Promise.all(
    times(serverCount, async () => {
      const server = await startProductionServer(BUILD_DIRECTORY, environment);
      onTestFinished(() => server.stop());
      return { ...server, api: createApiClient(server.url) };
    }),
  );
  return { ...backend, servers, heldSmsResponses };
}

const requestSignInCode = (api) =>
  api.request(requestSignInCodeEndpoint, { body: { phone: createPhoneNumber() } });

/** Each client adds items and searches, on alternating servers, until the load is stopped. */
async function startMixedLoad({ seed, servers }) {
  const catalyst = await seed.addCatalyst();
  const load = { acknowledgedIds: [], seenValues: new Set(), isStopped: false };

  async function runClient() {
    const session = await seed.addUser();
    const list = await seed.addPriceList(session);
    for (let index = 0; index < MAX_REQUESTS_PER_CLIENT && !load.isStopped; index++) {
      const { api } = servers[index % servers.length];
      const params = { id: list.id, itemId: randomUUID() };
      const body = { catalystId: catalyst.id, quantity: 1, updatedAt: new Date() };
      try {
        const item = await api.request(putPriceListItemEndpoint, { params, body }, session);
        load.acknowledgedIds.push(item.id);
        const { items } = await api.request(
          searchCatalystsEndpoint,
          { querystring: { q: catalyst.code } },
          session,
        );
        load.seenValues.add(item.total).add(items[0]?.value?.net);
      } catch {
        await sleep(20);
      }
    }
  }

  const clients = Promise.all(times(8, runClient));
  return {
    ...load,
    waitForMoreWrites() {
      const targetCount = load.acknowledgedIds.length + 100;
      return expect
        .poll(() => load.acknowledgedIds.length, POLL_OPTIONS)
        .toBeGreaterThan(targetCount);
    },
    stop() {
      load.isStopped = true;
      return clients;
    },
  };
}

test('a killed server, cut connections and hanging services lose no write and show no wrong price', async () => {
  const cluster = await startCluster(2);
  const { servers, db } = cluster;
  void Promise.allSettled(times(24, (index) => requestSignInCode(servers[index % 2].api)));
  const load = await startMixedLoad(cluster);

  await load.waitForMoreWrites();
  await servers[0].stop('SIGKILL');
  await load.waitForMoreWrites();
  for (let cut = 0; cut < 3; cut++) {
    await sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name in ('troyline-under-test', 'pgboss')`.execute(
      db,
    );
    await load.waitForMoreWrites();
  }
  await load.stop();

  const storedItems = await db.selectFrom('priceListItems').select('id').execute();
  expect(storedItems.map(({ id }) => id)).toEqual(expect.arrayContaining(load.acknowledgedIds));
  expect([...load.seenValues]).toEqual(['3177.1790']);
});

test('SIGTERM finishes a request in flight', async () => {
  const {
    servers: [server],
    heldSmsResponses,
  } = await startCluster(1);
  const reply = requestSignInCode(server.api);
  await expect.poll(() => heldSmsResponses, POLL_OPTIONS).toHaveLength(1);

  const exitCode = server.stop('SIGTERM');
  const isServing = () =>
    fetch(`${server.url}/health`).then(
      ({ ok }) => ok,
      () => false,
    );
  await expect.poll(isServing, POLL_OPTIONS).toBe(false);
  heldSmsResponses[0].end();

  expect(await reply).toHaveProperty('phone');
  expect(await exitCode).toBe(0);
});

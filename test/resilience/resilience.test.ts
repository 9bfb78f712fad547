import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { requestSignInCodeEndpoint } from '@troyline/domain/api/signIn';
import { MS_PER_DAY } from '@troyline/domain/days';
import { sql } from 'kysely';
import times from 'lodash/times.js';
import { beforeAll, describe, expect, vi } from 'vitest';
import { markDevDatabase } from '../../dev/database/markDevDatabase';
import { REQUEST_TIMEOUTS } from '../../server/database/connect';
import { runNpmScript } from '../support/productionServer';
import { createPhoneNumber } from '../support/seed';
import { createImage } from '../support/upload';
import { APPLICATION_NAME, BUILD_DIRECTORY, POLL_OPTIONS, test } from './clusterTest';
import { startMixedLoad } from './mixedLoad';

const LONGER_THAN_REQUEST_TIMEOUTS_MS = REQUEST_TIMEOUTS.checkoutTimeoutMs + 500;
const SEARCH_PATH = '/catalysts?q=1k0178ea';

// The stall tests mostly wait for the server's real timeouts, so they all run at once.
vi.setConfig({ maxConcurrency: 20 });

beforeAll(() => runNpmScript(['build:server', BUILD_DIRECTORY]));

const requestSignInCode = ({ api }) =>
  api.request(requestSignInCodeEndpoint, { body: { phone: createPhoneNumber() } });

function respondWithRates(_request, response) {
  const timestamp = Math.floor(Date.now() / 1000);
  response.end(JSON.stringify({ timestamp, base: 'USD', rates: { XPT: 0.001 } }));
}

/** An import of quotes that is suspended inside its transaction, where it holds the market lock. */
async function startSuspendedImport(cluster) {
  const lock = await cluster.lockTable('market_version');
  const operator = cluster.startOperator('import', 'quotes', 'docs/examples/quotes.csv');
  await lock.waitForBlockedQuery();
  operator.sendSignal('SIGSTOP');
  await lock.release();
  return operator;
}

/** A server whose pools are open, and whose database connections have all gone silent. */
async function startServerAfterFailover(cluster) {
  const proxy = await cluster.startDatabaseProxy();
  const server = await cluster.startServer({ DATABASE_URL: proxy.url });
  await vi.waitUntil(async () => (await countUnfinishedJobs(cluster)) === 0, POLL_OPTIONS);
  await Promise.all(times(3, () => server.fetchStatus(SEARCH_PATH)));
  proxy.silenceConnections();
  return server;
}

async function countUnfinishedJobs({ db }) {
  const { rows } = await sql`
    select from pgboss.job where name = 'maintenance' and completed_on is null`.execute(db);
  return rows.length;
}

test('a killed server, terminated connections and hanging services lose no write and show no wrong price', async ({
  cluster,
}) => {
  const { db, seed } = cluster;
  // Quotes this old open an incident, so the servers try to send mail.
  await seed.addPrices(undefined, new Date(Date.now() - 6 * MS_PER_DAY));
  const hangingServer = await cluster.startHttpServer(() => {});
  const smtpServer = await cluster.startSmtpServer({ isHanging: true });
  const options = {
    smsGateway: hangingServer,
    RATES_FEED_URL: hangingServer.url,
    SMTP_URL: smtpServer.url,
  };
  const servers = await Promise.all(times(2, () => cluster.startServer(options)));
  void Promise.allSettled(times(24, (index) => requestSignInCode(servers[index % 2])));
  const load = await startMixedLoad({ seed, servers });

  await load.waitForMoreWrites();
  await servers[0].stop('SIGKILL');
  await load.waitForMoreWrites();
  for (let iteration = 0; iteration < 3; iteration++) {
    await sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name in (${APPLICATION_NAME}, 'pgboss')
    `.execute(db);
    await load.waitForMoreWrites();
  }
  await load.stop();

  const storedItems = await db.selectFrom('priceListItems').select('id').execute();
  expect(storedItems.map(({ id }) => id)).toEqual(expect.arrayContaining(load.acknowledgedIds));
  expect([...load.seenValues]).toEqual(['3177.1790']);
});

test('SIGTERM finishes a request in flight', async ({ cluster }) => {
  const pendingSmsResponses = [];
  const smsGateway = await cluster.startHttpServer((_, response) =>
    pendingSmsResponses.push(response),
  );
  const server = await cluster.startServer({ smsGateway });
  const response = requestSignInCode(server);
  await expect.poll(() => pendingSmsResponses, POLL_OPTIONS).toHaveLength(1);

  const exitCode = server.stop('SIGTERM');
  await expect
    .poll(() => server.fetchStatus('/health').catch(() => null), POLL_OPTIONS)
    .not.toBe(200);
  pendingSmsResponses[0].end();

  expect(await response).toHaveProperty('phone');
  expect(await exitCode).toBe(0);
});

test('the dev server refuses its own database once production has run on it', async ({
  cluster,
}) => {
  await markDevDatabase(cluster.db);
  await cluster.startServer();
  await cluster.seed.addUser();
  await expect(markDevDatabase(cluster.db)).rejects.toThrow('has users');
});

test('four 25-megapixel progressive JPEGs leave the server under 300 MB', async ({ cluster }) => {
  const server = await cluster.startServer();
  const { accessToken } = await cluster.seed.addUser();
  const image = createImage(5000, 5000).jpeg({ progressive: true, chromaSubsampling: '4:4:4' });
  const body = new FormData();
  body.append('file', new Blob([await image.toBuffer()]), 'logo.jpg');
  const options = { method: 'POST', headers: { authorization: `Bearer ${accessToken}` }, body };

  const statuses = await Promise.all(times(4, () => server.fetchStatus('/media', options)));

  expect(statuses).toEqual([200, 200, 200, 200]);
  const readResidentKb = () => Number(execFileSync('ps', ['-o', 'rss=', '-p', String(server.pid)]));
  await expect.poll(readResidentKb, POLL_OPTIONS).toBeLessThan(300_000);
});

describe.concurrent('stalls', () => {
  test('a server keeps serving while another is suspended inside a sign-in', async ({
    cluster,
    expect,
  }) => {
    const smsGateway = await cluster.startHttpServer((_, response) => response.end());
    const [suspendedServer, server] = await Promise.all(
      times(2, () => cluster.startServer({ smsGateway })),
    );
    const lock = await cluster.lockTable('sign_in_codes');
    void Promise.allSettled([requestSignInCode(suspendedServer)]);
    await lock.waitForBlockedQuery();
    suspendedServer.sendSignal('SIGSTOP');
    await lock.release();

    const responses = await Promise.all(times(10, () => requestSignInCode(server)));
    expect(responses).toMatchObject(times(10, () => ({ phone: expect.any(String) })));
  });

  test('blocked code requests leave connections for other requests', async ({
    cluster,
    expect,
  }) => {
    const smsGateway = await cluster.startHttpServer((_, response) => response.end());
    const server = await cluster.startServer({ smsGateway });
    const lock = await cluster.lockTable('sign_in_codes');
    void Promise.allSettled(times(20, () => requestSignInCode(server)));
    await lock.waitForBlockedQuery();

    expect(await server.fetchStatus('/health')).toBe(200);
  });

  test('a suspended import is mailed to the operator, and the API keeps serving', async ({
    cluster,
    expect,
  }) => {
    await startSuspendedImport(cluster);
    const feed = await cluster.startHttpServer(respondWithRates);
    const smtpServer = await cluster.startSmtpServer();
    const server = await cluster.startServer({
      RATES_FEED_URL: feed.url,
      SMTP_URL: smtpServer.url,
    });

    await expect
      .poll(() => smtpServer.messages.join(), POLL_OPTIONS)
      .toContain('prices cannot be stored');
    expect(await server.fetchStatus(SEARCH_PATH)).toBe(200);
  });

  test('/health does not wait for a silent connection to time out', async ({ cluster, expect }) => {
    const server = await startServerAfterFailover(cluster);
    const signal = AbortSignal.timeout(REQUEST_TIMEOUTS.statement_timeout);
    expect(await server.fetchStatus('/health', { signal })).toBe(503);
  });

  test('requests succeed within 30 seconds of a failover', async ({ cluster, expect }) => {
    const server = await startServerAfterFailover(cluster);
    await expect
      .poll(() => Promise.all(times(3, () => server.fetchStatus(SEARCH_PATH))), { timeout: 30_000 })
      .toEqual([200, 200, 200]);
  });

  test('jobs run again after a failover', async ({ cluster, expect }) => {
    await startServerAfterFailover(cluster);
    await sql`
      insert into pgboss.job (name, data) values ('maintenance', '{}') on conflict do nothing
    `.execute(cluster.db);
    await expect.poll(() => countUnfinishedJobs(cluster), POLL_OPTIONS).toBe(0);
  });

  test("a server survives a database error while it records a job's completion", async ({
    cluster,
    expect,
  }) => {
    const pendingResponses = [];
    const feed = await cluster.startHttpServer((_, response) => pendingResponses.push(response));
    const server = await cluster.startServer({ RATES_FEED_URL: feed.url });
    await expect.poll(() => pendingResponses, POLL_OPTIONS).toHaveLength(1);
    await sql`alter table pgboss.job rename to unavailable_job`.execute(cluster.db);
    pendingResponses[0].end();

    await expect.poll(() => server.logLines.join(), POLL_OPTIONS).toContain('unhandled rejection');
    expect(await server.fetchStatus(SEARCH_PATH)).toBe(200);
  });

  test('SIGTERM ends a server whose client stalls in a request body', async ({
    cluster,
    expect,
  }) => {
    const server = await cluster.startServer();
    const request = createHttpRequest(`${server.url}/auth/sms/request`, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        'content-length': 100,
        expect: '100-continue',
      },
    });
    await once(request, 'continue');
    // The exiting server resets the connection.
    request.on('error', () => {}).write('{');

    expect(await server.stop('SIGTERM')).toBe(0);
  });

  test('an import that pauses inside its transaction finishes', async ({ cluster, expect }) => {
    const operator = await startSuspendedImport(cluster);
    await sleep(LONGER_THAN_REQUEST_TIMEOUTS_MS);
    operator.sendSignal('SIGCONT');
    expect(await operator.exitCode).toBe(0);
  });

  test('a slow export finishes', async ({ cluster, expect }) => {
    const lock = await cluster.lockTable('value_snapshots');
    const operator = cluster.startOperator(
      'export',
      'snapshots',
      `${BUILD_DIRECTORY}/snapshots.csv`,
    );
    await lock.waitForBlockedQuery();
    await sleep(LONGER_THAN_REQUEST_TIMEOUTS_MS);
    await lock.release();
    expect(await operator.exitCode).toBe(0);
  });

  test('a server starts after a slow migration', async ({ cluster, expect }) => {
    const lock = await cluster.lockTable('kysely_migration');
    const pendingServer = cluster.startServer();
    await lock.waitForBlockedQuery();
    await sleep(LONGER_THAN_REQUEST_TIMEOUTS_MS);
    await lock.release();
    expect(await (await pendingServer).fetchStatus(SEARCH_PATH)).toBe(200);
  });
});

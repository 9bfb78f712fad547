import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { MS_PER_DAY } from '@troyline/domain/days';
import { expect, vi } from 'vitest';
import { createSampleFeed } from '../../dev/sample/sampleMarket';
import { test } from '../../test/support/serverTest';
import { deleteExpiredRows } from './deleteExpiredRows';
import { startJobs } from './startJobs';

const QUEUE_POLL_INTERVAL_MS = 2000;
const POLL_OPTIONS = { timeout: 30_000 };

async function runOnTwoServers(backend, ratesFeed, assertOutcome) {
  const dependencies = { ...backend, ratesFeed, mailer: null, log: backend.server.log };
  const runners = await Promise.all([startJobs(dependencies), startJobs(dependencies)]);
  try {
    await assertOutcome();
  } finally {
    await Promise.all(runners.map((runner) => runner.stop()));
  }
}

test('starting servers fetch the feed', async ({ backend, db, clock }) => {
  await runOnTwoServers(backend, createSampleFeed(clock), async () => {
    await expect
      .poll(() => db.selectFrom('metalQuotes').selectAll().execute(), POLL_OPTIONS)
      .toHaveLength(3);
  });
});

test('servers that start while a job runs do not run it too', async ({ backend }) => {
  let failFetch;
  const pendingFetch = new Promise((_, reject) => (failFetch = reject));
  const ratesFeed = { fetchRates: vi.fn(() => pendingFetch) };
  await runOnTwoServers(backend, ratesFeed, async () => {
    await expect
      .poll(() => ratesFeed.fetchRates.mock.calls.length, POLL_OPTIONS)
      .toBeGreaterThan(0);
    await runOnTwoServers(backend, ratesFeed, async () => {
      await sleep(2 * QUEUE_POLL_INTERVAL_MS);
      expect(ratesFeed.fetchRates).toHaveBeenCalledOnce();
      failFetch(new Error('stopped'));
    });
  });
});

test("starting servers take the day's snapshots", async ({ backend, db, seed }) => {
  await seed.addCatalyst();
  await seed.addPrices();
  await runOnTwoServers(backend, null, async () => {
    await expect
      .poll(() => db.selectFrom('valueSnapshots').selectAll().execute(), POLL_OPTIONS)
      .toHaveLength(1);
  });
});

test('maintenance deletes an unused upload, and keeps logos and photos', async ({
  db,
  seed,
  clock,
}) => {
  const { ownerId } = await seed.addBuyer();
  const [logo, photo, unused] = [ownerId, null, ownerId].map((uploaderId) => ({
    id: randomUUID(),
    uploaderId,
    image: Buffer.of(),
    thumbnail: Buffer.of(),
    createdAt: clock.now(),
  }));
  await db.insertInto('media').values([logo, photo, unused]).execute();
  await db.updateTable('buyerProfiles').set({ logoId: logo.id }).execute();

  clock.advanceBy(2 * MS_PER_DAY);
  await deleteExpiredRows(db, clock.now());
  const rows = await db.selectFrom('media').select('id').execute();
  expect(rows.map(({ id }) => id).sort()).toEqual([logo.id, photo.id].sort());
});

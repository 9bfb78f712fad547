/** What `releasedApi.test.ts` does not already compare with the responses of 1.0.0. */
import { MS_PER_DAY } from '@troyline/domain/days';
import sharp from 'sharp';
import { expect } from 'vitest';
import { startJobs } from '../../server/jobs/startJobs';
import { TEST_NOW } from '../support/testClock';
import { CATALYST_IDS, LIST_IDS, PHONE_NUMBERS, SHARE_TOKEN } from './releasedData';
import { test } from './upgradeTest';

const DELETED_ITEM_ID = '67365236-6b4e-4f00-b700-2edfc6c570fe';

test('every catalyst in the catalog is found by its code', async ({ db, sendRequest }) => {
  const catalysts = await db
    .selectFrom('catalysts')
    .select(['id', 'code'])
    .where('removedAt', 'is', null)
    .execute();
  expect(catalysts).toHaveLength(26);
  for (const { id, code } of catalysts) {
    const { body } = await sendRequest('GET /catalysts', { query: { q: code } });
    expect(body.items[0]).toMatchObject({ id, match: 'exact' });
  }
});

test.for([
  { q: '1k0131701dq', mode: 'code', codes: ['1K0 178 EA'] },
  { q: 'citroen xsara', mode: 'model', codes: ['K635'] },
])('$q finds $codes without another import', async ({ q, mode, codes }, { sendRequest }) => {
  const { body } = await sendRequest('GET /catalysts', { query: { q, mode } });
  expect(body.items.map(({ code }) => code)).toEqual(codes);
});

test("a catalyst's photo is served", async ({ sendRequest }) => {
  const { body: catalyst } = await sendRequest(`GET /catalysts/${CATALYST_IDS['EX1 100 AA']}`);
  const { bytes } = await sendRequest(`GET /media/${catalyst.photoIds[0]}`);
  expect(await sharp(bytes).metadata()).toMatchObject({ width: 640 });
});

test('a catalyst on two lines of a list keeps both', async ({ sendRequest, signIn }) => {
  const session = await signIn(PHONE_NUMBERS.seller);
  const { body } = await sendRequest(`GET /price-lists/${LIST_IDS['Two phones']}`, { session });
  expect(body.items).toMatchObject([
    { catalyst: { code: 'C138' }, quantity: 5, markdownPct: '10' },
    { catalyst: { code: 'C138' }, quantity: 2, markdownPct: '0' },
  ]);
});

test('a deleted item outranks an edit from before its deletion', async ({
  sendRequest,
  signIn,
}) => {
  const route = `PUT /price-lists/${LIST_IDS['Yard May']}/items/${DELETED_ITEM_ID}`;
  const { body } = await sendRequest(route, {
    session: await signIn(PHONE_NUMBERS.seller),
    body: { catalystId: CATALYST_IDS.K685, quantity: 2, updatedAt: '2024-09-23T13:00:00.000Z' },
  });
  expect(body).toEqual({ id: DELETED_ITEM_ID, isDeleted: true });
});

test('a newer edit restores a deleted list with its items', async ({ sendRequest, signIn }) => {
  const { body } = await sendRequest(`PATCH /price-lists/${LIST_IDS['Old lot']}`, {
    session: await signIn(PHONE_NUMBERS.seller),
    body: { title: 'Restored lot', updatedAt: TEST_NOW },
  });
  expect(body.items).toMatchObject([{ catalyst: { code: 'K638' }, quantity: 1 }]);
});

test("a shared list's page shows the total that 1.0.0 showed", async ({ sendRequest }) => {
  expect((await sendRequest(`GET /s/${SHARE_TOKEN}`)).body).toMatch(/R\s14,856\.25/);
});

test("a buyer's page keeps its address", async ({ sendRequest }) => {
  expect((await sendRequest('GET /b/active-metals-b683f199')).body).toContain('Same-day payment.');
});

test.for([
  ['Active Metals', 'active', '2024-10-22T10:00:00.000Z', '+27825550201'],
  ['Cancelled Metals', 'active', '2024-10-10T10:00:00.000Z', '+27825550202'],
  ['Expired Metals', 'expired', '2024-08-08T10:00:00.000Z', '+27825550203'],
  ['Failed Early Metals', 'grace', '2025-09-01T10:00:00.000Z', '+27825550204'],
  ['Failed Late Metals', 'expired', '2024-09-27T10:00:00.000Z', '+27825550205'],
  ['Failed On Time Metals', 'grace', '2024-10-05T10:00:00.000Z', '+27825550206'],
  ['Grace Metals', 'grace', '2024-10-04T10:00:00.000Z', '+27825550207'],
  ['Inactive Metals', 'inactive', null, '+27825550208'],
])(
  '%s is %s, and listed until %s',
  async (
    [companyName, subscriptionStatus, subscriptionListedUntil, phone],
    { sendRequest, signIn },
  ) => {
    const { body } = await sendRequest('GET /me/buyer-profile', { session: await signIn(phone) });
    expect(body).toMatchObject({ companyName, subscriptionStatus, subscriptionListedUntil });
  },
);

test("the stored job queues add the next day's snapshots", async ({ backend }) => {
  const { settings, db, clock, server } = backend;
  const selectDays = db.selectFrom('valueSnapshots').select('day').distinct().orderBy('day');
  clock.advanceBy(MS_PER_DAY);
  const jobs = await startJobs({
    settings,
    db,
    clock,
    ratesFeed: null,
    mailer: null,
    log: server.log,
  });
  try {
    await expect
      .poll(() => selectDays.execute(), { timeout: 30_000 })
      .toEqual([{ day: '2024-09-30' }, { day: '2024-10-01' }]);
  } finally {
    await jobs.stop();
  }
});

import { MS_PER_DAY } from '@troyline/domain/days';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { test } from '../../test/support/serverTest';
import { gracePeriodsMigration } from '../database/migrations/0005_grace_periods';
import { recordSubscriptionEvent } from './recordSubscriptionEvent';

const toTimestamp = (day) => day && `${day}T00:00:00.000Z`;

test('a buyer whose renewal failed keeps the public page for the paid period', async ({
  seed,
  db,
  clock,
  sendRequest,
}) => {
  const { session, pageSlug } = await seed.addBuyer();
  const { phone } = session.user;
  await recordSubscriptionEvent(db, { phone, event: 'renewal-failed', at: clock.now() });
  clock.advanceBy(29 * MS_PER_DAY);
  expect((await sendRequest(`GET /b/${pageSlug}`)).status).toBe(200);
});

test("the sandbox's failed renewal ends the paid period first", async ({ seed, sendRequest }) => {
  const { session } = await seed.addBuyer();
  await sendRequest('POST /dev/subscription', { session, body: { event: 'renewal-failed' } });
  expect((await sendRequest('GET /me/buyer-profile', { session })).body).toMatchObject({
    subscriptionStatus: 'grace',
    subscriptionExpiresAt: '2024-09-30T15:00:00.000Z',
    subscriptionListedUntil: '2024-10-07T15:00:00.000Z',
  });
});

test.for([
  ['gives back paid time', 'grace', '2028-01-01', '2024-09-08', '2028-01-01'],
  ['cuts 13 days of grace to 7', 'grace', '2024-09-01', '2024-09-14', '2024-09-08'],
  ['keeps grace that began just before the end', 'grace', '2024-09-01', '2024-09-06', '2024-09-06'],
  ['keeps a running subscription', 'active', '2024-10-01', '2024-10-08', '2024-10-08'],
  ['keeps a cancelled subscription', 'active', '2024-10-01', '2024-10-01', '2024-10-01'],
  ['keeps an inactive profile', 'inactive', null, null, null],
])('the migration %s', async ([, status, paidUntil, listedUntil, expected], { seed, db }) => {
  await seed.addBuyer();
  await db
    .updateTable('buyerProfiles')
    .set({
      subscriptionStatus: status,
      subscriptionExpiresAt: toTimestamp(paidUntil),
      subscriptionListedUntil: toTimestamp(listedUntil),
    })
    .execute();
  await sql.raw(gracePeriodsMigration).execute(db);
  expect(await db.selectFrom('buyerProfiles').select('subscriptionListedUntil').execute()).toEqual([
    { subscriptionListedUntil: toTimestamp(expected) },
  ]);
});

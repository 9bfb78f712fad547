import { MS_PER_DAY } from '@troyline/domain/days';
import { expect } from 'vitest';
import { test } from '../../test/support/serverTest';
import { takeSnapshots } from './takeSnapshots';

const selectSnapshots = (db) => db.selectFrom('valueSnapshots').select(['day', 'netUsd']).execute();

test('parallel runs store one snapshot for each catalyst', async ({ seed, db, clock }) => {
  await seed.addCatalysts(Array.from({ length: 1200 }, (_, index) => ({ code: `AB${index}` })));
  await seed.addPrices();
  await Promise.all([takeSnapshots(db, clock.now()), takeSnapshots(db, clock.now())]);
  expect(await selectSnapshots(db)).toHaveLength(1200);
});

test("a repeated run keeps the day's first snapshot", async ({ seed, db, clock }) => {
  await seed.addCatalyst();
  await seed.addPrices();
  await takeSnapshots(db, clock.now());
  await seed.addPrices({ Pd: 1500 });
  await takeSnapshots(db, clock.now());
  expect(await selectSnapshots(db)).toEqual([{ day: '2024-09-30', netUsd: '185.0209' }]);
});

test('a catalyst without a value gets no snapshot', async ({ seed, db, clock }) => {
  await seed.addCatalyst();
  await takeSnapshots(db, clock.now());
  expect(await selectSnapshots(db)).toEqual([]);
});

test('the history of a revised catalyst gives the last value published before', async ({
  seed,
  db,
  clock,
  sendRequest,
}) => {
  const { id } = await seed.addCatalyst();
  await seed.addPrices();
  await takeSnapshots(db, clock.now());
  clock.advanceBy(MS_PER_DAY);
  await db.updateTable('catalysts').set({ pdGpt: '100', contentRevisedAt: clock.now() }).execute();
  await takeSnapshots(db, clock.now());

  const { body } = await sendRequest(`GET /history?catalystId=${id}`);
  expect(body.series[0].revision.lastPublished).toEqual({ day: '2024-09-30', netUsd: '185.0209' });
});

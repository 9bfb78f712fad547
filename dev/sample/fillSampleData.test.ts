import { MS_PER_DAY } from '@troyline/domain/days';
import { expect } from 'vitest';
import { test } from '../../test/support/serverTest';
import { fillSampleData } from './fillSampleData';

test('a sample database reopened a month later has no gap in its year', async ({
  db,
  clock,
  sendRequest,
}) => {
  await fillSampleData(db, clock.now());
  clock.advanceBy(30 * MS_PER_DAY);
  expect(await fillSampleData(db, clock.now())).toBe(true);
  const { body } = await sendRequest('GET /history?range=365&currency=ZAR');
  expect(body.series.flatMap(({ values }) => values)).not.toContain(null);
});

test('a database with imported data gets no sample data', async ({ db, clock, seed }) => {
  await seed.addCatalyst();
  expect(await fillSampleData(db, clock.now())).toBe(false);
  expect(await db.selectFrom('metalQuotes').selectAll().execute()).toEqual([]);
});

test('a sample database refuses imported prices and catalysts', async ({ db, clock, seed }) => {
  await fillSampleData(db, clock.now());
  await expect(seed.addPrices()).rejects.toThrow('invented sample data');
  await expect(seed.addCatalyst()).rejects.toThrow('invented sample data');
});

test.for([
  ['deductions', (db) => db.updateTable('deductionSettings').set({ moisturePct: '2' })],
  ['weights', (db) => db.updateTable('catalysts').set({ monolithWeightKg: '2' })],
  ['photos', (db) => db.updateTable('catalysts').set({ photoIds: [] })],
])('a sample database refuses changed %s', async ([, buildUpdate], { db, clock }) => {
  await fillSampleData(db, clock.now());
  await expect(buildUpdate(db).execute()).rejects.toThrow('invented sample data');
});

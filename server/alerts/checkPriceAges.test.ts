import { expect } from 'vitest';
import { listIncidentMessages } from '../../test/support/incidents';
import { test } from '../../test/support/serverTest';
import { checkPriceAges } from './checkPriceAges';

const FIVE_DAYS_AGO = '2024-09-25T23:00:00Z';
const YEAR_AGO = '2023-09-30T12:00:00Z';

async function checkAndListIncidents({ db, clock }) {
  await checkPriceAges(db, clock.now());
  return listIncidentMessages(db);
}

test('currencies without a rate for 5 days share one incident', async ({ backend, seed }) => {
  await seed.addPrices({ ZAR: 17, KES: 129, EUR: 0.9 }, FIVE_DAYS_AGO);
  await seed.addPrices({ EUR: 0.9 });
  expect(await checkAndListIncidents(backend)).toEqual([
    'No rate has arrived since 2024-09-25 for KES, ZAR. From 2024-10-03, users see USD instead.',
  ]);
});

test('a rate of 4 days ago opens no incident', async ({ backend, seed }) => {
  await seed.addPrices({ ZAR: 17 }, '2024-09-26T00:00:00Z');
  expect(await checkAndListIncidents(backend)).toEqual([]);
});

test('a new rate closes the incident', async ({ backend, seed }) => {
  await seed.addPrices({ ZAR: 17 }, FIVE_DAYS_AGO);
  await checkAndListIncidents(backend);
  await seed.addPrices({ ZAR: 17 });
  expect(await checkAndListIncidents(backend)).toEqual([]);
});

test('a currency that stopped a year ago opens no incident', async ({ backend, seed }) => {
  await seed.addPrices({ ZAR: 17 }, YEAR_AGO);
  expect(await checkAndListIncidents(backend)).toEqual([]);
});

test("an account's currency has an incident however old its rate is", async ({ backend, seed }) => {
  await seed.addPrices({ ZAR: 17 }, YEAR_AGO);
  await seed.addUser({ regionCode: 'ZA', currency: 'ZAR' });
  expect(await checkAndListIncidents(backend)).toEqual([expect.stringContaining('ZAR')]);
});

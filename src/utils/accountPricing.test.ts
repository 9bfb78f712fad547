import { expect } from 'vitest';
import { openDevice } from '../../test/support/listDevice';
import { test } from '../../test/support/serverTest';

const GERMANY = { region: 'DE', currency: 'EUR' };
const SOUTH_AFRICA = { region: 'ZA', currency: 'ZAR' };

async function getPricings(db, device) {
  return {
    account: await db
      .selectFrom('users')
      .select(['regionCode as region', 'currency'])
      .executeTakeFirst(),
    phone: device.stores.pricingStore.getState(),
  };
}

test("a new account takes the phone's pricing", async ({ backend, seed, db }) => {
  const session = await seed.addUser({ regionCode: 'default', currency: 'USD' });
  const device = await openDevice(backend, session, GERMANY);
  expect(await getPricings(db, device)).toEqual({ account: GERMANY, phone: GERMANY });
});

test("a phone that signs in takes the account's pricing", async ({ backend, seed, db }) => {
  const device = await openDevice(backend, await seed.addUser(), GERMANY);
  expect(await getPricings(db, device)).toEqual({ account: SOUTH_AFRICA, phone: SOUTH_AFRICA });
});

test('a change made offline is sent after a restart', async ({ backend, seed, db }) => {
  const device = await openDevice(backend, await seed.addUser());
  await device.editOffline(() => device.stores.pricingStore.setState(GERMANY));
  await device.restartApp();
  await device.reconnect();
  expect(await getPricings(db, device)).toEqual({ account: GERMANY, phone: GERMANY });
});

test('a phone follows a change made on another', async ({ backend, seed, db }) => {
  const device = await openDevice(backend, await seed.addUser());
  await db.updateTable('users').set({ regionCode: 'DE', currency: 'EUR' }).execute();
  await device.reconnect();
  await device.reconnect();
  expect(await getPricings(db, device)).toEqual({ account: GERMANY, phone: GERMANY });
});

test('a response in flight does not undo a change', async ({ backend, seed }) => {
  const device = await openDevice(backend, await seed.addUser());
  device.interceptRequest = (sendRequest) =>
    sendRequest().finally(() => device.stores.pricingStore.setState(GERMANY));
  await device.reconnect();
  expect(device.stores.pricingStore.getState()).toEqual(GERMANY);
});

import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { openDevice } from '../../test/support/listDevice';
import { test as serverTest } from '../../test/support/serverTest';
import { removeDeletedAccounts } from './removeDeletedAccounts';

const test = serverTest.extend({
  /** A phone whose user signed out with a list that is watched and unsent. */
  device: async ({ backend, seed }, provide) => {
    const session = await seed.addUser();
    const device = await openDevice(backend, session);
    const listId = randomUUID();
    await device.editOffline((sync) =>
      sync.enqueueEdit({ type: 'createList', listId, title: 'May' }),
    );
    const watch = { id: listId, ownerId: session.user.id, target: null, paid: null };
    device.stores.watchlistStore.setState([watch], true);
    device.stores.sessionStore.setState(null);
    await device.restartApp();
    device.isOffline = false;
    await provide(device);
  },
});

async function countRecordsAfterCleanup(device) {
  await removeDeletedAccounts(device.signedOutApi, device.stores);
  await device.restartApp();
  return {
    editCount: device.getState().outbox.queue.length,
    watchCount: device.stores.watchlistStore.getState().length,
  };
}

test("a signed-out user's edits and watches stay", async ({ device }) => {
  expect(await countRecordsAfterCleanup(device)).toEqual({ editCount: 1, watchCount: 1 });
});

test("a deleted user's edits and watches go", async ({ device, db }) => {
  await db.deleteFrom('users').execute();
  expect(await countRecordsAfterCleanup(device)).toEqual({ editCount: 0, watchCount: 0 });
});

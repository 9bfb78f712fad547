import { expect, onTestFinished } from 'vitest';
import { createRandom } from '../../../dev/sample/random';
import { createMemoryStorage } from '../../../test/support/memoryStorage';
import { test } from '../../../test/support/serverTest';
import { createApiClient } from '../apiClient';
import { ConnectionError } from '../errors';
import { createDeviceStorage } from '../storage/deviceStorage';
import { createListStorage } from './listStorage';
import { openListSync } from './listSync';

/** A phone with its own storage. Its network can be offline, or lose replies after delivery. */
async function openDevice({ server, clock }, session, random) {
  if (!server.server.listening) await server.listen({ host: '127.0.0.1', port: 0 });
  const client = createApiClient(server.listeningOrigin);
  const listStorage = createListStorage(
    createDeviceStorage(createMemoryStorage()),
    session.user.id,
  );
  const api = {
    async request(endpoint, input) {
      if (device.isOffline) throw new ConnectionError();
      const reply = await client.request(endpoint, input, session);
      if (random.nextFraction() < device.replyLossRate) throw new ConnectionError();
      return reply;
    },
  };
  const device = {
    isOffline: false,
    replyLossRate: 0,
    getState: () => device.sync.store.getState(),
    async restartApp() {
      device.sync?.closeSync();
      device.sync = await openListSync({
        api,
        clock,
        listStorage,
        getPricing: () => ({ region: 'ZA', currency: 'ZAR' }),
      });
    },
    async editOffline(edit) {
      clock.advanceBy(10);
      device.isOffline = true;
      device.sync.enqueueEdit(edit);
      await device.sync.syncLists();
    },
    async reconnect(replyLossRate = 0) {
      Object.assign(device, { isOffline: false, replyLossRate });
      await device.sync.syncLists();
    },
  };
  await device.restartApp();
  await device.reconnect();
  onTestFinished(() => device.sync.closeSync());
  return device;
}

async function setUpList(backend, seed = 1) {
  const random = createRandom(seed);
  const session = await backend.seed.addUser();
  const catalyst = await backend.seed.addCatalyst();
  const { id: listId } = await backend.seed.addPriceList(session);
  const putEdit = {
    type: 'putItem',
    listId,
    itemId: random.nextUuid(),
    catalystId: catalyst.id,
    catalyst: { ...catalyst, isWithdrawn: false },
    quantity: 1,
    markdownPct: '0',
  };
  const devices = [
    await openDevice(backend, session, random),
    await openDevice(backend, session, random),
  ];
  return { random, catalyst, listId, putEdit, devices };
}

const SCENARIOS = [1, 2, 3, 4].flatMap((seed) =>
  ['0011', '0101', '0110', '1001', '1010', '1100'].map((order) => ({ seed, order })),
);

test.for(SCENARIOS)(
  'two devices end with the newest edits: seed $seed, reconnection order $order',
  async ({ seed, order }, { backend }) => {
    const { random, listId, putEdit, devices } = await setUpList(backend, seed);
    const itemIds = [random.nextUuid(), random.nextUuid(), random.nextUuid()];
    const expected = { title: 'Yard May', quantities: {} };

    for (const deviceIndex of order) {
      for (let editIndex = 0; editIndex < 4; editIndex++) {
        const itemId = random.pickItem(itemIds);
        const quantity = random.nextInteger(1, 9999);
        const edit = random.pickItem([
          { ...putEdit, itemId, quantity },
          { ...putEdit, itemId, quantity },
          { type: 'deleteItem', listId, itemId, code: 'AB1' },
          { type: 'renameList', listId, title: `Yard ${quantity}` },
        ]);
        await random.pickItem(devices).editOffline(edit);
        if (edit.title) expected.title = edit.title;
        else expected.quantities[itemId] = edit.quantity;
      }
      await devices[deviceIndex].restartApp();
      await devices[deviceIndex].reconnect(0.3);
    }

    for (const device of [...devices, ...devices]) await device.reconnect();
    for (const device of devices) {
      const [{ title, items }] = device.getState().lists;
      expect({
        title,
        quantities: Object.fromEntries(items.map((item) => [item.id, item.quantity])),
      }).toEqual(expected);
    }
  },
);

test('a rejected edit is kept with its reason, and does not block later edits', async ({
  backend,
}) => {
  const {
    catalyst,
    listId,
    putEdit,
    devices: [device],
  } = await setUpList(backend);
  await device.editOffline(putEdit);
  await device.editOffline({ type: 'renameList', listId, title: 'Yard June' });
  await backend.seed.withdrawCatalyst(catalyst);
  await device.reconnect();
  await device.restartApp();
  expect(device.getState()).toMatchObject({
    lists: [{ title: 'Yard June', items: [] }],
    outbox: { queue: [], rejections: [{ reason: 'This catalyst is no longer in the catalog.' }] },
  });
});

test.for([0, 1])(
  'an edit newer than a deletion keeps the whole list when device %i reconnects first',
  async (firstIndex, { backend }) => {
    const { random, listId, putEdit, devices } = await setUpList(backend);
    await devices[1].editOffline({ ...putEdit, itemId: random.nextUuid() });
    await devices[0].editOffline({ type: 'deleteList', listId, title: 'Yard May' });
    await devices[1].editOffline(putEdit);
    for (const index of [firstIndex, 1 - firstIndex, firstIndex]) await devices[index].reconnect();
    expect(devices.map((device) => device.getState().lists[0].items.length)).toEqual([2, 2]);
  },
);

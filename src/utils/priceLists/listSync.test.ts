import { ApiError } from '@troyline/domain/api/errors';
import times from 'lodash/times';
import { describe, expect, vi } from 'vitest';
import { createRandom } from '../../../dev/sample/random';
import { openDevice } from '../../../test/support/listDevice';
import { test as serverTest } from '../../../test/support/serverTest';
import { ConnectionError } from '../errors';
import { addUnit, saveItem } from './listActions';

vi.mock('expo-crypto', () => import('node:crypto'));

const SERVER_ERROR = new ApiError(500, { code: 'internal_error', message: 'HTTP 500' });

const test = serverTest.extend({
  catalysts: async ({ seed, sendRequest }, provide) => {
    const seeded = await seed.addCatalysts([{ code: 'AB 1' }, { code: 'AB 2' }, { code: 'AB 3' }]);
    const ids = seeded.map(({ id }) => id);
    await provide(
      (await sendRequest(`GET /catalyst-summaries?values=false&ids=${ids}`)).body.items,
    );
  },

  /** A user whose only list has 10 × AB 1 at 5%. */
  session: async ({ seed, catalysts }, provide) => {
    const session = await seed.addUser();
    await seed.addPriceList(session, {
      items: [{ id: catalysts[0].id, catalystId: catalysts[0].id, quantity: 10, markdownPct: '5' }],
    });
    await provide(session);
  },

  device: async ({ backend, session }, provide) => provide(await openDevice(backend, session)),
  otherDevice: async ({ backend, session }, provide) => provide(await openDevice(backend, session)),
});

const getList = (sync) => sync.store.getState().lists[0];

const createAddition = (catalyst) => (sync) => addUnit(sync, getList(sync).id, catalyst);

const createListEdit = (fields) => (sync) =>
  sync.enqueueEdit({ listId: getList(sync).id, ...fields });

const createRename = (title) => createListEdit({ type: 'renameList', title });

/** Types `fields` into the form of the item with `code`. */
function createFormEdit(fields, code = 'AB 1') {
  return (sync) => {
    const item = getList(sync).items.find(({ catalyst }) => catalyst.code === code);
    saveItem(sync, getList(sync).id, item, { ...item, ...fields });
  };
}

function describeItems(device) {
  return device
    .getList()
    .items.map((item) => `${item.quantity} × ${item.catalyst.code} at ${item.markdownPct}%`);
}

async function reconnectInTurn(...devices) {
  for (const device of [...devices, ...devices]) await device.reconnect();
}

describe('two phones', () => {
  test("a markdown leaves the other phone's quantity", async ({ device, otherDevice }) => {
    await otherDevice.editOffline(createFormEdit({ quantity: 50 }));
    await device.editOffline(createFormEdit({ markdownPct: '15' }));
    await reconnectInTurn(device, otherDevice);
    expect(describeItems(device)).toEqual(['50 × AB 1 at 15%']);
  });

  test('a quantity restores a deleted item with its markdown', async ({
    device,
    otherDevice,
    catalysts,
  }) => {
    await otherDevice.editOffline(
      createListEdit({ type: 'deleteItem', itemId: catalysts[0].id, code: 'AB 1' }),
    );
    await device.editOffline(createFormEdit({ quantity: 50 }));
    await reconnectInTurn(otherDevice, device);
    expect(describeItems(otherDevice)).toEqual(['50 × AB 1 at 5%']);
  });

  test("a quantity leaves the other phone's markdown", async ({ device, otherDevice }) => {
    await otherDevice.editOffline(createFormEdit({ markdownPct: '15' }));
    await device.editOffline(createFormEdit({ quantity: 50 }));
    await reconnectInTurn(device, otherDevice);
    expect(describeItems(device)).toEqual(['50 × AB 1 at 15%']);
  });

  test('adding one new catalyst makes one item', async ({ device, otherDevice, catalysts }) => {
    await otherDevice.editOffline(createAddition(catalysts[1]));
    await device.editOffline(createAddition(catalysts[1]));
    await reconnectInTurn(device, otherDevice);
    expect(describeItems(device)).toEqual(['10 × AB 1 at 5%', '2 × AB 2 at 0%']);
  });

  test('the phone whose quantity lost is told', async ({ device, otherDevice }) => {
    await device.editOffline(createFormEdit({ quantity: 7 }));
    await otherDevice.editOffline(createFormEdit({ quantity: 8 }));
    await reconnectInTurn(otherDevice, device);
    expect(device.getState().outbox.rejections).toMatchObject([
      { edit: { quantity: 7 }, reason: 'A change from another phone was kept.' },
    ]);
  });

  test.for([0, 1])(
    'an edit newer than a deletion keeps the whole list when phone %i reconnects first',
    async (firstIndex, { device, otherDevice, catalysts }) => {
      const devices = [device, otherDevice];
      await otherDevice.editOffline(createAddition(catalysts[1]));
      await device.editOffline(createListEdit({ type: 'deleteList', title: 'Yard May' }));
      await otherDevice.editOffline(createAddition(catalysts[2]));
      await reconnectInTurn(devices[firstIndex], devices[1 - firstIndex]);
      expect(devices.map(({ getList }) => getList().items.length)).toEqual([3, 3]);
    },
  );

  test.for(times(12))(
    'restarts, lost responses and server errors lose and repeat no edit: seed %i',
    async (seed, { device, otherDevice, catalysts }) => {
      const random = createRandom(seed + 1);
      const devices = [device, otherDevice];
      const expectedQuantities = { [catalysts[0].id]: 10 };

      async function sendUnreliably(sendRequest) {
        if (random.nextFraction() < 0.15) throw SERVER_ERROR;
        const response = await sendRequest();
        if (random.nextFraction() < 0.2)
          throw random.pickItem([new ConnectionError(), SERVER_ERROR]);
        return response;
      }

      function createRandomEdit() {
        const catalyst = random.pickItem(catalysts);
        const { id, code } = catalyst;
        const type = random.pickItem(['addUnit', 'addUnit', 'addUnit', 'putItem', 'deleteItem']);
        if (type === 'addUnit') {
          expectedQuantities[id] = (expectedQuantities[id] ?? 0) + 1;
          return createAddition(catalyst);
        }
        const quantity = type === 'putItem' ? random.nextInteger(1, 99) : undefined;
        expectedQuantities[id] = quantity;
        return createListEdit({ type, itemId: id, catalystId: id, catalyst, code, quantity });
      }

      for (const phone of devices) phone.interceptRequest = sendUnreliably;
      for (let step = 1; step <= 24; step++) {
        await random.pickItem(devices).editOffline(createRandomEdit());
        if (step % 3 === 0) await random.pickItem(devices).reconnect();
        if (step % 4 === 0) await random.pickItem(devices).restartApp();
      }
      for (const phone of devices) phone.interceptRequest = (sendRequest) => sendRequest();
      await reconnectInTurn(...devices);

      for (const phone of devices) {
        const quantities = phone.getList().items.map(({ id, quantity }) => [id, quantity]);
        expect(Object.fromEntries(quantities)).toEqual(expectedQuantities);
      }
    },
  );
});

test('a rejected edit is kept with its reason, and does not block later edits', async ({
  device,
  catalysts,
  seed,
}) => {
  await device.editOffline(createAddition(catalysts[1]));
  await device.editOffline(createRename('Yard June'));
  await seed.withdrawCatalyst(catalysts[1]);
  await device.reconnect();
  await device.restartApp();
  expect(device.getState()).toMatchObject({
    lists: [{ title: 'Yard June', items: { length: 1 } }],
    outbox: { queue: [], rejections: [{ reason: 'This catalyst is no longer in the catalog.' }] },
  });
});

describe('an edit that gets a 500', () => {
  async function queueFailingEdit(device) {
    device.interceptRequest = (sendRequest, { body }) =>
      body?.quantity === 13 ? Promise.reject(SERVER_ERROR) : sendRequest();
    await device.editOffline(createFormEdit({ quantity: 13 }));
  }

  test('stays queued while other edits go through', async ({ device, catalysts }) => {
    await queueFailingEdit(device);
    await device.editOffline(createAddition(catalysts[1]));
    await device.reconnect();
    expect(device.getState()).toMatchObject({
      confirmedLists: [{ items: [{ quantity: 10 }, { quantity: 1 }] }],
      outbox: { queue: [{ quantity: 13 }] },
      failedEdits: [{ quantity: 13 }],
    });
  });

  test('holds back later edits to its item', async ({ device }) => {
    await queueFailingEdit(device);
    await device.editOffline(createFormEdit({ quantity: 14 }));
    await device.reconnect();
    expect(device.getState().outbox.queue).toMatchObject([{ quantity: 13 }, { quantity: 14 }]);
  });

  test('does not block sharing', async ({ device }) => {
    await queueFailingEdit(device);
    await device.reconnect();
    await device.sync.shareList(device.getList().id);
    expect(device.getList().shareUrl).toContain('/s/');
  });

  test('is retried without the user', async ({ device }) => {
    await queueFailingEdit(device);
    await device.reconnect();
    device.interceptRequest = (sendRequest) => sendRequest();
    await expect
      .poll(() => device.getState().confirmedLists[0].items[0].quantity, { timeout: 10_000 })
      .toBe(13);
  });

  test('is not blamed while every request fails', async ({ device }) => {
    await queueFailingEdit(device);
    device.interceptRequest = () => Promise.reject(SERVER_ERROR);
    await device.reconnect();
    expect(device.getState()).toMatchObject({ error: SERVER_ERROR, failedEdits: [] });
  });
});

describe('unsent edits that cannot be read', () => {
  /** Returns a function that makes the outbox readable again. */
  async function restartWithUnreadableOutbox(device) {
    const { storageBackend } = device;
    const { getItem } = storageBackend;
    await device.editOffline(createFormEdit({ quantity: 50 }));
    storageBackend.getItem = (key) =>
      key.endsWith(':outbox') ? Promise.reject(new Error('database is locked')) : getItem(key);
    await device.restartApp();
    return () => (storageBackend.getItem = getItem);
  }

  test('survive the sending of a new edit', async ({ device }) => {
    const restoreReads = await restartWithUnreadableOutbox(device);
    await device.editOffline(createRename('Yard June'));
    await device.reconnect();
    restoreReads();
    await device.restartApp();
    expect(device.getList()).toMatchObject({ title: 'Yard June', items: [{ quantity: 50 }] });
  });

  test('are stored ahead of new edits once a read succeeds', async ({ device }) => {
    const restoreReads = await restartWithUnreadableOutbox(device);
    await device.editOffline(createRename('Yard June'));
    restoreReads();
    await device.sync.syncLists();
    await device.restartApp();
    expect(device.getState().outbox.queue).toMatchObject([
      { quantity: 50 },
      { title: 'Yard June' },
    ]);
  });
});

describe('fetching', () => {
  test('one edit to 500 items downloads under 2 KB on each phone', async ({ backend, seed }) => {
    const session = await seed.addUser();
    const { id: catalystId } = await seed.addCatalyst({ code: 'AB 1' });
    await seed.addPriceList(session, { items: times(500, () => ({ catalystId })) });
    const devices = [await openDevice(backend, session), await openDevice(backend, session)];
    for (const device of devices) device.interceptRequest = vi.fn((sendRequest) => sendRequest());

    await devices[0].editOffline(createFormEdit({ quantity: 2 }));
    for (const device of devices) {
      await device.reconnect();
      expect(device.getList().items[0].quantity).toBe(2);
      expect(JSON.stringify(device.interceptRequest.mock.settledResults).length).toBeLessThan(2000);
    }
  });

  test('a withdrawal reaches the catalyst store', async ({
    device,
    catalysts: [catalyst],
    seed,
  }) => {
    await seed.withdrawCatalyst(catalyst);
    await device.reconnect();
    await device.restartApp();
    expect(device.stores.catalystStore.getState().get(catalyst.id).isWithdrawn).toBe(true);
  });

  test('a list shows a newer record from the catalyst store', ({ device }) => {
    const [{ catalyst }] = device.getList().items;
    device.stores.catalystStore.saveCatalysts([{ ...catalyst, pdGpt: '1', updatedAt: '2099' }]);
    expect(device.getList().items[0].catalyst.pdGpt).toBe('1');
  });

  test('unchanged lists keep their identity', async ({ device }) => {
    const { lists } = device.getState();
    await device.reconnect();
    expect(device.getState().lists).toBe(lists);
  });

  test('a phone follows a database restored from a backup', async ({ device, catalysts, db }) => {
    await device.editOffline(createAddition(catalysts[1]));
    await device.reconnect();
    await db.deleteFrom('priceListItems').where('catalystId', '=', catalysts[1].id).execute();
    await db.updateTable('priceLists').set({ revision: 1 }).execute();
    await device.reconnect();
    expect(describeItems(device)).toEqual(['10 × AB 1 at 5%']);
  });
});

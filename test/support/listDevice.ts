import { setImmediate } from 'node:timers/promises';
import { onTestFinished } from 'vitest';
import { createAccountPricing, startSession } from '../../src/utils/accountPricing';
import { createApiClient } from '../../src/utils/apiClient';
import { ConnectionError } from '../../src/utils/errors';
import { createListStorage } from '../../src/utils/priceLists/listStorage';
import { openListSync } from '../../src/utils/priceLists/listSync';
import { openDeviceState } from '../../src/utils/storage/deviceState';
import { createMemoryStorage } from './memoryStorage';

/**
 * A phone's storage and list sync without its screens, signed in and synced. `pricing` is what the
 * user chose before signing in. A test replaces `interceptRequest` to fail or observe requests.
 */
export async function openDevice({ server, clock }, session, pricing = null) {
  if (!server.server.listening) await server.listen({ host: '127.0.0.1', port: 0 });
  const client = createApiClient(server.listeningOrigin);
  const userId = session.user.id;
  const api = {
    async request(endpoint, input) {
      if (device.isOffline) throw new ConnectionError();
      return device.interceptRequest(() => client.request(endpoint, input, session), input);
    },
  };

  const device = {
    signedOutApi: client,
    storageBackend: createMemoryStorage(),
    isOffline: false,
    interceptRequest: (sendRequest) => sendRequest(),
    getState: () => ({ ...device.sync.store.getState(), ...device.sync.statusStore.getState() }),
    getList: () => device.getState().lists[0],

    async restartApp() {
      device.sync?.closeSync();
      // The writes that the app has queued finish first.
      await setImmediate();
      device.stores = await openDeviceState(device.storageBackend);
      const localePricing = { region: 'US', currency: 'USD' };
      device.sync = await openListSync({
        api,
        clock,
        catalystStore: device.stores.catalystStore,
        listStorage: createListStorage(device.stores.storage, userId),
        accountPricing: createAccountPricing({ ...device.stores, api, userId, localePricing }),
      });
    },

    /** `makeEdit` gets the phone's `ListSync`. */
    async editOffline(makeEdit) {
      clock.advanceBy(10);
      device.isOffline = true;
      makeEdit(device.sync);
      await device.sync.syncLists();
    },

    async reconnect() {
      device.isOffline = false;
      await device.sync.syncLists();
    },
  };

  await device.restartApp();
  onTestFinished(() => device.sync.closeSync());
  device.stores.pricingStore.setState(pricing, true);
  startSession(device.stores, session);
  await device.reconnect();
  return device;
}

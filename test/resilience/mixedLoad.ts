import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { putPriceListItemEndpoint } from '@troyline/domain/api/priceLists';
import { searchCatalystsEndpoint } from '@troyline/domain/api/search';
import times from 'lodash/times.js';
import { expect } from 'vitest';
import { POLL_OPTIONS } from './clusterTest';

const MAX_REQUESTS_PER_CLIENT = 480;

/** Each client adds items and searches, on alternating servers, until the load is stopped. */
export async function startMixedLoad({ seed, servers }) {
  const catalyst = await seed.addCatalyst();
  const load = { acknowledgedIds: [], seenValues: new Set(), isStopped: false };

  async function runClient() {
    const session = await seed.addUser();
    const list = await seed.addPriceList(session);
    for (let index = 0; index < MAX_REQUESTS_PER_CLIENT && !load.isStopped; index++) {
      const { api } = servers[index % servers.length];
      const params = { id: list.id, itemId: randomUUID() };
      const body = { catalystId: catalyst.id, quantity: 1, updatedAt: new Date() };
      try {
        const item = await api.request(putPriceListItemEndpoint, { params, body }, session);
        load.acknowledgedIds.push(item.id);
        const { items } = await api.request(
          searchCatalystsEndpoint,
          { querystring: { q: catalyst.code } },
          session,
        );
        load.seenValues.add(item.total).add(items[0]?.value?.net);
      } catch {
        await sleep(20);
      }
    }
  }

  const clients = Promise.all(times(8, runClient));
  return {
    ...load,
    waitForMoreWrites() {
      const targetCount = load.acknowledgedIds.length + 100;
      return expect
        .poll(() => load.acknowledgedIds.length, POLL_OPTIONS)
        .toBeGreaterThan(targetCount);
    },
    stop() {
      load.isStopped = true;
      return clients;
    },
  };
}

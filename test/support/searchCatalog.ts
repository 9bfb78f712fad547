import { afterAll, beforeAll } from 'vitest';
import { startTestServer } from './testServer';

export async function searchPage({ sendRequest }, query) {
  return (await sendRequest(`GET /catalysts?${new URLSearchParams(query)}`)).body;
}

export async function searchAllPages(backend, query) {
  const items = [];
  for (let page = 1; page !== null;) {
    const response = await searchPage(backend, { ...query, page });
    items.push(...response.items);
    page = response.nextPage;
  }
  return items;
}

/** One server for a whole `describe` block, whose tests only read. */
export function shareCatalog(listCatalysts) {
  const shared = {};
  beforeAll(async () => {
    Object.assign(shared, await startTestServer());
    shared.catalysts = await shared.seed.addCatalysts(listCatalysts());
  });
  afterAll(() => shared.stop());
  return shared;
}

import { SEARCH_PAGE_SIZE } from '@troyline/domain/api/search';
import { toDay } from '@troyline/domain/days';
import { buildPriceGuide } from '@troyline/domain/search/priceGuide';
import { searchInMemory } from '@troyline/domain/search/searchInMemory';
import chunk from 'lodash/chunk.js';
import { createMarketInputs } from '../support/market';

/** Only what the app asks for: catalysts without amounts, and the market. */
export function createCatalogHandlers(state) {
  const listRecords = () =>
    state.catalysts.map((catalyst) => ({ revision: null, isWithdrawn: false, ...catalyst }));

  return {
    'GET /catalysts'({ query }) {
      const outcome = searchInMemory(listRecords(), query);
      const pages = chunk(outcome.items, SEARCH_PAGE_SIZE);
      return {
        ...outcome,
        items: pages[query.page - 1] ?? [],
        nextPage: pages[query.page] ? query.page + 1 : null,
      };
    },

    'GET /price-guide': ({ query }) =>
      buildPriceGuide(searchInMemory(listRecords(), { q: query.q, mode: 'model' }).items, query),

    'GET /catalyst-summaries': ({ query }) => ({
      items: listRecords().filter(({ id }) => query.ids.includes(id)),
    }),

    'GET /market'({ query }) {
      const today = toDay(state.clock.now());
      const inputs = createMarketInputs(state.getPrices, { ...query, today });
      const version = JSON.stringify(inputs);
      return version === query.knownVersion ? undefined : { ...inputs, version };
    },
  };
}

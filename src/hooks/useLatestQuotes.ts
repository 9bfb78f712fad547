import { getLatestQuotesEndpoint } from '@troyline/domain/api/market';
import { usePreferences } from '../context/preferences';
import { useServices } from '../context/services';
import { getPricedCacheKey, useResource } from './useResource';

const QUOTE_CACHE = {
  name: 'quotes',
  capacity: 3,
  schema: getLatestQuotesEndpoint.schema.response[200],
};

export function useLatestQuotes() {
  const { api } = useServices();
  const { pricing } = usePreferences();
  return useResource({
    queryKey: ['quotes', pricing],
    load: () => api.request(getLatestQuotesEndpoint, { querystring: pricing }),
    cache: { group: QUOTE_CACHE, key: getPricedCacheKey(pricing) },
  });
}

import { catalystDetailSchema, getCatalystEndpoint } from '@troyline/domain/api/catalog';
import { usePreferences } from '../context/preferences';
import { useServices } from '../context/services';
import { getPricedCacheKey, useResource } from './useResource';

export const CATALYST_CACHE = { name: 'catalysts', capacity: 200, schema: catalystDetailSchema };

export function useCatalyst(id: string | undefined) {
  const { api } = useServices();
  const { pricing } = usePreferences();
  return useResource({
    queryKey: ['catalyst', id, pricing],
    load: id
      ? () => api.request(getCatalystEndpoint, { params: { id }, querystring: pricing })
      : null,
    cache: { group: CATALYST_CACHE, key: getPricedCacheKey(pricing, id) },
  });
}

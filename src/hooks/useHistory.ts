import { getHistoryEndpoint } from '@troyline/domain/api/history';
import { METALS } from '@troyline/domain/metals';
import { YEAR_RANGE } from '@troyline/domain/ranges';
import type { Pricing } from '@troyline/domain/regions';
import { useServices } from '../context/services';
import { getUserQueryKey, useAccount } from '../context/session';
import type { Selection } from '../utils/chart/selection';
import { PRIVATE_GROUP_PREFIX } from '../utils/storage/responseCache';
import { getPricedCacheKey, useResource } from './useResource';

const HISTORY_CACHE = {
  name: 'history',
  capacity: 50,
  schema: getHistoryEndpoint.schema.response[200],
};
const LIST_HISTORY_CACHE = {
  ...HISTORY_CACHE,
  name: `${PRIVATE_GROUP_PREFIX}history`,
  capacity: 10,
};

/** Loads a whole year with all three metals, so switching a range or a metal needs no request. */
export function useHistory({ catalystIds, priceListId }: Selection, pricing: Pricing) {
  const services = useServices();
  const account = useAccount();
  const owner = priceListId ? account : null;
  const catalystId = catalystIds.join(',');
  const querystring = {
    ...pricing,
    metal: METALS.join(','),
    catalystId,
    priceListId,
    range: YEAR_RANGE,
  };

  return useResource({
    queryKey: [...(owner ? getUserQueryKey(owner.user.id) : []), 'history', querystring],
    load: () => (owner ?? services).api.request(getHistoryEndpoint, { querystring }),
    cache: {
      group: priceListId ? LIST_HISTORY_CACHE : HISTORY_CACHE,
      key: getPricedCacheKey(pricing, [catalystId, priceListId, owner?.user.id].join(':')),
    },
    keepsPrevious: true,
  });
}

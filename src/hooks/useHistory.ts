import { getHistoryEndpoint, type History } from '@troyline/domain/api/history';
import { METALS, isMetal } from '@troyline/domain/metals';
import { YEAR_RANGE } from '@troyline/domain/ranges';
import type { Pricing } from '@troyline/domain/regions';
import { useMemo } from 'react';
import { useServices } from '../context/services';
import { getUserQueryKey, useAccount } from '../context/session';
import { mergeHistories } from '../utils/chart/mergeHistories';
import type { Selection } from '../utils/chart/selection';
import { PRIVATE_GROUP_PREFIX } from '../utils/storage/responseCache';
import { getPricedCacheKey, useResource, type Resource } from './useResource';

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
const ALL_METALS = METALS.join(',');

/** A chosen catalyst or price list that is not on the chart. Without an error it is loading. */
export interface MissingSeries {
  key: string;
  error: Error | null;
}

/** Loads a whole year with all three metals, so switching a range or a metal needs no request. */
function useYearOf(
  parameter: 'metal' | 'catalystId' | 'priceListId',
  key: string | undefined,
  pricing: Pricing,
) {
  const services = useServices();
  const account = useAccount();
  const owner = parameter === 'priceListId' ? account : null;
  const querystring = { ...pricing, metal: ALL_METALS, [parameter]: key, range: YEAR_RANGE };

  const resource = useResource({
    queryKey: [
      ...(owner ? getUserQueryKey(owner.user.id) : []),
      'history',
      parameter,
      key,
      pricing,
    ],
    load: key ? () => (owner ?? services).api.request(getHistoryEndpoint, { querystring }) : null,
    cache: {
      group: owner ? LIST_HISTORY_CACHE : HISTORY_CACHE,
      key: getPricedCacheKey(pricing, [key, owner?.user.id].join(':')),
    },
  });
  return { ...resource, key };
}

/** Each series has its own request and saved copy, so one that fails leaves the others drawn. */
export function useHistory(
  { catalystIds, priceListId, activeKeys }: Selection,
  pricing: Pricing,
): Resource<History> & { missingSeries: MissingSeries[] } {
  const list = useYearOf('priceListId', priceListId, pricing);
  const first = useYearOf('catalystId', catalystIds[0], pricing);
  const second = useYearOf('catalystId', catalystIds[1], pricing);
  const third = useYearOf('catalystId', catalystIds[2], pricing);
  const metals = useYearOf('metal', ALL_METALS, pricing);
  const parts = [list, first, second, third, metals];

  const history = useMemo(
    () => mergeHistories([list.value, first.value, second.value, third.value, metals.value]),
    [list.value, first.value, second.value, third.value, metals.value],
  );
  const missingSeries = activeKeys
    .filter((key) => !isMetal(key) && !history?.series.some((series) => series.key === key))
    .map((key) => ({ key, error: parts.find((part) => part.key === key)?.error ?? null }));

  return {
    value: missingSeries.length < activeKeys.length ? history : undefined,
    missingSeries,
    error: missingSeries[0]?.error ?? metals.error,
    isOutdated: parts.some((part) => part.value && part.isOutdated),
    refresh: () => Promise.all(parts.map((part) => part.refresh())),
  };
}

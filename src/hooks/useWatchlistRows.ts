import { skipToken, useQuery } from '@tanstack/react-query';
import { catalystSummarySchema, getCatalystSummariesEndpoint } from '@troyline/domain/api/catalog';
import { useDeviceState } from '../context/deviceState';
import { usePreferences } from '../context/preferences';
import { useServices } from '../context/services';
import { useWatchlist } from '../context/watchlist';
import { buildWatchlistRows } from '../utils/watchlist';
import { CATALYST_CACHE } from './useCatalyst';
import { getPricedCacheKey, useResource } from './useResource';
import { z } from 'zod';

const WATCHLIST_CACHE = {
  name: 'watchlist',
  capacity: 3,
  schema: z.object({
    summaries: z.array(catalystSummarySchema),
    withdrawnIds: z.array(z.string()),
  }),
};

export function useWatchlistRows() {
  const { api } = useServices();
  const { responseCache } = useDeviceState();
  const { pricing } = usePreferences();
  const { watchlist } = useWatchlist();
  const ids = watchlist.map(({ id }) => id);
  const targetCurrencies = watchlist.flatMap(({ target }) => target?.currency ?? []);
  const currencies = [...new Set([pricing.currency, ...targetCurrencies])];

  async function loadSummaries() {
    const replies = await Promise.all(
      currencies.map((currency) =>
        api.request(getCatalystSummariesEndpoint, {
          querystring: { ids: ids.join(','), region: pricing.region, currency },
        }),
      ),
    );
    const summaries = replies.flatMap(({ items }) => items);
    const withdrawnIds = ids.filter((id) => !summaries.some((summary) => summary.id === id));
    return { summaries, withdrawnIds };
  }

  const { value, isOutdated, refresh } = useResource({
    queryKey: ['watchlist', ids, pricing.region, currencies],
    load: ids.length > 0 ? loadSummaries : null,
    cache: { group: WATCHLIST_CACHE, key: getPricedCacheKey(pricing) },
  });

  // A catalyst starred since the last reply was viewed, so its details are saved on the phone.
  const readSavedDetail = (id: string) =>
    responseCache.readResponse(CATALYST_CACHE, getPricedCacheKey(pricing, id));
  const { data: savedDetails = [] } = useQuery({
    queryKey: ['watchlist-saved-details', ids, pricing, isOutdated],
    queryFn: isOutdated ? () => Promise.all(ids.map(readSavedDetail)) : skipToken,
  });

  const { summaries = [], withdrawnIds = [] } = value ?? {};
  const fallbacks = savedDetails
    .filter((detail) => detail !== null)
    .filter(({ id }) => !withdrawnIds.includes(id));
  return {
    rows: buildWatchlistRows(watchlist, [...summaries, ...fallbacks]),
    withdrawnIds,
    isOutdated,
    refresh,
  };
}

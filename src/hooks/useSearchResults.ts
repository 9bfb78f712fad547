import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import {
  searchCatalystsEndpoint,
  type SearchRequest,
  type SearchResult,
} from '@troyline/domain/api/search';
import { isSearchable, toQueryGroups } from '@troyline/domain/search/keys';
import { searchInMemory } from '@troyline/domain/search/searchInMemory';
import { useDeviceState } from '../context/deviceState';
import { usePreferences } from '../context/preferences';
import { REFRESH_INTERVAL_MS } from '../context/queries';
import { useServices } from '../context/services';
import { CATALYST_CACHE } from './useCatalyst';
import { getPricedCacheKey, useFreshness, type Resource } from './useResource';

const FIRST_PAGE_CACHE = {
  name: 'searches',
  capacity: 30,
  schema: searchCatalystsEndpoint.schema.response[200],
};

/** Results carry the request that they answer, which may be older than the text in the field. */
export interface SearchResults extends SearchRequest {
  items: SearchResult[];
  hasMore: boolean;
}

/** Each request has its own query key, so a slow earlier reply never replaces a later one. */
export function useSearchResults(
  request: SearchRequest,
): Resource<SearchResults> & { loadMore: () => void } {
  const { api } = useServices();
  const { responseCache } = useDeviceState();
  const { pricing } = usePreferences();
  const isEnabled = isSearchable(request.q);
  const cacheKey = getPricedCacheKey(
    pricing,
    [request.mode, ...toQueryGroups(request.q)].join(' '),
  );

  const query = useInfiniteQuery({
    queryKey: ['search', request, pricing],
    enabled: isEnabled,
    subscribed: useIsFocused(),
    refetchInterval: REFRESH_INTERVAL_MS,
    placeholderData: keepPreviousData,
    initialPageParam: 1,
    async queryFn({ pageParam: page }) {
      const querystring = { ...request, ...pricing, page };
      const reply = await api.request(searchCatalystsEndpoint, { querystring });
      if (page === 1) void responseCache.saveResponse(FIRST_PAGE_CACHE, cacheKey, reply);
      return { ...reply, request };
    },
    getNextPageParam: (lastPage) => lastPage.nextPage,
  });

  const { data, error, hasNextPage, isPlaceholderData, fetchNextPage, refetch } = query;
  const { hasFailed, isOutdated } = useFreshness(query);
  const needsSavedItems = hasFailed && (!data || isPlaceholderData);
  const { data: savedItems } = useQuery({
    queryKey: ['saved-search', request, pricing],
    enabled: needsSavedItems,
    gcTime: 0,
    async queryFn() {
      const savedPage = await responseCache.readResponse(FIRST_PAGE_CACHE, cacheKey);
      if (savedPage?.items.length) return savedPage.items;
      const catalysts = await responseCache.readResponses(
        CATALYST_CACHE,
        getPricedCacheKey(pricing),
      );
      return searchInMemory(catalysts, request);
    },
  });

  function getResults(): SearchResults | undefined {
    const items = needsSavedItems ? savedItems : data?.pages.flatMap((page) => page.items);
    // Without a connection, finding nothing does not mean that the catalog has no match.
    if (!isEnabled || !items || (hasFailed && items.length === 0)) return undefined;
    if (needsSavedItems) return { ...request, items, hasMore: false };
    return { ...(data?.pages[0]?.request ?? request), items, hasMore: hasNextPage };
  }

  return {
    value: getResults(),
    error: needsSavedItems && !savedItems ? null : error,
    isOutdated,
    refresh: async () => isEnabled && (await refetch()),
    loadMore: () => {
      if (hasNextPage && !isPlaceholderData) void fetchNextPage({ cancelRefetch: false });
    },
  };
}

import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import {
  searchRecordsEndpoint,
  type SearchRequest,
  type SearchResult,
} from '@troyline/domain/api/search';
import { isSearchable } from '@troyline/domain/search/keys';
import { searchInMemory } from '@troyline/domain/search/searchInMemory';
import omit from 'lodash/omit';
import { useMemo } from 'react';
import { useDeviceState } from '../context/deviceState';
import { useOutdatedReason } from '../context/outdatedReason';
import { useServices } from '../context/services';
import type { Resource } from '../utils/resource';

/** Results carry the request that they answer, which may be older than the text in the field. */
export interface SearchResults extends SearchRequest {
  items: SearchResult[];
  hasMore: boolean;
  /** Only the catalysts on this phone were searched. */
  isLocal: boolean;
}

/** Each request has its own query key, so a superseded one is aborted and replaces nothing. */
export function useSearchResults({
  q,
  mode,
}: SearchRequest): Resource<SearchResults> & { loadMore: () => void } {
  const { api } = useServices();
  const { catalystStore } = useDeviceState();
  const isEnabled = isSearchable(q);

  const query = useInfiniteQuery({
    queryKey: ['search', q, mode],
    enabled: isEnabled,
    subscribed: useIsFocused(),
    placeholderData: keepPreviousData,
    initialPageParam: 1,
    async queryFn({ pageParam: page, signal }) {
      const querystring = { q, mode, page, values: 'false' } as const;
      const response = await api.request(searchRecordsEndpoint, { querystring }, { signal });
      catalystStore.saveCatalysts(
        response.items.map((item) => omit(item, 'match', 'matchedAlias')),
      );
      return { ...response, request: { q, mode } };
    },
    getNextPageParam: (lastPage) => lastPage.nextPage,
  });

  const { data, error, hasNextPage, isPlaceholderData, fetchNextPage, refetch } = query;
  const outdatedReason = useOutdatedReason(query);
  const isAwaitingServer = isEnabled && (!data || isPlaceholderData);
  const localItems = useMemo(
    () =>
      isAwaitingServer
        ? searchInMemory([...catalystStore.getState().values()], { q, mode }).items.filter(
            ({ isWithdrawn, match }) => !isWithdrawn && match !== 'close',
          )
        : [],
    [isAwaitingServer, catalystStore, q, mode],
  );

  function getResults(): SearchResults | undefined {
    if (localItems.length > 0) return { q, mode, items: localItems, hasMore: false, isLocal: true };
    const request = data?.pages[0]?.request;
    if (!isEnabled || !request) return undefined;
    const items = data.pages.flatMap((page) => page.items);
    return { ...request, items, hasMore: hasNextPage, isLocal: false };
  }

  return {
    value: getResults(),
    error,
    outdatedReason,
    refresh: async () => isEnabled && (await refetch()),
    loadMore: () => {
      if (hasNextPage && !isPlaceholderData) void fetchNextPage({ cancelRefetch: false });
    },
  };
}

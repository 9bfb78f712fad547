import { useIsFocused } from '@react-navigation/native';
import { infiniteQueryOptions, keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import {
  searchRecordsEndpoint,
  type SearchOutcome,
  type SearchRequest,
  type SearchResult,
} from '@troyline/domain/api/search';
import { isSearchable } from '@troyline/domain/search/keys';
import omit from 'lodash/omit';
import { useMemo } from 'react';
import { useDeviceState } from '../context/deviceState';
import { useOutdatedReason } from '../context/outdatedReason';
import { useServices } from '../context/services';
import type { Resource } from '../utils/resource';
import { useLocalSearch } from './useLocalSearch';

export interface SearchResults extends SearchOutcome<SearchResult> {
  /** May be older than the text in the field. */
  request: SearchRequest;
  hasMore: boolean;
  /** Only the catalysts on this phone were searched. */
  isLocal: boolean;
  /** Close matches on this phone, while the catalog may hold the typed code itself. */
  unconfirmedItems: SearchResult[];
}

interface SearchResource extends Resource<SearchResults> {
  loadNextPage: () => void;
  hasNextPageFailed: boolean;
}

/** Long enough that a prefetched page is not requested again when it is shown. */
const STALE_TIME_MS = 1000;

/** Each request has its own query key, so a superseded one is aborted and replaces nothing. */
export function useSearchQueryOptions() {
  const { api } = useServices();
  const { catalystStore } = useDeviceState();
  return (request: SearchRequest) =>
    infiniteQueryOptions({
      queryKey: ['search', request],
      staleTime: STALE_TIME_MS,
      initialPageParam: 1,
      async queryFn({ pageParam: page, signal }) {
        const fallback = request.fallback ? 'true' : undefined;
        const querystring = { ...request, fallback, page, values: 'false' } as const;
        const response = await api.request(searchRecordsEndpoint, { querystring }, { signal });
        catalystStore.saveCatalysts(
          response.items.map((item) => omit(item, 'match', 'matchedAlias')),
        );
        return { ...response, request };
      },
      getNextPageParam: (lastPage) => lastPage.nextPage,
    });
}

export function useSearchResults(request: SearchRequest): SearchResource {
  const isEnabled = isSearchable(request.q);
  const getQueryOptions = useSearchQueryOptions();
  const query = useInfiniteQuery({
    ...getQueryOptions(request),
    enabled: isEnabled,
    subscribed: useIsFocused(),
    placeholderData: keepPreviousData,
  });

  const { data, hasNextPage, isFetching, isFetchNextPageError, isPlaceholderData } = query;
  const { fetchNextPage, refetch } = query;
  // The end of the list reports on the next page; the rows above it are still current.
  const outdatedReason = useOutdatedReason({
    error: isFetchNextPageError ? null : query.error,
    isFetching: isFetching && !query.isFetchingNextPage,
  });
  const isAwaitingServer = isEnabled && (!data || isPlaceholderData);
  const localResults = useLocalSearch(isAwaitingServer ? request : null, outdatedReason !== null);

  const serverResults = useMemo((): SearchResults | undefined => {
    if (!isEnabled || !data?.pages[0]) return undefined;
    return {
      ...data.pages[0],
      items: data.pages.flatMap((page) => page.items),
      hasMore: data.pages.at(-1)?.nextPage !== null,
      isLocal: false,
      unconfirmedItems: [],
    };
  }, [isEnabled, data]);

  return {
    value: localResults ?? serverResults,
    error: query.error,
    outdatedReason,
    refresh: async () => isEnabled && (await refetch()),
    loadNextPage: () => {
      if (hasNextPage && !isPlaceholderData) void fetchNextPage({ cancelRefetch: false });
    },
    hasNextPageFailed: isFetchNextPageError && !isFetching,
  };
}

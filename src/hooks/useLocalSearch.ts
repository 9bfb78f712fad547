import type { SearchRequest } from '@troyline/domain/api/search';
import { isDirectMatch } from '@troyline/domain/search/matchCode';
import { searchInMemory } from '@troyline/domain/search/searchInMemory';
import partition from 'lodash/partition';
import { useEffect, useMemo, useState } from 'react';
import { useDeviceState } from '../context/deviceState';
import { findResultIds } from '../utils/recentSearches';
import type { SearchResults } from './useSearchResults';

/** A server that answers sooner replaces no rows under the user's finger. */
const SERVER_TIMEOUT_MS = 250;

/**
 * What the phone's own catalysts give for a request that the server has not answered. Finding
 * nothing is a result only if `isServerUnavailable`.
 */
export function useLocalSearch(
  request: SearchRequest | null,
  isServerUnavailable: boolean,
): SearchResults | undefined {
  const { catalystStore, recentSearchStore } = useDeviceState();
  const [overdueRequest, setOverdueRequest] = useState<SearchRequest | null>(null);
  useEffect(() => {
    if (!request) return;
    const timeout = setTimeout(() => setOverdueRequest(request), SERVER_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [request]);
  const isOverdue = isServerUnavailable || overdueRequest === request;

  const results = useMemo(() => {
    if (!request) return undefined;
    const resultIds = findResultIds(recentSearchStore.getState(), request);
    if (!isOverdue && resultIds.length === 0) return undefined;

    const catalysts = [...catalystStore.getState().values()].filter((item) => !item.isWithdrawn);
    const outcome = searchInMemory(catalysts, request);
    const [items, unconfirmedItems] = partition(
      outcome.items,
      (item) => isDirectMatch(item) || resultIds.includes(item.id),
    );
    return { ...outcome, request, items, unconfirmedItems, hasMore: false, isLocal: true };
  }, [request, isOverdue, catalystStore, recentSearchStore]);

  return results?.items.length === 0 && !isServerUnavailable ? undefined : results;
}

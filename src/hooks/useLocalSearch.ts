import type { SearchRequest } from '@troyline/domain/api/search';
import { isDirectMatch } from '@troyline/domain/search/matchCode';
import { searchInMemory } from '@troyline/domain/search/searchInMemory';
import partition from 'lodash/partition';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useDeviceState } from '../context/deviceState';
import { findResultIds } from '../utils/recentSearches';
import type { SearchResults } from './useSearchResults';

/**
 * What the phone's own catalysts give for a request that the server has not answered. Finding
 * nothing is a result only if `isServerUnavailable`.
 */
export function useLocalSearch(
  request: SearchRequest | null,
  isServerUnavailable: boolean,
): SearchResults | undefined {
  const { catalystStore, recentSearchStore } = useDeviceState();
  const catalystsById = useStore(catalystStore, (state) => request && state);
  const resultIds = useStore(
    recentSearchStore,
    useShallow((searches) => (request ? findResultIds(searches, request) : [])),
  );
  const results = useMemo(() => {
    if (!request || !catalystsById) return undefined;
    const catalysts = [...catalystsById.values()].filter((item) => !item.isWithdrawn);
    const outcome = searchInMemory(catalysts, request);
    const [items, unconfirmedItems] = partition(
      outcome.items,
      (item) => isDirectMatch(item) || resultIds.includes(item.id),
    );
    return { ...outcome, request, items, unconfirmedItems, hasMore: false, isLocal: true };
  }, [request, catalystsById, resultIds]);

  return results?.items.length === 0 && !isServerUnavailable ? undefined : results;
}

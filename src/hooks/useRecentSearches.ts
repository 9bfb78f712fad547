import { useNavigation } from '@react-navigation/native';
import { SEARCH_PAGE_SIZE } from '@troyline/domain/api/search';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useStore } from 'zustand';
import { useDeviceState } from '../context/deviceState';
import { addRecentSearch } from '../utils/recentSearches';
import type { SearchResults } from './useSearchResults';

/** Rows that stayed on the screen for this long count as read. */
const READING_DELAY_MS = 1000;

export function useRecentSearches() {
  const { recentSearchStore } = useDeviceState();
  return {
    recentSearches: useStore(recentSearchStore),
    clearSearches: () => recentSearchStore.setState([], true),
  };
}

/** Records the search behind `results` once its rows have been read, or the screen is left. */
export function useSearchRecording(results: SearchResults | undefined): void {
  const { recentSearchStore } = useDeviceState();
  const navigation = useNavigation();
  /** Recorded during a pause, so it is replaced if the user types on. */
  const pausedQueryRef = useRef<string>(undefined);

  const recordSearch = useEffectEvent((trigger: 'pause' | 'leave') => {
    if (!results?.items.length) return;
    const { request, mode, items, isLocal } = results;
    const resultIds = isLocal ? undefined : items.slice(0, SEARCH_PAGE_SIZE).map(({ id }) => id);
    const pausedQuery = pausedQueryRef.current;
    const replacedQuery = request.q.startsWith(pausedQuery ?? '') ? pausedQuery : undefined;
    pausedQueryRef.current = trigger === 'pause' ? request.q : undefined;
    recentSearchStore.setState(
      (searches) => addRecentSearch(searches, { q: request.q, mode, resultIds }, replacedQuery),
      true,
    );
  });

  useEffect(() => {
    const timeout = setTimeout(() => recordSearch('pause'), READING_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [results]);

  useEffect(() => navigation.addListener('blur', () => recordSearch('leave')), [navigation]);
  useEffect(() => () => recordSearch('leave'), []);
}

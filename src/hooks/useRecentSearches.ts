import type { SearchRequest } from '@troyline/domain/api/search';
import { isSearchable, toSearchKey } from '@troyline/domain/search/keys';
import { useStore } from 'zustand';
import { useDeviceState } from '../context/deviceState';

const MAX_RECENT_SEARCHES = 8;

export function useRecentSearches() {
  const { recentSearchStore } = useDeviceState();
  const recentSearches = useStore(recentSearchStore);
  return {
    recentSearches,
    recordSearch: ({ q, mode }: SearchRequest) => {
      if (!isSearchable(q)) return;
      const others = recentSearches.filter((recent) => toSearchKey(recent.q) !== toSearchKey(q));
      const latest = { q: q.trim(), mode };
      recentSearchStore.setState([latest, ...others].slice(0, MAX_RECENT_SEARCHES), true);
    },
    clearSearches: () => recentSearchStore.setState([], true),
  };
}

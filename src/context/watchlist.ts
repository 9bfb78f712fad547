import { MAX_WATCHED_CATALYSTS } from '@troyline/domain/api/catalog';
import { useStore } from 'zustand';
import type { Target, WatchedCatalyst } from '../utils/watchlist';
import { useDeviceState } from './deviceState';

/** The starred catalysts. They are kept on the phone and need no account. */
export function useWatchlist() {
  const { watchlistStore } = useDeviceState();
  const watchlist = useStore(watchlistStore);
  const isFull = watchlist.length >= MAX_WATCHED_CATALYSTS;
  const saveWatchlist = (next: WatchedCatalyst[]) => watchlistStore.setState(next, true);

  return {
    watchlist,
    isFull,
    watchCatalyst: ({ id, code }: { id: string; code: string }) => {
      if (!isFull) saveWatchlist([...watchlist, { id, code, target: null }]);
    },
    unwatchCatalyst: (id: string) =>
      saveWatchlist(watchlist.filter((watched) => watched.id !== id)),
    setTarget: (id: string, target: Target | null) =>
      saveWatchlist(
        watchlist.map((watched) => (watched.id === id ? { ...watched, target } : watched)),
      ),
  };
}

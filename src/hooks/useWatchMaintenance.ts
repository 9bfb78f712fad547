import isEqual from 'lodash/isEqual';
import { useEffect } from 'react';
import { useDeviceState } from '../context/deviceState';
import { useAccount } from '../context/session';
import { isCatalystWatch, type Watch } from '../utils/watchlist/watches';
import type { WatchStatus } from '../utils/watchlist/watchStatus';
import { useOwnLists } from './useOwnLists';

/** Stores the passes that `statuses` have found, and removes the watches of deleted lists. */
export function useWatchMaintenance(statuses: WatchStatus[]): void {
  const { watchlistStore } = useDeviceState();
  const userId = useAccount()?.user.id;
  const { lists, isSynced } = useOwnLists();

  useEffect(() => {
    const isOfDeletedList = (watch: Watch) =>
      isSynced &&
      !isCatalystWatch(watch) &&
      watch.ownerId === userId &&
      !lists?.some(({ id }) => id === watch.id);

    function updateTarget(watch: Watch): Watch {
      const target = statuses.find((status) => status.watch === watch)?.targetStatus?.target;
      return target ? { ...watch, target } : watch;
    }

    const watchlist = watchlistStore.getState();
    const nextWatchlist = watchlist.filter((watch) => !isOfDeletedList(watch)).map(updateTarget);
    if (!isEqual(nextWatchlist, watchlist)) watchlistStore.setState(nextWatchlist, true);
  }, [statuses, lists, isSynced, userId, watchlistStore]);
}

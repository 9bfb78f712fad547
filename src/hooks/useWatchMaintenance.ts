import { toDay } from '@troyline/domain/days';
import { trackTarget } from '@troyline/domain/target';
import isEqual from 'lodash/isEqual';
import { useEffect } from 'react';
import { useDeviceState } from '../context/deviceState';
import { useMarket } from '../context/market';
import { useAccount } from '../context/session';
import { isCatalystWatch, type Watch } from '../utils/watchlist/watches';
import { useOwnLists } from './useOwnLists';
import { useServerDay } from './useServerDay';
import type { WatchStatuses } from './useWatchStatuses';

/** Stores each target's start day and passes, and removes the watches of deleted lists. */
export function useWatchMaintenance({ statuses, confirmedDays }: WatchStatuses): void {
  const { watchlistStore } = useDeviceState();
  const viewerMarket = useMarket().value;
  const today = useServerDay();
  const userId = useAccount()?.user.id;
  const { lists, isSynced } = useOwnLists();

  useEffect(() => {
    const isOfDeletedList = (watch: Watch) =>
      isSynced &&
      !isCatalystWatch(watch) &&
      watch.ownerId === userId &&
      !lists?.some(({ id }) => id === watch.id);

    function updateTarget(watch: Watch): Watch {
      const status = statuses.find((candidate) => candidate.watch === watch);
      if (!watch.target || !status?.asset || !status.targetStatus || !viewerMarket) return watch;
      // A subject older than the market may have changed since, so its new passes are not stored.
      const confirmedDay = confirmedDays[status.subject.kind];
      const isConfirmed = confirmedDay !== null && confirmedDay >= toDay(viewerMarket.receivedAt);
      const target = isConfirmed
        ? status.targetStatus.target
        : trackTarget(watch.target, status.asset, null, today);
      return { ...watch, target };
    }

    const watchlist = watchlistStore.getState();
    const nextWatchlist = watchlist.filter((watch) => !isOfDeletedList(watch)).map(updateTarget);
    if (!isEqual(nextWatchlist, watchlist)) watchlistStore.setState(nextWatchlist, true);
  }, [statuses, confirmedDays, viewerMarket, today, lists, isSynced, userId, watchlistStore]);
}

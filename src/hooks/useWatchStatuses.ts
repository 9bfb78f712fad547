import { useMemo } from 'react';
import { useMarket } from '../context/market';
import { useAccount } from '../context/session';
import { useWatchlist } from '../context/watchlist';
import { toListSubject, type Subject } from '../utils/watchlist/subjects';
import { isCatalystWatch, type Watch } from '../utils/watchlist/watches';
import { computeWatchStatus } from '../utils/watchlist/watchStatus';
import { useCatalysts } from './useCatalysts';
import { useOwnLists } from './useOwnLists';
import { useServerDay } from './useServerDay';

export type WatchStatuses = ReturnType<typeof useWatchStatuses>;

/** Every watch that the viewer may see. A list's watch is hidden while its owner is signed out. */
export function useWatchStatuses() {
  const viewerMarket = useMarket().value;
  const today = useServerDay();
  const userId = useAccount()?.user.id;
  const { watchlist } = useWatchlist();
  const { catalysts, request } = useCatalysts(
    watchlist.filter(isCatalystWatch).map(({ id }) => id),
  );
  const hasListWatch = watchlist.some(
    (watch) => !isCatalystWatch(watch) && watch.ownerId === userId,
  );
  const ownLists = useOwnLists({ isPolled: hasListWatch });
  const { lists } = ownLists;

  const statuses = useMemo(() => {
    function findSubject(watch: Watch): Subject | undefined {
      if (isCatalystWatch(watch)) {
        const catalyst = catalysts.find(({ id }) => id === watch.id);
        return { kind: 'catalyst', id: watch.id, label: catalyst?.code ?? watch.code, catalyst };
      }
      const list = lists?.find(({ id }) => id === watch.id);
      return list && toListSubject(list);
    }
    return watchlist.flatMap((watch) => {
      const subject = findSubject(watch);
      return subject ? computeWatchStatus(watch, subject, viewerMarket, today) : [];
    });
  }, [watchlist, catalysts, lists, viewerMarket, today]);

  return {
    statuses,
    /** The phone's day on which the server last confirmed the subjects of each kind. */
    confirmedDays: { catalyst: request.value?.fetchedDay ?? null, priceList: ownLists.syncedDay },
    isListPending: hasListWatch && !ownLists.isSynced && !ownLists.error,
    outdatedReason: request.outdatedReason,
    refresh: () => Promise.all([request.refresh(), ownLists.refresh()]),
  };
}

import { MAX_WATCHED_CATALYSTS } from '@troyline/domain/api/catalog';
import { useStore } from 'zustand';
import type { Subject } from '../utils/watchlist/subjects';
import { isCatalystWatch, type Watch } from '../utils/watchlist/watches';
import { useDeviceState } from './deviceState';
import { useAccount } from './session';

export type WatchChanges = Partial<Pick<Watch, 'target' | 'paid'>>;

/** The starred catalysts and lists. They are kept on the phone, and a catalyst needs no account. */
export function useWatchlist() {
  const { watchlistStore } = useDeviceState();
  const watchlist = useStore(watchlistStore);
  const ownerId = useAccount()?.user.id;

  function createWatch({ kind, id, label }: Subject): Watch {
    const watch = { id, target: null, paid: null };
    if (kind === 'catalyst') return { ...watch, code: label };
    if (!ownerId) throw new Error('createWatch: a list subject requires a signed-in user');
    return { ...watch, ownerId };
  }

  /** Starts watching `subject` if it is not watched yet. */
  function saveWatch(subject: Subject, changes: WatchChanges = {}): void {
    const watches = watchlistStore.getState();
    const isWatched = watches.some(({ id }) => id === subject.id);
    const nextWatches = isWatched
      ? watches.map((watch) => (watch.id === subject.id ? { ...watch, ...changes } : watch))
      : [...watches, { ...createWatch(subject), ...changes }];
    watchlistStore.setState(nextWatches, true);
  }

  return {
    watchlist,
    saveWatch,
    canWatch: (subject: Subject) =>
      subject.kind === 'priceList' ||
      watchlist.filter((watch) => isCatalystWatch(watch) && watch.id !== subject.id).length <
        MAX_WATCHED_CATALYSTS,
    removeWatch: (id: string) =>
      watchlistStore.setState(
        watchlistStore.getState().filter((watch) => watch.id !== id),
        true,
      ),
  };
}

import type { Day } from '@troyline/domain/days';
import { createStore, useStore } from 'zustand';
import { useListSync } from '../context/priceLists';
import type { LocalList } from '../utils/priceLists/localLists';
import { useListPolling } from './useListPolling';

interface OwnLists {
  /** With their unsent edits; `null` while signed out, or while they are read. */
  lists: LocalList[] | null;
  /** The server has confirmed which lists exist since the app started. */
  isSynced: boolean;
  syncedDay: Day | null;
  error: Error | null;
  refresh: () => Promise<unknown>;
}

const SIGNED_OUT_STORE = createStore(() => ({ lists: null, syncedDay: null, error: null }));

/** With `isPolled`, the lists are synced while the screen is focused. */
export function useOwnLists({ isPolled = false } = {}): OwnLists {
  const sync = useListSync();
  const statusStore = sync?.statusStore ?? SIGNED_OUT_STORE;
  const syncedDay = useStore(statusStore, (status) => status.syncedDay);
  useListPolling(isPolled ? sync : null);
  return {
    lists: useStore(sync?.store ?? SIGNED_OUT_STORE, (state) => state.lists),
    isSynced: syncedDay !== null,
    syncedDay,
    error: useStore(statusStore, (status) => status.error),
    refresh: async () => sync?.syncLists(),
  };
}

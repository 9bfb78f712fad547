import { useFocusEffect } from '@react-navigation/native';
import type { PriceListItem } from '@troyline/domain/api/priceLists';
import { useCallback } from 'react';
import { createStore, useStore } from 'zustand';
import { useListSync } from '../context/priceLists';
import { REFRESH_INTERVAL_MS } from '../context/queries';

export interface OwnList {
  id: string;
  title: string;
  /** Keeps its identity until an item or its catalyst changes. */
  items: PriceListItem[];
}

interface OwnLists {
  /** With their unsent edits; `null` while signed out, or while they are read. */
  lists: OwnList[] | null;
  /** The server has confirmed which lists exist since the app started. */
  isSynced: boolean;
  error: Error | null;
  refresh: () => Promise<unknown>;
}

const SIGNED_OUT_STORE = createStore(() => ({ lists: null, isSynced: false, error: null }));

/** With `isPolled`, the lists are synced while the screen is focused. */
export function useOwnLists({ isPolled = false } = {}): OwnLists {
  const sync = useListSync();
  const { lists, isSynced, error } = useStore(sync?.store ?? SIGNED_OUT_STORE);
  useFocusEffect(
    useCallback(() => {
      if (!sync || !isPolled) return;
      void sync.syncLists();
      const interval = setInterval(() => void sync.syncLists(), REFRESH_INTERVAL_MS);
      return () => clearInterval(interval);
    }, [sync, isPolled]),
  );
  return { lists, isSynced, error, refresh: async () => sync?.syncLists() };
}

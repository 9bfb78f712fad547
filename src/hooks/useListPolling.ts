import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { REFRESH_INTERVAL_MS } from '../context/queries';
import type { ListSync } from '../utils/priceLists/listSync';

/** Syncs when the screen gains focus, and at intervals while it has it. */
export function useListPolling(sync: ListSync | null): void {
  useFocusEffect(
    useCallback(() => {
      if (!sync) return;
      void sync.syncLists();
      const interval = setInterval(() => void sync.syncLists(), REFRESH_INTERVAL_MS);
      return () => clearInterval(interval);
    }, [sync]),
  );
}

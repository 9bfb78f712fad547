import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useListSync } from '../context/priceLists';
import { useAccount } from '../context/session';
import { useWatchlist } from '../context/watchlist';
import type { Navigation } from '../navigation/routes';
import { createList } from '../utils/priceLists/listActions';
import type { ListSync } from '../utils/priceLists/listSync';
import { toListSubject } from '../utils/watchlist/subjects';
import { useOwnLists } from './useOwnLists';

export const STOCK_TITLE = 'My stock';

/**
 * Watches and opens the list called "My stock", which is made unless another phone has made it.
 * A signed-out user signs in first.
 */
export function useStartStock() {
  const navigation = useNavigation<Navigation>();
  const isFocused = useIsFocused();
  const isSignedIn = useAccount() !== null;
  const listSync = useListSync();
  const { lists, isSynced, error: syncError } = useOwnLists();
  const { saveWatch } = useWatchlist();
  const isRequested = useRef(false);

  const { mutate: openStock, error } = useMutation({
    mutationFn: (sync: ListSync) =>
      Promise.resolve(
        lists?.find(({ title }) => title === STOCK_TITLE)?.id ?? createList(sync, STOCK_TITLE),
      ),
    onSuccess(id) {
      navigation.navigate('PriceListEditor', { id });
      saveWatch(toListSubject({ id, title: STOCK_TITLE, items: [] }));
    },
  });

  const hasSyncEnded = isSynced || syncError !== null;
  useEffect(() => {
    if (!isRequested.current || !isFocused || (isSignedIn && !hasSyncEnded)) return;
    isRequested.current = false;
    if (listSync) openStock(listSync);
  }, [isFocused, isSignedIn, hasSyncEnded, listSync, openStock]);

  function startStock(): void {
    // A phone without any list waits for its first sync, which may bring "My stock".
    if (listSync && (hasSyncEnded || lists?.length)) return openStock(listSync);
    isRequested.current = true;
    if (!isSignedIn) navigation.navigate('SignIn');
  }

  return { startStock, error };
}

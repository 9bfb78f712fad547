import { focusManager, onlineManager } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type PropsWithChildren } from 'react';
import { createAccountPricing } from '../utils/accountPricing';
import { createListStorage } from '../utils/priceLists/listStorage';
import { openListSync, type ListSync } from '../utils/priceLists/listSync';
import { useDeviceState } from './deviceState';
import { getLocalePricing } from './preferences';
import { useServices } from './services';
import { useAccount } from './session';

/** Lets a phone that shows no list follow a change of region made on another. */
const IDLE_SYNC_INTERVAL_MS = 5 * 60_000;

const ListSyncContext = createContext<ListSync | null>(null);

/** Keeps the signed-in user's price lists, region and currency in sync, whichever screen is open. */
export function PriceListsProvider({ children }: PropsWithChildren) {
  const { clock } = useServices();
  const { storage, catalystStore, pricingStore, sessionStore } = useDeviceState();
  const account = useAccount();
  const api = account?.api;
  const userId = account?.user.id;
  const [openedSync, setOpenedSync] = useState<ListSync | null>(null);
  const listSync = openedSync?.api === api ? openedSync : null;

  useEffect(() => {
    if (!api || !userId) return;
    const opening = openListSync({
      api,
      clock,
      listStorage: createListStorage(storage, userId),
      catalystStore,
      accountPricing: createAccountPricing({
        api,
        userId,
        pricingStore,
        sessionStore,
        localePricing: getLocalePricing(),
      }),
    });
    void opening.then(setOpenedSync);
    return () => void opening.then((sync) => sync.closeSync());
  }, [api, userId, clock, storage, catalystStore, pricingStore, sessionStore]);

  useEffect(() => {
    if (!listSync) return;
    const startSync = () => void listSync.syncLists();
    startSync();
    const interval = setInterval(startSync, IDLE_SYNC_INTERVAL_MS);
    const unsubscribers = [
      onlineManager.subscribe(startSync),
      focusManager.subscribe(startSync),
      pricingStore.subscribe(startSync),
    ];
    return () => {
      clearInterval(interval);
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    };
  }, [listSync, pricingStore]);

  return <ListSyncContext value={listSync}>{children}</ListSyncContext>;
}

/** `null` while signed out, and while the saved lists are being read. */
export function useListSync(): ListSync | null {
  return use(ListSyncContext);
}

import { useFocusEffect } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { CatalystRecord } from '@troyline/domain/api/catalog';
import type { PriceListItem } from '@troyline/domain/api/priceLists';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';
import { usePreferences } from '../context/preferences';
import { REFRESH_INTERVAL_MS, useIsOnline } from '../context/queries';
import { isRejection } from '../utils/errors';
import { addUnit, createList, saveItem, setListShared } from '../utils/priceLists/listActions';
import type { ListSync } from '../utils/priceLists/listSync';
import type { LocalList } from '../utils/priceLists/localLists';

export type PriceLists = ReturnType<typeof usePriceLists>;

/** At a limit, `createList` and `addUnit` return `null` and set `limitError`. */
export function usePriceLists(sync: ListSync) {
  const { lists, snapshot, outbox, error } = useStore(sync.store);
  const { currency } = usePreferences().pricing;
  const isOnline = useIsOnline();
  const [limitError, setLimitError] = useState<Error | null>(null);

  useFocusEffect(
    useCallback(() => {
      void sync.syncLists();
      const interval = setInterval(() => void sync.syncLists(), REFRESH_INTERVAL_MS);
      return () => clearInterval(interval);
    }, [sync]),
  );

  const sharing = useMutation({
    mutationFn: ({ listId, isShared }: { listId: string; isShared: boolean }) =>
      setListShared(sync, listId, isShared),
  });

  function runWithinLimits<Result>(edit: () => Result): Result | null {
    try {
      setLimitError(null);
      return edit();
    } catch (editError) {
      if (!isRejection(editError)) throw editError;
      setLimitError(editError);
      return null;
    }
  }

  return {
    lists,
    inputs: snapshot.inputs,
    /** The currency of the amounts, once they answer the currency that the user has chosen. */
    answeredCurrency:
      snapshot.inputs?.requestedCurrency === currency ? snapshot.inputs.prices.currency : undefined,
    queuedCount: outbox.queue.length,
    rejections: outbox.rejections,
    error,
    limitError,
    isOutdated: error !== null || !isOnline,
    sharing,
    refresh: sync.syncLists,
    retryRejections: sync.retryRejections,
    dismissRejections: sync.dismissRejections,
    createList: (title: string) => runWithinLimits(() => createList(sync, title)),
    renameList: (listId: string, title: string) =>
      sync.enqueueEdit({ type: 'renameList', listId, title }),
    deleteList: ({ id, title }: LocalList) =>
      sync.enqueueEdit({ type: 'deleteList', listId: id, title }),
    addUnit: (listId: string, catalyst: CatalystRecord) =>
      runWithinLimits(() => addUnit(sync, listId, catalyst)),
    saveItem: (listId: string, item: PriceListItem) => saveItem(sync, listId, item),
    deleteItem: (listId: string, { id, catalyst }: PriceListItem) =>
      sync.enqueueEdit({ type: 'deleteItem', listId, itemId: id, code: catalyst.code }),
  };
}

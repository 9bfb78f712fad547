import type { CatalystRecord } from '@troyline/domain/api/catalog';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useMarket } from '../context/market';
import { useOutdatedReason } from '../context/outdatedReason';
import { isRejection } from '../utils/errors';
import { addUnit, createList, saveItem, type ItemForm } from '../utils/priceLists/listActions';
import type { ListSync } from '../utils/priceLists/listSync';
import type { LocalItem, LocalList } from '../utils/priceLists/localLists';
import { useListPolling } from './useListPolling';

export type PriceLists = ReturnType<typeof usePriceLists>;

/** At a limit, `createList` and `addUnit` return `null` and set `limitError`. */
export function usePriceLists(sync: ListSync) {
  const lists = useStore(sync.store, (state) => state.lists);
  const outbox = useStore(sync.store, (state) => state.outbox);
  const isLoaded = useStore(sync.store, (state) => state.confirmedLists !== null);
  const { isSyncing, syncedDay, error } = useStore(sync.statusStore);
  const failedEdits = useStore(
    sync.statusStore,
    useShallow((status) => status.failedEdits),
  );
  const outdatedReason = useOutdatedReason({ error, isFetching: isSyncing });
  const market = useMarket();
  const [limitError, setLimitError] = useState<Error | null>(null);
  useListPolling(sync);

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
    /** False until the phone has fetched this user's lists once. */
    isLoaded,
    isSynced: syncedDay !== null,
    queuedCount: outbox.queue.length,
    failedEdits,
    rejections: outbox.rejections,
    error,
    limitError,
    outdatedReason,
    refresh: () => Promise.all([sync.syncLists(), market.refresh()]),
    discardFailedEdits: sync.discardFailedEdits,
    retryRejections: sync.retryRejections,
    dismissRejections: sync.dismissRejections,
    shareList: sync.shareList,
    unshareList: sync.unshareList,
    createList: (title: string) => runWithinLimits(() => createList(sync, title)),
    renameList: (listId: string, title: string) =>
      sync.enqueueEdit({ type: 'renameList', listId, title }),
    deleteList: ({ id, title }: LocalList) =>
      sync.enqueueEdit({ type: 'deleteList', listId: id, title }),
    addUnit: (listId: string, catalyst: CatalystRecord) =>
      runWithinLimits(() => addUnit(sync, listId, catalyst)),
    saveItem: (listId: string, item: LocalItem, form: ItemForm) =>
      saveItem(sync, listId, item, form),
    deleteItem: (listId: string, { id, catalyst }: LocalItem) =>
      sync.enqueueEdit({ type: 'deleteItem', listId, itemId: id, code: catalyst.code }),
  };
}

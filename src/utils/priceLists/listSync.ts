import { sharePriceListEndpoint, unsharePriceListEndpoint } from '@troyline/domain/api/sharing';
import type { Clock } from '@troyline/domain/clock';
import { toDay, type Day } from '@troyline/domain/days';
import { getNextEditTime } from '@troyline/domain/priceLists/merge';
import without from 'lodash/without';
import { createStore } from 'zustand/vanilla';
import type { AccountPricing } from '../accountPricing';
import type { ApiClient } from '../apiClient';
import { getRetryDelayMs, isServerError } from '../errors';
import type { CatalystStore } from '../storage/catalystStore';
import { createListRequests } from './listRequests';
import type { ListStorage } from './listStorage';
import { openListStore } from './listStore';
import { areEditsDependent, type QueuedEdit } from './queuedEdits';

type WithoutTime<Edit> = Edit extends unknown ? Omit<Edit, 'updatedAt'> : never;

interface SyncStatus {
  isSyncing: boolean;
  /** The phone's day of the last sync that read the outbox and fetched every list. */
  syncedDay: Day | null;
  /** Why the last sync stopped; `null` if it finished. */
  error: Error | null;
  /** The queued edits that got a 5xx in the last sync, although the server was up. */
  failedEdits: QueuedEdit[];
}

interface ListSyncDependencies {
  api: ApiClient;
  clock: Clock;
  listStorage: ListStorage;
  catalystStore: CatalystStore;
  accountPricing: AccountPricing;
}

export type ListSync = Awaited<ReturnType<typeof openListSync>>;

/** One user's price lists. An edit is saved on the phone, then sent, one at a time. */
export async function openListSync(dependencies: ListSyncDependencies) {
  const { api, clock, listStorage, catalystStore, accountPricing } = dependencies;
  const store = await openListStore(listStorage, catalystStore);
  const { fetchLists, sendEdit } = createListRequests(api, store, catalystStore);
  const statusStore = createStore<SyncStatus>(() => ({
    isSyncing: false,
    syncedDay: null,
    error: null,
    failedEdits: [],
  }));
  const getOutbox = () => store.getState().outbox;

  let runningSync: Promise<void> | null = null;
  let isSyncRequested = false;
  let isClosed = false;
  let failureCount = 0;
  let retryTimeout: ReturnType<typeof setTimeout> | undefined;

  /** Resolves to the edits that got a 5xx. Each holds back only the edits that depend on it. */
  async function sendQueue(): Promise<QueuedEdit[]> {
    const failedEdits: QueuedEdit[] = [];
    for (const edit of getOutbox().queue) {
      const { queue } = getOutbox();
      const index = queue.indexOf(edit);
      if (isClosed || index < 0) continue;
      if (queue.slice(0, index).some((earlier) => areEditsDependent(earlier, edit))) continue;
      try {
        await sendEdit(edit);
      } catch (error) {
        if (!isServerError(error)) throw error;
        // If the whole server is down, this request fails too and ends the sync.
        if (failedEdits.length === 0) await fetchLists();
        failedEdits.push(edit);
      }
    }
    return failedEdits;
  }

  /** Resolves to whether nothing is left to retry. */
  async function syncOnce(): Promise<boolean> {
    statusStore.setState({ isSyncing: true });
    try {
      const isOutboxLoaded = await store.loadOutbox();
      const failedEdits = await sendQueue();
      await accountPricing.sendUnsentPricing();
      accountPricing.adoptPricing(await fetchLists());
      statusStore.setState({
        isSyncing: false,
        syncedDay: isOutboxLoaded ? toDay(clock.now()) : null,
        error: null,
        failedEdits,
      });
      return isOutboxLoaded && failedEdits.length === 0;
    } catch (error) {
      statusStore.setState({ isSyncing: false, error: error as Error, failedEdits: [] });
      return false;
    }
  }

  async function runSync(): Promise<void> {
    clearTimeout(retryTimeout);
    while (isSyncRequested && !isClosed) {
      isSyncRequested = false;
      failureCount = (await syncOnce()) ? 0 : failureCount + 1;
    }
    runningSync = null;
    if (failureCount > 0 && !isClosed) {
      retryTimeout = setTimeout(() => void syncLists(), getRetryDelayMs(failureCount - 1));
    }
  }

  /** Sends the queue, then fetches the lists. Never rejects: a failure is retried with backoff. */
  async function syncLists(): Promise<void> {
    if (isClosed) return;
    isSyncRequested = true;
    await (runningSync ??= runSync());
  }

  function enqueueEdit(change: WithoutTime<QueuedEdit>): void {
    const { lists, outbox } = store.getState();
    const list = lists.find(({ id }) => id === change.listId);
    const edit = { ...change, updatedAt: getNextEditTime(list?.updatedAt, clock.now()) };
    store.saveState({ outbox: { ...outbox, queue: [...outbox.queue, edit] } });
    void syncLists();
  }

  function discardFailedEdits(): void {
    const queue = without(getOutbox().queue, ...statusStore.getState().failedEdits);
    store.saveState({ outbox: { ...getOutbox(), queue } });
    statusStore.setState({ failedEdits: [] });
    void syncLists();
  }

  function dismissRejections(): void {
    store.saveState({ outbox: { ...getOutbox(), rejections: [] } });
  }

  function retryRejections(): void {
    for (const { edit } of getOutbox().rejections) enqueueEdit(edit);
    dismissRejections();
  }

  async function saveShareUrl(listId: string, shareUrl: string | null): Promise<void> {
    // A response that is still on its way may carry the previous link.
    await runningSync;
    const lists = store.getState().confirmedLists ?? [];
    store.saveState({
      confirmedLists: lists.map((list) => (list.id === listId ? { ...list, shareUrl } : list)),
    });
  }

  /** Syncs first, so that the link shows the items, region and currency that the phone shows. */
  async function shareList(id: string): Promise<void> {
    await syncLists();
    const { error } = statusStore.getState();
    if (error) throw error;
    const { url } = await api.request(sharePriceListEndpoint, { params: { id } });
    await saveShareUrl(id, url);
  }

  /** Never queued: a link must not seem revoked before it is. */
  async function unshareList(id: string): Promise<void> {
    await api.request(unsharePriceListEndpoint, { params: { id } });
    await saveShareUrl(id, null);
  }

  function closeSync(): void {
    isClosed = true;
    clearTimeout(retryTimeout);
    store.closeStore();
  }

  return {
    api,
    store,
    statusStore,
    syncLists,
    enqueueEdit,
    discardFailedEdits,
    dismissRejections,
    retryRejections,
    shareList,
    unshareList,
    closeSync,
  };
}

import type { Clock } from '@troyline/domain/clock';
import { getNextEditTime } from '@troyline/domain/priceLists/merge';
import type { Pricing } from '@troyline/domain/regions';
import { createStore } from 'zustand/vanilla';
import type { ApiClient } from '../apiClient';
import { getRetryDelayMs } from '../errors';
import { fetchLists } from './fetchLists';
import type { ListStorage, Outbox, Snapshot } from './listStorage';
import { applyEdit, type LocalList, type QueuedEdit } from './localLists';
import { sendEdit } from './sendEdit';

type WithoutTime<Edit> = Edit extends unknown ? Omit<Edit, 'updatedAt'> : never;

interface ListSyncState {
  snapshot: Snapshot;
  outbox: Outbox;
  /** What the user sees: the snapshot with the queued edits applied. */
  lists: LocalList[];
  isSynced: boolean;
  /** Why the last sync stopped; `null` if it finished. */
  error: Error | null;
}

interface ListSyncDependencies {
  api: ApiClient;
  clock: Clock;
  listStorage: ListStorage;
  getPricing: () => Pricing;
}

export type ListSync = Awaited<ReturnType<typeof openListSync>>;

/** One user's price lists. An edit is saved on the phone, then sent, one at a time and in order. */
export async function openListSync({ api, clock, listStorage, getPricing }: ListSyncDependencies) {
  const deriveListState = (snapshot: Snapshot, outbox: Outbox) => ({
    snapshot,
    outbox,
    lists: outbox.queue.reduce(applyEdit, snapshot.lists),
  });

  const saved = deriveListState(await listStorage.readSnapshot(), await listStorage.readOutbox());
  const store = createStore<ListSyncState>(() => ({ ...saved, isSynced: false, error: null }));

  let runningSync: Promise<void> | null = null;
  let isSyncRequested = false;
  let isClosed = false;
  let failureCount = 0;
  let retryTimeout: ReturnType<typeof setTimeout> | undefined;

  /** The snapshot is written first, so a sent edit is never missing from both entries. */
  function commitState(changes: Partial<Pick<ListSyncState, 'snapshot' | 'outbox'>>): void {
    if (isClosed) return;
    const previous = store.getState();
    const { snapshot = previous.snapshot, outbox = previous.outbox } = changes;
    if (changes.snapshot) void listStorage.writeSnapshot(snapshot, previous.snapshot);
    if (changes.outbox) void listStorage.writeOutbox(outbox);
    store.setState(deriveListState(snapshot, outbox));
  }

  async function sendQueuedEdit(edit: QueuedEdit): Promise<void> {
    const reason = await sendEdit(api, edit);
    const { snapshot, outbox } = store.getState();
    const queue = outbox.queue.slice(1);
    if (reason === null) {
      const lists = applyEdit(snapshot.lists, edit);
      commitState({ snapshot: { ...snapshot, lists }, outbox: { ...outbox, queue } });
    } else {
      commitState({ outbox: { queue, rejections: [...outbox.rejections, { edit, reason }] } });
    }
  }

  async function runSync(): Promise<void> {
    clearTimeout(retryTimeout);
    try {
      while (isSyncRequested && !isClosed) {
        const { outbox, snapshot } = store.getState();
        const [nextEdit] = outbox.queue;
        if (nextEdit) {
          await sendQueuedEdit(nextEdit);
        } else {
          isSyncRequested = false;
          const fetched = await fetchLists(api, getPricing(), snapshot.lists);
          // Sharing may have changed the snapshot meanwhile, and has then asked for another fetch.
          if (store.getState().snapshot === snapshot) commitState({ snapshot: fetched });
        }
      }
      failureCount = 0;
      store.setState({ isSynced: true, error: null });
    } catch (error) {
      store.setState({ error: error as Error });
      if (!isClosed)
        retryTimeout = setTimeout(() => void syncLists(), getRetryDelayMs(failureCount++));
    } finally {
      runningSync = null;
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
    commitState({ outbox: { ...outbox, queue: [...outbox.queue, edit] } });
    void syncLists();
  }

  function dismissRejections(): void {
    commitState({ outbox: { ...store.getState().outbox, rejections: [] } });
  }

  function retryRejections(): void {
    for (const { edit } of store.getState().outbox.rejections) enqueueEdit(edit);
    dismissRejections();
  }

  function setShareUrl(listId: string, shareUrl: string | null): void {
    const { snapshot } = store.getState();
    const lists = snapshot.lists.map((list) => (list.id === listId ? { ...list, shareUrl } : list));
    commitState({ snapshot: { ...snapshot, lists } });
    void syncLists();
  }

  function closeSync(): void {
    isClosed = true;
    clearTimeout(retryTimeout);
  }

  return {
    api,
    store,
    syncLists,
    enqueueEdit,
    dismissRejections,
    retryRejections,
    setShareUrl,
    closeSync,
  };
}

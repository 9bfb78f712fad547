import type { CatalystRecord } from '@troyline/domain/api/catalog';
import { listedCatalystSchema } from '@troyline/domain/api/priceLists';
import isEqual from 'lodash/isEqual';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { CatalystStore } from '../storage/catalystStore';
import { EMPTY_OUTBOX, type ListStorage, type Outbox } from './listStorage';
import { applyEdit, joinCatalysts, type LocalList } from './localLists';

interface ListState {
  /** The lists as the server last confirmed them; `null` until it has. */
  confirmedLists: LocalList[] | null;
  outbox: Outbox;
  /** What the user sees: `confirmedLists` with the queued edits applied. */
  lists: LocalList[];
}

type StateChanges = Partial<Omit<ListState, 'lists'>>;

export type ListStore = Awaited<ReturnType<typeof openListStore>>;

/** One user's lists and unsent edits. Every change is saved on the phone. */
export async function openListStore(listStorage: ListStorage, catalystStore: CatalystStore) {
  const store = createStore<ListState>(() => ({
    confirmedLists: null,
    outbox: EMPTY_OUTBOX,
    lists: [],
  }));
  let isOutboxLoaded = false;
  let isClosed = false;

  /** An unchanged list keeps its identity, on which its valuation is memoized. */
  function joinLists(lists: LocalList[], previousLists: LocalList[] | null): LocalList[] {
    return lists.map((list) => {
      const joined = joinCatalysts(list, catalystStore.getState());
      const previous = previousLists?.find(({ id }) => id === list.id);
      return previous && isEqual(previous, joined) ? previous : joined;
    });
  }

  function applyStateChanges(changes: StateChanges): void {
    const previous = store.getState();
    const next = { ...previous, ...changes };
    const confirmedLists =
      next.confirmedLists && joinLists(next.confirmedLists, previous.confirmedLists);
    const editedLists = next.outbox.queue.reduce(applyEdit, confirmedLists ?? []);
    const lists = joinLists(editedLists, previous.lists);
    store.setState({
      confirmedLists,
      outbox: next.outbox,
      lists: shallow(lists, previous.lists) ? previous.lists : lists,
    });
  }

  /** The lists are written first, so a sent edit is never missing from both entries. */
  function saveState(changes: StateChanges): void {
    if (isClosed) return;
    const previousLists = store.getState().confirmedLists;
    applyStateChanges(changes);
    const { confirmedLists, outbox } = store.getState();
    if (confirmedLists && !shallow(confirmedLists, previousLists)) {
      void listStorage.writeLists(confirmedLists, previousLists ?? []);
    }
    if (changes.outbox && isOutboxLoaded) void listStorage.writeOutbox(outbox);
  }

  /**
   * Resolves to false while the stored outbox cannot be read. New edits are then held in memory
   * only, and go behind the stored ones once a later call has read those.
   */
  async function loadOutbox(): Promise<boolean> {
    if (isOutboxLoaded) return true;
    const stored = await listStorage.readOutbox();
    if (!stored) return false;

    const { outbox } = store.getState();
    const queue = [...stored.queue, ...outbox.queue];
    const rejections = [...stored.rejections, ...outbox.rejections];
    catalystStore.saveCatalysts(queue.flatMap((edit) => ('catalyst' in edit ? edit.catalyst : [])));
    isOutboxLoaded = true;
    saveState({ outbox: { queue, rejections } });
    return true;
  }

  /**
   * A record stored by release 1.0.0 has no `updatedAt`. That release synced its lists at every
   * start, so the fields that it stored are newer than those of any catalyst that it cached.
   */
  function resolveRecord(record: CatalystRecord): CatalystRecord {
    const known = catalystStore.getState().get(record.id);
    return record.updatedAt || !known
      ? record
      : { ...known, ...listedCatalystSchema.parse(record) };
  }

  await loadOutbox();
  const storedLists = await listStorage.readLists();
  const storedItems = storedLists?.flatMap((list) => list.items) ?? [];
  catalystStore.saveCatalysts(storedItems.map((item) => resolveRecord(item.catalyst)));
  applyStateChanges({ confirmedLists: storedLists });
  const unsubscribe = catalystStore.subscribe(() => saveState({}));

  function closeStore(): void {
    isClosed = true;
    unsubscribe();
  }

  return { ...store, saveState, loadOutbox, closeStore };
}

import { editPriceListEndpoint } from '@troyline/domain/api/listEdits';
import {
  getListChangesEndpoint,
  getListHeadersEndpoint,
  type ListChanges,
} from '@troyline/domain/api/priceLists';
import type { Pricing } from '@troyline/domain/regions';
import without from 'lodash/without';
import type { ApiClient } from '../apiClient';
import { getErrorMessage, isRejection, mapNotFoundToNull } from '../errors';
import type { CatalystStore } from '../storage/catalystStore';
import type { ListStore } from './listStore';
import { applyChanges, type LocalList } from './localLists';
import type { QueuedEdit } from './queuedEdits';

const SUPERSEDED_REASON = 'A change from another phone was kept.';

/** The requests of a sync. Each saves its response in `store`. */
export function createListRequests(api: ApiClient, store: ListStore, catalystStore: CatalystStore) {
  const getLists = () => store.getState().confirmedLists ?? [];
  const findList = (listId: string) => getLists().find(({ id }) => id === listId);

  /** Resolves to the lists with `changes`, the response to a request with the cursor `since`. */
  async function mergeChanges(changes: ListChanges, since?: string): Promise<LocalList[]> {
    catalystStore.saveCatalysts(changes.catalysts);
    const known = findList(changes.id);
    const changed = applyChanges(known && since ? known.items : [], changes);
    if (!changed) {
      if (!since) throw new Error(`mergeChanges: list ${changes.id} does not match its checksum`);
      return fetchChanges(changes.id);
    }
    return known
      ? getLists().map((list) => (list === known ? changed : list))
      : [changed, ...getLists()];
  }

  async function fetchChanges(id: string, since?: string): Promise<LocalList[]> {
    const changes = await api
      .request(getListChangesEndpoint, { params: { id }, querystring: { values: 'false', since } })
      .catch(mapNotFoundToNull);
    return changes ? mergeChanges(changes, since) : getLists();
  }

  /** Fetches the changes of each list whose cursor has moved. Resolves to the account's pricing. */
  async function fetchLists(): Promise<Pricing> {
    const { items: headers, pricing } = await api.request(getListHeadersEndpoint, {
      querystring: { values: 'false' },
    });
    // Oldest first, because a list that is new to the phone goes to the top.
    for (const { id, cursor } of [...headers].reverse()) {
      const knownCursor = findList(id)?.cursor;
      if (knownCursor !== cursor)
        store.saveState({ confirmedLists: await fetchChanges(id, knownCursor) });
    }
    const confirmedLists = headers.flatMap(({ id, shareUrl }) => {
      const list = findList(id);
      return list ? [{ ...list, shareUrl }] : [];
    });
    store.saveState({ confirmedLists });
    return pricing;
  }

  /** `reason` says why the edit did not take effect. */
  async function requestEdit(edit: QueuedEdit): Promise<{ lists: LocalList[]; reason?: string }> {
    const since = findList(edit.listId)?.cursor;
    const body = { ...edit, catalyst: undefined };
    try {
      const { isApplied, changes } = await api.request(editPriceListEndpoint, {
        params: { id: edit.listId },
        querystring: { since },
        body,
      });
      const lists = changes
        ? await mergeChanges(changes, since)
        : getLists().filter(({ id }) => id !== edit.listId);
      return isApplied ? { lists } : { lists, reason: SUPERSEDED_REASON };
    } catch (error) {
      if (isRejection(error)) return { lists: getLists(), reason: getErrorMessage(error) };
      throw error;
    }
  }

  /** Rejects if the outcome is unknown, in which case the edit stays in the queue. */
  async function sendEdit(edit: QueuedEdit): Promise<void> {
    const { lists, reason } = await requestEdit(edit);
    const { queue, rejections } = store.getState().outbox;
    store.saveState({
      confirmedLists: lists,
      outbox: {
        queue: without(queue, edit),
        rejections: reason ? [...rejections, { edit, reason }] : rejections,
      },
    });
  }

  return { fetchLists, sendEdit };
}

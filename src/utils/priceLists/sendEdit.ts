import {
  createPriceListEndpoint,
  deletePriceListEndpoint,
  deletePriceListItemEndpoint,
  putPriceListItemEndpoint,
  renamePriceListEndpoint,
} from '@troyline/domain/api/priceLists';
import type { ApiClient } from '../apiClient';
import { isRejection } from '../errors';
import type { QueuedEdit } from './localLists';

const SUPERSEDED_REASON = 'A newer change from another phone was kept.';

/** Resolves to whether the server now holds what the edit asked for. */
async function requestEdit(api: ApiClient, edit: QueuedEdit): Promise<boolean> {
  const { listId: id, updatedAt } = edit;
  switch (edit.type) {
    case 'createList': {
      const body = { id, title: edit.title, updatedAt };
      await api.request(createPriceListEndpoint, { querystring: {}, body });
      return true;
    }
    case 'renameList': {
      const input = { params: { id }, querystring: {}, body: { title: edit.title, updatedAt } };
      return (await api.request(renamePriceListEndpoint, input)).title === edit.title;
    }
    case 'deleteList': {
      const input = { params: { id }, querystring: { updatedAt } };
      return (await api.request(deletePriceListEndpoint, input)).isDeleted;
    }
    case 'putItem': {
      const { itemId, catalystId, quantity, markdownPct } = edit;
      const item = await api.request(putPriceListItemEndpoint, {
        params: { id, itemId },
        querystring: {},
        body: { catalystId, quantity, markdownPct, updatedAt },
      });
      return 'quantity' in item && item.quantity === quantity && item.markdownPct === markdownPct;
    }
    case 'deleteItem': {
      const input = { params: { id, itemId: edit.itemId }, querystring: { updatedAt } };
      return (await api.request(deletePriceListItemEndpoint, input)).isDeleted;
    }
  }
}

/**
 * Resolves to `null` if the edit took effect, or else to the reason why it did not. Rejects if the
 * outcome is unknown, in which case the edit must be sent again.
 */
export async function sendEdit(api: ApiClient, edit: QueuedEdit): Promise<string | null> {
  try {
    return (await requestEdit(api, edit)) ? null : SUPERSEDED_REASON;
  } catch (error) {
    if (isRejection(error)) return error.message;
    throw error;
  }
}

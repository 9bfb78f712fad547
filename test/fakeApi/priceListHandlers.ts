import { randomUUID } from 'node:crypto';
import { NO_LONGER_SHARED_MESSAGE } from '@troyline/domain/api/sharing';
import { computeChecksum } from '@troyline/domain/priceLists/checksum';
import { isEditApplied } from '@troyline/domain/priceLists/isEditApplied';
import {
  assertEditVisible,
  assertItemLimit,
  assertListLimit,
  mergeList,
} from '@troyline/domain/priceLists/merge';
import { mergeItem } from '@troyline/domain/priceLists/mergeItem';
import { buildSharedList, priceItem } from '@troyline/domain/priceLists/totals';
import { getPricingInputs, valuePriceList } from '@troyline/domain/valuation';
import filter from 'lodash/filter.js';
import { getValuation, listLiveItems, requireOwnList, requireRecord } from './records';

const getShareUrl = (token) => token && `http://troyline.test/s/${token}`;

function toHeader(list) {
  return { ...list, shareUrl: getShareUrl(list.shareToken), cursor: `${list.revision}-0` };
}

export function createPriceListHandlers(state) {
  const { lists, clock } = state;
  const listOwnLists = (user) => filter(lists, { ownerId: user.id, isDeleted: false });

  function toValuedList(list, request) {
    const valuation = getValuation(state, request);
    const items = listLiveItems(state, list);
    return {
      ...toHeader(list),
      ...valuePriceList(items, valuation),
      version: String(list.revision),
      isShared: list.shareToken !== null,
      items: items.map((item) => priceItem(item, getPricingInputs(valuation))),
    };
  }

  /** Ignores `since`: every item counts as changed. */
  function toChanges(list) {
    const items = listLiveItems(state, list);
    return {
      ...toHeader(list),
      items,
      deletedItemIds: Object.keys(list.itemsById).filter((id) => !list.itemsById[id].catalystId),
      catalysts: items.map(({ catalyst }) => ({ revision: null, ...catalyst })),
      checksum: computeChecksum(items),
    };
  }

  function saveEdit(type, { user, params, query, body }) {
    const now = clock.now().toISOString();
    const edit = { type, updatedAt: now, ...params, ...query, ...body };
    const [stored] = filter(lists, { id: edit.id, ownerId: user.id });
    const list = {
      id: edit.id,
      ownerId: user.id,
      createdAt: now,
      ...mergeList(stored, edit),
      itemsById: { ...stored?.itemsById },
      revision: (stored?.revision ?? 0) + 1,
    };
    const itemIds = edit.itemId ? [edit.itemId] : (edit.itemIds ?? []);
    for (const id of itemIds) list.itemsById[id] = mergeItem(list.itemsById[id], edit);
    assertItemLimit(listLiveItems(state, list).length);
    assertListLimit(listOwnLists(user).length + (stored ? 0 : 1));

    if (stored) Object.assign(stored, list);
    else lists.unshift(list);
    assertEditVisible(list, edit);
    const editedItems = itemIds.map((id) => list.itemsById[id]);
    return { list, isApplied: isEditApplied(edit, list, editedItems) };
  }

  const saveListEdit = (type, request) => toValuedList(saveEdit(type, request).list, request);

  function saveItemEdit(type, request) {
    const id = request.params.itemId;
    const item = saveListEdit(type, request).items.find((saved) => saved.id === id);
    return { id, isDeleted: !item, ...item };
  }

  return {
    'GET /price-lists'(request) {
      const { user, query } = request;
      if (!query.values) {
        const pricing = { region: user.regionCode, currency: user.currency };
        return { items: listOwnLists(user).map(toHeader), pricing };
      }
      return {
        items: listOwnLists(user).map((list) => toValuedList(list, request)),
        ...getPricingInputs(getValuation(state, request)),
      };
    },

    'GET /price-lists/:id'(request) {
      const list = requireOwnList(state, request.user, request.params.id);
      return request.query.values ? toValuedList(list, request) : toChanges(list);
    },

    'POST /price-lists/:id/edits'(request) {
      const { list, isApplied } = saveEdit(request.body.type, request);
      return { isApplied, changes: list.isDeleted ? null : toChanges(list) };
    },

    'POST /price-lists': (request) => saveListEdit('createList', request),
    'PATCH /price-lists/:id': (request) => saveListEdit('renameList', request),
    'DELETE /price-lists/:id': (request) => saveListEdit('deleteList', request),
    'PUT /price-lists/:id/items/:itemId': (request) => saveItemEdit('putItem', request),
    'DELETE /price-lists/:id/items/:itemId': (request) => saveItemEdit('deleteItem', request),

    'POST /price-lists/:id/share'({ user, params }) {
      const token = (requireOwnList(state, user, params.id).shareToken ??= randomUUID());
      return { token, url: getShareUrl(token) };
    },

    'DELETE /price-lists/:id/share'({ user, params }) {
      requireOwnList(state, user, params.id).shareToken = null;
    },

    'GET /shared/:token'({ params }) {
      const list = requireRecord(
        lists,
        { shareToken: params.token, isDeleted: false },
        NO_LONGER_SHARED_MESSAGE,
      );
      const user = requireRecord(state.users, { id: list.ownerId });
      return buildSharedList(
        { ...list, items: listLiveItems(state, list) },
        getPricingInputs(getValuation(state, { user })),
      );
    },
  };
}

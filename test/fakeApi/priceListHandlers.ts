import { randomUUID } from 'node:crypto';
import { NO_LONGER_SHARED_MESSAGE } from '@troyline/domain/api/sharing';
import {
  assertEditVisible,
  assertItemLimit,
  assertListLimit,
  mergeItem,
  mergeList,
} from '@troyline/domain/priceLists/merge';
import { buildSharedList, priceItem } from '@troyline/domain/priceLists/totals';
import { getPricingInputs, valuePriceList } from '@troyline/domain/valuation';
import filter from 'lodash/filter.js';
import { getValuation, listLiveItems, requireOwnList, requireRecord } from './records';

const getShareUrl = (token) => token && `http://troyline.test/s/${token}`;

export function createPriceListHandlers(state) {
  const { lists, clock } = state;
  const listOwnLists = (user) => filter(lists, { ownerId: user.id, isDeleted: false });

  function toReply(list, request) {
    const valuation = getValuation(state, request);
    const items = listLiveItems(state, list);
    return {
      ...list,
      ...valuePriceList(items, valuation),
      isShared: list.shareToken !== null,
      shareUrl: getShareUrl(list.shareToken),
      items: items.map((item) => priceItem(item, getPricingInputs(valuation))),
    };
  }

  function saveEdit(type, request) {
    const { user, params, query, body } = request;
    const now = clock.now().toISOString();
    const edit = { type, updatedAt: now, ...params, ...query, ...body };
    const [stored] = filter(lists, { id: edit.id, ownerId: user.id });
    const list = {
      id: edit.id,
      ownerId: user.id,
      createdAt: now,
      shareToken: null,
      ...mergeList(stored, edit),
      itemsById: { ...stored?.itemsById },
      version: randomUUID(),
    };
    if (edit.itemId) list.itemsById[edit.itemId] = mergeItem(list.itemsById[edit.itemId], edit);
    assertItemLimit(listLiveItems(state, list).length);
    assertListLimit(listOwnLists(user).length + (stored ? 0 : 1));

    if (stored) Object.assign(stored, list);
    else lists.unshift(list);
    assertEditVisible(list, edit);
    return toReply(list, request);
  }

  function saveItemEdit(type, request) {
    const id = request.params.itemId;
    const item = saveEdit(type, request).items.find((saved) => saved.id === id);
    return { id, isDeleted: !item, ...item };
  }

  return {
    'GET /price-lists': (request) => ({
      items: listOwnLists(request.user).map((list) => toReply(list, request)),
      ...getPricingInputs(getValuation(state, request)),
    }),
    'GET /price-lists/:id': (request) =>
      toReply(requireOwnList(state, request.user, request.params.id), request),
    'POST /price-lists': (request) => saveEdit('createList', request),
    'PATCH /price-lists/:id': (request) => saveEdit('renameList', request),
    'DELETE /price-lists/:id': (request) => saveEdit('deleteList', request),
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

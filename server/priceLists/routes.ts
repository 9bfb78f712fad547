import type { User } from '@troyline/domain/api/accounts';
import type { PricingQuery } from '@troyline/domain/api/fields';
import { editPriceListEndpoint } from '@troyline/domain/api/listEdits';
import {
  createPriceListEndpoint,
  deletePriceListEndpoint,
  deletePriceListItemEndpoint,
  getPriceListEndpoint,
  listPriceListsEndpoint,
  putPriceListItemEndpoint,
  renamePriceListEndpoint,
  type PriceList,
  type PriceListSummary,
} from '@troyline/domain/api/priceLists';
import { priceItem, type ItemInputs } from '@troyline/domain/priceLists/totals';
import { getPricingInputs, valuePriceList, type Valuation } from '@troyline/domain/valuation';
import { requireUser } from '../auth/authentication';
import type { RouteContext, Server } from '../http/server';
import { getShareUrl } from '../sharing/shareUrl';
import { loadListChanges, loadListHeaders } from './listChanges';
import {
  LIST_VERSION,
  requireOwnList,
  selectItemInputs,
  selectItems,
  selectOwnLists,
  type StoredList,
} from './queries';
import { saveEdit } from './saveEdit';

export function registerPriceListRoutes(server: Server, context: RouteContext): void {
  const { db, clock, marketCache, settings } = context;

  function summarizeList(
    { shareToken, ...list }: StoredList,
    items: ItemInputs[],
    valuation: Valuation,
  ): PriceListSummary {
    return {
      ...list,
      isShared: shareToken !== null,
      shareUrl: shareToken && getShareUrl(settings.PUBLIC_URL, shareToken),
      ...valuePriceList(items, valuation),
    };
  }

  async function loadList(
    request: { user: User | null; query: PricingQuery },
    listId: string,
  ): Promise<PriceList> {
    const list = await requireOwnList(db, requireUser(request).id, listId);
    const items = await selectItems(db, listId);
    const valuation = await marketCache.getValuation(request);
    return {
      ...summarizeList(list, items, valuation),
      items: items.map((item) => priceItem(item, getPricingInputs(valuation))),
    };
  }

  server.route({
    ...listPriceListsEndpoint,
    async handler(request) {
      const owner = requireUser(request);
      if (!request.query.values) {
        const pricing = { region: owner.regionCode, currency: owner.currency };
        return { items: await loadListHeaders(context, owner.id), pricing };
      }
      const valuation = await marketCache.getValuation(request);
      const summaries = [];
      for (const list of await selectOwnLists(db, owner.id).select(LIST_VERSION).execute()) {
        summaries.push(summarizeList(list, await selectItemInputs(db, list.id), valuation));
      }
      return { items: summaries, ...getPricingInputs(valuation) };
    },
  });

  server.route({
    ...getPriceListEndpoint,
    handler(request) {
      const listId = request.params.id;
      const { values, since } = request.query;
      if (values) return loadList(request, listId);
      return loadListChanges(context, { ownerId: requireUser(request).id, listId, since });
    },
  });

  server.route({
    ...editPriceListEndpoint,
    async handler(request) {
      const listId = request.params.id;
      const ownerId = requireUser(request).id;
      const isApplied = await saveEdit(context, ownerId, { ...request.body, listId });
      if (request.body.type === 'deleteList' && isApplied) return { isApplied, changes: null };
      const changes = await loadListChanges(context, { ownerId, listId, ...request.query });
      return { isApplied, changes };
    },
  });

  server.route({
    ...createPriceListEndpoint,
    async handler(request) {
      const { id: listId, ...fields } = request.body;
      await saveEdit(context, requireUser(request).id, { type: 'createList', listId, ...fields });
      return loadList(request, listId);
    },
  });

  server.route({
    ...renamePriceListEndpoint,
    async handler(request) {
      const listId = request.params.id;
      const ownerId = requireUser(request).id;
      await saveEdit(context, ownerId, { type: 'renameList', listId, ...request.body });
      return loadList(request, listId);
    },
  });

  server.route({
    ...deletePriceListEndpoint,
    async handler(request) {
      const listId = request.params.id;
      const ownerId = requireUser(request).id;
      const updatedAt = request.query.updatedAt ?? clock.now().toISOString();
      const isDeleted = await saveEdit(context, ownerId, { type: 'deleteList', listId, updatedAt });
      return { id: listId, isDeleted };
    },
  });

  server.route({
    ...putPriceListItemEndpoint,
    async handler(request) {
      const { id: listId, itemId } = request.params;
      const ownerId = requireUser(request).id;
      await saveEdit(context, ownerId, { type: 'putItem', listId, itemId, ...request.body });
      const [item] = await selectItems(db, listId, itemId);
      if (!item) return { id: itemId, isDeleted: true };
      return priceItem(item, getPricingInputs(await marketCache.getValuation(request)));
    },
  });

  server.route({
    ...deletePriceListItemEndpoint,
    async handler(request) {
      const { id: listId, itemId } = request.params;
      const ownerId = requireUser(request).id;
      const updatedAt = request.query.updatedAt ?? clock.now().toISOString();
      const edit = { type: 'deleteItem', listId, itemId, updatedAt } as const;
      return { id: itemId, isDeleted: await saveEdit(context, ownerId, edit) };
    },
  });
}

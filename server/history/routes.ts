import { getHistoryEndpoint, type HistorySeries } from '@troyline/domain/api/history';
import {
  computeHistory,
  createCatalystAsset,
  findLastDayWithoutRate,
} from '@troyline/domain/history';
import type { Market } from '@troyline/domain/market';
import { memoizeByIdentity } from '@troyline/domain/memoize';
import { METALS, type Metal } from '@troyline/domain/metals';
import { createPriceListAssetForMarket } from '@troyline/domain/priceLists/totals';
import { sliceRange, type Range } from '@troyline/domain/ranges';
import { buildMetalSeries, type Valuation } from '@troyline/domain/valuation';
import { computePayable } from '@troyline/domain/value';
import { requireUser } from '../auth/authentication';
import { requireCatalyst } from '../catalog/queries';
import type { RouteContext, Server } from '../http/server';
import { requireOwnList, selectItemInputs } from '../priceLists/queries';

export function registerHistoryRoutes(
  server: Server,
  { db, preparedPool, marketCache }: RouteContext,
): void {
  // A metal's series is the same for every viewer of a market, and is dropped with that market.
  const getSeriesCache = memoizeByIdentity<Market, Record<string, HistorySeries>>(() => ({}));

  function getMetalSeries(metal: Metal, market: Market, range: Range): HistorySeries {
    return (getSeriesCache(market)[`${metal}:${range}`] ??= buildMetalSeries(metal, market, range));
  }

  async function loadCatalystSeries(
    id: string,
    { market, deductions }: Valuation,
    range: Range,
  ): Promise<HistorySeries> {
    const catalyst = await requireCatalyst(preparedPool, id);
    return {
      key: id,
      kind: 'catalyst',
      label: catalyst.code,
      revision: catalyst.revision,
      ...computeHistory(createCatalystAsset(computePayable(catalyst, deductions)), market, range),
    };
  }

  async function loadPriceListSeries(
    list: { id: string; title: string },
    { market, deductions }: Valuation,
    range: Range,
  ): Promise<HistorySeries> {
    const items = await selectItemInputs(db, list.id);
    return {
      key: list.id,
      kind: 'priceList',
      label: list.title,
      revision: null,
      ...computeHistory(createPriceListAssetForMarket(items, deductions, market), market, range),
    };
  }

  server.route({
    ...getHistoryEndpoint,
    async handler(request) {
      const { range, catalystId: catalystIds = [], priceListId: listIds = [] } = request.query;
      const hasOtherSeries = catalystIds.length + listIds.length > 0;
      const metals = request.query.metal ?? (hasOtherSeries ? [] : METALS);
      const valuation = await marketCache.getValuation(request);
      const { market } = valuation;

      const series = metals.map((metal) => getMetalSeries(metal, market, range));
      for (const id of catalystIds) series.push(await loadCatalystSeries(id, valuation, range));
      for (const id of listIds) {
        const list = await requireOwnList(db, requireUser(request).id, id);
        series.push(await loadPriceListSeries(list, valuation, range));
      }
      return {
        currency: market.current.currency,
        days: sliceRange(market.days, range).map(({ day }) => day),
        series,
        lastDayWithoutRate: findLastDayWithoutRate(market, range),
      };
    },
  });
}

import { createCatalystNotFoundError } from '@troyline/domain/api/catalog';
import { createUnauthorizedError } from '@troyline/domain/api/errors';
import type { History } from '@troyline/domain/api/history';
import { computeHistory, findLastDayWithoutRate } from '@troyline/domain/history';
import { METALS, isMetal } from '@troyline/domain/metals';
import { createListNotFoundError } from '@troyline/domain/priceLists/merge';
import { YEAR_RANGE } from '@troyline/domain/ranges';
import { buildMetalSeries } from '@troyline/domain/valuation';
import { useMemo } from 'react';
import { useMarket } from '../context/market';
import { useAccount } from '../context/session';
import type { Selection } from '../utils/chart/selection';
import { deriveResource, type Resource } from '../utils/resource';
import { useCatalysts } from './useCatalysts';
import { useOwnLists } from './useOwnLists';

/** A chosen catalyst or price list that is not on the chart. Without an error it is loading. */
export interface MissingSeries {
  key: string;
  error: Error | null;
}

/** A year of every series that has a chip, from the phone's market. */
export function useHistory(
  { catalystIds, priceListId, activeKeys }: Selection,
  currency: string,
): Resource<History> & { missingSeries: MissingSeries[] } {
  const marketResource = useMarket();
  const viewerMarket = marketResource.value;
  const isSignedIn = useAccount() !== null;
  const lists = useOwnLists();
  const list = lists?.find(({ id }) => id === priceListId);
  const { catalysts, request } = useCatalysts(catalystIds);

  const history = useMemo(() => {
    if (!viewerMarket) return undefined;
    const market = viewerMarket.findMarket(currency) ?? viewerMarket.market;
    const series = METALS.map((metal) => buildMetalSeries(metal, market, YEAR_RANGE));
    for (const catalyst of catalysts.filter(({ isWithdrawn }) => !isWithdrawn)) {
      const { id: key, code: label, revision } = catalyst;
      const year = computeHistory(viewerMarket.getCatalystAsset(catalyst), market, YEAR_RANGE);
      series.push({ key, kind: 'catalyst', label, revision, ...year });
    }
    if (list) {
      const year = computeHistory(viewerMarket.getListAsset(list.items), market, YEAR_RANGE);
      series.push({ key: list.id, kind: 'priceList', label: list.title, revision: null, ...year });
    }
    return {
      currency: market.current.currency,
      days: market.days.map(({ day }) => day),
      series,
      lastDayWithoutRate: findLastDayWithoutRate(market, YEAR_RANGE),
    };
  }, [viewerMarket, currency, catalysts, list]);

  function findError(key: string): Error | null {
    if (key === priceListId)
      return isSignedIn ? lists && createListNotFoundError() : createUnauthorizedError();
    const isGone =
      request.value?.includes(key) ||
      catalysts.some(({ id, isWithdrawn }) => id === key && isWithdrawn);
    return isGone ? createCatalystNotFoundError() : request.error;
  }

  const missingSeries = activeKeys
    .filter(
      (key) => history && !isMetal(key) && !history.series.some((series) => series.key === key),
    )
    .map((key) => ({ key, error: findError(key) }));
  const value = missingSeries.length < activeKeys.length ? history : undefined;
  return {
    ...deriveResource(value, [marketResource, request]),
    missingSeries,
    error: missingSeries[0]?.error ?? marketResource.error,
  };
}

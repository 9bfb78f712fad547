import { createCatalystNotFoundError } from '@troyline/domain/api/catalog';
import { createUnauthorizedError } from '@troyline/domain/api/errors';
import { BASE_CURRENCY } from '@troyline/domain/market';
import { createListNotFoundError } from '@troyline/domain/priceLists/merge';
import { useMemo } from 'react';
import { useMarket } from '../context/market';
import { useAccount } from '../context/session';
import type { Selection } from '../utils/chart/selection';
import { buildChartYear, type ChartYear } from '../utils/chart/yearSeries';
import type { Resource } from '../utils/resource';
import { toCatalystSubject, toListSubject } from '../utils/watchlist/subjects';
import { useCatalysts } from './useCatalysts';
import { useOwnLists } from './useOwnLists';
import { useServerDay } from './useServerDay';

/** A chosen catalyst or price list that is not on the chart. Without an error it is loading. */
export interface MissingSeries {
  key: string;
  error: Error | null;
}

/** A year of every series that has a chip, from the phone's market. */
export function useChartYear(
  { catalystIds, priceListId, activeKeys }: Selection,
  isInUsd: boolean,
): Resource<ChartYear> & { missingSeries: MissingSeries[] } {
  const marketResource = useMarket();
  const viewerMarket = marketResource.value;
  const serverDay = useServerDay();
  const isSignedIn = useAccount() !== null;
  const ownLists = useOwnLists({ isPolled: priceListId !== undefined });
  const list = ownLists.lists?.find(({ id }) => id === priceListId);
  const { catalysts, request } = useCatalysts(catalystIds);

  const year = useMemo(() => {
    const market = isInUsd ? viewerMarket?.findMarket(BASE_CURRENCY) : viewerMarket?.market;
    if (!viewerMarket || !market) return undefined;
    const subjects = [...(list ? [toListSubject(list)] : []), ...catalysts.map(toCatalystSubject)];
    return buildChartYear(subjects, viewerMarket, market, serverDay);
  }, [viewerMarket, isInUsd, catalysts, list, serverDay]);

  function findListError(): Error | null {
    if (!isSignedIn) return createUnauthorizedError();
    return ownLists.isSynced ? createListNotFoundError() : ownLists.error;
  }

  function findCatalystError(id: string): Error | null {
    const isWithdrawn = catalysts.some((catalyst) => catalyst.id === id);
    return isWithdrawn || request.value?.unknownIds.includes(id)
      ? createCatalystNotFoundError()
      : request.error;
  }

  const missingSeries = activeKeys
    .filter((key) => year && !year.series.some((series) => series.key === key))
    .map((key) => ({ key, error: key === priceListId ? findListError() : findCatalystError(key) }));
  const value = missingSeries.length < activeKeys.length ? year : undefined;
  return {
    value,
    missingSeries,
    error: missingSeries[0]?.error ?? marketResource.error,
    outdatedReason: marketResource.outdatedReason ?? request.outdatedReason,
    refresh: () => Promise.all([marketResource.refresh(), request.refresh(), ownLists.refresh()]),
  };
}

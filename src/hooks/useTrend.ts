import type { Asset } from '@troyline/domain/history';
import type { ItemInputs } from '@troyline/domain/priceLists/totals';
import { SPARKLINE_RANGE } from '@troyline/domain/ranges';
import { computeTrend, type Period, type Trend } from '@troyline/domain/trend';
import type { Assay } from '@troyline/domain/value';
import { useMemo } from 'react';
import { useMarket } from '../context/market';

/** The value now and its movement; `undefined` while the phone lacks the market or the asset. */
export function useTrend(
  asset: Asset | undefined,
  period: Period = SPARKLINE_RANGE,
): Trend | undefined {
  const market = useMarket().value?.market;
  return useMemo(
    () => asset && market && computeTrend(asset, market, period),
    [asset, market, period],
  );
}

export function useCatalystTrend(catalyst: Assay | undefined, period?: Period): Trend | undefined {
  const viewerMarket = useMarket().value;
  return useTrend(catalyst && viewerMarket?.getCatalystAsset(catalyst), period);
}

export function useListTrend(items: ItemInputs[], period?: Period): Trend | undefined {
  return useTrend(useMarket().value?.getListAsset(items), period);
}

import {
  createCatalystNotFoundError,
  type CatalystDetail,
  type CatalystRecord,
} from '@troyline/domain/api/catalog';
import { buildCatalystDetail } from '@troyline/domain/valuation';
import { useEffect, useMemo } from 'react';
import { useDeviceState } from '../context/deviceState';
import { useMarket } from '../context/market';
import type { Resource } from '../utils/resource';
import { useCatalysts } from './useCatalysts';

/** A catalyst, valued at the phone's market. It counts as viewed, and so is kept for offline use. */
export function useCatalyst(id: string | undefined): Resource<CatalystRecord & CatalystDetail> {
  const { catalystStore } = useDeviceState();
  const market = useMarket();
  const { catalysts, request } = useCatalysts(id ? [id.toLowerCase()] : []);
  const [record] = catalysts;

  const viewedId = record?.id;
  useEffect(() => {
    if (viewedId) catalystStore.markViewed(viewedId);
  }, [viewedId, catalystStore]);

  const detail = useMemo(
    () => record && market.value && buildCatalystDetail(record, market.value),
    [record, market.value],
  );
  const isGone = record ? record.isWithdrawn : request.value !== undefined;
  const loadError = record ? market.error : request.error;
  return {
    value: isGone ? undefined : detail,
    error: isGone ? createCatalystNotFoundError() : loadError,
    outdatedReason: market.outdatedReason ?? request.outdatedReason,
    refresh: () => Promise.all([market.refresh(), request.refresh()]),
  };
}

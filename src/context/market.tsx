import { useQuery } from '@tanstack/react-query';
import { MAX_EXTRA_CURRENCIES, getMarketEndpoint } from '@troyline/domain/api/market';
import { toDay } from '@troyline/domain/days';
import { BASE_CURRENCY } from '@troyline/domain/market';
import { createContext, useMemo, type PropsWithChildren } from 'react';
import { useStore } from 'zustand';
import type { Resource } from '../utils/resource';
import { buildViewerMarket, storedMarketSchema, type ViewerMarket } from '../utils/viewerMarket';
import { listWatchCurrencies } from '../utils/watchlist/watches';
import { useDeviceState } from './deviceState';
import { useOutdatedReason } from './outdatedReason';
import { usePreferences } from './preferences';
import { REFRESH_INTERVAL_MS } from './queries';
import { useServices } from './services';
import { useRequiredContext } from './useRequiredContext';

const MarketContext = createContext<Resource<ViewerMarket> | undefined>(undefined);

/** Keeps the stored market current, whichever screen is open. */
export function MarketProvider({ children }: PropsWithChildren) {
  const { api, clock } = useServices();
  const { marketStore, watchlistStore } = useDeviceState();
  const { pricing } = usePreferences();
  const extraCurrencies = useStore(watchlistStore, (watchlist) =>
    listWatchCurrencies(watchlist)
      .filter((currency) => currency !== pricing.currency && currency !== BASE_CURRENCY)
      .slice(0, MAX_EXTRA_CURRENCIES)
      .join(),
  );

  const query = useQuery({
    queryKey: ['market', pricing, extraCurrencies],
    refetchInterval: REFRESH_INTERVAL_MS,
    async queryFn({ signal }) {
      const knownMarket = marketStore.getState();
      const querystring = {
        ...pricing,
        extraCurrencies: extraCurrencies || undefined,
        knownVersion: knownMarket?.version,
      };
      const changedMarket = await api.request(getMarketEndpoint, { querystring }, { signal });
      const receivedAt = clock.now().toISOString();
      if (changedMarket) {
        marketStore.setState(storedMarketSchema.parse({ ...changedMarket, receivedAt }), true);
      } else if (knownMarket && toDay(knownMarket.receivedAt) !== toDay(receivedAt)) {
        // The phone's day has changed and the server's has not, so `estimateServerDay` restarts.
        marketStore.setState({ receivedAt });
      }
      return null;
    },
  });

  const storedMarket = useStore(marketStore);
  const value = useMemo(
    () => (storedMarket ? buildViewerMarket(storedMarket, pricing) : undefined),
    [storedMarket, pricing],
  );
  const { error, refetch } = query;
  const outdatedReason = useOutdatedReason(query);
  const resource = useMemo(
    () => ({ value, error, outdatedReason, refresh: () => refetch() }),
    [value, error, outdatedReason, refetch],
  );
  return <MarketContext value={resource}>{children}</MarketContext>;
}

export function useMarket(): Resource<ViewerMarket> {
  return useRequiredContext(MarketContext);
}

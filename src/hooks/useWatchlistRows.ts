import { valueCatalyst } from '@troyline/domain/valuation';
import { useMarket } from '../context/market';
import { useWatchlist } from '../context/watchlist';
import { buildWatchlistRows, listWatchCurrencies } from '../utils/watchlist';
import { useCatalysts } from './useCatalysts';

export function useWatchlistRows() {
  const viewerMarket = useMarket().value;
  const { watchlist } = useWatchlist();
  const { catalysts, request } = useCatalysts(watchlist.map(({ id }) => id));
  const valuations = viewerMarket
    ? [viewerMarket.market, ...listWatchCurrencies(watchlist).map(viewerMarket.findMarket)].flatMap(
        (market) => (market ? { ...viewerMarket, market } : []),
      )
    : [];
  const summaries = valuations.flatMap((valuation) =>
    catalysts
      .filter(({ isWithdrawn }) => !isWithdrawn)
      .map((catalyst) => ({ ...catalyst, ...valueCatalyst(catalyst, valuation) })),
  );
  return {
    ...request,
    rows: buildWatchlistRows(watchlist, summaries),
    withdrawnIds: catalysts.filter(({ isWithdrawn }) => isWithdrawn).map(({ id }) => id),
  };
}

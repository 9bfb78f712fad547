import { getPriceGuideEndpoint, type PriceGuide } from '@troyline/domain/api/priceGuide';
import { SEARCH_PAGE_SIZE } from '@troyline/domain/api/search';
import type { DecimalString } from '@troyline/domain/decimal';
import {
  MIN_GUIDE_MATCHES,
  buildPriceGuide,
  toRankingPrices,
  valueQuartiles,
} from '@troyline/domain/search/priceGuide';
import { getPricingInputs } from '@troyline/domain/valuation';
import { useMemo } from 'react';
import { useMarket } from '../context/market';
import { useServices } from '../context/services';
import type { Resource } from '../utils/resource';
import { useStoredCatalysts } from './useCatalysts';
import { useResource } from './useResource';
import type { SearchResults } from './useSearchResults';

export interface ValuedGuide extends Pick<PriceGuide, 'matchCount'> {
  /** The lower and the upper quartile; empty if the guide has none. */
  amounts: DecimalString[];
  currency: string;
}

/** Returns `null` if `results` get no guide. It is requested only after the rows have arrived. */
export function usePriceGuide({
  value: results,
  outdatedReason,
}: Resource<SearchResults>): Resource<ValuedGuide> | null {
  const { api } = useServices();
  const valuation = useMarket().value;
  const inputs = useMemo(() => valuation && getPricingInputs(valuation), [valuation]);
  const hasGuide = results?.mode === 'model' && results.items.length >= MIN_GUIDE_MATCHES;
  const prices = useMemo(
    () => (hasGuide && inputs ? toRankingPrices(inputs) : undefined),
    [hasGuide, inputs],
  );

  const isFromServer = hasGuide && !results.isLocal;
  const isSinglePage = isFromServer && !results.hasMore && results.items.length <= SEARCH_PAGE_SIZE;
  const matches = useStoredCatalysts(isSinglePage ? results.items.map(({ id }) => id) : []);
  const localGuide = useMemo(
    () => (prices && matches.length > 0 ? buildPriceGuide(matches, prices) : undefined),
    [matches, prices],
  );

  const q = results?.request.q ?? '';
  const querystring = isFromServer && !isSinglePage && prices ? { q, ...prices } : null;
  const request = useResource({
    queryKey: ['price-guide', querystring?.q, querystring],
    load: querystring && (() => api.request(getPriceGuideEndpoint, { querystring })),
    isPolled: false,
    canShowPrevious: (previousKey) => previousKey[1] === q,
  });

  if (!hasGuide || !inputs || (results.isLocal && outdatedReason)) return null;
  const guide = localGuide ?? request.value;
  const value = guide && {
    matchCount: guide.matchCount,
    amounts: valueQuartiles(guide.quartiles ?? [], inputs),
    currency: inputs.prices.currency,
  };
  return { ...request, value };
}

import { useQuery } from '@tanstack/react-query';
import type { PricingInputs } from '@troyline/domain/api/market';
import { useDeviceState } from '../context/deviceState';
import { usePreferences } from '../context/preferences';
import { CATALYST_CACHE } from './useCatalyst';
import { useLatestQuotes } from './useLatestQuotes';
import { getPricedCacheKey, type Resource } from './useResource';

/** Prices and deductions. Offline without saved quotes, they come from the last viewed catalyst. */
export function usePricingInputs(): Resource<PricingInputs> {
  const { responseCache } = useDeviceState();
  const { pricing } = usePreferences();
  const quotes = useLatestQuotes();
  const { data: savedCatalysts } = useQuery({
    queryKey: ['saved-catalysts', pricing],
    queryFn: () => responseCache.readResponses(CATALYST_CACHE, getPricedCacheKey(pricing)),
    enabled: !quotes.value && quotes.isOutdated,
    gcTime: 0,
  });
  return { ...quotes, value: quotes.value ?? savedCatalysts?.[0] };
}

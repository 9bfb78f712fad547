import type { CatalystRecord, CatalystSummary } from '@troyline/domain/api/catalog';
import type { ContactRequest } from '@troyline/domain/api/contactRequests';
import { computeCatalogValue } from '@troyline/domain/catalogValue';
import { computePayable } from '@troyline/domain/value';
import { useMarket } from '../context/market';
import { useCatalysts } from './useCatalysts';

export type OfferedCatalyst = CatalystRecord & Pick<CatalystSummary, 'value'>;

/** The catalysts that `requests` name, valued at the phone's market. */
export function useOfferedCatalysts(requests: ContactRequest[]): OfferedCatalyst[] {
  const valuation = useMarket().value;
  const ids = new Set(requests.flatMap(({ catalystId }) => catalystId ?? []));
  return useCatalysts([...ids]).catalysts.map((catalyst) => ({
    ...catalyst,
    value: valuation
      ? computeCatalogValue(
          computePayable(catalyst, valuation.deductions),
          valuation.market.current,
        )
      : null,
  }));
}

import { getBuyerEndpoint, listBuyersEndpoint } from '@troyline/domain/api/buyers';
import { useServices } from '../context/services';
import { usePosition } from './usePosition';
import { useResource } from './useResource';

/** About a kilometre: enough to order buyers, without sending the seller's exact position. */
const POSITION_DECIMALS = 2;

export function useBuyers(region: string, limit?: number) {
  const { api } = useServices();
  const { position } = usePosition();
  const querystring = {
    region,
    limit,
    lat: position?.lat.toFixed(POSITION_DECIMALS),
    lng: position?.lng.toFixed(POSITION_DECIMALS),
  };
  return useResource({
    queryKey: ['buyers', region, querystring],
    load: async () => (await api.request(listBuyersEndpoint, { querystring })).items,
    canShowPrevious: (previousKey) => previousKey.includes(region),
  });
}

export function useBuyer(id: string) {
  const { api } = useServices();
  return useResource({
    queryKey: ['buyer', id],
    load: () => api.request(getBuyerEndpoint, { params: { id } }),
  });
}

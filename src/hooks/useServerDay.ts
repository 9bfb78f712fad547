import { toDay, type Day } from '@troyline/domain/days';
import { useMarket } from '../context/market';
import { useServices } from '../context/services';
import { estimateServerDay } from '../utils/viewerMarket';

/** Today by the server's clock, as far as the phone knows it. */
export function useServerDay(): Day {
  const viewerMarket = useMarket().value;
  const now = useServices().clock.now();
  return viewerMarket ? estimateServerDay(viewerMarket, now) : toDay(now);
}

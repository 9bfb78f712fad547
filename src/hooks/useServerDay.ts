import { toDay, type Day } from '@troyline/domain/days';
import { useMarket } from '../context/market';
import { estimateServerDay } from '../utils/viewerMarket';
import { useNow } from './useNow';

/** Today by the server's clock, as far as the phone knows it. */
export function useServerDay(): Day {
  const viewerMarket = useMarket().value;
  const now = useNow();
  return viewerMarket ? estimateServerDay(viewerMarket, now) : toDay(now);
}

import { useMemo } from 'react';
import { useMarket } from '../context/market';
import { useWatchlist } from '../context/watchlist';
import type { Subject } from '../utils/watchlist/subjects';
import { computeWatchStatus, type WatchStatus } from '../utils/watchlist/watchStatus';
import { useServerDay } from './useServerDay';

/** `undefined` unless `subject` is watched. */
export function useWatchStatus(subject: Subject | undefined): WatchStatus | undefined {
  const watch = useWatchlist().watchlist.find(({ id }) => id === subject?.id);
  const viewerMarket = useMarket().value;
  const today = useServerDay();
  return useMemo(
    () => watch && subject && computeWatchStatus(watch, subject, viewerMarket, today),
    [watch, subject, viewerMarket, today],
  );
}

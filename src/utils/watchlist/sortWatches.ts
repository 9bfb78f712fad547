import type { Market } from '@troyline/domain/market';
import { computeMovement, type Period } from '@troyline/domain/trend';
import sortBy from 'lodash/sortBy';
import { findValue, type WatchStatus } from './watchStatus';

export const WATCH_SORT_KEYS = ['value', 'change', 'target'] as const;
export type WatchSortKey = (typeof WATCH_SORT_KEYS)[number];

function getTargetRank({ targetStatus }: WatchStatus): number {
  if (targetStatus?.isReached) return 0;
  return targetStatus?.pass ? 1 : 2;
}

/** Reached targets, then passed ones, then lists, then the rest in the order they were starred. */
export function sortByUrgency(statuses: WatchStatus[]): WatchStatus[] {
  return sortBy(statuses, [getTargetRank, ({ subject }) => subject.kind !== 'priceList']);
}

/** The highest value, the largest rise or the nearest target first; a watch without one last. */
export function sortWatches(
  statuses: WatchStatus[],
  sortKey: WatchSortKey,
  { market, period }: { market: Market | undefined; period: Period },
): WatchStatus[] {
  function getPosition({ asset, targetStatus }: WatchStatus): number {
    switch (sortKey) {
      case 'value':
        return -Number(findValue(asset, market) ?? -Infinity);
      case 'change': {
        const movement = asset && market && computeMovement(asset, market, period);
        return -Number(movement?.change.percent ?? -Infinity);
      }
      case 'target':
        return targetStatus?.isReached
          ? -1
          : Math.abs(Number(targetStatus?.distance?.percent ?? Infinity));
    }
  }
  return sortBy(statuses, getPosition);
}

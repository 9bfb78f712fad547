import { priceItem } from '@troyline/domain/priceLists/totals';
import { computeMovement, type Period } from '@troyline/domain/trend';
import { getPricingInputs } from '@troyline/domain/valuation';
import sortBy from 'lodash/sortBy';
import type { ViewerMarket } from '../viewerMarket';
import type { LocalItem } from './localLists';

export const ITEM_SORT_KEYS = ['added', 'value', 'change'] as const;
export type ItemSortKey = (typeof ITEM_SORT_KEYS)[number];

/** The highest total or the largest rise first; an item without one last. */
export function sortItems(
  items: LocalItem[],
  sortKey: ItemSortKey,
  { viewerMarket, period }: { viewerMarket: ViewerMarket | undefined; period: Period },
): LocalItem[] {
  if (sortKey === 'added' || !viewerMarket) return items;
  const { market, getCatalystAsset } = viewerMarket;
  return sortBy(items, (item) => {
    if (item.catalyst.isWithdrawn) return Infinity;
    const sortValue =
      sortKey === 'value'
        ? priceItem(item, getPricingInputs(viewerMarket)).total
        : computeMovement(getCatalystAsset(item.catalyst), market, period)?.change.percent;
    return -Number(sortValue ?? -Infinity);
  });
}

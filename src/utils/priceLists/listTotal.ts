import type { PricingInputs } from '@troyline/domain/api/market';
import {
  computeListTotal,
  createPriceListAsset,
  type ListTotal,
} from '@troyline/domain/priceLists/totals';
import type { LocalList } from './localLists';

/** The server's total, or the same sum worked out on the phone once the items have been edited. */
export function getListTotal(
  { items, summary }: LocalList,
  inputs: PricingInputs | null,
): ListTotal | null {
  if (summary || !inputs) return summary;
  return computeListTotal(createPriceListAsset(items, inputs.deductions), inputs.prices);
}

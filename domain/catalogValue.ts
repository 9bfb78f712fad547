import type { Timestamp } from './days';
import type { DecimalString } from './decimal';
import { applyDiscount, toAmount, type ExactAmount } from './exact';
import { findOldestQuoteTime, scalePrices, type CurrentPrices } from './prices';
import { clampToZero, computeUnclampedValue, type Payable } from './value';

export const MIN_DISCOUNT_PCT = '5';
export const MAX_DISCOUNT_PCT = '30';

export interface ValueAmounts {
  net: DecimalString;
  offerLow: DecimalString;
  offerHigh: DecimalString;
  belowRecoveryCost: boolean;
}

interface CatalogValue extends ValueAmounts {
  currency: string;
  /** The oldest quote used; `null` for a catalyst that contains no metal. */
  quotedAt: Timestamp | null;
}

export function toValueAmounts(unclampedValue: ExactAmount): ValueAmounts {
  const net = clampToZero(unclampedValue);
  return {
    net: toAmount(net),
    offerLow: toAmount(applyDiscount(net, MAX_DISCOUNT_PCT)),
    offerHigh: toAmount(applyDiscount(net, MIN_DISCOUNT_PCT)),
    belowRecoveryCost: unclampedValue < 0n,
  };
}

/** Returns `null` if a contained metal has no quote: such a metal is never priced at zero. */
export function computeCatalogValue(payable: Payable, prices: CurrentPrices): CatalogValue | null {
  const value = computeUnclampedValue(payable, scalePrices(prices));
  if (value === null) return null;
  const metals = payable.metals.map(({ metal }) => metal);
  return {
    currency: prices.currency,
    quotedAt: findOldestQuoteTime(prices, metals),
    ...toValueAmounts(value),
  };
}

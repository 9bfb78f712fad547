import type { PricingInputs } from '../api/market';
import type { PricedItem, PriceListItem } from '../api/priceLists';
import type { SharedList } from '../api/sharing';
import { attributeChange } from '../attribution';
import { toValueAmounts } from '../catalogValue';
import type { Timestamp } from '../days';
import type { DecimalString } from '../decimal';
import { HUNDRED_PERCENT, applyDiscount, scaleRemainder, toAmount } from '../exact';
import { computeCurrentValue, computeFingerprint, type Asset } from '../history';
import { findLowestPrices, type Market } from '../market';
import { memoizeByIdentity } from '../memoize';
import { METALS, type Metal } from '../metals';
import { scalePrices, type CurrentPrices } from '../prices';
import { describeVehicle } from '../search/vehicleWords';
import {
  computeNetValue,
  computePayable,
  computeUnclampedValue,
  type ScaledPrices,
  type Assay,
  type Deductions,
  type Payable,
} from '../value';

export const TOTAL_FOOTNOTE =
  'The total is added up before rounding, so it can be a few cents more than the lines.';

export interface ListTotal {
  /** `null` if an item contains a metal that has no quote. */
  total: DecimalString | null;
  currency: string;
  quotedAt: Timestamp | null;
}

/** The fields of an item that its value depends on. */
export type ItemInputs = Pick<PriceListItem, 'quantity' | 'markdownPct'> & {
  catalyst: Assay & { isWithdrawn: boolean };
};

interface Holding {
  payable: Payable;
  /** The quantity times the scaled percentage that the markdown leaves. */
  multiplier: bigint;
}

/** The phone values the same catalysts again after each edit, and once more without markdowns. */
const getPayableCache = memoizeByIdentity((deductions: Deductions) =>
  memoizeByIdentity((assay: Assay) => computePayable(assay, deductions)),
);

function listHoldings(items: ItemInputs[], deductions: Deductions): Holding[] {
  const getPayable = getPayableCache(deductions);
  return items
    .filter((item) => !item.catalyst.isWithdrawn)
    .map((item) => ({
      payable: getPayable(item.catalyst),
      multiplier: BigInt(item.quantity) * scaleRemainder(item.markdownPct),
    }));
}

function sumHoldings(holdings: Holding[]): Holding {
  const gramsByMetal = new Map<Metal, bigint>();
  let cost = 0n;
  for (const { payable, multiplier } of holdings) {
    cost += payable.cost * multiplier;
    for (const { metal, grams } of payable.metals) {
      gramsByMetal.set(metal, (gramsByMetal.get(metal) ?? 0n) + grams * multiplier);
    }
  }
  const metals = [...gramsByMetal].map(([metal, grams]) => ({ metal, grams }));
  return { payable: { metals, cost }, multiplier: 1n };
}

function createHoldingsAsset(holdings: Holding[]): Asset {
  function sumValues(computeUnitValue: typeof computeNetValue, prices: ScaledPrices) {
    let sum = 0n;
    for (const { payable, multiplier } of holdings) {
      const unitValue = computeUnitValue(payable, prices);
      if (unitValue === null) return null;
      sum += unitValue * multiplier;
    }
    return sum / HUNDRED_PERCENT;
  }
  const computeValue = (prices: ScaledPrices) => sumValues(computeNetValue, prices);
  const computeUnclamped = (prices: ScaledPrices) => sumValues(computeUnclampedValue, prices);

  return {
    metals: METALS.filter((metal) =>
      holdings.some(({ payable }) => payable.metals.some((part) => part.metal === metal)),
    ),
    fingerprint: computeFingerprint(sumHoldings(holdings).payable),
    computeValue,
    attributeChange: (first, last) =>
      attributeChange({ computeValue, computeUnclamped }, first, last),
  };
}

/** A list's total comes from unrounded values, and leaves out withdrawn catalysts. */
export function createPriceListAsset(items: ItemInputs[], deductions: Deductions): Asset {
  return createHoldingsAsset(listHoldings(items, deductions));
}

/**
 * Equals `createPriceListAsset` at the prices of `market`, and only at those. Items that never
 * reach the limit at zero are linear in the prices, so they are summed once rather than each day.
 */
export function createPriceListAssetForMarket(
  items: ItemInputs[],
  deductions: Deductions,
  market: Market,
): Asset {
  const lowestPrices = findLowestPrices(market);
  const linearHoldings: Holding[] = [];
  const otherHoldings: Holding[] = [];
  for (const holding of listHoldings(items, deductions)) {
    const lowestValue = computeNetValue(holding.payable, lowestPrices);
    if (lowestValue !== null && lowestValue > 0n) linearHoldings.push(holding);
    else otherHoldings.push(holding);
  }
  return createHoldingsAsset([sumHoldings(linearHoldings), ...otherHoldings]);
}

export function computeListTotal(listAsset: Asset, prices: CurrentPrices): ListTotal {
  const current = computeCurrentValue(listAsset, prices);
  return {
    total: current?.value ?? null,
    currency: prices.currency,
    quotedAt: current?.quotedAt ?? null,
  };
}

/** Buyers' offers start from the catalog value, so that nothing is discounted twice. */
export const removeMarkdowns = memoizeByIdentity((items: ItemInputs[]): ItemInputs[] =>
  items.map((item) => ({ ...item, markdownPct: '0' })),
);

/** `catalogAsset` is the list after `removeMarkdowns`. Returns `null` if it has no total. */
export function computeListOfferRange(catalogAsset: Asset, prices: CurrentPrices) {
  const catalogValue = catalogAsset.computeValue(scalePrices(prices));
  return catalogValue === null ? null : toValueAmounts(catalogValue);
}

export function priceItem(item: PriceListItem, { deductions, prices }: PricingInputs): PricedItem {
  const net = computeNetValue(computePayable(item.catalyst, deductions), scalePrices(prices));
  if (net === null || item.catalyst.isWithdrawn) return { ...item, unitPrice: null, total: null };
  return {
    ...item,
    unitPrice: toAmount(applyDiscount(net, item.markdownPct)),
    total: toAmount(applyDiscount(net * BigInt(item.quantity), item.markdownPct)),
  };
}

/** Leaves out the markdown and the value before it. Without `inputs`, the item has no price. */
export function toDisplayedItem(
  item: PriceListItem,
  inputs: PricingInputs | null,
): SharedList['items'][number] {
  const { catalyst, quantity } = item;
  const { unitPrice = null, total = null } = inputs ? priceItem(item, inputs) : {};
  const { code, isWithdrawn } = catalyst;
  return { code, vehicle: describeVehicle(catalyst), isWithdrawn, quantity, unitPrice, total };
}

export function buildSharedList(
  list: { title: string; items: PriceListItem[] },
  inputs: PricingInputs,
): SharedList {
  return {
    title: list.title,
    items: list.items.map((item) => toDisplayedItem(item, inputs)),
    ...computeListTotal(createPriceListAsset(list.items, inputs.deductions), inputs.prices),
  };
}

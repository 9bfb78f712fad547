/** Adds amounts to stored records, for the API's responses and the app's screens. */
import type { Catalyst, CatalystDetail, CatalystSummary } from './api/catalog';
import type { HistorySeries } from './api/history';
import type { LatestQuote, LatestQuotes, PricingInputs } from './api/market';
import { computeCatalogValue } from './catalogValue';
import type { DecimalString } from './decimal';
import { applyDiscount, toAmount, toOptionalAmount } from './exact';
import {
  computeCurrentValue,
  computeHistory,
  computeSparkline,
  createCatalystAsset,
  createMetalAsset,
} from './history';
import type { Market } from './market';
import { METAL_NAMES, METALS, type Metal } from './metals';
import {
  computeListTotal,
  createPriceListAssetForMarket,
  type ItemInputs,
} from './priceLists/totals';
import { scalePrices } from './prices';
import type { Range } from './ranges';
import { computeNetValue, computePayable, type Assay } from './value';

/** A viewer's currency and region, resolved to prices and deductions. */
export interface Valuation {
  market: Market;
  deductions: PricingInputs['deductions'];
}

export function getPricingInputs({ market, deductions }: Valuation): PricingInputs {
  return { prices: market.current, deductions };
}

export function valueCatalyst(
  assay: Assay,
  { market, deductions }: Valuation,
): Pick<CatalystSummary, 'value' | 'sparkline'> {
  const payable = computePayable(assay, deductions);
  return {
    value: computeCatalogValue(payable, market.current),
    sparkline: computeSparkline(createCatalystAsset(payable), market),
  };
}

export function buildCatalystDetail<Source extends Catalyst>(
  catalyst: Source,
  valuation: Valuation,
): Source & CatalystDetail {
  return { ...catalyst, ...valueCatalyst(catalyst, valuation), ...getPricingInputs(valuation) };
}

export function valuePriceList(items: ItemInputs[], { market, deductions }: Valuation) {
  const asset = createPriceListAssetForMarket(items, deductions, market);
  return {
    itemCount: items.length,
    sparkline: computeSparkline(asset, market),
    ...computeListTotal(asset, market.current),
  };
}

function buildLatestQuote(metal: Metal, market: Market): LatestQuote | null {
  const asset = createMetalAsset(metal);
  const current = computeCurrentValue(asset, market.current);
  if (!current?.quotedAt) return null;
  const previousClose = market.previousCloses[metal];
  return {
    metal,
    perOz: current.value,
    quotedAt: current.quotedAt,
    previousPerOz: previousClose && toOptionalAmount(asset.computeValue(previousClose)),
    previousDay: previousClose?.day ?? null,
    sparkline: computeSparkline(asset, market),
  };
}

export function buildLatestQuotes(valuation: Valuation): LatestQuotes {
  const quotes = METALS.map((metal) => buildLatestQuote(metal, valuation.market));
  return {
    currency: valuation.market.current.currency,
    quotes: quotes.filter((quote) => quote !== null),
    ...getPricingInputs(valuation),
  };
}

export function buildMetalSeries(metal: Metal, market: Market, range: Range): HistorySeries {
  return {
    key: metal,
    kind: 'metal',
    label: METAL_NAMES[metal],
    revision: null,
    ...computeHistory(createMetalAsset(metal), market, range),
  };
}

/** From the unrounded value, like the catalog's own offer range. */
export function computeBuyerOffer(
  catalyst: Assay & PricingInputs,
  discountPct: DecimalString,
): DecimalString | null {
  const net = computeNetValue(
    computePayable(catalyst, catalyst.deductions),
    scalePrices(catalyst.prices),
  );
  return net === null ? null : toAmount(applyDiscount(net, discountPct));
}

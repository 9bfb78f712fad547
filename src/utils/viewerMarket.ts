import { versionedMarketSchema } from '@troyline/domain/api/market';
import { addDays, countDaysBetween, toDay, type Day, type Timestamp } from '@troyline/domain/days';
import { createCatalystAsset, type Asset } from '@troyline/domain/history';
import { BASE_CURRENCY, buildMarkets, type Market } from '@troyline/domain/market';
import { memoizeByIdentity } from '@troyline/domain/memoize';
import { createPriceListAssetForMarket, type ItemInputs } from '@troyline/domain/priceLists/totals';
import type { Pricing } from '@troyline/domain/regions';
import type { Valuation } from '@troyline/domain/valuation';
import { computePayable, type Assay } from '@troyline/domain/value';
import memoize from 'lodash/memoize';
import { z } from 'zod';

/** `receivedAt` is by the phone's clock. */
export const storedMarketSchema = versionedMarketSchema.extend({ receivedAt: z.string() });

export type StoredMarket = z.infer<typeof storedMarketSchema>;

/** The one market that every amount on the phone is derived from. */
export interface ViewerMarket extends Valuation {
  /** The user's choice, or their previous one until the market for the new one has arrived. */
  pricing: Pricing;
  receivedAt: Timestamp;
  /** The same closes in another currency; `null` if the phone has no recent rate for it. */
  findMarket: (currency: string) => Market | null;
  /** Each asset is built once for each argument, and holds in every currency. */
  getCatalystAsset: (catalyst: Assay) => Asset;
  getListAsset: (items: ItemInputs[]) => Asset;
}

export function buildViewerMarket(stored: StoredMarket, chosenPricing: Pricing): ViewerMarket {
  const { region, currency, rates, deductions, receivedAt } = stored;
  const markets = buildMarkets(stored);
  const findMarket = memoize((code: string) => markets.convertMarket(code, rates[code] ?? []));

  const hasChosenPricing =
    chosenPricing.region === region &&
    (chosenPricing.currency === BASE_CURRENCY || chosenPricing.currency in rates);
  const pricing = hasChosenPricing ? chosenPricing : { region, currency };

  return {
    market: findMarket(pricing.currency) ?? markets.usdMarket,
    deductions,
    pricing,
    receivedAt,
    findMarket,
    getCatalystAsset: memoizeByIdentity((catalyst) =>
      createCatalystAsset(computePayable(catalyst, deductions)),
    ),
    getListAsset: memoizeByIdentity((items) =>
      createPriceListAssetForMarket(items, deductions, markets.usdMarket),
    ),
  };
}

/** The server's day when the market arrived, plus the days that the phone has counted since. */
export function estimateServerDay({ market, receivedAt }: ViewerMarket, now: Date): Day {
  return addDays(market.today, Math.max(0, countDaysBetween(toDay(receivedAt), toDay(now))));
}

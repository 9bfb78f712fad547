import type { User } from '@troyline/domain/api/accounts';
import type { PricingQuery } from '@troyline/domain/api/fields';
import type { MarketInputs } from '@troyline/domain/api/market';
import type { Clock } from '@troyline/domain/clock';
import { toDay } from '@troyline/domain/days';
import { BASE_CURRENCY, buildMarkets } from '@troyline/domain/market';
import { DEFAULT_REGION, type Pricing } from '@troyline/domain/regions';
import type { Valuation } from '@troyline/domain/valuation';
import type { Database } from '../database/connect';
import { loadDeductions, loadMetalCloses, loadRates } from './loadMarket';
import { selectMarketFingerprint } from './queries';

/** How long a server may answer from memory without asking whether market data has changed. */
export const MARKET_CACHE_TTL_MS = 1000;

interface Viewer {
  query: PricingQuery;
  user: Pick<User, 'regionCode' | 'currency'> | null;
}

/** Region and currency come from the query, else from the user, else `default` and USD. */
export interface MarketCache {
  getValuation(viewer: Viewer): Promise<Valuation>;
  getMarketInputs(viewer: Viewer, extraCurrencies: string[]): Promise<MarketInputs>;
}

function getViewerPricing({ query, user }: Viewer): Pricing {
  return {
    region: query.region ?? user?.regionCode ?? DEFAULT_REGION,
    currency: query.currency ?? user?.currency ?? BASE_CURRENCY,
  };
}

/** Concurrent callers share one load for each key, and a failed load is not kept. */
function memoizeLoad<Value>(load: (key: string) => Promise<Value>) {
  const loadsByKey = new Map<string, Promise<Value>>();
  return (key: string): Promise<Value> => {
    let pendingLoad = loadsByKey.get(key);
    if (!pendingLoad) {
      pendingLoad = load(key);
      loadsByKey.set(key, pendingLoad);
      pendingLoad.catch(() => loadsByKey.delete(key));
    }
    return pendingLoad;
  };
}

/** Market data as of `now`. The closes are loaded at once, and the rest on first use. */
async function loadGeneration(db: Database, fingerprint: string, now: Date) {
  const closes = await loadMetalCloses(db, now);
  const markets = buildMarkets(closes);
  const getRates = memoizeLoad((currency) => loadRates(db, { currency, days: closes.days, now }));
  return {
    fingerprint,
    closes,
    getRates,
    getMarket: memoizeLoad(
      async (currency) =>
        markets.convertMarket(currency, await getRates(currency)) ?? markets.usdMarket,
    ),
    getDeductions: memoizeLoad((region) => loadDeductions(db, region)),
  };
}

type Generation = Awaited<ReturnType<typeof loadGeneration>>;

export function createMarketCache(db: Database, clock: Clock): MarketCache {
  let latestGeneration: Generation | undefined;
  let lastCheck: { startedAtMs: number; result: Promise<Generation> } | undefined;

  async function reloadIfChanged(now: Date): Promise<Generation> {
    const fingerprint = toDay(now) + (await selectMarketFingerprint(db, now));
    if (latestGeneration?.fingerprint !== fingerprint) {
      latestGeneration = await loadGeneration(db, fingerprint, now);
    }
    return latestGeneration;
  }

  function getGeneration(): Promise<Generation> {
    const now = clock.now();
    if (!lastCheck || Math.abs(now.getTime() - lastCheck.startedAtMs) >= MARKET_CACHE_TTL_MS) {
      lastCheck = { startedAtMs: now.getTime(), result: reloadIfChanged(now) };
      lastCheck.result.catch(() => (lastCheck = undefined));
    }
    return lastCheck.result;
  }

  return {
    async getValuation(viewer) {
      const { region, currency } = getViewerPricing(viewer);
      const { getMarket, getDeductions } = await getGeneration();
      const [market, deductions] = await Promise.all([getMarket(currency), getDeductions(region)]);
      return { market, deductions };
    },

    async getMarketInputs(viewer, extraCurrencies) {
      const pricing = getViewerPricing(viewer);
      const { closes, getRates, getDeductions } = await getGeneration();
      const rates: MarketInputs['rates'] = {};
      for (const currency of [pricing.currency, ...extraCurrencies]) {
        if (currency !== BASE_CURRENCY) rates[currency] = await getRates(currency);
      }
      return { ...pricing, ...closes, rates, deductions: await getDeductions(pricing.region) };
    },
  };
}

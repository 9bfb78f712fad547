import type { User } from '@troyline/domain/api/accounts';
import type { PricingQuery } from '@troyline/domain/api/fields';
import type { Clock } from '@troyline/domain/clock';
import { toDay } from '@troyline/domain/days';
import { BASE_CURRENCY, type Market } from '@troyline/domain/market';
import { DEFAULT_REGION } from '@troyline/domain/regions';
import type { Valuation } from '@troyline/domain/valuation';
import type { Database } from '../database/connect';
import { loadDeductions, loadMarket } from './loadMarket';
import { selectMarketFingerprint } from './queries';

/** How long a server may answer from memory without asking whether market data has changed. */
export const MARKET_CACHE_TTL_MS = 1000;

interface Viewer {
  query: PricingQuery;
  user: Pick<User, 'regionCode' | 'currency'> | null;
}

export interface MarketCache {
  /** Region and currency come from the query, else from the user, else `default` and USD. */
  getValuation(viewer: Viewer): Promise<Valuation>;
}

/** Concurrent callers share one load, and a failed load is not kept. */
function getOrLoad<Value>(
  cache: Map<string, Promise<Value>>,
  key: string,
  load: () => Promise<Value>,
): Promise<Value> {
  let entry = cache.get(key);
  if (!entry) {
    entry = load();
    cache.set(key, entry);
    entry.catch(() => cache.delete(key));
  }
  return entry;
}

export function createMarketCache(db: Database, clock: Clock): MarketCache {
  const marketsByCurrency = new Map<string, Promise<Market>>();
  const deductionsByRegion = new Map<string, Promise<Valuation['deductions']>>();
  let fingerprint = '';
  let checkedAtMs = -Infinity;

  async function clearIfChanged(now: Date): Promise<void> {
    const latestFingerprint = toDay(now) + (await selectMarketFingerprint(db, now));
    checkedAtMs = now.getTime();
    if (latestFingerprint === fingerprint) return;
    fingerprint = latestFingerprint;
    marketsByCurrency.clear();
    deductionsByRegion.clear();
  }

  return {
    async getValuation({ query, user }) {
      const now = clock.now();
      if (Math.abs(now.getTime() - checkedAtMs) >= MARKET_CACHE_TTL_MS) await clearIfChanged(now);

      const currency = query.currency ?? user?.currency ?? BASE_CURRENCY;
      const region = query.region ?? user?.regionCode ?? DEFAULT_REGION;
      const [market, deductions] = await Promise.all([
        getOrLoad(marketsByCurrency, currency, () => loadMarket(db, currency, clock.now())),
        getOrLoad(deductionsByRegion, region, () => loadDeductions(db, region)),
      ]);
      return { market, deductions };
    },
  };
}

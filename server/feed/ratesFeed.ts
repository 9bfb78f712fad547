export interface RatesFeed {
  /** Resolves to the feed's JSON body, unvalidated. */
  fetchRates(): Promise<unknown>;
}

const FEED_TIMEOUT_MS = 20_000;

export function createHttpRatesFeed(feedUrl: string, timeoutMs = FEED_TIMEOUT_MS): RatesFeed {
  return {
    async fetchRates() {
      const response = await fetch(feedUrl, { signal: AbortSignal.timeout(timeoutMs) });
      if (!response.ok) throw new Error(`HTTP status ${response.status}`);
      return (await response.json()) as unknown;
    },
  };
}

import attempt from 'lodash/attempt.js';
import { z } from 'zod';
import { describeResponse, readResponseBody } from '../providerResponse';

export interface RatesFeed {
  /** Resolves to the feed's JSON body, unvalidated. Rejects if the provider reports an error. */
  fetchRates(): Promise<unknown>;
}

const FEED_TIMEOUT_MS = 20_000;

/** Some providers report an error in the body, under HTTP status 200. */
const successSchema = z.looseObject({
  success: z.literal(true).optional(),
  error: z.literal([false, null]).optional(),
  rates: z.record(z.string(), z.unknown()),
});

export function createHttpRatesFeed(feedUrl: string, timeoutMs = FEED_TIMEOUT_MS): RatesFeed {
  return {
    async fetchRates() {
      const response = await fetch(feedUrl, { signal: AbortSignal.timeout(timeoutMs) });
      const body = await readResponseBody(response);
      // The error of `JSON.parse` is dropped, because it quotes the body unredacted.
      const parsed = successSchema.safeParse(attempt((): unknown => JSON.parse(body)));
      if (response.ok && parsed.success) return parsed.data;
      throw new Error(describeResponse(feedUrl, response.status, body));
    },
  };
}

import { createHash } from 'node:crypto';
import {
  getLatestQuotesEndpoint,
  getMarketEndpoint,
  type MarketInputs,
} from '@troyline/domain/api/market';
import { buildLatestQuotes } from '@troyline/domain/valuation';
import type { RouteContext, Server } from '../http/server';

const VERSION_LENGTH = 16;

/** A hash of the content, so that every server gives the same market the same version. */
function computeVersion(inputs: MarketInputs): string {
  const hash = createHash('sha256').update(JSON.stringify(inputs));
  return hash.digest('base64url').slice(0, VERSION_LENGTH);
}

export function registerMarketRoutes(server: Server, { marketCache }: RouteContext): void {
  server.route({
    ...getMarketEndpoint,
    async handler(request, response) {
      const { extraCurrencies = [], knownVersion } = request.query;
      const inputs = await marketCache.getMarketInputs(request, extraCurrencies);
      const version = computeVersion(inputs);
      return version === knownVersion ? response.status(204).send() : { ...inputs, version };
    },
  });

  server.route({
    ...getLatestQuotesEndpoint,
    handler: async (request) => buildLatestQuotes(await marketCache.getValuation(request)),
  });
}

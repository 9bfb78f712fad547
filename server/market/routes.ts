import { getLatestQuotesEndpoint } from '@troyline/domain/api/market';
import { buildLatestQuotes } from '@troyline/domain/valuation';
import type { RouteContext, Server } from '../http/server';

export function registerMarketRoutes(server: Server, { marketCache }: RouteContext): void {
  server.route({
    ...getLatestQuotesEndpoint,
    handler: async (request) => buildLatestQuotes(await marketCache.getValuation(request)),
  });
}

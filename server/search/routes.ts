import { searchCatalystsEndpoint } from '@troyline/domain/api/search';
import { valueCatalyst } from '@troyline/domain/valuation';
import type { RouteContext, Server } from '../http/server';
import { searchCatalog } from './searchCatalog';

export function registerSearchRoutes(
  server: Server,
  { preparedPool, marketCache }: RouteContext,
): void {
  server.route({
    ...searchCatalystsEndpoint,
    async handler(request) {
      const { items, nextPage } = await searchCatalog(preparedPool, request.query);
      if (!request.query.values) return { items, nextPage };
      const valuation = await marketCache.getValuation(request);
      return {
        items: items.map((item) => Object.assign(item, valueCatalyst(item, valuation))),
        nextPage,
      };
    },
  });
}

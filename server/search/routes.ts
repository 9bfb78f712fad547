import { getPriceGuideEndpoint } from '@troyline/domain/api/priceGuide';
import { searchCatalystsEndpoint } from '@troyline/domain/api/search';
import { valueCatalyst } from '@troyline/domain/valuation';
import type { RouteContext, Server } from '../http/server';
import { searchCatalog } from './searchCatalog';
import { selectPriceGuide } from './selectPriceGuide';

export function registerSearchRoutes(
  server: Server,
  { preparedPool, marketCache }: RouteContext,
): void {
  server.route({
    ...searchCatalystsEndpoint,
    async handler(request) {
      const page = await searchCatalog(preparedPool, request.query);
      if (!request.query.values) return page;
      const valuation = await marketCache.getValuation(request);
      const items = page.items.map((item) => Object.assign(item, valueCatalyst(item, valuation)));
      return { ...page, items };
    },
  });

  server.route({
    ...getPriceGuideEndpoint,
    handler: (request) => selectPriceGuide(preparedPool, request.query),
  });
}

import { getCatalystEndpoint, getCatalystSummariesEndpoint } from '@troyline/domain/api/catalog';
import { getPricingInputs, valueCatalyst } from '@troyline/domain/valuation';
import type { RouteContext, Server } from '../http/server';
import { requireCatalyst, selectCatalystRows } from './queries';

export function registerCatalogRoutes(
  server: Server,
  { preparedPool, marketCache }: RouteContext,
): void {
  server.route({
    ...getCatalystEndpoint,
    async handler(request) {
      const catalyst = await requireCatalyst(preparedPool, request.params.id);
      const valuation = await marketCache.getValuation(request);
      return Object.assign(
        catalyst,
        valueCatalyst(catalyst, valuation),
        getPricingInputs(valuation),
      );
    },
  });

  server.route({
    ...getCatalystSummariesEndpoint,
    async handler(request) {
      const rows = await selectCatalystRows(preparedPool, request.query.ids);
      const valuation = await marketCache.getValuation(request);
      return { items: rows.map((row) => Object.assign(row, valueCatalyst(row, valuation))) };
    },
  });
}

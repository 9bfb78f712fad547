import {
  createCatalystNotFoundError,
  getCatalystEndpoint,
  getCatalystSummariesEndpoint,
} from '@troyline/domain/api/catalog';
import { buildCatalystDetail, valueCatalyst } from '@troyline/domain/valuation';
import type { RouteContext, Server } from '../http/server';
import { requireCatalyst, selectCatalysts } from './queries';

export function registerCatalogRoutes(
  server: Server,
  { preparedPool, marketCache }: RouteContext,
): void {
  server.route({
    ...getCatalystEndpoint,
    async handler(request) {
      if (request.query.values) {
        const catalyst = await requireCatalyst(preparedPool, request.params.id);
        return buildCatalystDetail(catalyst, await marketCache.getValuation(request));
      }
      const [record] = await selectCatalysts(preparedPool, [request.params.id]);
      if (!record) throw createCatalystNotFoundError();
      return record;
    },
  });

  server.route({
    ...getCatalystSummariesEndpoint,
    async handler(request) {
      const records = await selectCatalysts(preparedPool, request.query.ids);
      if (!request.query.values) return { items: records };
      const valuation = await marketCache.getValuation(request);
      const items = records
        .filter((record) => !record.isWithdrawn)
        .map((record) => Object.assign(record, valueCatalyst(record, valuation)));
      return { items };
    },
  });
}

import { getBuyerEndpoint, listBuyersEndpoint } from '@troyline/domain/api/buyers';
import {
  getBuyerProfileEndpoint,
  putBuyerProfileEndpoint,
  updateBuyerProfileEndpoint,
  type BuyerProfile,
} from '@troyline/domain/api/buyerProfile';
import { createInvalidRequestError } from '@troyline/domain/api/errors';
import { getSubscriptionStatus } from '@troyline/domain/subscription';
import { requireUser } from '../auth/authentication';
import type { RouteContext, Server } from '../http/server';
import { listBuyers } from './listBuyers';
import { getBuyerPageUrl } from './page';
import { createBuyerNotFoundError, requireProfile, selectListedBuyers } from './queries';
import { saveBuyerProfile, updateBuyerProfile } from './saveBuyerProfile';

export function registerBuyerRoutes(server: Server, { db, clock, settings }: RouteContext): void {
  function toProfile(row: Omit<BuyerProfile, 'pageUrl'>): BuyerProfile {
    return {
      ...row,
      pageUrl: getBuyerPageUrl(settings.PUBLIC_URL, row.pageSlug),
      subscriptionStatus: getSubscriptionStatus(row, clock.now()),
    };
  }

  server.route({
    ...listBuyersEndpoint,
    async handler({ query, user }) {
      const { region = user?.regionCode, lat, lng, limit } = query;
      if (!region) {
        throw createInvalidRequestError('region: is required');
      }
      const origin = lat === undefined || lng === undefined ? null : { lat, lng };
      return { items: await listBuyers(db, clock.now(), { region, origin, limit }) };
    },
  });

  server.route({
    ...getBuyerEndpoint,
    async handler({ params }) {
      const row = await selectListedBuyers(db, clock.now())
        .selectAll()
        .where('id', '=', params.id)
        .executeTakeFirstOrThrow(createBuyerNotFoundError);
      return toProfile(row);
    },
  });

  server.route({
    ...getBuyerProfileEndpoint,
    handler: async (request) => toProfile(await requireProfile(db, requireUser(request).id)),
  });

  server.route({
    ...putBuyerProfileEndpoint,
    handler: async (request) =>
      toProfile(await saveBuyerProfile(db, requireUser(request).id, request.body)),
  });

  server.route({
    ...updateBuyerProfileEndpoint,
    handler: async (request) =>
      toProfile(await updateBuyerProfile(db, requireUser(request).id, request.body)),
  });
}

import { randomUUID } from 'node:crypto';
import { sortByDistance } from '@troyline/domain/distance';
import {
  NO_SUBSCRIPTION,
  applySubscriptionEvent,
  getSubscriptionStatus,
  isListed,
} from '@troyline/domain/subscription';
import { toSortKey } from '@troyline/domain/text';
import filter from 'lodash/filter.js';
import sortBy from 'lodash/sortBy.js';
import { requireRecord } from './records';

export function createBuyerHandlers({ clock, buyers, requests, catalysts, mediaIds }) {
  const withStatus = (buyer) => ({
    ...buyer,
    subscriptionStatus: getSubscriptionStatus(buyer, clock.now()),
  });
  const listListedBuyers = () =>
    buyers.map(withStatus).filter((buyer) => isListed(buyer.subscriptionStatus));
  const requireProfile = (user) => requireRecord(buyers, { ownerId: user.id });

  return {
    'GET /buyers'({ query }) {
      const inRegion = filter(listListedBuyers(), { regionCode: query.region });
      const byName = sortBy(inRegion, (buyer) => toSortKey(buyer.companyName));
      return {
        items: sortByDistance(byName, query.lat === undefined ? null : query).slice(0, query.limit),
      };
    },

    'GET /buyers/:id': ({ params }) => requireRecord(listListedBuyers(), params),
    'GET /me/buyer-profile': ({ user }) => withStatus(requireProfile(user)),

    'PUT /me/buyer-profile'({ user, body }) {
      if (!buyers.some(({ ownerId }) => ownerId === user.id)) {
        const id = randomUUID();
        buyers.push({
          id,
          ownerId: user.id,
          pageSlug: id,
          pageUrl: `http://troyline.test/b/${id}`,
          ...NO_SUBSCRIPTION,
        });
      }
      return withStatus(Object.assign(requireProfile(user), body));
    },

    'PATCH /me/buyer-profile': ({ user, body }) =>
      withStatus(Object.assign(requireProfile(user), body)),

    'POST /media'() {
      const id = randomUUID();
      mediaIds.push(id);
      return { id, url: `http://troyline.test/media/${id}` };
    },

    'POST /dev/subscription'({ user, body }) {
      const profile = requireProfile(user);
      Object.assign(profile, applySubscriptionEvent(profile, body.event, clock.now()));
    },

    'POST /contact-requests'({ user, body: { replace, ...offer } }) {
      const { ownerId, companyName } = requireRecord(listListedBuyers(), { id: offer.buyerId });
      const catalystCode =
        offer.catalystId && requireRecord(catalysts, { id: offer.catalystId }).code;
      if (!requests.some(({ id }) => id === offer.id)) {
        requests.unshift({
          ...offer,
          senderId: user.id,
          recipientId: ownerId,
          companyName,
          sellerPhone: user.phone,
          catalystCode,
          status: 'open',
          createdAt: clock.now().toISOString(),
        });
      }
      const stored = requireRecord(requests, { id: offer.id, senderId: user.id });
      return replace ? Object.assign(stored, offer, { catalystCode }) : stored;
    },

    'PATCH /contact-requests/:id': ({ user, params, body }) =>
      Object.assign(requireRecord(requests, { ...params, recipientId: user.id }), body),

    'GET /contact-requests'({ user, query }) {
      const items = filter(
        requests,
        query.box === 'sent' ? { senderId: user.id } : { recipientId: user.id },
      );
      return {
        items,
        nextPage: null,
        nextCursor: null,
        openCount: filter(items, { status: 'open' }).length,
      };
    },
  };
}

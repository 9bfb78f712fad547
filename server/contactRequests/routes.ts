import {
  MAX_CONTACT_REQUESTS_PER_DAY,
  createContactRequestEndpoint,
  listContactRequestsEndpoint,
  updateContactRequestEndpoint,
} from '@troyline/domain/api/contactRequests';
import { createNotFoundError } from '@troyline/domain/api/errors';
import { MS_PER_DAY } from '@troyline/domain/days';
import { sql } from 'kysely';
import { runAsUser } from '../accounts/runAsUser';
import { requireUser } from '../auth/authentication';
import { createBuyerNotFoundError, selectListedBuyers } from '../buyers/queries';
import { requireCatalyst } from '../catalog/queries';
import type { Database } from '../database/connect';
import type { RouteContext, Server } from '../http/server';
import { assertWithinLimit, getWindowStart } from '../http/slidingWindow';
import { findRequest, selectMailbox } from './queries';

const PAGE_SIZE = 50;
const NOT_FOUND_MESSAGE = 'This request no longer exists.';

const REQUEST_LIMIT = {
  maxCount: MAX_CONTACT_REQUESTS_PER_DAY,
  windowMs: MS_PER_DAY,
  message: `You can send ${MAX_CONTACT_REQUESTS_PER_DAY} offers in 24 hours. Call the buyer, or try again later.`,
};

async function assertRequestAllowed(db: Database, userId: string, now: Date): Promise<void> {
  const recentRequests = await db
    .selectFrom('contactRequests')
    .select('createdAt')
    .where('fromUserId', '=', userId)
    .where('createdAt', '>', getWindowStart(REQUEST_LIMIT, now))
    .execute();
  const requestTimes = recentRequests.map((request) => request.createdAt);
  assertWithinLimit(REQUEST_LIMIT, requestTimes, now);
}

export function registerContactRequestRoutes(
  server: Server,
  { db, preparedPool, clock }: RouteContext,
): void {
  server.route({
    ...createContactRequestEndpoint,
    handler(request) {
      const { body } = request;
      const fromUserId = requireUser(request).id;
      return runAsUser(db, fromUserId, async (transaction) => {
        const existing = await findRequest(transaction, fromUserId, 'sent', body.id);
        if (existing) return existing;

        const createdAt = clock.now();
        await assertRequestAllowed(transaction, fromUserId, createdAt);
        await selectListedBuyers(transaction, createdAt)
          .select('id')
          .where('id', '=', body.buyerId)
          .forKeyShare()
          .executeTakeFirstOrThrow(createBuyerNotFoundError);
        if (body.catalystId) await requireCatalyst(preparedPool, body.catalystId);

        await transaction
          .insertInto('contactRequests')
          .values({ ...body, fromUserId, status: 'open', createdAt })
          .onConflict((conflict) => conflict.doNothing())
          .execute();
        // Nothing is found if the id belongs to another user's request.
        const created = await findRequest(transaction, fromUserId, 'sent', body.id);
        if (!created) throw createNotFoundError(NOT_FOUND_MESSAGE);
        return created;
      });
    },
  });

  server.route({
    ...updateContactRequestEndpoint,
    async handler(request) {
      const { id } = request.params;
      const received = await findRequest(db, requireUser(request).id, 'received', id);
      if (!received) throw createNotFoundError(NOT_FOUND_MESSAGE);
      await db.updateTable('contactRequests').set(request.body).where('id', '=', id).execute();
      return { ...received, ...request.body };
    },
  });

  server.route({
    ...listContactRequestsEndpoint,
    async handler(request) {
      const { box, page } = request.query;
      const mailbox = selectMailbox(db, requireUser(request).id, box);
      const rows = await mailbox
        .orderBy('request.createdAt', 'desc')
        .orderBy('request.id')
        .offset((page - 1) * PAGE_SIZE)
        .limit(PAGE_SIZE + 1)
        .execute();
      const { openCount } = await mailbox
        .clearSelect()
        .select(sql<number>`count(*)::integer`.as('openCount'))
        .where('request.status', '=', 'open')
        .executeTakeFirstOrThrow();
      const nextPage = rows.length > PAGE_SIZE ? page + 1 : null;
      return { items: rows.slice(0, PAGE_SIZE), nextPage, openCount };
    },
  });
}

import {
  createContactRequestEndpoint,
  listContactRequestsEndpoint,
  toCursor,
  updateContactRequestEndpoint,
} from '@troyline/domain/api/contactRequests';
import { sql } from 'kysely';
import { requireUser } from '../auth/authentication';
import type { RouteContext, Server } from '../http/server';
import { requireRequest, selectMailbox } from './queries';
import { saveOffer } from './saveOffer';

const PAGE_SIZE = 50;

export function registerContactRequestRoutes(server: Server, context: RouteContext): void {
  const { db } = context;

  server.route({
    ...createContactRequestEndpoint,
    handler: (request) => saveOffer(context, requireUser(request).id, request.body),
  });

  server.route({
    ...updateContactRequestEndpoint,
    async handler(request) {
      const { id } = request.params;
      const received = await requireRequest(db, requireUser(request).id, 'received', id);
      await db.updateTable('contactRequests').set(request.body).where('id', '=', id).execute();
      return { ...received, ...request.body };
    },
  });

  server.route({
    ...listContactRequestsEndpoint,
    async handler(request) {
      const { box, page, cursor } = request.query;
      const mailbox = selectMailbox(db, requireUser(request).id, box);
      const remainingRequests = cursor
        ? mailbox
            .where('request.createdAt', '<=', cursor.createdAt)
            .where((eb) =>
              eb('request.createdAt', '<', cursor.createdAt).or('request.id', '>', cursor.id),
            )
        : mailbox;
      const rows = await remainingRequests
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
      const items = rows.slice(0, PAGE_SIZE);
      const lastItem = items.at(-1);
      if (!lastItem || rows.length <= PAGE_SIZE) {
        return { items, nextPage: null, nextCursor: null, openCount };
      }
      return { items, nextPage: page + 1, nextCursor: toCursor(lastItem), openCount };
    },
  });
}

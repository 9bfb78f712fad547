import {
  deleteUserEndpoint,
  getAccountStatusEndpoint,
  getUserEndpoint,
  updateUserEndpoint,
} from '@troyline/domain/api/accounts';
import { createUnauthorizedError } from '@troyline/domain/api/errors';
import { requireUser } from '../auth/authentication';
import type { RouteContext, Server } from '../http/server';

export function registerAccountRoutes(server: Server, { db }: RouteContext): void {
  server.route({ ...getUserEndpoint, handler: (request) => requireUser(request) });

  server.route({
    ...updateUserEndpoint,
    handler: (request) =>
      db
        .updateTable('users')
        .set(request.body)
        .where('id', '=', requireUser(request).id)
        .returningAll()
        .executeTakeFirstOrThrow(createUnauthorizedError),
  });

  server.route({
    ...deleteUserEndpoint,
    async handler(request, reply) {
      // Foreign keys cascade to everything that the user owns.
      await db.deleteFrom('users').where('id', '=', requireUser(request).id).execute();
      return reply.status(204).send();
    },
  });

  server.route({
    ...getAccountStatusEndpoint,
    async handler({ params: { id } }) {
      const user = await db
        .selectFrom('users')
        .select('id')
        .where('id', '=', id)
        .executeTakeFirst();
      return { isDeleted: !user };
    },
  });
}

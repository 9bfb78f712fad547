import { normalizeIP } from '@fastify/rate-limit';
import { refreshSessionEndpoint, signOutEndpoint } from '@troyline/domain/api/accounts';
import { requestSignInCodeEndpoint, verifySignInCodeEndpoint } from '@troyline/domain/api/signIn';
import { findOrCreateUser } from '../accounts/findOrCreateUser';
import { REQUEST_TIMEOUTS, connectDatabase } from '../database/connect';
import type { RouteContext, Server } from '../http/server';
import { createSessions } from './sessions';
import { consumeSignInCode, sendSignInCode } from './signInCodes';

export function registerAuthRoutes(server: Server, context: RouteContext): void {
  const sessions = createSessions(context);

  // Code requests on all servers queue for one lock. In the shared pool they could exhaust it.
  const codeRequestDb = connectDatabase(context.settings.DATABASE_URL, {
    ...REQUEST_TIMEOUTS,
    max: 2,
  });
  const codeRequestContext = { ...context, db: codeRequestDb };
  server.addHook('onClose', () => codeRequestDb.destroy());

  server.route({
    ...requestSignInCodeEndpoint,
    async handler({ body: { phone }, ip, log }) {
      const delivery = await sendSignInCode(codeRequestContext, {
        phone,
        address: normalizeIP(ip),
        log,
      });
      return { phone, ...delivery };
    },
  });

  server.route({
    ...verifySignInCodeEndpoint,
    async handler({ body }) {
      await consumeSignInCode(context, body);
      const user = await findOrCreateUser(context.db, body.phone, context.clock.now());
      return sessions.startSession(user);
    },
  });

  server.route({
    ...refreshSessionEndpoint,
    handler: ({ body }) => sessions.rotateTokens(body.refreshToken),
  });

  server.route({
    ...signOutEndpoint,
    async handler({ body }, reply) {
      await sessions.endSession(body.refreshToken);
      return reply.status(204).send();
    },
  });
}

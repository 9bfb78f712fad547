import type { User } from '@troyline/domain/api/accounts';
import { createUnauthorizedError } from '@troyline/domain/api/errors';
import type { RouteContext, Server } from '../http/server';
import { createSessions } from './sessions';

declare module 'fastify' {
  interface FastifyRequest {
    user: User | null;
  }
}

export function requireUser(request: { user: User | null }): User {
  if (!request.user) throw createUnauthorizedError();
  return request.user;
}

/** Sets `request.user`, and rejects a signed-out request to an endpoint that has `security`. */
export function registerAuthentication(server: Server, context: RouteContext): void {
  const sessions = createSessions(context);
  server.decorateRequest('user', null);
  // `preParsing` runs after the rate limiter and before the body is read.
  server.addHook('preParsing', async (request) => {
    // A client may still send its expired token when it refreshes or signs out.
    if (request.routeOptions.url?.startsWith('/auth/')) return;
    const accessToken = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
    if (accessToken) request.user = await sessions.authenticateToken(accessToken);
    if (request.routeOptions.schema?.security) requireUser(request);
  });
}

import { ApiError } from '@troyline/domain/api/errors';
import { getHealthEndpoint, getOperatorEndpoint } from '@troyline/domain/api/service';
import { sql } from 'kysely';
import type { RouteContext, Server } from './server';

export function registerServiceRoutes(server: Server, { db, settings }: RouteContext): void {
  server.route({
    ...getHealthEndpoint,
    async handler() {
      try {
        await sql`select 1`.execute(db);
      } catch {
        throw new ApiError(503, { code: 'unavailable', message: 'The database does not answer.' });
      }
      return { status: 'ok' as const };
    },
  });

  server.route({ ...getOperatorEndpoint, handler: () => ({ email: settings.OPERATOR_EMAIL }) });

  server.get('/openapi.json', { schema: { hide: true } }, () => server.swagger());
}

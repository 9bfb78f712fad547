import { setTimeout as sleep } from 'node:timers/promises';
import { ApiError } from '@troyline/domain/api/errors';
import { getHealthEndpoint, getOperatorEndpoint } from '@troyline/domain/api/service';
import { sql } from 'kysely';
import type { Database } from '../database/connect';
import type { RouteContext, Server } from './server';

const HEALTH_TIMEOUT_MS = 2500;

function isDatabaseAvailable(db: Database): Promise<boolean> {
  const hasAnswered = sql`select 1`.execute(db).then(
    () => true,
    () => false,
  );
  return Promise.race([hasAnswered, sleep(HEALTH_TIMEOUT_MS, false, { ref: false })]);
}

export function registerServiceRoutes(server: Server, { db, settings }: RouteContext): void {
  server.route({
    ...getHealthEndpoint,
    async handler() {
      if (!(await isDatabaseAvailable(db))) {
        throw new ApiError(503, { code: 'unavailable', message: 'The database does not answer.' });
      }
      return { status: 'ok' as const };
    },
  });

  server.route({ ...getOperatorEndpoint, handler: () => ({ email: settings.OPERATOR_EMAIL }) });

  server.get('/openapi.json', { schema: { hide: true } }, () => server.swagger());
}

import { sql } from 'kysely';
import { requireUser } from '../../server/auth/authentication';
import { buildServer, type ServerDependencies } from '../../server/buildServer';
import { recordSubscriptionEvent } from '../../server/buyers/recordSubscriptionEvent';
import type { Database } from '../../server/database/connect';
import { getLastSmsEndpoint, runSandboxActionEndpoint } from '../devApi';

/** Moves one subscription's dates back, so that the clock, and with it the prices, stays put. */
async function ageSubscription(db: Database, ownerId: string, dayCount: number): Promise<void> {
  const duration = sql`${dayCount} * interval '24 hours'`;
  await db
    .updateTable('buyerProfiles')
    .set({
      subscriptionExpiresAt: sql`subscription_expires_at - ${duration}`,
      subscriptionListedUntil: sql`subscription_listed_until - ${duration}`,
    })
    .where('ownerId', '=', ownerId)
    .execute();
}

/** The real server, with text messages kept in memory and the routes of the sandbox store. */
export async function buildDevServer(dependencies: Omit<ServerDependencies, 'smsSender'>) {
  const { db, clock } = dependencies;
  const lastSmsByPhone = new Map<string, string>();
  const server = await buildServer({
    ...dependencies,
    smsSender: {
      sendSms({ to, text }) {
        lastSmsByPhone.set(to, text);
        return Promise.resolve();
      },
    },
  });

  server.route({
    ...getLastSmsEndpoint,
    handler: ({ query }) => ({ text: lastSmsByPhone.get(query.phone) ?? null }),
  });

  server.route({
    ...runSandboxActionEndpoint,
    async handler(request, reply) {
      const { id, phone } = requireUser(request);
      const action = request.body;
      if ('passDays' in action) await ageSubscription(db, id, action.passDays);
      else await recordSubscriptionEvent(db, { phone, event: action.event, at: clock.now() });
      return reply.status(204).send();
    },
  });

  return server;
}

import { idParamsSchema } from '@troyline/domain/api/fields';
import { sql, type RawBuilder } from 'kysely';
import { requireUser } from '../../server/auth/authentication';
import { buildServer, type ServerDependencies } from '../../server/buildServer';
import { recordSubscriptionEvent } from '../../server/buyers/recordSubscriptionEvent';
import type { Database } from '../../server/database/connect';
import { getLastSmsEndpoint, runSandboxActionEndpoint } from '../devApi';
import { insertStampPhoto } from '../sample/insertPhotos';

/** Moves one subscription's dates back, so that the clock, and with it the prices, stays put. */
async function ageSubscription(
  db: Database,
  ownerId: string,
  duration: RawBuilder<unknown>,
): Promise<void> {
  await db
    .updateTable('buyerProfiles')
    .set({
      subscriptionExpiresAt: sql`subscription_expires_at - ${duration}`,
      subscriptionListedUntil: sql`subscription_listed_until - ${duration}`,
    })
    .where('ownerId', '=', ownerId)
    .execute();
}

/** A store tries a renewal when the paid period ends, so the sandbox skips to that moment. */
function endPaidPeriod(db: Database, ownerId: string, now: Date): Promise<void> {
  const remainingSeconds = sql`greatest(0, extract(epoch from subscription_expires_at - ${now}))`;
  return ageSubscription(db, ownerId, sql`${remainingSeconds} * interval '1 second'`);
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

  server.addHook('preHandler', async ({ routeOptions, params }) => {
    if (routeOptions.url !== '/media/:id') return;
    await insertStampPhoto(db, idParamsSchema.parse(params).id, clock.now());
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
      if ('passDays' in action) {
        await ageSubscription(db, id, sql`${action.passDays} * interval '24 hours'`);
      } else {
        const at = clock.now();
        if (action.event === 'renewal-failed') await endPaidPeriod(db, id, at);
        await recordSubscriptionEvent(db, { phone, event: action.event, at });
      }
      return reply.status(204).send();
    },
  });

  return server;
}

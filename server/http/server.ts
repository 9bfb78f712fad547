import type { Clock } from '@troyline/domain/clock';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { SmsSender } from '../auth/smsSender';
import type { Database } from '../database/connect';
import type { PreparedPool } from '../database/preparedPool';
import type { MarketCache } from '../market/marketCache';
import type { Settings } from '../settings';

export type Server = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** What a feature's routes may use. */
export interface RouteContext {
  settings: Settings;
  clock: Clock;
  smsSender: SmsSender;
  db: Database;
  preparedPool: PreparedPool;
  marketCache: MarketCache;
}

import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import { createNotFoundError } from '@troyline/domain/api/errors';
import Fastify from 'fastify';
import { jsonSchemaTransform, type ZodTypeProvider } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import { registerAccountRoutes } from './accounts/routes';
import { registerAuthentication } from './auth/authentication';
import { registerAuthRoutes } from './auth/routes';
import { registerBuyerPage } from './buyers/page';
import { registerBuyerRoutes } from './buyers/routes';
import { registerCatalogRoutes } from './catalog/routes';
import { registerContactRequestRoutes } from './contactRequests/routes';
import { createPreparedPool } from './database/preparedPool';
import { registerHistoryRoutes } from './history/routes';
import { registerEmptyInputHook } from './http/emptyInput';
import { handleError } from './http/errorHandler';
import { createLoggingOptions, type LogStream } from './http/logging';
import { compileSerializer, compileValidator } from './http/schemaCompilers';
import type { RouteContext, Server } from './http/server';
import { registerServiceRoutes } from './http/serviceRoutes';
import { createRateLimitError } from './http/slidingWindow';
import { createMarketCache } from './market/marketCache';
import { registerMarketRoutes } from './market/routes';
import { registerMediaRoutes } from './media/routes';
import { registerPriceListRoutes } from './priceLists/routes';
import { registerPrivacyPage } from './privacy/page';
import { registerSearchRoutes } from './search/routes';
import { registerAppLinkRoutes } from './sharing/appLinks';
import { registerSharingRoutes } from './sharing/routes';

const MAX_JSON_BODY_BYTES = 64 * 1024;
const SOCKET_INACTIVITY_TIMEOUT_MS = 60_000;
const REQUEST_RECEIVE_TIMEOUT_MS = 120_000;

export interface ServerDependencies extends Pick<
  RouteContext,
  'settings' | 'clock' | 'smsSender' | 'db'
> {
  logStream: LogStream;
}

async function registerPlugins(server: Server, { settings }: RouteContext): Promise<void> {
  // Tokens travel in a header, never in a cookie, so any origin may call the API.
  await server.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 7200 });
  // Built once here; @fastify/helmet builds it from its options on every request.
  const setSecurityHeaders = helmet({
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    contentSecurityPolicy: { directives: { scriptSrc: "'none'", upgradeInsecureRequests: null } },
  });
  server.addHook('onRequest', (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, () => done()),
  );
  await server.register(rateLimit, {
    max: settings.REQUESTS_PER_MINUTE,
    timeWindow: 60_000,
    errorResponseBuilder: (_request, { ttl }) =>
      createRateLimitError('Too many requests from this network. Try again in a minute.', ttl),
  });
  await server.register(multipart);
  await server.register(swagger, {
    openapi: {
      info: { title: 'Troyline API', version: '1' },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
}

export async function buildServer({ logStream, ...services }: ServerDependencies): Promise<Server> {
  const context: RouteContext = {
    ...services,
    preparedPool: createPreparedPool(services.settings.DATABASE_URL),
    marketCache: createMarketCache(services.db, services.clock),
  };

  const server = Fastify({
    ...createLoggingOptions(logStream),
    bodyLimit: MAX_JSON_BODY_BYTES,
    connectionTimeout: SOCKET_INACTIVITY_TIMEOUT_MS,
    requestTimeout: REQUEST_RECEIVE_TIMEOUT_MS,
    trustProxy: services.settings.TRUST_PROXY ?? false,
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();

  server.setValidatorCompiler(compileValidator);
  server.setSerializerCompiler(compileSerializer);
  server.setErrorHandler(handleError);
  server.addHook('onClose', () => context.preparedPool.end());
  server.addHook('onRequest', (_request, reply, done) => {
    void reply.header('cache-control', 'no-store');
    done();
  });
  await registerPlugins(server, context);
  server.setNotFoundHandler({ preHandler: server.rateLimit() }, () => {
    throw createNotFoundError('No route matches this method and path.');
  });
  registerEmptyInputHook(server);
  registerAuthentication(server, context);

  registerServiceRoutes(server, context);
  registerSearchRoutes(server, context);
  registerCatalogRoutes(server, context);
  registerMarketRoutes(server, context);
  registerHistoryRoutes(server, context);
  registerMediaRoutes(server, context);
  registerAuthRoutes(server, context);
  registerAccountRoutes(server, context);
  registerPriceListRoutes(server, context);
  registerSharingRoutes(server, context);
  registerAppLinkRoutes(server, context);
  registerBuyerRoutes(server, context);
  registerBuyerPage(server, context);
  registerContactRequestRoutes(server, context);
  registerPrivacyPage(server, context);
  return server;
}

import {
  LogController,
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
} from 'fastify';

export interface LogStream {
  write(line: string): void;
}

/** Logs the route pattern, not the URL: URLs carry share tokens and sellers' positions. */
class RouteLogController extends LogController {
  override requestCompleted(_error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    request.log.info({
      method: request.method,
      route: request.routeOptions.url,
      statusCode: reply.statusCode,
      elapsedMs: Math.round(reply.elapsedTime),
    });
  }
}

export function createLoggingOptions(
  stream: LogStream,
): Pick<FastifyServerOptions, 'logger' | 'logController'> {
  return {
    logController: new RouteLogController({ disableRequestLogging: true }),
    logger: {
      stream,
      serializers: {
        // A PostgreSQL error's `detail` holds row values, such as a phone number.
        err: ({ name, message, stack = '', code }) => ({ type: name, message, stack, code }),
      },
    },
  };
}

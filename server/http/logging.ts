import type { FastifyServerOptions } from 'fastify';
import type { Server } from './server';

export interface LogStream {
  write(line: string): void;
}

export function createLoggerOptions(stream: LogStream): FastifyServerOptions['logger'] {
  return {
    stream,
    serializers: {
      // A PostgreSQL error's `detail` holds row values, such as a phone number.
      err: ({ name, message, stack = '', code }) => ({ type: name, message, stack, code }),
    },
  };
}

/** Logs the route pattern, not the URL: URLs carry share tokens and sellers' positions. */
export function registerRequestLog(server: Server): void {
  server.addHook('onResponse', (request, reply, done) => {
    request.log.info({
      method: request.method,
      route: request.routeOptions.url,
      statusCode: reply.statusCode,
      elapsedMs: Math.round(reply.elapsedTime),
    });
    done();
  });
}

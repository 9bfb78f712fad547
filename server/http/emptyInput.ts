import type { Server } from './server';

/** Treats `?page=`, and a JSON content type without a body, as absent rather than malformed. */
export function registerEmptyInputHook(server: Server): void {
  server.addHook('onRequest', (request, _reply, done) => {
    const parameters = Object.entries(request.query as Record<string, unknown>);
    request.query = Object.fromEntries(parameters.filter(([, value]) => value !== ''));

    const { headers } = request.raw;
    const hasBody = 'transfer-encoding' in headers || Number(headers['content-length']) > 0;
    if (!hasBody) delete headers['content-type'];
    done();
  });
}

import { buildDevServer } from '../../dev/server/buildDevServer';
import { readDevSettings } from '../../dev/server/devSettings';
import { createSeed } from './seed';
import { createTestClock } from './testClock';
import { createTestDatabase } from './testDatabase';

/**
 * The real server on its own new database, or on that of `sibling`. It has the dev stand-ins
 * unless `build` and `smsSender` say otherwise.
 */
export async function startTestServer({
  sibling,
  clock = sibling?.clock ?? createTestClock(),
  environment = {},
  build = buildDevServer,
  smsSender,
} = {}) {
  const database = sibling?.database ?? (await createTestDatabase());
  const { db } = database;
  const settings = readDevSettings({
    DATABASE_URL: database.url,
    PUBLIC_URL: 'http://troyline.test',
    REQUESTS_PER_MINUTE: '1000000',
    ...environment,
  });
  const logLines = [];
  const logStream = { write: (line) => logLines.push(line) };
  const server = await build({ settings, db, clock, smsSender, logStream });

  /** `route` is a method and a path, such as `GET /health`. */
  async function sendRequest(route, { body, session, headers, ...options } = {}) {
    const [method, ...urlParts] = route.split(' ');
    const authorization = session && { authorization: `Bearer ${session.accessToken}` };
    const response = await server.inject({
      method,
      url: urlParts.join(' '),
      body,
      headers: { ...authorization, ...headers },
      ...options,
    });
    const isJson = response.headers['content-type']?.includes('json');
    return {
      status: response.statusCode,
      headers: response.headers,
      body: isJson ? response.json() : response.body,
      bytes: response.rawPayload,
    };
  }

  return {
    server,
    database,
    db,
    clock,
    settings,
    logLines,
    sendRequest,
    seed: createSeed({ db, clock, settings }),
    async stop() {
      server.server.closeAllConnections();
      await server.close();
      if (!sibling) await database.drop();
    },
  };
}

import { startTestServer } from '../support/testServer';
import { restoreReleasedDatabase } from './releasedData';

/** The test server on its own migrated copy of the database of 1.0.0. */
export async function startUpgradedServer({ clock } = {}) {
  const database = await restoreReleasedDatabase();
  const backend = await startTestServer({ sibling: { database }, clock });
  const { sendRequest } = backend;
  return {
    ...backend,

    /** Resolves to a new session for `phone`. */
    async signIn(phone) {
      await sendRequest('POST /auth/sms/request', { body: { phone } });
      const { body: sms } = await sendRequest('GET /dev/sms', { query: { phone } });
      const [code] = sms.text.match(/\d{6}/);
      return (await sendRequest('POST /auth/sms/verify', { body: { phone, code } })).body;
    },

    async stop() {
      await backend.stop();
      await database.drop();
    },
  };
}

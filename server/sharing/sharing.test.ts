import { expect } from 'vitest';
import { startServerForTest, test as serverTest } from '../../test/support/serverTest';

const test = serverTest.extend({
  shared: async ({ seed, sendRequest }, provide) => {
    await seed.addPrices();
    const session = await seed.addUser();
    const { id: catalystId } = await seed.addCatalyst();
    const list = await seed.addPriceList(session, {
      title: '</title><script>"May"',
      items: [{ catalystId, markdownPct: '10' }],
    });
    const sendShareRequest = (method) =>
      sendRequest(`${method} /price-lists/${list.id}/share`, { session });
    const { token } = (await sendShareRequest('POST')).body;
    await provide({ session, token, sendShareRequest });
  },
});

test('a token has at least 128 bits', ({ shared }) => {
  expect(Buffer.from(shared.token, 'base64url').length).toBeGreaterThanOrEqual(16);
});

test('sharing again after unsharing gives a new token', async ({ shared }) => {
  await shared.sendShareRequest('DELETE');
  expect((await shared.sendShareRequest('POST')).body.token).not.toBe(shared.token);
});

test("prices are after markdown, in the owner's currency", async ({ shared, sendRequest }) => {
  const { body } = await sendRequest(`GET /shared/${shared.token}?currency=USD`);
  expect(body).toMatchObject({ currency: 'ZAR', total: expect.stringMatching(/^2859\.46/) });
});

test.for(['shared', 's'])(
  "/%s carries no markdown, value before it, or owner's phone",
  async (path, { shared, sendRequest }) => {
    const text = (await sendRequest(`GET /${path}/${shared.token}`)).bytes.toString();
    expect(text).toContain('1K0 178 EA');
    expect(text).not.toMatch(
      new RegExp(`markdown|3,?177|${shared.session.user.phone.slice(-7)}`, 'i'),
    );
  },
);

test.for(['shared', 's'])(
  '/%s is neither cached nor indexed',
  async (path, { shared, sendRequest }) => {
    const { headers } = await sendRequest(`GET /${path}/${shared.token}`);
    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'x-robots-tag': 'noindex, nofollow',
    });
  },
);

test.for(['shared', 's'])(
  '/%s answers a revoked link like an unknown one',
  async (path, { shared, sendRequest }) => {
    await shared.sendShareRequest('DELETE');
    const revoked = await sendRequest(`GET /${path}/${shared.token}`);
    expect(revoked.bytes.toString()).toContain('This list is no longer shared');
    expect(await sendRequest(`GET /${path}/unknown`)).toMatchObject({
      status: 404,
      body: revoked.body,
    });
  },
);

test('the page gives the total before the items', async ({ shared, sendRequest }) => {
  const { body } = await sendRequest(`GET /s/${shared.token}`);
  expect(body).toMatch(/Total.*2,859\.46.*1K0 178 EA/s);
});

test('the page gives no breakdown for a single unit', async ({ shared, sendRequest }) => {
  expect((await sendRequest(`GET /s/${shared.token}`)).body).not.toContain('1 ×');
});

test('a list deleted by a clock that is behind is not shown', async ({
  seed,
  sendRequest,
  clock,
}) => {
  const session = await seed.addUser();
  const { id } = await seed.addPriceList(session);
  const deletedAt = clock.now().toISOString();
  clock.advanceBy(1000);
  const { token } = (await sendRequest(`POST /price-lists/${id}/share`, { session })).body;
  await sendRequest(`DELETE /price-lists/${id}?updatedAt=${deletedAt}`, { session });
  expect((await sendRequest(`GET /shared/${token}`)).status).toBe(404);
});

test('a title stays text on the page', async ({ shared, sendRequest }) => {
  const { body } = await sendRequest(`GET /s/${shared.token}`);
  expect(body).toContain('<h1>&lt;/title&gt;&lt;script&gt;&quot;May&quot;</h1>');
  expect(body).not.toContain('<script>');
});

test('the log names the route, not the token', async ({ shared, backend }) => {
  await backend.sendRequest(`GET /s/${shared.token}`);
  expect(backend.logLines.join('')).toContain('/s/:token');
  expect(backend.logLines.join('')).not.toContain(shared.token);
});

test('with APPLE_TEAM_ID the server claims share links for the app', async () => {
  const { sendRequest } = await startServerForTest({
    environment: { APPLE_TEAM_ID: 'ABCDE12345' },
  });
  const { body } = await sendRequest('GET /.well-known/apple-app-site-association');
  expect(body.applinks.details).toEqual([
    { appIDs: ['ABCDE12345.com.troyline.app'], components: [{ '/': '/s/*' }] },
  ]);
});

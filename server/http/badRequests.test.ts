import { randomUUID } from 'node:crypto';
import times from 'lodash/times.js';
import { expect } from 'vitest';
import { createRandom } from '../../dev/sample/random';
import { BUYER_PROFILE } from '../../test/support/fixtures';
import { countStatuses, startServerForTest, test } from '../../test/support/serverTest';

const MALFORMED_VALUES = [
  ...[
    '',
    ' ',
    'a\u0000b',
    'ab\ud800',
    '😀😀',
    '??',
    'x'.repeat(5000),
    '\'"\\%_',
    '__proto__',
    'ﷺﷺ',
  ],
  ...[
    'NaN',
    '1e999',
    '-1',
    '0x10',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:59',
    '2024-02-30T00:00:00Z',
  ],
  ...[null, true, 0, -1, 1.5, 1e-9, 1e21, 2 ** 31, [], [[]], {}, randomUUID()],
];

test.for([
  ['GET /catalysts?q=a', 'q'],
  ['GET /catalysts', 'q'],
  [`GET /catalysts?q=${'a'.repeat(101)}`, 'q'],
  ['GET /catalysts?q=ab&page=0', 'page'],
  ['GET /catalysts/42', 'id'],
  ['GET /quotes/latest?currency=XPT', 'currency'],
  ['GET /history?range=14', 'range'],
  ['GET /history?metal=Au', 'metal'],
])('%s is refused, naming %s', async ([route, field], { sendRequest }) => {
  expect(await sendRequest(route)).toMatchObject({
    status: 400,
    body: { code: 'invalid_request', message: expect.stringMatching(`^${field}: `) },
  });
});

test.for([
  '/catalysts?q=ab&mode=&page=',
  '/history?metal=&catalystId=&range=',
  '/buyers?region=ZA&lat=&lng=',
])('the empty parameters of %s count as absent', async (path, { sendRequest }) => {
  expect((await sendRequest(`GET ${path}`)).status).toBe(200);
});

test('a JSON content type needs no body', async ({ seed, sendRequest }) => {
  const headers = { 'content-type': 'application/json' };
  expect((await sendRequest('DELETE /me', { session: await seed.addUser(), headers })).status).toBe(
    204,
  );
});

test('a body over 64 KB gets 413', async ({ sendRequest }) => {
  const reply = await sendRequest('POST /auth/refresh', {
    body: { refreshToken: 'x'.repeat(65_536) },
  });
  expect(reply).toMatchObject({ status: 413, body: { code: 'too_large' } });
});

test('requests past REQUESTS_PER_MINUTE get 429', async () => {
  const { sendRequest } = await startServerForTest({ environment: { REQUESTS_PER_MINUTE: '5' } });
  expect(await countStatuses(times(8, () => sendRequest('GET /quotes/latest')))).toEqual({
    200: 5,
    429: 3,
  });
});

test('behind TRUST_PROXY each forwarded address has its own limit', async () => {
  const { sendRequest } = await startServerForTest({
    environment: { REQUESTS_PER_MINUTE: '1', TRUST_PROXY: 'loopback' },
  });
  const replies = times(3, (index) =>
    sendRequest('GET /operator', { headers: { 'x-forwarded-for': `192.0.2.${index}` } }),
  );
  expect(await countStatuses(replies)).toEqual({ 200: 3 });
});

test('seeded malformed requests to every route never give a 5xx', async ({
  seed,
  sendRequest,
  clock,
}) => {
  await seed.addPrices();
  const random = createRandom(7);
  const buyer = await seed.addBuyer();
  const { session } = buyer;
  const catalyst = await seed.addCatalyst();
  const list = await seed.addPriceList(session, { items: [{ catalystId: catalyst.id }] });
  const request = await seed.addContactRequest(session, buyer);
  const idsByResource = {
    catalysts: catalyst.id,
    'price-lists': list.id,
    buyers: buyer.id,
    'contact-requests': request.id,
  };
  const validFields = {
    ...BUYER_PROFILE,
    q: '1K0',
    ids: catalyst.id,
    region: 'ZA',
    box: 'sent',
    title: 'May',
    code: '123456',
    quantity: 1,
    status: 'open',
    catalystId: catalyst.id,
    buyerId: buyer.id,
  };

  const { paths } = (await sendRequest('GET /openapi.json')).body;
  for (const [path, operations] of Object.entries(paths)) {
    for (const [method, { parameters = [], requestBody }] of Object.entries(operations)) {
      const bodyNames = Object.keys(
        requestBody?.content['application/json'].schema.properties ?? {},
      );
      const queryNames = parameters
        .filter((parameter) => parameter.in === 'query')
        .map(({ name }) => name);
      const fieldNames = [...parameters.map(({ name }) => name), ...bodyNames];

      for (let attempt = 0; attempt < 30 * fieldNames.length; attempt++) {
        clock.advanceBy(1);
        const fields = {
          ...validFields,
          id: path.includes('{id}') ? idsByResource[path.split('/')[1]] : randomUUID(),
          itemId: randomUUID(),
          updatedAt: clock.now().toISOString(),
          [random.pickItem(fieldNames)]: random.pickItem(MALFORMED_VALUES),
        };
        const pickFields = (names) =>
          names.filter((name) => name in fields).map((name) => [name, fields[name]]);
        const url = path.replace(/\{(\w+)\}/g, (_, name) =>
          encodeURIComponent(String(fields[name]).toWellFormed()),
        );
        const route = `${method.toUpperCase()} ${url}?${new URLSearchParams(pickFields(queryNames))}`;
        const body = requestBody && Object.fromEntries(pickFields(bodyNames));
        const { status } = await sendRequest(route, { session, body });
        expect(status, `${route} ${JSON.stringify(body)}`).toBeLessThan(500);
      }
    }
  }
});

test.for([
  ['application/json', '{"phone":'],
  ['application/json', 'null'],
  ['text/xml', '<phone/>'],
  ['multipart/form-data', 'no boundary'],
  [
    'multipart/form-data; boundary=x',
    '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut off',
  ],
])('a malformed %s body gets a 4xx', async ([contentType, body], { seed, sendRequest }) => {
  const session = await seed.addUser();
  for (const route of ['POST /auth/sms/request', 'POST /media', 'PATCH /me']) {
    const { status } = await sendRequest(route, {
      session,
      body,
      headers: { 'content-type': contentType },
    });
    expect(String(status), route).toMatch(/^4/);
  }
});

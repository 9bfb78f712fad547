import { MS_PER_DAY } from '@troyline/domain/days';
import { expect } from 'vitest';
import { test } from '../../test/support/serverTest';

const refreshSession = (sendRequest, { refreshToken }) =>
  sendRequest('POST /auth/refresh', { body: { refreshToken } });

test('an access token expires after 15 minutes', async ({ seed, sendRequest, clock }) => {
  const session = await seed.addUser();
  clock.advanceBy(15 * 60_000);
  expect((await sendRequest('GET /me', { session })).status).toBe(401);
});

test('an expired access token does not stop a refresh', async ({ seed, sendRequest, clock }) => {
  const session = await seed.addUser();
  clock.advanceBy(15 * 60_000);
  const body = { refreshToken: session.refreshToken };
  expect((await sendRequest('POST /auth/refresh', { session, body })).status).toBe(200);
});

test('a refresh token ends once its successor has been used', async ({ seed, sendRequest }) => {
  const first = await seed.addUser();
  const second = (await refreshSession(sendRequest, first)).body;
  await refreshSession(sendRequest, second);
  expect((await refreshSession(sendRequest, first)).status).toBe(401);
});

test('a retry after a lost reply gets the same refresh token', async ({ seed, sendRequest }) => {
  const session = await seed.addUser();
  const lostReply = await refreshSession(sendRequest, session);
  const retry = await refreshSession(sendRequest, session);
  expect(retry).toMatchObject({ status: 200, body: { refreshToken: lostReply.body.refreshToken } });
});

test('a refresh token expires after 90 days without use', async ({ seed, sendRequest, clock }) => {
  const session = await seed.addUser();
  clock.advanceBy(90 * MS_PER_DAY);
  expect((await refreshSession(sendRequest, session)).status).toBe(401);
});

test.for(['POST /auth/logout', 'DELETE /me'])(
  '%s ends both tokens at once',
  async (route, { seed, sendRequest }) => {
    const session = await seed.addUser();
    await sendRequest(route, { session, body: { refreshToken: session.refreshToken } });
    expect((await sendRequest('GET /me', { session })).status).toBe(401);
    expect((await refreshSession(sendRequest, session)).status).toBe(401);
  },
);

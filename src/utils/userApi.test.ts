import { getUserEndpoint, refreshSessionEndpoint } from '@troyline/domain/api/accounts';
import { createUnauthorizedError } from '@troyline/domain/api/errors';
import { expect, test, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { ConnectionError } from './errors';
import { createUserApi } from './userApi';

const EXPIRED_SESSION = { accessToken: 'expired', refreshToken: 'first', user: { id: 'ann' } };

function setUpClient(handleRefresh) {
  const sessionStore = createStore(() => EXPIRED_SESSION);
  const request = vi.fn(async (endpoint, _input, options) => {
    if (endpoint === refreshSessionEndpoint) return handleRefresh();
    if (options.accessToken === 'expired') throw createUnauthorizedError();
    return options.accessToken;
  });
  const userApi = createUserApi({ request }, sessionStore, 'ann');
  return { sessionStore, request, getUser: () => userApi.request(getUserEndpoint, {}) };
}

test('several 401s share one refresh', async () => {
  const handleRefresh = vi.fn(() => ({ accessToken: 'fresh', refreshToken: 'second' }));
  const { getUser } = setUpClient(handleRefresh);
  expect(await Promise.all([getUser(), getUser(), getUser()])).toEqual(['fresh', 'fresh', 'fresh']);
  expect(handleRefresh).toHaveBeenCalledOnce();
});

test('a rejected refresh signs the user out', async () => {
  const { getUser, sessionStore } = setUpClient(() => Promise.reject(createUnauthorizedError()));
  await expect(getUser()).rejects.toThrow();
  expect(sessionStore.getState()).toBeNull();
});

test('a lost connection during the refresh keeps the session', async () => {
  const { getUser, sessionStore } = setUpClient(() => Promise.reject(new ConnectionError()));
  await expect(getUser()).rejects.toThrow(ConnectionError);
  expect(sessionStore.getState()).toBe(EXPIRED_SESSION);
});

test("one user's client never sends the next user's tokens", async () => {
  const { getUser, sessionStore, request } = setUpClient();
  sessionStore.setState({ accessToken: 'other', refreshToken: 'other', user: { id: 'bob' } });
  await expect(getUser()).rejects.toThrow();
  expect(request).not.toHaveBeenCalled();
});

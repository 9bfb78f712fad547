import { refreshSessionEndpoint, type Session } from '@troyline/domain/api/accounts';
import { createUnauthorizedError } from '@troyline/domain/api/errors';
import type { StoreApi } from 'zustand/vanilla';
import type { ApiClient } from './apiClient';
import { hasStatus } from './errors';

/**
 * A client that sends the tokens of one user, and refreshes them once after a 401. It never sends
 * the tokens of somebody who signs in later on the same phone.
 */
export function createUserApi(
  api: ApiClient,
  sessionStore: StoreApi<Session | null>,
  userId: string,
): ApiClient {
  let pendingRefresh: Promise<void> | null = null;

  function requireSession(): Session {
    const session = sessionStore.getState();
    if (session?.user.id === userId) return session;
    throw createUnauthorizedError();
  }

  async function refreshTokens(): Promise<void> {
    const body = { refreshToken: requireSession().refreshToken };
    const isSameSession = () => sessionStore.getState()?.refreshToken === body.refreshToken;
    try {
      const { accessToken, refreshToken } = await api.request(refreshSessionEndpoint, { body });
      if (isSameSession()) sessionStore.setState({ accessToken, refreshToken });
    } catch (error) {
      if (hasStatus(error, 401) && isSameSession()) sessionStore.setState(null);
      throw error;
    }
  }

  return {
    baseUrl: api.baseUrl,
    async request(endpoint, input, options) {
      const { accessToken } = requireSession();
      try {
        return await api.request(endpoint, input, { ...options, accessToken });
      } catch (error) {
        if (!hasStatus(error, 401)) throw error;
      }

      const isAlreadyRefreshed = requireSession().accessToken !== accessToken;
      if (!isAlreadyRefreshed) {
        pendingRefresh ??= refreshTokens().finally(() => (pendingRefresh = null));
        await pendingRefresh;
      }
      return api.request(endpoint, input, {
        ...options,
        accessToken: requireSession().accessToken,
      });
    },
  };
}

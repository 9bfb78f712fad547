import { useQuery, useQueryClient } from '@tanstack/react-query';
import { updateUserEndpoint, type User } from '@troyline/domain/api/accounts';
import { createContext, use, useEffect, useMemo, type PropsWithChildren } from 'react';
import { useStore } from 'zustand';
import type { ApiClient } from '../utils/apiClient';
import { createListStorage } from '../utils/priceLists/listStorage';
import { createUserApi } from '../utils/userApi';
import { useDeviceState } from './deviceState';
import { usePreferences } from './preferences';
import { REFRESH_INTERVAL_MS } from './queries';
import { useServices } from './services';
import { usePendingSignOuts } from './usePendingSignOuts';

export interface Account {
  user: User;
  /** Sends this user's tokens. */
  api: ApiClient;
}

const AccountContext = createContext<Account | null>(null);

/** Every query for a user's own data starts with this key, and is dropped when they sign out. */
export function getUserQueryKey(userId: string | undefined) {
  return ['user', userId] as const;
}

/** Shared lists are priced in the region and currency that the server holds for their owner. */
function usePricingUpload(account: Account | null): void {
  const { sessionStore } = useDeviceState();
  const { region, currency } = usePreferences().pricing;
  const isUpToDate = account?.user.regionCode === region && account.user.currency === currency;
  useQuery({
    queryKey: [...getUserQueryKey(account?.user.id), 'pricing-upload', region, currency],
    enabled: account !== null && !isUpToDate,
    refetchInterval: REFRESH_INTERVAL_MS,
    async queryFn() {
      const body = { regionCode: region, currency };
      const user = await account?.api.request(updateUserEndpoint, { body });
      if (user && user.id === sessionStore.getState()?.user.id) sessionStore.setState({ user });
      return body;
    },
  });
}

/** Unsent edits stay on the phone, under their user, until that user signs in again. */
function useSignOutCleanup(): void {
  const { sessionStore, storage } = useDeviceState();
  const queryClient = useQueryClient();
  useEffect(
    () =>
      sessionStore.subscribe((session, previous) => {
        if (!previous || previous.user.id === session?.user.id) return;
        queryClient.removeQueries({ queryKey: getUserQueryKey(previous.user.id) });
        void createListStorage(storage, previous.user.id).removeSnapshot();
      }),
    [sessionStore, storage, queryClient],
  );
}

export function SessionProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const { sessionStore } = useDeviceState();
  const user = useStore(sessionStore, (session) => session?.user);
  const userId = user?.id;
  const api = useMemo(
    () => (userId ? createUserApi(services.api, sessionStore, userId) : null),
    [services.api, sessionStore, userId],
  );
  const account = useMemo(() => (user && api ? { user, api } : null), [user, api]);

  usePricingUpload(account);
  useSignOutCleanup();
  usePendingSignOuts();
  return <AccountContext value={account}>{children}</AccountContext>;
}

/** `null` while signed out. */
export function useAccount(): Account | null {
  return use(AccountContext);
}

import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { User } from '@troyline/domain/api/accounts';
import { createContext, use, useEffect, useMemo, type PropsWithChildren } from 'react';
import { useStore } from 'zustand';
import type { ApiClient } from '../utils/apiClient';
import { createListStorage } from '../utils/priceLists/listStorage';
import { removeDeletedAccounts } from '../utils/removeDeletedAccounts';
import { createUserApi } from '../utils/userApi';
import { useDeviceState } from './deviceState';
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

/** Runs at start, after each sign-in or sign-out, and on returning online or to the app. */
function useDeletedAccountCleanup(userId: string | undefined): void {
  const { api } = useServices();
  const deviceState = useDeviceState();
  useQuery({
    queryKey: ['deleted-accounts', userId],
    queryFn: () => removeDeletedAccounts(api, deviceState).then(() => null),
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
        void createListStorage(storage, previous.user.id).removeLists();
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

  useDeletedAccountCleanup(userId);
  useSignOutCleanup();
  usePendingSignOuts();
  return <AccountContext value={account}>{children}</AccountContext>;
}

/** `null` while signed out. */
export function useAccount(): Account | null {
  return use(AccountContext);
}

import NetInfo from '@react-native-community/netinfo';
import {
  QueryClient,
  QueryClientProvider,
  focusManager,
  onlineManager,
} from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore, type PropsWithChildren } from 'react';
import { AppState } from 'react-native';
import { getRetryDelayMs, isServerError } from '../utils/errors';

const MAX_RETRIES = 3;

/** How often an open screen fetches its prices again. */
export const REFRESH_INTERVAL_MS = 60_000;

export function shouldRetry(failureCount: number, error: Error): boolean {
  return isServerError(error) && failureCount < MAX_RETRIES;
}

function createQueryClient(): QueryClient {
  // With `always`, an offline request fails instead of pausing, so the screen can say so.
  const options = { networkMode: 'always', retryDelay: getRetryDelayMs } as const;
  return new QueryClient({
    defaultOptions: {
      queries: { ...options, retry: shouldRetry, refetchOnReconnect: true },
      mutations: options,
    },
  });
}

export function QueryProvider({ children }: PropsWithChildren) {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    // NetInfo would otherwise poll a third party's server to test reachability.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener((state) =>
      onlineManager.setOnline(state.isConnected !== false),
    );
  }, []);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

const subscribeToConnection = (onChange: () => void) => onlineManager.subscribe(onChange);

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToConnection, () => onlineManager.isOnline());
}

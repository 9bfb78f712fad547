import { useQueries } from '@tanstack/react-query';
import { signOutEndpoint } from '@troyline/domain/api/accounts';
import { useStore } from 'zustand';
import { useDeviceState } from './deviceState';
import { REFRESH_INTERVAL_MS } from './queries';
import { useServices } from './services';

/** Sends each stored sign-out at once, on reconnecting and every minute, until the server has it. */
export function usePendingSignOuts(): void {
  const { api } = useServices();
  const { pendingSignOutStore } = useDeviceState();
  useQueries({
    queries: useStore(pendingSignOutStore).map((refreshToken) => ({
      queryKey: ['sign-out', refreshToken],
      refetchInterval: REFRESH_INTERVAL_MS,
      async queryFn() {
        await api.request(signOutEndpoint, { body: { refreshToken } });
        pendingSignOutStore.setState(
          (tokens) => tokens.filter((token) => token !== refreshToken),
          true,
        );
        return null;
      },
    })),
  });
}

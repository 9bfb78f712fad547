import { useMutation } from '@tanstack/react-query';
import { deleteUserEndpoint } from '@troyline/domain/api/accounts';
import { useState } from 'react';
import { useDeviceState } from '../context/deviceState';
import { useListSync } from '../context/priceLists';
import type { Account } from '../context/session';
import { ConnectionError, hasStatus } from '../utils/errors';
import { removeUserData } from '../utils/removeDeletedAccounts';

export function useAccountActions({ user, api }: Account, onDeleted: () => void) {
  const deviceState = useDeviceState();
  const { sessionStore, pendingSignOutStore } = deviceState;
  const listSync = useListSync();
  const [isDeletionUnconfirmed, setIsDeletionUnconfirmed] = useState(false);

  const deletion = useMutation({
    async mutationFn() {
      try {
        await api.request(deleteUserEndpoint, {});
      } catch (error) {
        // The earlier request, whose response was lost, deleted the session with the account.
        if (isDeletionUnconfirmed && hasStatus(error, 401)) return;
        if (error instanceof ConnectionError) setIsDeletionUnconfirmed(true);
        throw error;
      }
    },
    async onSuccess() {
      onDeleted();
      sessionStore.setState(null);
      await removeUserData(deviceState, user.id);
    },
  });

  /** Signs out at once, also offline; `usePendingSignOuts` tells the server. */
  function signOut(): void {
    const session = sessionStore.getState();
    if (session) pendingSignOutStore.setState((tokens) => [...tokens, session.refreshToken], true);
    sessionStore.setState(null);
  }

  const countUnsentEdits = () => listSync?.store.getState().outbox.queue.length ?? 0;

  return { signOut, countUnsentEdits, deletion, isDeletionUnconfirmed };
}

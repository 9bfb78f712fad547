import { useMutation } from '@tanstack/react-query';
import { deleteUserEndpoint, signOutEndpoint } from '@troyline/domain/api/accounts';
import { useState } from 'react';
import { useDeviceState } from '../context/deviceState';
import { useListSync } from '../context/priceLists';
import { useServices } from '../context/services';
import type { Account } from '../context/session';
import { ConnectionError, hasStatus, isRejection } from '../utils/errors';
import { createListStorage } from '../utils/priceLists/listStorage';

export function useAccountActions({ user, api }: Account, onDeleted: () => void) {
  const services = useServices();
  const { sessionStore, storage } = useDeviceState();
  const listSync = useListSync();
  const [isDeletionUnconfirmed, setIsDeletionUnconfirmed] = useState(false);

  const revocation = useMutation({
    mutationFn: (refreshToken: string) =>
      services.api.request(signOutEndpoint, { body: { refreshToken } }),
    retry: (_, error) => !isRejection(error),
  });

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
      await createListStorage(storage, user.id).removeOutbox();
    },
  });

  /** Signs out at once, also offline; the server is told as soon as it can be reached. */
  function signOut(): void {
    const session = sessionStore.getState();
    if (session) revocation.mutate(session.refreshToken);
    sessionStore.setState(null);
  }

  const countUnsentEdits = () => listSync?.store.getState().outbox.queue.length ?? 0;

  return { signOut, countUnsentEdits, deletion, isDeletionUnconfirmed };
}

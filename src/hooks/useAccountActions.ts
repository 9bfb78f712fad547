import { useMutation } from '@tanstack/react-query';
import { deleteUserEndpoint, signOutEndpoint } from '@troyline/domain/api/accounts';
import { useDeviceState } from '../context/deviceState';
import { useListSync } from '../context/priceLists';
import { useServices } from '../context/services';
import type { Account } from '../context/session';
import { isRejection } from '../utils/errors';
import { createListStorage } from '../utils/priceLists/listStorage';

export function useAccountActions({ user, api }: Account) {
  const services = useServices();
  const { sessionStore, storage } = useDeviceState();
  const listSync = useListSync();

  const revocation = useMutation({
    mutationFn: (refreshToken: string) =>
      services.api.request(signOutEndpoint, { body: { refreshToken } }),
    retry: (_, error) => !isRejection(error),
  });

  const deletion = useMutation({
    mutationFn: () => api.request(deleteUserEndpoint, {}),
    async onSuccess() {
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

  return { signOut, countUnsentEdits, deletion };
}

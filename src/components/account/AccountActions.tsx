import { formatCount } from '@troyline/domain/text';
import { useState } from 'react';
import type { Account } from '../../context/session';
import { useAccountActions } from '../../hooks/useAccountActions';
import { useSubscription } from '../../hooks/useSubscription';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { ErrorNotice, Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

interface AccountActionsProps {
  account: Account;
  onDeleted: () => void;
}

export function AccountActions({ account, onDeleted }: AccountActionsProps) {
  const { signOut, countUnsentEdits, deletion, isDeletionUnconfirmed } = useAccountActions(
    account,
    onDeleted,
  );
  const { openStoreSettings } = useSubscription(account);
  const [isConfirming, setIsConfirming] = useState(false);
  const [unsentCount, setUnsentCount] = useState(0);

  function signOutOrConfirm(): void {
    const editCount = countUnsentEdits();
    if (editCount > 0) setUnsentCount(editCount);
    else signOut();
  }

  return (
    <>
      <Button icon="log-out" label="Sign out" onPress={signOutOrConfirm} />
      <Button variant="danger" label="Delete account" onPress={() => setIsConfirming(true)} />
      {unsentCount > 0 && (
        <Dialog
          title={`${formatCount(unsentCount, 'change')} not sent yet`}
          message="If you sign out now, your price lists and their links stay as they were until you sign in on this phone again."
          confirm={{ label: 'Sign out anyway', variant: 'danger', onPress: signOut }}
          onCancel={() => setUnsentCount(0)}
        />
      )}
      {isConfirming && (
        <Dialog
          title="Delete your account?"
          message="Your price lists and their links, your offers and your buyer profile are removed. This can't be undone."
          confirm={{
            label: 'Delete for good',
            variant: 'danger',
            isBusy: deletion.isPending,
            onPress: () => deletion.mutate(),
          }}
          cancelLabel={isDeletionUnconfirmed ? 'Close' : 'Cancel'}
          onCancel={() => setIsConfirming(false)}
        >
          <Notice message="Deleting the account doesn't stop a store subscription. Cancel that in the store.">
            <Button variant="link" label="Subscription settings" onPress={openStoreSettings} />
          </Notice>
          <ErrorNotice error={deletion.error} />
          {isDeletionUnconfirmed && deletion.isError && (
            <Text size="caption" color="muted">
              Your request may have got through, so the account may already be deleted.
            </Text>
          )}
        </Dialog>
      )}
    </>
  );
}

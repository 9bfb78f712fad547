import { useState } from 'react';
import type { Account } from '../../context/session';
import { useAccountActions } from '../../hooks/useAccountActions';
import { useSubscription } from '../../hooks/useSubscription';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { ErrorNotice, Notice } from '../ui/Notice';

export function AccountActions({ account }: { account: Account }) {
  const { signOut, deletion } = useAccountActions(account);
  const { openStoreSettings } = useSubscription(account);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button icon="log-out" label="Sign out" onPress={signOut} />
      <Button variant="danger" label="Delete account" onPress={() => setIsConfirming(true)} />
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
          onCancel={() => setIsConfirming(false)}
        >
          <Notice message="Deleting the account doesn't stop a store subscription. Cancel that in the store.">
            <Button variant="link" label="Subscription settings" onPress={openStoreSettings} />
          </Notice>
          <ErrorNotice error={deletion.error} />
        </Dialog>
      )}
    </>
  );
}

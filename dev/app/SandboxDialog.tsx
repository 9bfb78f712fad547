import { Button } from '../../src/components/ui/Button';
import { Dialog } from '../../src/components/ui/Dialog';
import type { SandboxSheet } from './sandboxSubscriptionService';

export function SandboxDialog({ kind, chooseAction }: SandboxSheet) {
  const isPurchase = kind === 'purchase';
  return (
    <Dialog
      title="Sandbox store"
      message="This stands in for the app store. No money moves."
      confirm={{
        label: isPurchase ? 'Purchase' : 'Renew',
        onPress: () => chooseAction({ event: isPurchase ? 'purchased' : 'renewed' }),
      }}
      cancelLabel="Close"
      onCancel={() => chooseAction(null)}
    >
      {!isPurchase && (
        <>
          <Button
            label="Fail the renewal"
            onPress={() => chooseAction({ event: 'renewal-failed' })}
          />
          <Button
            label="Cancel the subscription"
            onPress={() => chooseAction({ event: 'cancelled' })}
          />
          <Button label="Let 7 days pass" onPress={() => chooseAction({ passDays: 7 })} />
          <Button label="Let 31 days pass" onPress={() => chooseAction({ passDays: 31 })} />
        </>
      )}
    </Dialog>
  );
}

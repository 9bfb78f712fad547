import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { Dialog } from './Dialog';

export function LeaveGuard({ hasUnsavedText }: { hasUnsavedText: boolean }) {
  const { isConfirming, confirmLeaving, cancelLeaving } = useLeaveGuard(hasUnsavedText);
  if (!isConfirming) return null;
  return (
    <Dialog
      title="Discard what you typed?"
      cancelLabel="Keep editing"
      onCancel={cancelLeaving}
      confirm={{ label: 'Discard', variant: 'danger', onPress: confirmLeaving }}
    />
  );
}

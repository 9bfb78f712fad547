import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { Dialog } from './Dialog';

export function LeaveGuard({ hasUnsavedText }: { hasUnsavedText: boolean }) {
  const { isAsking, confirmLeaving, cancelLeaving } = useLeaveGuard(hasUnsavedText);
  if (!isAsking) return null;
  return (
    <Dialog
      title="Discard what you typed?"
      cancelLabel="Keep editing"
      onCancel={cancelLeaving}
      confirm={{ label: 'Discard', variant: 'danger', onPress: confirmLeaving }}
    />
  );
}

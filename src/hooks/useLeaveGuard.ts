import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

/** Holds back leaving the screen while a form has unsaved text. */
export function useLeaveGuard(hasUnsavedText: boolean) {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedText, ({ data }) => setPendingAction(data.action));
  return {
    isConfirming: pendingAction !== null,
    cancelLeaving: () => setPendingAction(null),
    confirmLeaving: () => {
      setPendingAction(null);
      if (pendingAction) navigation.dispatch(pendingAction);
    },
  };
}

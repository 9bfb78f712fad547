import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

/** Holds back leaving the screen while a form has unsaved text. */
export function useLeaveGuard(hasUnsavedText: boolean) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedText, ({ data }) => setHeldAction(data.action));
  return {
    isAsking: heldAction !== null,
    cancelLeaving: () => setHeldAction(null),
    confirmLeaving: () => {
      setHeldAction(null);
      if (heldAction) navigation.dispatch(heldAction);
    },
  };
}

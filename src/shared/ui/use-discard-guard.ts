import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

export type DiscardGuardState = {
  /** Call after a successful save and before navigating, to leave without the question. */
  allowLeave: () => void;
  isConfirming: boolean;
  confirmLeave: () => void;
  cancelLeave: () => void;
};

/** While hasChanges is true, holds every action that removes the screen. Render it with DiscardGuard. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuardState {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  // A ref, because a save handler navigates before the next render.
  const isLeaveAllowedRef = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    // React Navigation does not prevent an intercepted action a second time.
    if (isLeaveAllowedRef.current) navigation.dispatch(data.action);
    else setPendingAction(data.action);
  });

  const allowLeave = useCallback(() => {
    isLeaveAllowedRef.current = true;
  }, []);

  function cancelLeave(): void {
    setPendingAction(null);
  }

  function confirmLeave(): void {
    setPendingAction(null);
    if (pendingAction) navigation.dispatch(pendingAction);
  }

  return { allowLeave, isConfirming: pendingAction !== null, confirmLeave, cancelLeave };
}

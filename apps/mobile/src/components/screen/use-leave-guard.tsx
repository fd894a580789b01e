import { useNavigation } from 'expo-router';
import type { NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState, type ReactElement } from 'react';
import { ConfirmSheet } from './ConfirmSheet';
import { usePreventLeave } from './navigation';

interface LeaveGuard {
  /** The question. Render it anywhere in the screen. */
  sheet: ReactElement;
  /** Call it after saving and before navigating away. */
  release: () => void;
}

/** Asks before the back button or Android's back throws away what was typed. */
export function useLeaveGuard(hasUnsavedChanges: boolean): LeaveGuard {
  const navigation = useNavigation();
  const released = useRef(false);
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventLeave(hasUnsavedChanges, (action) => {
    // A screen that lies under another can't show its question, and must not trap the user.
    if (released.current || !navigation.isFocused()) navigation.dispatch(action);
    else setPendingAction(action);
  });

  function discard(): void {
    setPendingAction(null);
    if (pendingAction) navigation.dispatch(pendingAction);
  }

  return {
    release: () => {
      released.current = true;
    },
    sheet: (
      <ConfirmSheet
        visible={pendingAction !== null}
        title="Leave without saving?"
        message="What you entered here will be lost."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        destructive
        onConfirm={discard}
        onClose={() => setPendingAction(null)}
      />
    ),
  };
}

import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmDialog, waitForDialogDismissal } from '../Dialog';

/** Asks before the screen is removed by its Close button, a swipe or Android's back button. */
export function DiscardChangesGuard({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }): ReactNode {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    Keyboard.dismiss();
    setPendingAction(data.action);
  });

  if (!pendingAction) return null;
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message="What you entered here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => {
        setPendingAction(null);
        void waitForDialogDismissal().then(() => navigation.dispatch(pendingAction));
      }}
      onCancel={() => setPendingAction(null)}
    />
  );
}

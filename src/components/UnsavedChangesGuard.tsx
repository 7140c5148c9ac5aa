import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmationSheet } from './ConfirmationSheet';

interface UnsavedChangesGuardProps {
  hasChanges: boolean;
  title: string;
  /** Names what leaving the screen loses. */
  message: string;
}

/** Asks for confirmation before a back button or gesture closes a screen that `hasChanges`. */
export function UnsavedChangesGuard({
  hasChanges,
  title,
  message,
}: UnsavedChangesGuardProps): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  if (blockedAction === null) return null;
  return (
    <ConfirmationSheet
      title={title}
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}

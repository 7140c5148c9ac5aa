import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';
import type { Action } from './useExclusiveAction';

interface ConfirmationSheetProps {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Why the last attempt failed. */
  error?: string | null;
  onConfirm: Action;
  onCancel: () => void;
  /** Controls that choose what is confirmed. */
  children?: ReactNode;
}

export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = true,
  error,
  onConfirm,
  onCancel,
  children,
}: ConfirmationSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onCancel}>
      {children}
      <Text color="textSecondary">{message}</Text>
      {error ? <Notice tone="error" message={error} /> : null}
      <View style={styles.actions}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          onPress={onConfirm}
        />
        <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.xs, marginTop: spacing.xs },
});

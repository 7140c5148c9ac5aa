import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { InlineError } from './InlineError';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  /** Shown under the input while there is no `error`. */
  hint?: string;
  error?: string | null;
}

/** Sets a label above an input, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      {children}
      {error ? (
        <InlineError role="alert" message={error} />
      ) : (
        hint !== undefined && (
          <Text variant="caption" color="textSecondary">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});

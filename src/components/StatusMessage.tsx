import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { useHasLargeText } from './screenSize';
import { Text } from './Text';

interface StatusMessageProps {
  /** An `Illustration` or an exercise figure. Omitted with large text. */
  drawing: ReactNode;
  title: string;
  message: string;
  /** The buttons that lead on. */
  children?: ReactNode;
}

/** Replaces content that is empty or could not load. */
export function StatusMessage({
  drawing,
  title,
  message,
  children,
}: StatusMessageProps): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.container}>
      {!hasLargeText && drawing}
      <View style={styles.group}>
        <Text role="heading" variant="metric" isCentered>
          {title}
        </Text>
        <Text variant="callout" color="textSecondary" isCentered>
          {message}
        </Text>
      </View>
      {children && <View style={styles.group}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.lg,
    justifyContent: 'center',
    paddingBottom: spacing.xs,
  },
  group: { gap: spacing.xs, maxWidth: 320, width: '100%' },
});

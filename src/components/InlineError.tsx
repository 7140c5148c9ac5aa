import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

interface InlineErrorProps extends Pick<ViewProps, 'role'> {
  message: string;
}

/** Says what is wrong with the field or the row next to it. */
export function InlineError({ message, role }: InlineErrorProps): ReactNode {
  return (
    <View role={role} accessible style={styles.row}>
      <Icon source={CircleAlert} size={18} color="error" />
      <Text variant="label" color="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  message: { flex: 1 },
});

import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

interface ButtonRowProps {
  children: ReactNode;
  /** Keeps its own width. */
  trailing?: ReactNode;
}

/** Lays its buttons side by side in equal widths. */
export function ButtonRow({ children, trailing }: ButtonRowProps): ReactNode {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
  cell: { flex: 1 },
});

import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { useFontScale } from './screenSize';

/** Fits an icon and one short word. */
const DEFAULT_MIN_BUTTON_WIDTH = 112;

interface ButtonRowProps {
  children: ReactNode;
  /** The width that the longest label needs at a font scale of 1. */
  minButtonWidth?: number;
  /** Keeps its own width. */
  trailing?: ReactNode;
}

/** Lays its buttons side by side in equal widths, and stacks them where they would not fit. */
export function ButtonRow({
  children,
  minButtonWidth = DEFAULT_MIN_BUTTON_WIDTH,
  trailing,
}: ButtonRowProps): ReactNode {
  const cellStyle = { flexBasis: minButtonWidth * useFontScale() };
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (button) => button && <View style={[styles.cell, cellStyle]}>{button}</View>,
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  cell: { flexGrow: 1, flexShrink: 1 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '@/theme';

/** React Native does not give the display's corner radius. A taller top inset implies round corners. */
const MAX_SQUARE_DISPLAY_TOP_INSET = 20;
const ROUND_DISPLAY_RADIUS = 54;

/** The screen's edge: green while time counts, and amber while it does not. */
export function CountingEdge({ isCounting }: { isCounting: boolean }): ReactNode {
  const palette = usePalette();
  const hasRoundDisplay = useSafeAreaInsets().top > MAX_SQUARE_DISPLAY_TOP_INSET;
  const borderRadius = hasRoundDisplay ? ROUND_DISPLAY_RADIUS : 0;
  const borderColor = isCounting ? palette.success : palette.warning;
  return <View testID="counting-edge" style={[styles.edge, { borderColor, borderRadius }]} />;
}

const styles = StyleSheet.create({
  edge: { ...StyleSheet.absoluteFill, borderWidth: 7, pointerEvents: 'none' },
});

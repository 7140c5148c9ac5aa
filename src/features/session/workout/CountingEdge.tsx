import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '@/theme';

const EDGE_WIDTH = 7;
/** No API gives the display's corner radius. A taller top inset means a notch, and round corners. */
const MAX_STATUS_BAR_INSET = 24;
const ROUND_DISPLAY_RADIUS = 52;
const SQUARE_DISPLAY_RADIUS = 20;

/** The screen's edge: green while time counts, and amber while it does not. */
export function CountingEdge({ isCounting }: { isCounting: boolean }): ReactNode {
  const palette = usePalette();
  const hasRoundDisplay = useSafeAreaInsets().top > MAX_STATUS_BAR_INSET;
  const radius = hasRoundDisplay ? ROUND_DISPLAY_RADIUS : SQUARE_DISPLAY_RADIUS;
  // The border extends past the screen, so that it also fills corners of a smaller radius.
  const overhang = radius / 2;
  return (
    <View style={styles.clip}>
      <View
        testID="counting-edge"
        style={{
          borderColor: isCounting ? palette.success : palette.warning,
          borderRadius: radius + overhang,
          borderWidth: EDGE_WIDTH + overhang,
          flex: 1,
          margin: -overhang,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
});

import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { layout, radii, useStyles, type Palette } from '@/theme';

import { Card } from './Card';

/** A card at least this high also gets a placeholder for its chart or list. */
const MIN_BLOCK_CARD_HEIGHT = 110;

/** Pulsing cards with the heights of the content that is loading. */
export function Skeleton({ cardHeights }: { cardHeights: readonly number[] }): ReactNode {
  const styles = useStyles(createStyles);
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.column, pulseStyle]}
    >
      {cardHeights.map((height, index) => (
        <Card key={index} style={{ height }}>
          <View style={[styles.shape, styles.title]} />
          <View style={[styles.shape, styles.line]} />
          {height >= MIN_BLOCK_CARD_HEIGHT && <View style={[styles.shape, styles.block]} />}
        </Card>
      ))}
    </Animated.View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    column: { gap: layout.cardGap },
    shape: { backgroundColor: palette.selected, borderRadius: radii.sm },
    title: { height: 16, width: '40%' },
    line: { height: 12, width: '65%' },
    block: { flex: 1, opacity: 0.6 },
  });

import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';

import { usePalette, type ColorName } from '@/theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** The filled fraction. At 1 or more the ring is closed and green. */
  progress: number;
  size: number;
  strokeWidth: number;
  trackColor?: ColorName;
  /** Makes the ring and its content one element for screen readers. */
  accessibilityLabel?: string;
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  size,
  strokeWidth,
  trackColor = 'heroTrack',
  accessibilityLabel,
  children,
}: ProgressRingProps): ReactNode {
  const palette = usePalette();
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth };

  const filledFraction = useSharedValue(0);
  useEffect(() => {
    filledFraction.set(
      withTiming(Math.min(progress, 1), { duration: 700, easing: Easing.out(Easing.cubic) }),
    );
  }, [filledFraction, progress]);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - filledFraction.get()),
  }));

  const hasLabel = accessibilityLabel !== undefined;
  return (
    <View
      accessible={hasLabel}
      role={hasLabel ? 'img' : undefined}
      aria-label={accessibilityLabel}
      style={[styles.frame, { height: size, width: size }]}
    >
      <Svg width={size} height={size} style={styles.drawing}>
        <Circle {...circle} stroke={palette[trackColor]} />
        {/* At 0 the round cap would still draw a dot. */}
        <G transform={`rotate(-90 ${center} ${center})`} opacity={progress > 0 ? 1 : 0}>
          <AnimatedCircle
            {...circle}
            animatedProps={arcProps}
            stroke={progress >= 1 ? palette.success : palette.accent}
            strokeDasharray={[circumference, circumference]}
            strokeLinecap="round"
          />
        </G>
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute' },
});

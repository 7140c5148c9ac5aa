import { useEffect, type ReactNode } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

interface PopProps {
  /** Each new value plays the animation. */
  trigger: number;
  peakScale: number;
  children: ReactNode;
}

/** Scales `children` up and back. With Reduce Motion on, Reanimated skips to the end. */
export function Pop({ trigger, peakScale, children }: PopProps): ReactNode {
  const scale = useSharedValue(1);
  useEffect(() => {
    scale.set(
      withSequence(
        withTiming(peakScale, { duration: 80 }),
        withTiming(1, { duration: 260, easing: Easing.out(Easing.cubic) }),
      ),
    );
  }, [peakScale, scale, trigger]);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={scaleStyle}>{children}</Animated.View>;
}

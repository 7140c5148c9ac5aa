import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import type { MonthStep } from './months';

/** A drag becomes a swipe, or a scroll of the screen, in whichever direction first reaches this. */
const ACTIVATION_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 56;
/** A short, fast swipe counts as if it had continued for this long. */
const PROJECTION_SECONDS = 0.1;
/** How far the content follows the finger where there is no further month. */
const BLOCKED_DRAG_RATIO = 0.2;
const ENTRY_OFFSET = 120;
const FADE_OUT_DISTANCE = 260;

interface MonthSwipeAreaProps {
  canStep: (step: MonthStep) => boolean;
  onStep: (step: MonthStep) => void;
  children: ReactNode;
}

function getStep(translationX: number): MonthStep {
  return translationX > 0 ? -1 : 1;
}

/** Changes the month on a sideways swipe. The picker's own scrolling fails on the New Architecture. */
export function MonthSwipeArea({ canStep, onStep, children }: MonthSwipeAreaProps): ReactNode {
  const offsetX = useSharedValue(0);
  const contentStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(offsetX.get()) / FADE_OUT_DISTANCE),
    transform: [{ translateX: offsetX.get() }],
  }));

  const swipe = Gesture.Pan()
    .withTestId('month-swipe')
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      offsetX.set(translationX * (canStep(getStep(translationX)) ? 1 : BLOCKED_DRAG_RATIO));
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = translationX + velocityX * PROJECTION_SECONDS;
      const step = getStep(distance);
      if (isCompleted && Math.abs(distance) >= MIN_SWIPE_DISTANCE && canStep(step)) {
        onStep(step);
        offsetX.set(withSequence(withTiming(step * ENTRY_OFFSET, { duration: 0 }), withSpring(0)));
      } else {
        offsetX.set(withSpring(0));
      }
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={styles.area}>
        <Animated.View style={contentStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { overflow: 'hidden' },
});

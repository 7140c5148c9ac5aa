import { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

/**
 * The input of reanimatedWorklet.test.ts. Its callback has no 'worklet' directive, and the React
 * Compiler memoizes its result.
 */
export function useFadeStyle(progress: SharedValue<number>, maxOpacity: number) {
  const style = useAnimatedStyle(() => ({ opacity: progress.get() * maxOpacity }));
  return { style };
}

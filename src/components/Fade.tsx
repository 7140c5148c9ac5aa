import { useId, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { usePalette } from '@/theme';

const EASED_OPACITIES = [1, 0.72, 0.28, 0];

export interface FadeProps {
  edge: 'top' | 'bottom';
  /** Evenly spaced, starting at `edge`. */
  opacities?: readonly number[];
  /** Sets the size and the position. */
  style: StyleProp<ViewStyle>;
}

/** A vertical gradient of the screen colour, which fades out the content under it. */
export function Fade({ edge, opacities = EASED_OPACITIES, style }: FadeProps): ReactNode {
  const palette = usePalette();
  const gradientId = useId();
  const startY = edge === 'top' ? 0 : 1;
  return (
    <View aria-hidden style={[styles.fade, style]}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1={0} x2={0} y1={startY} y2={1 - startY}>
            {opacities.map((opacity, index) => (
              <Stop
                key={index}
                offset={index / (opacities.length - 1)}
                stopColor={palette.screen}
                stopOpacity={opacity}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { pointerEvents: 'none' },
});

import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { usePalette } from '@/theme';

/** Keeps white text at 4.5:1 over a white wall. */
const MIN_OPACITY = 0.56;
const FADE_HEIGHT = 72;

type Edge = 'top' | 'bottom';

interface GradientProps {
  id: string;
  edge: Edge;
  /** Evenly spaced, starting at `edge`. */
  opacities: number[];
}

function Gradient({ id, edge, opacities }: GradientProps): ReactNode {
  const palette = usePalette();
  const startY = edge === 'top' ? 0 : 1;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={id} x1={0} x2={0} y1={startY} y2={1 - startY}>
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
        <Rect width={1} height={1} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

interface ScrimProps extends Pick<ViewProps, 'children' | 'style'> {
  edge: Edge;
}

/** Pins `children` to one edge of the camera picture, and darkens the picture behind them. */
export function Scrim({ edge, style, children }: ScrimProps): ReactNode {
  return (
    <View style={[styles.scrim, styles[edge]]}>
      <View style={style}>
        <Gradient id={`${edge}Scrim`} edge={edge} opacities={[1, 1, 0.86, MIN_OPACITY]} />
        {children}
      </View>
      <View style={styles.fade}>
        <Gradient id={`${edge}Fade`} edge={edge} opacities={[MIN_OPACITY, 0.34, 0.12, 0]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { left: 0, pointerEvents: 'none', position: 'absolute', right: 0 },
  top: { top: 0 },
  bottom: { bottom: 0, flexDirection: 'column-reverse' },
  fade: { height: FADE_HEIGHT },
});

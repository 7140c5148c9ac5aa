import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Fade, type FadeProps } from '@/components/Fade';

/** Keeps white text at 4.5:1 over a white wall. */
const MIN_OPACITY = 0.56;
const FADE_HEIGHT = 72;

interface ScrimProps extends Pick<ViewProps, 'children' | 'style'> {
  edge: FadeProps['edge'];
}

/** Pins `children` to one edge of the camera picture, and darkens the picture behind them. */
export function Scrim({ edge, style, children }: ScrimProps): ReactNode {
  return (
    <View style={[styles.scrim, styles[edge]]}>
      <View style={style}>
        <Fade edge={edge} opacities={[1, 1, 0.92, MIN_OPACITY]} style={StyleSheet.absoluteFill} />
        {children}
      </View>
      <Fade edge={edge} opacities={[MIN_OPACITY, 0.34, 0.12, 0]} style={styles.fade} />
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { left: 0, pointerEvents: 'none', position: 'absolute', right: 0 },
  top: { top: 0 },
  bottom: { bottom: 0, flexDirection: 'column-reverse' },
  fade: { height: FADE_HEIGHT },
});

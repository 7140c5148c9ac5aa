import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { useStore } from 'zustand';

import { getSkeletonBones } from '@/pose/skeleton';
import { usePalette, type ColorName } from '@/theme';

import type { SessionStore } from '../sessionStore';
import { createSkeletonPaths } from './skeletonPaths';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** As fractions of the frame. Wide enough for a person lying down, and clear of the hint below. */
const OUTLINE_BOUNDS = { x: 0.05, y: 0.05, width: 0.9, height: 0.8 };

interface PoseOverlayProps {
  store: SessionStore;
  isMirrored: boolean;
  boneColor: ColorName;
  /** Null hides the framing outline. */
  outlineColor: ColorName | null;
}

/**
 * Draws the skeleton and the framing outline in the frame's own pixels. An SVG view box scales as
 * `contain` does, so the drawing lies on the camera picture. A new frame causes no render.
 */
export function PoseOverlay({
  store,
  isMirrored,
  boneColor,
  outlineColor,
}: PoseOverlayProps): ReactNode {
  const palette = usePalette();
  const width = useStore(store, ({ latestFrame }) => latestFrame?.widthPixels);
  const height = useStore(store, ({ latestFrame }) => latestFrame?.heightPixels);
  const paths = useSharedValue(createSkeletonPaths([]));
  const boneProps = useAnimatedProps(() => ({ d: paths.get().bones }));
  const jointProps = useAnimatedProps(() => ({ d: paths.get().joints }));

  useEffect(
    () =>
      store.subscribe(({ state, latestFrame }) => {
        if (latestFrame === null) return;
        paths.set(createSkeletonPaths(getSkeletonBones(latestFrame, state.exercise)));
      }),
    [paths, store],
  );

  if (width === undefined || height === undefined) return null;
  const lineWidth = width / 100;
  return (
    <View
      aria-hidden
      testID="pose-overlay"
      style={[StyleSheet.absoluteFill, isMirrored && styles.mirrored]}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <G fill="none" strokeLinecap="round" strokeWidth={lineWidth}>
          {outlineColor && (
            <Rect
              x={OUTLINE_BOUNDS.x * width}
              y={OUTLINE_BOUNDS.y * height}
              width={OUTLINE_BOUNDS.width * width}
              height={OUTLINE_BOUNDS.height * height}
              rx={8 * lineWidth}
              stroke={palette[outlineColor]}
              strokeDasharray={[2.2 * lineWidth, 2.6 * lineWidth]}
            />
          )}
          <AnimatedPath animatedProps={boneProps} stroke={palette[boneColor]} />
          <AnimatedPath
            animatedProps={jointProps}
            stroke={palette.text}
            strokeWidth={2.6 * lineWidth}
          />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { usePalette } from '@/theme';

import { Icon, type IconSource } from './Icon';

const SIZE = 148;
const CENTER = SIZE / 2;
const ORBIT_RADIUS = 66;
/** One dot for each member slot of a team. */
const ORBIT_DOTS = [
  { angleRadians: -1.1, radius: 6 },
  { angleRadians: 0.25, radius: 3.5 },
  { angleRadians: 1.35, radius: 4.5 },
  { angleRadians: 2.7, radius: 5.5 },
  { angleRadians: 3.9, radius: 3 },
];

/** The drawing of an empty or failed state: `icon` on a disc inside a ring of five dots. */
export function Illustration({ icon }: { icon: IconSource }): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={SIZE} height={SIZE} style={styles.drawing}>
        <Circle cx={CENTER} cy={CENTER} r={48} fill={palette.accentTint} />
        <Circle
          cx={CENTER}
          cy={CENTER}
          r={ORBIT_RADIUS}
          fill="none"
          stroke={palette.heroTrack}
          strokeWidth={1.5}
        />
        {ORBIT_DOTS.map(({ angleRadians, radius }) => (
          <Circle
            key={angleRadians}
            cx={CENTER + ORBIT_RADIUS * Math.cos(angleRadians)}
            cy={CENTER + ORBIT_RADIUS * Math.sin(angleRadians)}
            r={radius}
            fill={palette.accent}
          />
        ))}
      </Svg>
      <Icon source={icon} size={44} color="accent" strokeWidth={1.8} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', height: SIZE, justifyContent: 'center', width: SIZE },
  drawing: { position: 'absolute' },
});

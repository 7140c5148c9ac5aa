import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getInitial } from '@/format/names';
import { radii } from '@/theme';

import { ProgressRing } from './ProgressRing';
import { Text } from './Text';

const RING_WIDTH = 3.5;
const RING_GAP = 3;
const MIN_LARGE_INITIAL_SIZE = 56;

interface AvatarProps {
  name: string;
  color: string;
  size: number;
  /** Draws a ring, filled to this fraction of the daily minimum, inside `size`. */
  progress?: number;
}

/** Decorative: the caller shows or announces the name. */
export function Avatar({ name, color, size, progress }: AvatarProps): ReactNode {
  if (progress !== undefined) {
    return (
      <ProgressRing progress={progress} size={size} strokeWidth={RING_WIDTH} trackColor="track">
        <Avatar name={name} color={color} size={size - 2 * (RING_WIDTH + RING_GAP)} />
      </ProgressRing>
    );
  }
  return (
    <View aria-hidden style={[styles.disc, { backgroundColor: color, height: size, width: size }]}>
      <Text
        variant={size >= MIN_LARGE_INITIAL_SIZE ? 'screenTitle' : 'cardTitle'}
        color="onAccent"
        allowFontScaling={false}
      >
        {getInitial(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', borderRadius: radii.pill, justifyContent: 'center' },
});

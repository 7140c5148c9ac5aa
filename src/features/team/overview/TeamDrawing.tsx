import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExerciseFigure } from '@/components/figure/ExerciseFigure';
import { ProgressRing } from '@/components/ProgressRing';
import { TallyMark } from '@/components/TallyMark';
import { radii, useStyles, type Palette } from '@/theme';
import type { Exercise } from '@rules/exercises';

/** Clockwise from the top. */
const rings: { exercise: Exercise; progress: number }[] = [
  { exercise: 'jumpingJack', progress: 1 },
  { exercise: 'squat', progress: 0.75 },
  { exercise: 'lunge', progress: 1 },
  { exercise: 'pushUp', progress: 0.35 },
  { exercise: 'highKnees', progress: 0.6 },
];

/** Five exercising figures, each in a progress ring, around the tally mark. Decorative. */
export function TeamDrawing({ size }: { size: number }): ReactNode {
  const styles = useStyles(createStyles);
  const ringSize = size * 0.32;
  const orbitRadius = (size - ringSize) / 2;
  return (
    <View aria-hidden style={[styles.centered, { height: size, width: size }]}>
      <View
        style={[styles.centered, styles.disc, { height: 2 * orbitRadius, width: 2 * orbitRadius }]}
      >
        <TallyMark width={size * 0.22} />
      </View>
      {rings.map(({ exercise, progress }, index) => {
        const angleRadians = (2 * Math.PI * index) / rings.length;
        const left = orbitRadius * (1 + Math.sin(angleRadians));
        const top = orbitRadius * (1 - Math.cos(angleRadians));
        return (
          <View key={exercise} style={[styles.ring, { left, top }]}>
            <ProgressRing progress={progress} size={ringSize} strokeWidth={ringSize * 0.06}>
              <ExerciseFigure exercise={exercise} size={ringSize * 0.6} />
            </ProgressRing>
          </View>
        );
      })}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    centered: { alignItems: 'center', justifyContent: 'center' },
    disc: { backgroundColor: palette.accentTint, borderRadius: radii.pill },
    ring: { backgroundColor: palette.card, borderRadius: radii.pill, position: 'absolute' },
  });

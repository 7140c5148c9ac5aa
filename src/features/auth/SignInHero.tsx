import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Card } from '@/components/Card';
import { ExerciseFigure } from '@/components/figure/ExerciseFigure';
import { TallyMark } from '@/components/TallyMark';
import { Text } from '@/components/Text';
import { layout, spacing } from '@/theme';

const FEATURED_EXERCISES = ['jumpingJack', 'squat', 'highKnees', 'lunge'] as const;
/** On a narrower screen "Every rep counted." would wrap at the hero size. */
const MIN_HERO_TEXT_WIDTH = 375;

export function SignInHero(): ReactNode {
  const { width } = useSafeAreaFrame();
  const isNarrow = width < MIN_HERO_TEXT_WIDTH;
  const headlineVariant = isNarrow ? 'screenTitle' : 'hero';
  const rowWidth = Math.min(width, layout.maxContentWidth) - 2 * (layout.gutter + spacing.xs);
  return (
    <View style={styles.hero}>
      <TallyMark width={76} />
      <Text role="heading" variant={headlineVariant} style={styles.spaced}>
        Five friends.{'\n'}Every day.{'\n'}
        <Text variant={headlineVariant} color="accent">
          Every rep counted.
        </Text>
      </Text>
      <Text variant={isNarrow ? 'callout' : 'body'} color="textSecondary">
        Tallyfive counts your workout with your camera. The video never leaves your phone.
      </Text>
      {!isNarrow && (
        <Card variant="hero" style={styles.figures}>
          {FEATURED_EXERCISES.map((exercise) => (
            <ExerciseFigure
              key={exercise}
              exercise={exercise}
              size={rowWidth / FEATURED_EXERCISES.length}
              hasSharedScale
            />
          ))}
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, gap: spacing.sm, justifyContent: 'center', paddingTop: spacing.xs },
  spaced: { marginTop: spacing.xxs },
  figures: {
    flexDirection: 'row',
    gap: 0,
    justifyContent: 'center',
    paddingHorizontal: 0,
    marginTop: spacing.sm,
    paddingVertical: spacing.xl,
  },
});

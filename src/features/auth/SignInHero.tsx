import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { ExerciseFigure } from '@/components/figure/ExerciseFigure';
import { useContentWidth, useFontScale, useIsShortScreen } from '@/components/screenSize';
import { TallyMark } from '@/components/TallyMark';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';

const FEATURED_EXERCISES = ['jumpingJack', 'squat', 'highKnees', 'lunge'] as const;
/** The width of "Every rep counted." at the hero size. */
const HERO_TEXT_WIDTH = 340;

export function SignInHero(): ReactNode {
  const contentWidth = useContentWidth();
  const isShortScreen = useIsShortScreen();
  const headlineVariant = contentWidth >= HERO_TEXT_WIDTH * useFontScale() ? 'hero' : 'screenTitle';
  const rowWidth = contentWidth - 2 * spacing.xs;
  return (
    <View style={styles.hero}>
      <TallyMark width={76} />
      <Text role="heading" variant={headlineVariant} style={styles.spaced}>
        Five friends.{'\n'}Every day.{'\n'}
        <Text variant={headlineVariant} color="accent">
          Every rep counted.
        </Text>
      </Text>
      <Text color="textSecondary">
        Tallyfive counts your workout with your camera. The video never leaves your phone.
      </Text>
      {!isShortScreen && (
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
  hero: { flexGrow: 1, gap: spacing.sm, justifyContent: 'center' },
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

import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { ExerciseFigure } from '@/components/figure/ExerciseFigure';
import { IconButton } from '@/components/IconButton';
import { useIsNarrowScreen } from '@/components/screenSize';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';

import { equipmentLabels } from './equipmentLabels';
import type { ExerciseGuide } from './exerciseGuides';

const modeLabels = { reps: 'Reps', hold: 'Hold' };

export function ExerciseCard({ guide }: { guide: ExerciseGuide }): ReactNode {
  const isNarrow = useIsNarrowScreen();
  const { exercise, name } = guide;
  const tags = [equipmentLabels[guide.equipment], modeLabels[guide.mode]];
  return (
    <View style={styles.container}>
      <Card
        aria-label={[name, ...tags].join(', ')}
        onPress={() => router.navigate(`/session/${exercise}`)}
        style={styles.card}
      >
        <View style={styles.figure}>
          <ExerciseFigure exercise={exercise} size={isNarrow ? 108 : 128} hasSharedScale />
        </View>
        <View>
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="caption" color="textSecondary">
            {isNarrow ? tags[0] : tags.join(' · ')}
          </Text>
        </View>
      </Card>
      {/* A sibling of the card, because a screen reader cannot reach a button inside a button. */}
      <View style={styles.infoButton}>
        <IconButton
          icon={Info}
          variant="plain"
          color="textSecondary"
          accessibilityLabel={`Form guide: ${name}`}
          onPress={() => router.navigate(`/exercises/${exercise}`)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  card: { flexGrow: 1, gap: spacing.xs, paddingTop: spacing.sm },
  figure: { alignItems: 'center' },
  infoButton: { position: 'absolute', right: 0, top: 0 },
});

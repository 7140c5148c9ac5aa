import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { formatDuration, formatSpokenDuration } from '@/format/numbers';
import { layout, spacing } from '@/theme';

import { VoiceSwitch } from '../voice/VoiceSwitch';

interface WorkoutHeaderProps {
  exerciseName: string;
  totalSeconds: number;
}

export function WorkoutHeader({ exerciseName, totalSeconds }: WorkoutHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="cardTitle" maxFontSizeMultiplier={1.2} style={styles.name}>
        {exerciseName}
      </Text>
      <Text
        role="timer"
        aria-label={`Total time: ${formatSpokenDuration(totalSeconds)}`}
        variant="calloutStrong"
        isTabular
        maxFontSizeMultiplier={1.2}
      >
        Total {formatDuration(totalSeconds)}
      </Text>
      <VoiceSwitch />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: layout.gutter,
  },
  name: { flex: 1 },
});

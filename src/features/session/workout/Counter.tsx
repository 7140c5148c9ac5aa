import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { formatCount, formatDuration, formatSpokenDuration } from '@/format/numbers';
import { spacing } from '@/theme';

import { FittedNumber } from '../FittedNumber';
import { Pop } from '../Pop';

/** The room that the unit takes beside the number. */
const UNIT_WIDTH = 72;

interface CounterProps {
  /** Null for a hold, which shows `heldSeconds` instead. */
  reps: number | null;
  heldSeconds: number;
  maxWidth: number;
}

function getCounterText(reps: number | null, heldSeconds: number) {
  if (reps === null) {
    const description = `This hold: ${formatSpokenDuration(heldSeconds)}`;
    return { value: formatDuration(heldSeconds), unit: 'This\nhold', description };
  }
  const description = formatCount(reps, 'rep');
  return { value: String(reps), unit: reps === 1 ? 'Rep' : 'Reps', description };
}

export function Counter({ reps, heldSeconds, maxWidth }: CounterProps): ReactNode {
  const { value, unit, description } = getCounterText(reps, heldSeconds);
  return (
    <View
      accessible
      role="group"
      aria-label={description}
      style={[styles.counter, reps === null && styles.twoLineUnit]}
    >
      <Pop trigger={reps ?? 0} peakScale={1.1}>
        <FittedNumber value={value} variant="counter" maxWidth={maxWidth - UNIT_WIDTH} />
      </Pop>
      <Text variant="timerLabel" maxFontSizeMultiplier={1.1}>
        {unit}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { alignItems: 'baseline', flexDirection: 'row', gap: spacing.xs },
  twoLineUnit: { alignItems: 'center' },
});

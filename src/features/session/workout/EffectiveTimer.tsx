import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useIsShortScreen } from '@/components/screenSize';
import { Text } from '@/components/Text';
import { formatDuration, formatSpokenDuration } from '@/format/numbers';
import { spacing } from '@/theme';

import { FittedNumber } from '../FittedNumber';

interface EffectiveTimerProps {
  effectiveSeconds: number;
  isCounting: boolean;
}

export function EffectiveTimer({ effectiveSeconds, isCounting }: EffectiveTimerProps): ReactNode {
  const { width } = useSafeAreaFrame();
  const isShortScreen = useIsShortScreen();
  const description = `Effective time: ${formatSpokenDuration(effectiveSeconds)}`;
  return (
    <View
      accessible
      role="timer"
      aria-label={isCounting ? description : `${description}, not counting`}
      style={styles.timer}
    >
      <FittedNumber
        value={formatDuration(effectiveSeconds)}
        variant={isShortScreen ? 'counter' : 'timer'}
        color={isCounting ? 'text' : 'textSecondary'}
        maxWidth={width - 2 * spacing.lg}
      />
      <Text variant="timerLabel" maxFontSizeMultiplier={1.2}>
        {isCounting ? 'Effective time' : 'Not counting'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  timer: { alignItems: 'center' },
});

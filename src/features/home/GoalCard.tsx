import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ProgressRing } from '@/components/ProgressRing';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';
import { toWholeMinutes } from '@rules/days';

import { getGoalMessage, type TodayProgress } from './goalMessage';
import { StartButton } from './StartButton';

const MAX_RING_SIZE = 192;
/** Keeps Start clear of the tab bar on a screen that is 568 points high. */
const RING_SIZE_PER_SCREEN_HEIGHT = 0.29;
const RING_STROKE_RATIO = 0.1;

export function GoalCard({ progress }: { progress: TodayProgress }): ReactNode {
  const frame = useSafeAreaFrame();
  const ringSize = Math.min(MAX_RING_SIZE, frame.height * RING_SIZE_PER_SCREEN_HEIGHT);
  const { status, todayEffectiveSeconds, todayMinMinutes } = progress;
  const todayMinutes = toWholeMinutes(todayEffectiveSeconds);
  return (
    <Card variant="hero">
      <View style={styles.ring}>
        <ProgressRing
          progress={todayEffectiveSeconds / (todayMinMinutes * 60)}
          size={ringSize}
          strokeWidth={ringSize * RING_STROKE_RATIO}
          accessibilityLabel={`${todayMinutes} of ${todayMinMinutes} minutes today`}
        >
          <Text variant="display" isTabular>
            {todayMinutes}
          </Text>
          <Text
            variant="callout"
            color="textSecondary"
            allowFontScaling={false}
            style={styles.goal}
          >
            of {todayMinMinutes} min
          </Text>
        </ProgressRing>
      </View>
      <View style={styles.messageRow}>
        {status === 'goalMet' && <Icon source={CircleCheck} color="success" />}
        <Text variant="calloutStrong" isCentered style={styles.message}>
          {getGoalMessage(progress)}
        </Text>
      </View>
      <StartButton />
    </Card>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', paddingVertical: spacing.xxs },
  goal: { marginTop: -spacing.xxs },
  messageRow: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    justifyContent: 'center',
  },
  message: { flexShrink: 1 },
});

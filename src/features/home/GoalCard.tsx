import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { Progress } from '@/api/types';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ProgressRing } from '@/components/ProgressRing';
import { TallyMark } from '@/components/TallyMark';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';
import { toWholeMinutes } from '@rules/days';

import { getGoalMessage } from './goalMessage';

const MAX_RING_SIZE = 192;
/** Keeps Start clear of the tab bar on a screen that is 568 points high. */
const RING_SIZE_PER_SCREEN_HEIGHT = 0.29;
const RING_STROKE_RATIO = 0.1;

interface GoalCardProps {
  /** Undefined until it has loaded. A workout needs none of it, so Start is there regardless. */
  progress: Progress | undefined;
}

function TodayRing({ progress }: GoalCardProps): ReactNode {
  const size = Math.min(MAX_RING_SIZE, useSafeAreaFrame().height * RING_SIZE_PER_SCREEN_HEIGHT);
  const strokeWidth = size * RING_STROKE_RATIO;
  if (!progress) {
    return (
      <ProgressRing progress={0} size={size} strokeWidth={strokeWidth}>
        <TallyMark width={72} litCount={0} />
      </ProgressRing>
    );
  }
  const { todayEffectiveSeconds, todayMinMinutes } = progress;
  const todayMinutes = toWholeMinutes(todayEffectiveSeconds);
  return (
    <ProgressRing
      progress={todayEffectiveSeconds / (todayMinMinutes * 60)}
      size={size}
      strokeWidth={strokeWidth}
      accessibilityLabel={`${todayMinutes} of ${todayMinMinutes} minutes today`}
    >
      <Text variant="display" isTabular>
        {todayMinutes}
      </Text>
      <Text variant="callout" color="textSecondary" allowFontScaling={false} style={styles.goal}>
        of {todayMinMinutes} min
      </Text>
    </ProgressRing>
  );
}

export function GoalCard({ progress }: GoalCardProps): ReactNode {
  return (
    <Card variant="hero">
      <View style={styles.ring}>
        <TodayRing progress={progress} />
      </View>
      <View style={styles.messageRow}>
        {progress?.status === 'goalMet' && <Icon source={CircleCheck} color="success" />}
        <Text variant="calloutStrong" isCentered style={styles.message}>
          {progress ? getGoalMessage(progress) : 'Ready when you are'}
        </Text>
      </View>
      <Button label="Start" icon={Play} onPress={() => router.navigate('/exercises')} />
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

import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { NewSession } from '@/api/types';
import { Card } from '@/components/Card';
import { Pill } from '@/components/Pill';
import { ProgressRing } from '@/components/ProgressRing';
import { useIsShortScreen } from '@/components/screenSize';
import { Text } from '@/components/Text';
import { formatGoalProgress, formatGoalRemainder } from '@/format/goals';
import { formatCount, formatDuration, formatSpokenDuration } from '@/format/numbers';
import { useToday } from '@/sync/SyncContext';
import { type DailyProgress } from '@rules/days';
import { MIN_EFFECTIVE_SECONDS } from '@rules/sessionLimits';

import { FittedNumber } from '../FittedNumber';

function GoalStatus({ dailyRecord }: { dailyRecord: DailyProgress }): ReactNode {
  const { localDate, effectiveSeconds, minApplied, goalMet } = dailyRecord;
  const goalName = localDate === useToday() ? "Today's goal" : "That day's goal";
  if (goalMet) {
    const progressText = formatGoalProgress(effectiveSeconds, minApplied);
    return <Pill tone="success" icon={Check} label={`${goalName} met · ${progressText}`} />;
  }
  return (
    <Text variant="calloutStrong" isCentered>
      {formatGoalRemainder(effectiveSeconds, minApplied)} for {goalName.toLowerCase()}
    </Text>
  );
}

interface ResultCardProps {
  session: NewSession;
  /** The session's day with the session counted. Undefined if too short, or the day is unknown. */
  dailyRecord: DailyProgress | undefined;
}

/** The effective time, in a ring that fills towards the day's goal or else the minimum to save. */
export function ResultCard({ session, dailyRecord }: ResultCardProps): ReactNode {
  const ringSize = useIsShortScreen() ? 128 : 164;
  const { effectiveSeconds } = session;
  const missingSeconds = MIN_EFFECTIVE_SECONDS - effectiveSeconds;
  const progress = dailyRecord
    ? dailyRecord.effectiveSeconds / (dailyRecord.minApplied * 60)
    : effectiveSeconds / MIN_EFFECTIVE_SECONDS;
  return (
    <Card variant="hero" style={styles.card}>
      <ProgressRing
        progress={progress}
        size={ringSize}
        strokeWidth={ringSize / 10}
        accessibilityLabel={`Effective time: ${formatSpokenDuration(effectiveSeconds)}`}
      >
        <FittedNumber
          value={formatDuration(effectiveSeconds)}
          variant="display"
          maxWidth={0.6 * ringSize}
        />
        <Text variant="callout" color="textSecondary" maxFontSizeMultiplier={1.2}>
          effective
        </Text>
      </ProgressRing>
      {dailyRecord && <GoalStatus dailyRecord={dailyRecord} />}
      {missingSeconds > 0 && (
        <Text variant="calloutStrong" isCentered>
          {formatCount(missingSeconds, 'more second')} and it counts
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
});

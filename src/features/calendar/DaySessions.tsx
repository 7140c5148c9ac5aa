import { router } from 'expo-router';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ExerciseFigure } from '@/components/figure/ExerciseFigure';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { formatDate } from '@/format/dates';
import { formatGoalProgress } from '@/format/goals';
import type { LocalSession } from '@/sync/localSession';
import { useToday } from '@/sync/SyncContext';
import { spacing } from '@/theme';
import { type DailyProgress } from '@rules/days';
import type { LocalDate } from '@rules/localDate';

import { FailedSessionCard } from './FailedSessionCard';
import { SessionRow } from './SessionRow';

function DayMinutes({ record }: { record: DailyProgress }): ReactNode {
  return (
    <Text variant="caption" color={record.goalMet ? 'success' : 'textSecondary'}>
      {formatGoalProgress(record.effectiveSeconds, record.minApplied)}
    </Text>
  );
}

function EmptyDayCard({ isToday }: { isToday: boolean }): ReactNode {
  if (!isToday) {
    return (
      <Card variant="list">
        <ListRow
          title="Rest day"
          subtitle="No workouts on this day."
          leading={<IconTile icon={Moon} color="textSecondary" />}
        />
      </Card>
    );
  }
  return (
    <Card variant="list" style={styles.emptyTodayCard}>
      <ListRow
        title="Nothing yet today"
        subtitle="Any workout gives the day a dot. Meet your goal to fill it in."
        leading={<ExerciseFigure exercise="jumpingJack" size={64} />}
      />
      <Button label="Start a workout" onPress={() => router.navigate('/exercises')} />
    </Card>
  );
}

interface DaySessionsProps {
  date: LocalDate;
  record: DailyProgress | undefined;
  sessions: readonly LocalSession[];
}

export function DaySessions({ date, record, sessions }: DaySessionsProps): ReactNode {
  const today = useToday();
  const countedSessions = sessions.filter(({ syncState }) => syncState !== 'failed');
  const failedSessions = sessions.filter(({ syncState }) => syncState === 'failed');
  return (
    <>
      <SectionHeader
        title={formatDate(date, 'withWeekday')}
        trailing={record && <DayMinutes record={record} />}
      />
      {!record && sessions.length === 0 && <EmptyDayCard isToday={date === today} />}
      {countedSessions.length > 0 && (
        <Card variant="list">
          {countedSessions.map((session) => (
            <SessionRow key={session.id} session={session} />
          ))}
        </Card>
      )}
      {failedSessions.map((session) => (
        <FailedSessionCard key={session.id} session={session} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  emptyTodayCard: { gap: spacing.xs, paddingBottom: spacing.md },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Progress } from '@/api/types';
import { BarChart, type Bar } from '@/components/BarChart';
import { Card } from '@/components/Card';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { formatDate, formatRelativeDate } from '@/format/dates';
import { formatCount, formatNumber } from '@/format/numbers';
import { useToday } from '@/sync/SyncContext';
import { spacing } from '@/theme';
import { toWholeMinutes } from '@rules/days';
import { PROGRESS_WINDOW_DAYS } from '@rules/progress';

import { listRecentDays, sumMinutes, type RecentDay } from './dailyRecords';

function createBar({ localDate, status, effectiveSeconds }: RecentDay): Bar {
  return {
    key: localDate,
    value: effectiveSeconds,
    color: status === 'goalMet' ? 'success' : 'accentDimmed',
  };
}

export function RecentMinutesSection({ progress }: { progress: Progress }): ReactNode {
  const today = useToday();
  const days = listRecentDays(progress, PROGRESS_WINDOW_DAYS);
  const totalMinutes = sumMinutes(days);
  const todayMinutes = toWholeMinutes(progress.todayEffectiveSeconds);
  const goalDayCount = days.filter(({ status }) => status === 'goalMet').length;
  const goalDays = formatCount(goalDayCount, 'goal day');
  const title = `Last ${PROGRESS_WINDOW_DAYS} days`;
  const hasCheckIn = days.some(({ status }) => status !== 'notYet');
  return (
    <>
      <SectionHeader title={title} />
      <Card>
        <View style={styles.row}>
          <Text variant="screenTitle" isTabular>
            {formatNumber(totalMinutes)}
            <Text variant="callout" color="textSecondary">
              {totalMinutes === 1 ? ' minute' : ' minutes'}
            </Text>
          </Text>
          {goalDayCount > 0 && (
            <Text variant="label" color="success">
              {goalDays}
            </Text>
          )}
        </View>
        <BarChart
          bars={days.map(createBar)}
          height={hasCheckIn ? 84 : 8}
          minScaleValue={progress.todayMinMinutes * 60}
          summary={`${title}: ${formatCount(totalMinutes, 'minute')}, ${goalDays}`}
        />
        <View aria-hidden style={styles.row}>
          <Text variant="caption" color="textSecondary">
            {formatDate(days[0].localDate, 'short')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {`${formatRelativeDate(progress.localDate, today)} · ${todayMinutes} min`}
          </Text>
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'baseline',
    columnGap: spacing.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});

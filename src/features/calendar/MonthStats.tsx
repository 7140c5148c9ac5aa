import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatRow } from '@/components/StatRow';
import { sumMinutes } from '@/features/progress/dailyRecords';
import { formatNumber } from '@/format/numbers';
import { spacing, useStyles, type Palette } from '@/theme';
import type { DailyProgress } from '@rules/days';

interface MonthStatsProps {
  /** Undefined while the month is loading. */
  dailyRecords: readonly DailyProgress[] | undefined;
}

function formatStat(count: number | undefined): string {
  return count === undefined ? '–' : formatNumber(count);
}

export function MonthStats({ dailyRecords }: MonthStatsProps): ReactNode {
  const styles = useStyles(createStyles);
  const goalDays = dailyRecords?.filter(({ goalMet }) => goalMet);
  return (
    <View style={styles.stats}>
      <StatRow
        stats={[
          { label: 'Check-ins', value: formatStat(dailyRecords?.length) },
          { label: 'Goal days', value: formatStat(goalDays?.length) },
          { label: 'Minutes', value: formatStat(dailyRecords && sumMinutes(dailyRecords)) },
        ]}
      />
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    stats: {
      borderTopColor: palette.border,
      borderTopWidth: 1,
      marginHorizontal: spacing.md,
      marginVertical: spacing.xs,
      paddingTop: spacing.sm,
    },
  });

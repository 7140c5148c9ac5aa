import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Progress } from '@/api/types';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { listRecentDays } from '@/features/progress/dailyRecords';
import { formatDate } from '@/format/dates';
import { formatCount, formatNumber } from '@/format/numbers';
import { radii, spacing, useStyles, type Palette } from '@/theme';

import { ProgressLinkCard } from './ProgressLinkCard';

const DAY_COUNT = 7;

interface StreakCardProps {
  progress: Progress;
  onPress: () => void;
}

export function StreakCard({ progress, onPress }: StreakCardProps): ReactNode {
  const styles = useStyles(createStyles);
  const days = listRecentDays(progress, DAY_COUNT);
  const checkInCount = days.filter(({ status }) => status !== 'notYet').length;
  const goalDayCount = days.filter(({ status }) => status === 'goalMet').length;
  const title = formatCount(progress.currentStreak, 'day');
  const footer =
    progress.bestStreak > 0 ? `Best streak ${formatNumber(progress.bestStreak)}` : 'No streak yet';
  const weekSummary = `${formatCount(checkInCount, 'check-in')}, ${formatCount(goalDayCount, 'goal day')}`;
  return (
    <ProgressLinkCard
      symbol={
        <Icon source={Flame} size={22} color={progress.currentStreak > 0 ? 'flame' : 'textMuted'} />
      }
      title={title}
      footer={footer}
      accessibilityLabel={`Streak: ${title}. ${footer}. Last ${DAY_COUNT} days: ${weekSummary}.`}
      onPress={onPress}
    >
      <View style={styles.week}>
        {days.map(({ localDate, status }) => {
          const isToday = localDate === progress.localDate;
          return (
            <View key={localDate} style={styles.day}>
              <View style={[styles.dot, styles[status]]} />
              <Text
                variant={isToday ? 'captionStrong' : 'caption'}
                color={isToday ? 'text' : 'textMuted'}
              >
                {formatDate(localDate, 'weekday')[0]}
              </Text>
            </View>
          );
        })}
      </View>
    </ProgressLinkCard>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    week: { flexDirection: 'row', justifyContent: 'space-between' },
    day: { alignItems: 'center', gap: spacing.xxs },
    dot: { borderRadius: radii.pill, height: 13, width: 13 },
    goalMet: { backgroundColor: palette.success },
    trained: { borderColor: palette.accent, borderWidth: 3 },
    notYet: { backgroundColor: palette.outline, transform: [{ scale: 0.36 }] },
  });

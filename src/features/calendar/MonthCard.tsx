import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { StatRow } from '@/components/StatRow';
import { Text } from '@/components/Text';
import { sumMinutes } from '@/features/progress/dailyRecords';
import { formatDate } from '@/format/dates';
import { formatNumber } from '@/format/numbers';
import { getMonth, getMonthRange } from '@/sync/merge/month';
import { layout, spacing, useStyles, type Palette } from '@/theme';
import type { DailyProgress } from '@rules/days';
import type { LocalDate } from '@rules/localDate';

import { MonthGrid } from './MonthGrid';
import { getAdjacentMonth, type MonthStep } from './months';
import { MonthSwipeArea } from './MonthSwipeArea';
import { useCalendarRange } from './useCalendarRange';

const CARD_PADDING = spacing.xs;

interface MonthCardProps {
  selectedDate: LocalDate;
  /** Undefined until the month has loaded. */
  dailyRecords: readonly DailyProgress[] | undefined;
  onSelect: (date: LocalDate) => void;
}

function MonthFigures({ dailyRecords }: Pick<MonthCardProps, 'dailyRecords'>): ReactNode {
  const figures = [
    { label: 'Check-ins', count: dailyRecords?.length },
    { label: 'Goal days', count: dailyRecords?.filter(({ goalMet }) => goalMet).length },
    { label: 'Minutes', count: dailyRecords && sumMinutes(dailyRecords) },
  ];
  return (
    <StatRow
      stats={figures.map(({ label, count }) => ({
        label,
        value: count === undefined ? '–' : formatNumber(count),
      }))}
    />
  );
}

export function MonthCard({ selectedDate, dailyRecords, onSelect }: MonthCardProps): ReactNode {
  const styles = useStyles(createStyles);
  const range = useCalendarRange();
  const screenWidth = Math.min(useSafeAreaFrame().width, layout.maxContentWidth);
  const month = getMonth(selectedDate);

  function canStep(step: MonthStep): boolean {
    return step === 1 ? month < getMonth(range.lastDate) : month > getMonth(range.firstDate);
  }

  function selectAdjacentMonth(step: MonthStep): void {
    const { endDate } = getMonthRange(getAdjacentMonth(month, step));
    onSelect(endDate < range.lastDate ? endDate : range.lastDate);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconButton
          icon={ChevronLeft}
          variant="plain"
          accessibilityLabel="Previous month"
          isDisabled={!canStep(-1)}
          onPress={() => selectAdjacentMonth(-1)}
        />
        <Text role="heading" aria-live="polite" variant="cardTitle" isCentered style={styles.title}>
          {formatDate(selectedDate, 'month')}
        </Text>
        <IconButton
          icon={ChevronRight}
          variant="plain"
          accessibilityLabel="Next month"
          isDisabled={!canStep(1)}
          onPress={() => selectAdjacentMonth(1)}
        />
      </View>
      <MonthSwipeArea canStep={canStep} onStep={selectAdjacentMonth}>
        <MonthGrid
          selectedDate={selectedDate}
          range={range}
          dailyRecords={dailyRecords ?? []}
          width={screenWidth - 2 * (layout.gutter + CARD_PADDING)}
          onSelect={onSelect}
        />
      </MonthSwipeArea>
      <View style={styles.figures}>
        <MonthFigures dailyRecords={dailyRecords} />
      </View>
    </Card>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    card: { gap: 0, paddingHorizontal: CARD_PADDING, paddingTop: spacing.xxs },
    header: { alignItems: 'center', flexDirection: 'row' },
    title: { flex: 1 },
    figures: {
      borderTopColor: palette.border,
      borderTopWidth: 1,
      marginHorizontal: spacing.xs,
      marginTop: spacing.xs,
      paddingTop: spacing.sm,
    },
  });

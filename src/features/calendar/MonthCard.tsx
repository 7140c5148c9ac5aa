import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { useContentWidth } from '@/components/screenSize';
import { Text } from '@/components/Text';
import { formatDate } from '@/format/dates';
import { getMonth, getMonthRange } from '@/sync/merge/month';
import { spacing } from '@/theme';
import type { DailyProgress } from '@rules/days';
import type { LocalDate } from '@rules/localDate';

import { MonthGrid } from './MonthGrid';
import { getAdjacentMonth, type MonthStep } from './months';
import { MonthSwipeArea } from './MonthSwipeArea';
import { useCalendarRange } from './useCalendarRange';

const GRID_MARGIN = spacing.xs;

interface MonthCardProps {
  selectedDate: LocalDate;
  dailyRecords: readonly DailyProgress[];
  onSelect: (date: LocalDate) => void;
  /** Shown below the days. */
  children: ReactNode;
}

export function MonthCard({
  selectedDate,
  dailyRecords,
  onSelect,
  children,
}: MonthCardProps): ReactNode {
  const range = useCalendarRange();
  const contentWidth = useContentWidth();
  const month = getMonth(selectedDate);

  function canStep(step: MonthStep): boolean {
    return step === 1 ? month < getMonth(range.lastDate) : month > getMonth(range.firstDate);
  }

  function selectAdjacentMonth(step: MonthStep): void {
    const { endDate } = getMonthRange(getAdjacentMonth(month, step));
    onSelect(endDate < range.lastDate ? endDate : range.lastDate);
    AccessibilityInfo.announceForAccessibility(formatDate(endDate, 'month'));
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
        <Text
          role="heading"
          variant="cardTitle"
          maxFontSizeMultiplier={1.3}
          isCentered
          style={styles.title}
        >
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
          dailyRecords={dailyRecords}
          width={contentWidth - 2 * GRID_MARGIN}
          onSelect={onSelect}
        />
      </MonthSwipeArea>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.xs, paddingHorizontal: 0, paddingTop: spacing.xxs },
  header: { alignItems: 'center', flexDirection: 'row', marginHorizontal: GRID_MARGIN },
  title: { flex: 1 },
});

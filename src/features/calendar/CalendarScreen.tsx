import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { QueryFallback } from '@/features/loading/QueryFallback';
import { StaleDataNotice } from '@/features/loading/StaleDataNotice';
import { useRefreshAll } from '@/features/loading/useRefreshAll';
import { findDailyRecord } from '@/features/progress/dailyRecords';
import { useServices } from '@/services/ServicesContext';
import { getMonth } from '@/sync/merge/month';
import { useToday } from '@/sync/SyncContext';
import { useMonth } from '@/sync/useMonth';
import { layout, radii } from '@/theme';
import type { LocalDate } from '@rules/localDate';

import { DaySessions } from './DaySessions';
import { MonthCard } from './MonthCard';
import { MonthStats } from './MonthStats';

export function CalendarScreen(): ReactNode {
  const { haptics } = useServices();
  const refreshAll = useRefreshAll();
  const today = useToday();
  // Null stands for today, so that the selection moves on at midnight.
  const [otherDate, setOtherDate] = useState<LocalDate | null>(null);
  const selectedDate = otherDate ?? today;
  const month = useMonth(getMonth(selectedDate));
  const hasLoadFailed = !month.data && month.error !== null;

  function selectDate(date: LocalDate): void {
    haptics.play('selection');
    setOtherDate(date === today ? null : date);
  }

  const todayButton = (
    <Button
      label="Today"
      variant="secondary"
      onPress={() => selectDate(today)}
      style={styles.todayButton}
    />
  );
  return (
    <Screen
      hasTabBar
      header={<Header title="Calendar" trailing={selectedDate !== today && todayButton} />}
      onRefresh={refreshAll}
    >
      <MonthCard
        selectedDate={selectedDate}
        dailyRecords={month.data?.dailyRecords ?? []}
        onSelect={selectDate}
      >
        {!hasLoadFailed && <MonthStats dailyRecords={month.data?.dailyRecords} />}
      </MonthCard>
      {month.data ? (
        <>
          <DaySessions
            date={selectedDate}
            record={findDailyRecord(month.data.dailyRecords, selectedDate)}
            sessions={month.data.sessions.filter(({ localDate }) => localDate === selectedDate)}
          />
          <StaleDataNotice query={month} />
        </>
      ) : (
        <QueryFallback query={month} cardHeights={[132]} isCompact />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  todayButton: { borderRadius: radii.pill, minHeight: layout.minTouchSize },
});

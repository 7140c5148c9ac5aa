import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import CalendarPicker from 'react-native-calendar-picker';

import { findDailyRecord } from '@/features/progress/dailyRecords';
import { getMonth } from '@/sync/merge/month';
import { useToday } from '@/sync/SyncContext';
import { spacing, textStyles, useStyles, type Palette } from '@/theme';
import { getDayStatus, type DailyProgress } from '@rules/days';
import type { LocalDate } from '@rules/localDate';

import { DayCell } from './DayCell';
import { getDateInMonth } from './months';
import type { CalendarRange } from './useCalendarRange';

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];
/** The picker's columns are 50 units wide, so with this scale seven of them fill `width`. */
const PICKER_SCALE_FACTOR = 350;

interface MonthGridProps {
  selectedDate: LocalDate;
  range: CalendarRange;
  dailyRecords: readonly DailyProgress[];
  width: number;
  onSelect: (date: LocalDate) => void;
}

/** The days of the month that contains `selectedDate`. */
export function MonthGrid({
  selectedDate,
  range,
  dailyRecords,
  width,
  onSelect,
}: MonthGridProps): ReactNode {
  const styles = useStyles(createStyles);
  const today = useToday();
  const month = getMonth(selectedDate);

  function renderDay({ day }: { day: number }): ReactNode {
    const date = getDateInMonth(month, day);
    return (
      <DayCell
        date={date}
        dayOfMonth={day}
        status={getDayStatus(findDailyRecord(dailyRecords, date))}
        width={width / WEEKDAY_INITIALS.length}
        isToday={date === today}
        isSelected={date === selectedDate}
        isDisabled={date < range.firstDate || date > range.lastDate}
        onSelect={onSelect}
      />
    );
  }

  return (
    <CalendarPicker
      // The picker copies its props to state, so it would show the previous month for one render.
      key={month}
      // `parseISO` reads the date in the engine's zone, as the picker does. `new Date` would use UTC.
      initialDate={parseISO(month)}
      startFromMonday
      weekdays={WEEKDAY_INITIALS}
      width={width}
      height={width}
      scaleFactor={PICKER_SCALE_FACTOR}
      textStyle={styles.weekday}
      dayLabelsWrapper={styles.weekdayRow}
      headerWrapperStyle={styles.pickerHeader}
      renderDay={renderDay}
    />
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    // Its buttons have no role or label, so `MonthCard` draws a header instead.
    pickerHeader: { display: 'none' },
    weekdayRow: {
      borderBottomWidth: 0,
      borderTopWidth: 0,
      paddingBottom: spacing.xs,
      paddingTop: spacing.xxs,
    },
    weekday: { ...textStyles.caption, color: palette.textSecondary },
  });

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatDate } from '@/format/dates';
import { layout, radii, useStyles, type ColorName, type Palette } from '@/theme';
import type { DayStatus } from '@rules/days';
import type { LocalDate } from '@rules/localDate';

const SELECTION_RING_WIDTH = 2;
const DISC_MARGIN = 3.5;

const labelSuffixByStatus: Record<DayStatus, string> = {
  notYet: '',
  trained: ', checked in',
  goalMet: ', goal met',
};

interface DayCellProps {
  date: LocalDate;
  dayOfMonth: number;
  status: DayStatus;
  width: number;
  isToday: boolean;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: (date: LocalDate) => void;
}

function getNumberColor({ status, isToday, isDisabled }: DayCellProps): ColorName {
  if (status === 'goalMet') return 'onSuccess';
  if (isDisabled) return 'textMuted';
  return isToday ? 'accent' : 'text';
}

export function DayCell(props: DayCellProps): ReactNode {
  const { date, dayOfMonth, status, width, isToday, isSelected, isDisabled, onSelect } = props;
  const styles = useStyles(createStyles);
  const ringSize = Math.min(width, layout.minTouchSize);
  const discSize = ringSize - 2 * DISC_MARGIN;
  return (
    <Touchable
      aria-label={[
        isToday ? 'Today, ' : '',
        formatDate(date, 'withWeekday'),
        labelSuffixByStatus[status],
        isSelected ? ', selected' : '',
      ].join('')}
      disabled={isDisabled}
      onPress={() => onSelect(date)}
      // Seven targets of the minimum width do not fit a screen that is narrower than 356 points.
      style={[styles.cell, { minWidth: width, width }]}
    >
      {isSelected && <View style={[styles.selectionRing, { height: ringSize, width: ringSize }]} />}
      <View
        style={[
          styles.disc,
          { height: discSize, width: discSize },
          status === 'goalMet' && styles.filledDisc,
        ]}
      >
        <Text
          variant={isDisabled ? 'callout' : 'calloutStrong'}
          color={getNumberColor(props)}
          maxFontSizeMultiplier={1.3}
        >
          {dayOfMonth}
        </Text>
        {status === 'trained' && <View style={styles.dot} />}
      </View>
    </Touchable>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    cell: { alignItems: 'center', justifyContent: 'center' },
    selectionRing: {
      borderColor: palette.text,
      borderRadius: radii.pill,
      borderWidth: SELECTION_RING_WIDTH,
      position: 'absolute',
    },
    disc: { alignItems: 'center', justifyContent: 'center' },
    filledDisc: { backgroundColor: palette.success, borderRadius: radii.pill },
    dot: {
      backgroundColor: palette.accent,
      borderRadius: radii.pill,
      bottom: 2.5,
      height: 5,
      position: 'absolute',
      width: 5,
    },
  });

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useCalendars } from 'expo-localization';
import { use, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radii, spacing, ThemeContext, usePalette } from '@/theme';

import type { TimePickerProps } from '../services';

export function TimePicker({ time, accessibilityLabel, onChange }: TimePickerProps): ReactNode {
  const colorScheme = use(ThemeContext);
  const palette = usePalette();
  const [{ uses24hourClock }] = useCalendars();

  // The library exchanges instants. In UTC they map to a time of day whatever the device's zone.
  const pickerProps = {
    mode: 'time',
    value: new Date(`2000-01-01T${time}:00Z`),
    timeZoneName: 'UTC',
    onValueChange: (_event: unknown, date: Date) => onChange(date.toISOString().slice(11, 16)),
  } as const;

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        accessibilityLabel={accessibilityLabel}
        accentColor={palette.accent}
        themeVariant={colorScheme}
      />
    );
  }

  // Android has only a dialog, so the app draws the control that opens it.
  const timeText = pickerProps.value.toLocaleTimeString(uses24hourClock ? 'en-GB' : 'en-US', {
    hour: uses24hourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    timeZone: 'UTC',
  });
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-valuetext={timeText}
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
      style={[styles.button, { backgroundColor: palette.selected }]}
    >
      <Text variant="bodyStrong" isTabular>
        {timeText}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.sm, justifyContent: 'center', paddingHorizontal: spacing.sm },
});

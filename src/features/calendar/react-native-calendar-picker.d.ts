// The package has no types. These are the props that the app uses.
declare module 'react-native-calendar-picker' {
  import type { ComponentType, ReactNode } from 'react';
  import type { StyleProp, TextStyle, ViewStyle } from 'react-native';

  interface CalendarPickerProps {
    /** Any instant in the month to show, read in the JavaScript engine's time zone. */
    initialDate: Date;
    startFromMonday: boolean;
    weekdays: readonly string[];
    /** A column is `50 * min(width, height) / scaleFactor` wide. */
    width: number;
    height: number;
    scaleFactor: number;
    textStyle: StyleProp<TextStyle>;
    headerWrapperStyle: StyleProp<ViewStyle>;
    dayLabelsWrapper: StyleProp<ViewStyle>;
    /** Replaces a day's cell. Added by the patch in patches/. `month` is 0 for January. */
    renderDay: (date: { year: number; month: number; day: number }) => ReactNode;
  }

  const CalendarPicker: ComponentType<CalendarPickerProps>;
  export default CalendarPicker;
}

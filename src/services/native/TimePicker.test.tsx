import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { useCalendars } from 'expo-localization';
import { Platform } from 'react-native';

import { TimePicker } from './TimePicker';

jest.mock('expo-localization', () => ({ useCalendars: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

function renderPicker({ uses24hourClock = true } = {}) {
  jest.mocked(useCalendars).mockReturnValue([{ uses24hourClock }]);
  const onChange = jest.fn();
  render(<TimePicker time="18:05" accessibilityLabel="Reminder time" onChange={onChange} />);
  return onChange;
}

/** Returns the options of the system's picker, after opening it where it is a dialog. */
function openSystemPicker() {
  if (Platform.OS === 'ios') return screen.UNSAFE_getByType(DateTimePicker).props;
  fireEvent.press(screen.getByRole('button'));
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];
}

test('has an accessible name', () => {
  renderPicker();

  expect(screen.getByLabelText('Reminder time')).toBeOnTheScreen();
});

test('opens at the current time', () => {
  renderPicker();

  const { value, timeZoneName } = openSystemPicker();

  expect(value.toLocaleTimeString('en-GB', { timeZone: timeZoneName })).toBe('18:05:00');
});

test('reports the chosen time as HH:mm', () => {
  const onChange = renderPicker();

  openSystemPicker().onValueChange({}, new Date('2000-01-01T07:30Z'));

  expect(onChange).toHaveBeenCalledWith('07:30');
});

// On iOS the system draws the control.
if (Platform.OS === 'android') {
  test.each([
    [true, '18:05'],
    [false, '6:05 PM'],
  ])('with uses24hourClock=%p the button reads %s', (uses24hourClock, expectedText) => {
    renderPicker({ uses24hourClock });

    expect(screen.getByRole('button')).toHaveTextContent(expectedText);
  });
}

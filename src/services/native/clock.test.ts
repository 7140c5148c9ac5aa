import { getCalendars } from 'expo-localization';

import { clock } from './clock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

function setDeviceTimeZone(timeZone: string) {
  jest.mocked(getCalendars).mockReturnValue([{ timeZone }]);
}

afterEach(() => jest.restoreAllMocks());

test('follows a change of zone while the app is open', () => {
  setDeviceTimeZone('Asia/Tokyo');
  clock.getTimeZone();

  setDeviceTimeZone('America/Los_Angeles');

  expect(clock.getTimeZone()).toBe('America/Los_Angeles');
});

test('registers a new zone with Intl once', () => {
  const createFormatter = jest.spyOn(Intl, 'DateTimeFormat');
  setDeviceTimeZone('Asia/Kolkata');

  clock.getTimeZone();
  clock.getTimeZone();

  expect(createFormatter.mock.calls).toEqual([[]]);
});

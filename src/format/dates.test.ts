import { formatRelativeDate, formatTimeOfDay } from './dates';

test.each([
  ['2027-01-22', 'Today'],
  ['2027-01-21', 'Yesterday'],
  ['2027-01-01', 'Friday 1 January'],
  ['2026-12-31', '31 December 2026'],
])('on 22 January 2027, formats %s as %s', (date, expectedText) => {
  expect(formatRelativeDate(date, '2027-01-22')).toBe(expectedText);
});

test.each([
  ['Europe/Berlin', '7:42'],
  ['America/Los_Angeles', '22:42'],
  ['America/Chicago', '0:42'],
])('formats 06:42 UTC in %s as %s', (timeZone, expectedText) => {
  expect(formatTimeOfDay(Date.parse('2027-01-22T06:42:00Z'), timeZone)).toBe(expectedText);
});

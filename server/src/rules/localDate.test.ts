import { expect, test } from 'vitest';

import {
  addDays,
  countDaysBetween,
  getLocalDate,
  isTimeZone,
  listDatesEndingAt,
} from './localDate';

test.each([
  ['2027-03-10T10:00:00Z', 'Pacific/Kiritimati', '2027-03-11'],
  ['2027-03-10T18:29:59Z', 'Asia/Kolkata', '2027-03-10'],
  ['2027-03-10T18:30:00Z', 'Asia/Kolkata', '2027-03-11'],
  ['2027-03-28T22:00:00Z', 'Europe/Berlin', '2027-03-29'],
  ['2027-01-01T07:59:59Z', 'America/Los_Angeles', '2026-12-31'],
])('the date at %s in %s is %s', (time, timeZone, expected) => {
  expect(getLocalDate(Date.parse(time), timeZone)).toBe(expected);
});

const dateSteps = [
  ['2027-03-27', 2, '2027-03-29'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-01-01', -1, '2026-12-31'],
] as const;

test.each(dateSteps)('%s plus %i days is %s', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

test.each(dateSteps)('from %s it is %i days to %s', (startDate, expected, endDate) => {
  expect(countDaysBetween(startDate, endDate)).toBe(expected);
});

test('lists dates oldest first', () => {
  expect(listDatesEndingAt('2027-03-01', 3)).toEqual(['2027-02-27', '2027-02-28', '2027-03-01']);
});

test.each([
  ['UTC', true],
  ['Etc/GMT+12', true],
  ['America/Port-au-Prince', true],
  ['Mars/Olympus', false],
  ['+05:30', false],
  ['', false],
])('isTimeZone("%s") is %s', (text, expected) => {
  expect(isTimeZone(text)).toBe(expected);
});

import { formatCount, formatDuration, formatSpokenDuration } from './numbers';

test.each([
  [0, '0:00'],
  [258, '4:18'],
  [3599, '59:59'],
  [3858, '1:04:18'],
])('formats %i seconds as %s', (seconds, expectedText) => {
  expect(formatDuration(seconds)).toBe(expectedText);
});

test.each([
  [0, '0 days'],
  [1, '1 day'],
  [1060, '1,060 days'],
])('formats a count of %i as %s', (count, expectedText) => {
  expect(formatCount(count, 'day')).toBe(expectedText);
});

test.each([
  [0, '0 seconds'],
  [45, '45 seconds'],
  [60, '1 minute'],
  [61, '1 minute 1 second'],
  [135, '2 minutes 15 seconds'],
])('formats %i seconds for speech as "%s"', (totalSeconds, expected) => {
  expect(formatSpokenDuration(totalSeconds)).toBe(expected);
});

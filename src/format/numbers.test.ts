import { formatCount, formatDuration } from './numbers';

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

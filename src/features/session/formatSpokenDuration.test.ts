import { formatSpokenDuration } from './formatSpokenDuration';

test.each([
  [0, '0 seconds'],
  [45, '45 seconds'],
  [60, '1 minute'],
  [61, '1 minute 1 second'],
  [135, '2 minutes 15 seconds'],
])('formats %i seconds as "%s"', (totalSeconds, expected) => {
  expect(formatSpokenDuration(totalSeconds)).toBe(expected);
});

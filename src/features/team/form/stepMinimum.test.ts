import { stepMinimum } from './stepMinimum';

test.each([
  ['15', 'up', 20],
  ['15', 'down', 10],
  ['12', 'up', 15],
  ['12', 'down', 10],
  ['١٥', 'up', 20],
  ['120', 'up', 120],
  ['5', 'down', 5],
  ['999', 'down', 120],
  ['', 'up', 5],
] as const)('steps "%s" %s to %d', (text, direction, expectedMinutes) => {
  expect(stepMinimum(text, direction)).toBe(expectedMinutes);
});

import { getAdjacentMonth } from './months';

test.each([
  ['2027-01', -1, '2026-12'],
  ['2026-12', 1, '2027-01'],
  ['2027-01', 1, '2027-02'],
  ['2028-02', 1, '2028-03'],
  ['2027-03', -1, '2027-02'],
] as const)('steps from %s by %i to %s', (month, step, expectedMonth) => {
  expect(getAdjacentMonth(month, step)).toBe(expectedMonth);
});

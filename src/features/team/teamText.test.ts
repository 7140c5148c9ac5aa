import { formatDateDifference, formatGoalRate, formatLastUpdated } from './teamText';

const TODAY = '2027-01-22';

test.each([
  [0, '0% of goals met · 40% for Silver'],
  [0.399, '39% of goals met · 40% for Silver'],
  [14 / 35, '40% of goals met · 60% for Gold'],
  [25 / 35, '71% of goals met · 80% for Platinum'],
  [33 / 35, '94% of goals met · 95% for Diamond'],
  [1, '100% of goals met · Top tier'],
])('formats the goal rate %d as "%s"', (goalRate, expectedText) => {
  expect(formatGoalRate(goalRate, ' · ')).toBe(expectedText);
});

test.each([
  ['2027-01-21', 'Still Thursday there'],
  [TODAY, null],
  ['2027-01-23', 'Already Saturday there'],
])("describes a member's date %s as %j", (memberDate, expectedText) => {
  expect(formatDateDifference(memberDate, TODAY)).toBe(expectedText);
});

test.each([
  ['2027-01-21T23:30:00Z', 'Last updated 0:30'],
  ['2027-01-21T22:30:00Z', 'Last updated yesterday, 23:30'],
  ['2027-01-19T06:44:00Z', 'Last updated 19 Jan, 7:44'],
])('formats an update at %s in Berlin as "%s"', (isoTime, expectedText) => {
  expect(formatLastUpdated(Date.parse(isoTime), 'Europe/Berlin', TODAY)).toBe(expectedText);
});

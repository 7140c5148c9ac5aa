import { buildSession } from '@test/api/buildSession';

import { getMonthRange, inferMonthHistory, mergeMonth } from './month';
import { mergePoints } from './points';
import { mergeProgress } from './progress';

const emptyProgress = {
  startDate: '2027-03-01',
  totalPoints: 0,
  totalEffectiveSeconds: 0,
  bestStreak: 0,
  dailyRecords: [],
  streaks: [],
  minimumSchedule: [],
  sessionIds: [],
};
const emptyMonth = { dailyRecords: [], sessions: [] };

const buildSessions = (...dates) => dates.map((localDate) => buildSession({ localDate }));
const buildCheckIn = (localDate) => ({ id: `${localDate}-checkIn`, localDate, amount: 10 });

describe('mergeProgress', () => {
  test.each([
    ['2027-03-09', 1],
    ['2027-03-10', 1],
    ['2027-03-11', 1],
    ['2027-03-12', 0],
  ])('on %s, a pending check-in of 10 March gives a streak of %i', (today, expectedStreak) => {
    const progress = mergeProgress(emptyProgress, buildSessions('2027-03-10'), today);
    expect(progress).toMatchObject({ currentStreak: expectedStreak, bestStreak: 1 });
  });

  test.each([
    [899, 'trained', 10],
    [900, 'goalMet', 30],
  ])('without a team, %i pending seconds are %s', (effectiveSeconds, status, totalPoints) => {
    const sessions = [buildSession({ localDate: '2027-03-10', effectiveSeconds })];
    expect(mergeProgress(emptyProgress, sessions, '2027-03-10')).toMatchObject({
      status,
      totalPoints,
    });
  });

  test.each([
    ['2027-03-10', 15],
    ['2027-03-11', 30],
  ])('a minimum that was changed on 10 March is on %s %i minutes', (today, expectedMinutes) => {
    const minimumSchedule = [
      { startDate: '2027-03-01', minMinutes: 15 },
      { startDate: '2027-03-11', minMinutes: 30 },
    ];
    const progress = mergeProgress({ ...emptyProgress, minimumSchedule }, [], today);
    expect(progress.todayMinMinutes).toBe(expectedMinutes);
  });
});

describe('mergePoints', () => {
  const page = {
    items: ['2027-03-12', '2027-03-10'].map(buildCheckIn),
    nextCursor: '2027-03-08',
    totalPoints: 100,
  };
  const listRows = ({ entries }) =>
    entries.map(({ localDate, runningTotal, isPending }) => [localDate, runningTotal, isPending]);

  test('puts a late pending entry at its date, and raises the running totals above it', () => {
    expect(listRows(mergePoints([page], [buildCheckIn('2027-03-11')]))).toEqual([
      ['2027-03-12', 110, false],
      ['2027-03-11', 100, true],
      ['2027-03-10', 90, false],
    ]);
  });

  test('counts a pending entry below the loaded pages without listing it', () => {
    expect(listRows(mergePoints([page], [buildCheckIn('2027-03-02')]))).toEqual([
      ['2027-03-12', 110, false],
      ['2027-03-10', 100, false],
    ]);
  });

  test('does not add a pending entry that the server already lists', () => {
    expect(mergePoints([page], [buildCheckIn('2027-03-12')]).totalPoints).toBe(100);
  });
});

describe('mergeMonth', () => {
  test('leaves out the pending sessions of other months', () => {
    const sessions = buildSessions('2027-02-28', '2027-03-31', '2027-04-01');
    const { dailyRecords } = mergeMonth('2027-03', emptyMonth, sessions, emptyProgress);
    expect(dailyRecords).toMatchObject([{ localDate: '2027-03-31' }]);
  });

  test("judges a day by the minimum of its first check-in, not by the team's present one", () => {
    const history = {
      dailyRecords: [{ localDate: '2027-03-10', minApplied: 10 }],
      sessions: buildSessions('2027-03-10'),
    };
    const minimumSchedule = [{ startDate: '2027-03-10', minMinutes: 30 }];
    const progress = { ...emptyProgress, minimumSchedule };
    const { dailyRecords } = mergeMonth('2027-03', history, buildSessions('2027-03-10'), progress);
    expect(dailyRecords).toMatchObject([{ effectiveSeconds: 600, minApplied: 10, goalMet: true }]);
  });
});

test.each([
  ['a later month is empty', '2027-04', emptyMonth],
  ['a month with a check-in is unknown', '2027-03', undefined],
  ['an earlier month is unknown', '2027-02', undefined],
])('from the progress alone, %s', (_case, month, expectedHistory) => {
  const progress = { ...emptyProgress, dailyRecords: [{ localDate: '2027-03-10' }] };
  expect(inferMonthHistory(month, progress)).toEqual(expectedHistory);
});

test.each([
  ['2027-01', '2027-01-31'],
  ['2027-02', '2027-02-28'],
  ['2028-02', '2028-02-29'],
  ['2027-12', '2027-12-31'],
])('the month %s ends on %s', (month, endDate) => {
  expect(getMonthRange(month)).toEqual({ startDate: `${month}-01`, endDate });
});

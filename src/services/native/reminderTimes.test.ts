import { listReminderTimesMs } from './reminderTimes';

function listTimes(now: string, timeZone: string, time: string, skippedDate?: string) {
  const clock = { getTimeMs: () => Date.parse(now), getTimeZone: () => timeZone };
  return listReminderTimesMs(clock, time, skippedDate).map((timeMs) => new Date(timeMs));
}

test('starts today while the time is still ahead', () => {
  const [firstTime] = listTimes('2027-01-12T07:00+01:00', 'Europe/Berlin', '18:00');

  expect(firstTime).toEqual(new Date('2027-01-12T18:00+01:00'));
});

test.each(['17:59:59', '18:00:00', '23:59:59'])('starts tomorrow at %s', (timeOfDay) => {
  const [firstTime] = listTimes(`2027-01-12T${timeOfDay}+01:00`, 'Europe/Berlin', '18:00');

  expect(firstTime).toEqual(new Date('2027-01-13T18:00+01:00'));
});

test.each([
  ['Pacific/Auckland', '2027-01-13T18:00+13:00'],
  ['Asia/Kolkata', '2027-01-12T18:00+05:30'],
  ['America/Los_Angeles', '2027-01-12T18:00-08:00'],
])('reads the time in the zone %s', (timeZone, expectedTime) => {
  expect(listTimes('2027-01-12T12:00Z', timeZone, '18:00')[0]).toEqual(new Date(expectedTime));
});

test('keeps the local time when daylight saving time begins', () => {
  const times = listTimes('2027-03-27T07:00+01:00', 'Europe/Berlin', '18:00');

  expect(times.slice(0, 2)).toEqual([
    new Date('2027-03-27T18:00+01:00'),
    new Date('2027-03-28T18:00+02:00'),
  ]);
});

test('moves a time that daylight saving skips to the next hour', () => {
  const [firstTime] = listTimes('2027-03-28T00:30+01:00', 'Europe/Berlin', '02:30');

  expect(firstTime).toEqual(new Date('2027-03-28T03:30+02:00'));
});

test('omits a skipped date that is tomorrow, as after travelling west', () => {
  const times = listTimes('2027-03-09T16:00-08:00', 'America/Los_Angeles', '18:00', '2027-03-10');

  expect(times.slice(0, 2)).toEqual([
    new Date('2027-03-09T18:00-08:00'),
    new Date('2027-03-11T18:00-08:00'),
  ]);
});

test.each(['24:00', '7:00', '18:60', ''])('rejects the time "%s"', (time) => {
  expect(() => listTimes('2027-01-12T12:00Z', 'UTC', time)).toThrow(`received "${time}"`);
});

import { createTestDevice } from '@test/createTestDevice';
import { createActivityFrame } from '@test/session/activityFrames';

import { createSessionStore, toNewSession } from './sessionStore';

const FRAME_INTERVAL_MS = 200;

function runSquatSession(durationMinutes: number) {
  const store = createSessionStore('squat', createTestDevice().services.clock);
  for (let timeMs = 0; timeMs <= durationMinutes * 60_000; timeMs += FRAME_INTERVAL_MS) {
    store.dispatch({ type: 'frame', frame: createActivityFrame('squat', 'exercise', timeMs) });
  }
  return store;
}

test('holds no more data after an hour than after a minute', () => {
  const [earlySize, lateSize] = [1, 60].map(
    (minutes) => JSON.stringify(runSquatSession(minutes).getState()).length,
  );

  // The margin allows for numbers with more digits.
  expect(lateSize).toBeLessThan(1.1 * earlySize);
});

test('keeps the id, start time and date of the first start after a resume', () => {
  const store = runSquatSession(1);
  const { identity } = store.getState();

  store.dispatch({ type: 'finish' });
  jest.setSystemTime(Date.parse('2027-01-23T12:00:00Z'));
  store.dispatch({ type: 'resume' });
  for (let timeMs = 0; timeMs <= 10_000; timeMs += FRAME_INTERVAL_MS) {
    store.dispatch({ type: 'frame', frame: createActivityFrame('squat', 'exercise', timeMs) });
  }

  expect(toNewSession(store.getState())).toMatchObject({
    ...identity,
    localDate: '2027-01-22',
    endedAt: '2027-01-23T12:00:00.000Z',
  });
});

import { AppState } from 'react-native';

import { lifecycle } from './lifecycle';

jest.mock('react-native', () => ({
  AppState: { currentState: 'active', addEventListener: jest.fn() },
}));

test.each([
  ['a system dialog on iOS', ['inactive', 'active'], []],
  ['leaving and returning on iOS', ['inactive', 'background', 'active'], [false, true]],
  ['leaving and returning on Android', ['background', 'active'], [false, true]],
])('reports the foreground changes of %s', (_description, appStates, expectedChanges) => {
  const changes: boolean[] = [];
  lifecycle.subscribe((isForeground) => changes.push(isForeground));
  const [, emitState] = jest.mocked(AppState.addEventListener).mock.lastCall;

  appStates.forEach(emitState);

  expect(changes).toEqual(expectedChanges);
});

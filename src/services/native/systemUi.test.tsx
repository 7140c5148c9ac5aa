import { Appearance } from 'react-native';

import { systemUi } from './systemUi';

test.each([
  ['dark', 'dark'],
  // Android's native module takes no null.
  [null, 'unspecified'],
])('passes the colour scheme %p to the system as %p', (scheme, expectedValue) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  systemUi.setColorScheme(scheme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedValue);
});

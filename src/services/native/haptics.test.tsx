import * as ExpoHaptics from 'expo-haptics';

import { haptics } from './haptics';

jest.mock('expo-haptics');

test.each([
  ['selection', ExpoHaptics.selectionAsync, []],
  ['impact', ExpoHaptics.impactAsync, ['medium']],
  ['success', ExpoHaptics.notificationAsync, ['success']],
  ['warning', ExpoHaptics.notificationAsync, ['warning']],
])(
  "plays the %s pattern with the system's feedback of that kind",
  (pattern, playFeedback, args) => {
    haptics.play(pattern);

    expect(playFeedback).toHaveBeenLastCalledWith(...args);
  },
);

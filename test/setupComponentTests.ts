import '@shopify/react-native-skia/jestSetup';
import 'react-native-gesture-handler/jestSetup';

import { Dimensions } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();

// React Native's mock reports a font scale of 2, which selects the layouts for large text.
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });

// jest-expo's mock returns no random bytes, so sessions started at one instant would share an id.
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes: Uint8Array) => jest.requireActual('node:crypto').randomFillSync(bytes),
}));

// `renderRouter` replaces Reanimated with its mock, which lacks this hook.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: jest.fn(() => false),
}));

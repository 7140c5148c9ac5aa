// Launches index.tsx with the real native services. Only libraries with native code are mocked.
import { render, screen, waitFor } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { getMockContext } from 'expo-router/testing-library';
import * as SplashScreen from 'expo-splash-screen';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-splash-screen');
jest.mock('expo-secure-store', () => ({ getItemAsync: async () => null }));
jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// Reminders and the camera are not used before sign-in.
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-notifications', () => ({}));
jest.mock('@mediapipe/pose/pose_solution_packed_assets.data', () => 1);
jest.mock('@mediapipe/pose/pose_landmark_full.tflite', () => 2);
jest.mock('react-native-fast-tflite', () => ({}));
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));
jest.mock('react-native-worklets-core', () => ({}));

/** The first render loads the routes, which Jest may still have to transform. */
const LAUNCH_TIMEOUT_MS = 50_000;

/** Evaluates index.tsx and returns the component that it registers. */
function loadPhoneEntry() {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.tallyfive.test';
  // `require.context` is Metro's. Every module's `require` inherits it from here while loading.
  const requirePrototype = Object.getPrototypeOf(require);
  requirePrototype.context = () => getMockContext('src/app');
  try {
    jest.requireActual('../../index');
  } finally {
    delete requirePrototype.context;
  }
  return jest.mocked(registerRootComponent).mock.lastCall[0];
}

const PhoneApp = loadPhoneEntry();

test('the phone entry holds the splash screen until it shows Sign-in', async () => {
  render(<PhoneApp />);

  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(SplashScreen.hide).not.toHaveBeenCalled();
  await waitFor(() => expect(SplashScreen.hide).toHaveBeenCalled(), { timeout: LAUNCH_TIMEOUT_MS });
  expect(screen.getByRole('button', { name: 'Send me a code' })).toBeOnTheScreen();
});

import { PreviewCamera } from '@dev/camera/PreviewCamera';

import type { Services, Unsubscribe } from '@/services/services';

import { storage, tokenStorage } from './browserStorage';
import { BrowserTimePicker } from './BrowserTimePicker';
import { logDeviceCall } from './deviceLog';
import { useDeviceSettings, type DeviceSettings } from './deviceSettings';
import { fakeReminders } from './fakeReminders';
import { fakeSharing } from './fakeSharing';
import { FrameSafeAreaProvider } from './FrameSafeAreaProvider';

const getSettings = useDeviceSettings.getState;

function subscribeToSetting<Name extends keyof DeviceSettings>(
  name: Name,
  listener: (value: DeviceSettings[Name]) => void,
): Unsubscribe {
  return useDeviceSettings.subscribe((settings, previousSettings) => {
    if (settings[name] !== previousSettings[name]) listener(settings[name]);
  });
}

export const previewServices: Services = {
  cameraPermission: {
    getStatus: async () => getSettings().cameraPermission,
    async request() {
      if (getSettings().cameraPermission === 'undetermined') {
        useDeviceSettings.setState({ cameraPermission: 'granted' });
      }
      return getSettings().cameraPermission;
    },
  },
  clock: {
    getTimeMs: () => Date.now() + getSettings().clockOffsetMs,
    getTimeZone: () => getSettings().timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
  },
  connectivity: {
    subscribe(listener) {
      listener(!getSettings().isOffline);
      return subscribeToSetting('isOffline', (isOffline) => listener(!isOffline));
    },
  },
  haptics: { play: (pattern) => logDeviceCall(`Haptic: ${pattern}`) },
  lifecycle: {
    subscribe: (listener) =>
      subscribeToSetting('isInBackground', (isInBackground) => listener(!isInBackground)),
  },
  network: {
    apiUrl: process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:3000',
    async fetch(request) {
      if (getSettings().isOffline) throw new TypeError('Network request failed');
      return fetch(request);
    },
  },
  reminders: fakeReminders,
  sharing: fakeSharing,
  speech: {
    speak(text) {
      speechSynthesis.cancel();
      speechSynthesis.speak(new SpeechSynthesisUtterance(text));
      logDeviceCall(`Spoken: ${text}`);
    },
    stop: () => speechSynthesis.cancel(),
  },
  storage,
  systemUi: {
    openSettings: async () => logDeviceCall('System settings: opened'),
    setColorScheme: (scheme) => logDeviceCall(`System colours: ${scheme ?? 'automatic'}`),
    setBackgroundColor: (color) => logDeviceCall(`Window colour: ${color}`),
    hideSplashScreen: () => logDeviceCall('Splash screen: hidden'),
  },
  tokenStorage,
  wakeLock: {
    acquire() {
      logDeviceCall('Wake lock: acquired');
      return () => logDeviceCall('Wake lock: released');
    },
  },
  PoseCamera: PreviewCamera,
  SafeAreaProvider: FrameSafeAreaProvider,
  TimePicker: BrowserTimePicker,
};

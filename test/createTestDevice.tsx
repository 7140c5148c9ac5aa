import { act } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { TextInput } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import type { CameraPermissionStatus } from '@/services/camera';
import type { Credentials, Services, TimePickerProps } from '@/services/services';

import { createFakeApi } from './api/createFakeApi';
import { createMemoryStorage } from './createMemoryStorage';
import { createTestCamera } from './createTestCamera';
import { START_TIME } from './dates';

const FRAME = { x: 0, y: 0, width: 390, height: 844 };
export const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

export function TestSafeAreaProvider({ children }: PropsWithChildren) {
  return (
    <SafeAreaFrameContext value={FRAME}>
      <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

function TestTimePicker({ time, accessibilityLabel, onChange }: TimePickerProps) {
  return <TextInput aria-label={accessibilityLabel} value={time} onChangeText={onChange} />;
}

function createEmitter() {
  const listeners = new Set<(value: boolean) => void>();
  return {
    subscribe(listener: (value: boolean) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value: boolean) =>
      act(async () => [...listeners].forEach((listener) => listener(value))),
  };
}

export type TestDevice = ReturnType<typeof createTestDevice>;

/** Returns a simulated phone and API. It switches on Jest's fake timers, which drive its clock. */
export function createTestDevice() {
  jest.useFakeTimers({ now: Date.parse(START_TIME), doNotFake: ['nextTick', 'queueMicrotask'] });
  let timeZone = 'Europe/Berlin';
  let isOnline = true;
  let storedCredentials: Credentials | null = null;
  const clock = { getTimeMs: () => Date.now(), getTimeZone: () => timeZone };
  const api = createFakeApi(clock);
  const camera = createTestCamera();
  const connectivity = createEmitter();
  const lifecycle = createEmitter();

  const services = {
    cameraPermission: {
      getStatus: jest.fn(async (): Promise<CameraPermissionStatus> => 'granted'),
      request: jest.fn(async (): Promise<CameraPermissionStatus> => 'granted'),
    },
    clock,
    connectivity: {
      subscribe(listener) {
        listener(isOnline);
        return connectivity.subscribe(listener);
      },
    },
    haptics: { play: jest.fn() },
    lifecycle,
    network: {
      apiUrl: api.network.apiUrl,
      fetch: (request) =>
        isOnline ? api.network.fetch(request) : Promise.reject(new Error('fetch failed')),
    },
    reminders: {
      requestPermission: jest.fn(async () => true),
      schedule: jest.fn().mockResolvedValue(undefined),
      cancel: jest.fn().mockResolvedValue(undefined),
    },
    sharing: {
      shareImage: jest.fn().mockResolvedValue(undefined),
      shareText: jest.fn().mockResolvedValue(undefined),
      copyText: jest.fn().mockResolvedValue(undefined),
    },
    speech: { speak: jest.fn(), stop: jest.fn() },
    storage: createMemoryStorage(),
    systemUi: {
      openSettings: jest.fn().mockResolvedValue(undefined),
      setColorScheme: jest.fn(),
      setBackgroundColor: jest.fn(),
      hideSplashScreen: jest.fn(),
    },
    tokenStorage: {
      load: async () => storedCredentials,
      save: async (credentials) => void (storedCredentials = credentials),
      clear: async () => void (storedCredentials = null),
    },
    wakeLock: { acquire: jest.fn(() => jest.fn()) },
    PoseCamera: camera.PoseCamera,
    SafeAreaProvider: TestSafeAreaProvider,
    TimePicker: TestTimePicker,
  } satisfies Services;

  return {
    api,
    camera,
    services,
    setForeground: lifecycle.emit,
    setOnline(value: boolean) {
      isOnline = value;
      return connectivity.emit(value);
    },
    /** Moves the clock without running timers, as while the app is suspended. */
    setTime: (isoTime: string) => jest.setSystemTime(Date.parse(isoTime)),
    setTimeZone(value: string) {
      timeZone = value;
    },
  };
}

import type { ComponentType, PropsWithChildren } from 'react';

import type { CameraPermission, PoseCameraProps } from './camera';

export type Unsubscribe = () => void;

export interface Network {
  /** Origin of the Tallyfive API, without a trailing slash. */
  apiUrl: string;
  fetch: (request: Request) => Promise<Response>;
}

export interface Connectivity {
  /** Calls `listener` with the current state, and again on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface Lifecycle {
  /** Calls `listener` each time the app enters or leaves the foreground. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface Clock {
  /** Returns the wall-clock time in milliseconds since the Unix epoch. */
  getTimeMs(): number;
  /** Returns the device's current IANA time zone. */
  getTimeZone(): string;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface Credentials {
  userId: string;
  token: string;
}

export interface TokenStorage {
  load(): Promise<Credentials | null>;
  save(credentials: Credentials): Promise<void>;
  clear(): Promise<void>;
}

export interface Reminders {
  /** Asks for the notification permission where necessary. Resolves with whether it is granted. */
  requestPermission(): Promise<boolean>;
  /**
   * Replaces all scheduled reminders with one a day at `time` ("HH:mm"), omitting the local date
   * `skippedDate`. Rejects when the system refuses.
   */
  schedule(time: string, skippedDate?: string): Promise<void>;
  cancel(): Promise<void>;
}

export interface Sharing {
  /** Writes `pngBytes` to a temporary file named `fileName` and opens the system share sheet. */
  shareImage(pngBytes: Uint8Array, fileName: string): Promise<void>;
  shareText(text: string): Promise<void>;
  copyText(text: string): Promise<void>;
}

export interface Speech {
  /** Speaks `text`, interrupting the current utterance. */
  speak(text: string): void;
  stop(): void;
}

export type HapticPattern = 'selection' | 'impact' | 'success' | 'warning';

export interface Haptics {
  play(pattern: HapticPattern): void;
}

export interface WakeLock {
  /** Keeps the screen on until the returned function is called. */
  acquire(): () => void;
}

export interface SystemUi {
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Sets the scheme of system-drawn parts such as the keyboard. Null follows the device. */
  setColorScheme(scheme: 'light' | 'dark' | null): void;
  /** Sets the colour of the window behind the screens. */
  setBackgroundColor(color: string): void;
  hideSplashScreen(): void;
}

/** Props of the platform's control that shows a time of day and lets the user change it. */
export interface TimePickerProps {
  /** "HH:mm" */
  time: string;
  accessibilityLabel: string;
  onChange: (time: string) => void;
}

/** Everything that the app takes from the device. An entry point supplies the implementations. */
export interface Services {
  cameraPermission: CameraPermission;
  clock: Clock;
  connectivity: Connectivity;
  haptics: Haptics;
  lifecycle: Lifecycle;
  network: Network;
  reminders: Reminders;
  sharing: Sharing;
  speech: Speech;
  storage: KeyValueStorage;
  systemUi: SystemUi;
  tokenStorage: TokenStorage;
  wakeLock: WakeLock;
  PoseCamera: ComponentType<PoseCameraProps>;
  /** Provides the insets and frame that react-native-safe-area-context's hooks return. */
  SafeAreaProvider: ComponentType<PropsWithChildren>;
  TimePicker: ComponentType<TimePickerProps>;
}

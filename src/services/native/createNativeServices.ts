import AsyncStorage from '@react-native-async-storage/async-storage';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Services } from '../services';
import { PoseCamera } from './camera/PoseCamera';
import { createCameraPermission } from './cameraPermission';
import { clock } from './clock';
import { connectivity } from './connectivity';
import { haptics } from './haptics';
import { lifecycle } from './lifecycle';
import { createReminders } from './reminders';
import { sharing } from './sharing';
import { createSpeech } from './speech';
import { systemUi } from './systemUi';
import { TimePicker } from './TimePicker';
import { tokenStorage } from './tokenStorage';
import { wakeLock } from './wakeLock';

export function createNativeServices(apiUrl: string): Services {
  return {
    cameraPermission: createCameraPermission(),
    clock,
    connectivity,
    haptics,
    lifecycle,
    network: { apiUrl, fetch: (request) => fetch(request) },
    reminders: createReminders(clock),
    sharing,
    speech: createSpeech(),
    storage: AsyncStorage,
    systemUi,
    tokenStorage,
    wakeLock,
    PoseCamera,
    SafeAreaProvider,
    TimePicker,
  };
}

import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { DeviceProviders } from './DeviceProviders';

export function RootLayout(): ReactNode {
  return (
    <DeviceProviders>
      <Stack screenOptions={{ headerShown: false }} />
    </DeviceProviders>
  );
}

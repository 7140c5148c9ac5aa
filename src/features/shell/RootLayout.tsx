import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { AuthProvider, useAuth } from '@/features/auth/AuthContext';

import { DeviceProviders } from './DeviceProviders';

function RootNavigator(): ReactNode {
  const isSignedIn = useAuth().credentials !== null;
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(app)" options={{ animation: 'fade' }} />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="sign-in" options={{ animation: 'fade' }} />
        <Stack.Screen name="sign-in-code" />
      </Stack.Protected>
    </Stack>
  );
}

export function RootLayout(): ReactNode {
  return (
    <DeviceProviders>
      <AuthProvider>
        <RootNavigator />
      </AuthProvider>
    </DeviceProviders>
  );
}

import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useAuth } from '@/features/auth/AuthContext';
import { WelcomeScreen } from '@/features/auth/WelcomeScreen';
import { useDraftRestoration } from '@/features/session/useDraftRestoration';
import { ReminderProvider } from '@/features/settings/ReminderContext';
import { SyncProvider } from '@/sync/SyncProvider';
import { useProfile } from '@/sync/useProfile';

import { useSplashScreenDismissal } from './useSplashScreenDismissal';

function SignedInNavigator(): ReactNode {
  const { data: profile } = useProfile();
  useDraftRestoration();
  useSplashScreenDismissal();
  if (profile?.hasDisplayName === false) return <WelcomeScreen profile={profile} />;
  return <Stack screenOptions={{ headerShown: false }} />;
}

export function SignedInLayout(): ReactNode {
  const { credentials, initialProfile, completeSignOut } = useAuth();
  if (credentials === null) return null;
  return (
    <SyncProvider
      credentials={credentials}
      initialProfile={initialProfile}
      onUnauthorized={() => void completeSignOut('tokenRejected')}
    >
      <ReminderProvider>
        <SignedInNavigator />
      </ReminderProvider>
    </SyncProvider>
  );
}

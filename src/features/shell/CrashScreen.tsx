import type { ErrorBoundaryProps } from 'expo-router';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Illustration } from '@/components/Illustration';
import { Screen } from '@/components/Screen';
import { StatusMessage } from '@/components/StatusMessage';

import { DeviceProviders } from './DeviceProviders';
import { useSplashScreenDismissal } from './useSplashScreenDismissal';

/** Replaces the root layout, and with it the providers, after an error during rendering. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  useSplashScreenDismissal();
  return (
    <DeviceProviders>
      <Screen>
        <StatusMessage
          drawing={<Illustration icon={Wrench} />}
          title="Something went wrong"
          message="That one's on us. Your saved workouts and your streak are safe."
        >
          <Button label="Try again" onPress={retry} />
        </StatusMessage>
      </Screen>
    </DeviceProviders>
  );
}

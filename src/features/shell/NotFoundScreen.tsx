import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Illustration } from '@/components/Illustration';
import { Screen } from '@/components/Screen';
import { StatusMessage } from '@/components/StatusMessage';
import { useAuth } from '@/features/auth/AuthContext';

import { useSplashScreenDismissal } from './useSplashScreenDismissal';

export function NotFoundScreen(): ReactNode {
  const isSignedIn = useAuth().credentials !== null;
  useSplashScreenDismissal();
  return (
    <Screen>
      <StatusMessage
        drawing={<Illustration icon={Compass} />}
        title="Nothing here"
        message="That link doesn't lead anywhere. Let's get you back to today's workout."
      >
        <Button
          label={isSignedIn ? 'Go to Home' : 'Go to sign-in'}
          onPress={() => router.dismissTo(isSignedIn ? '/' : '/sign-in')}
        />
      </StatusMessage>
    </Screen>
  );
}

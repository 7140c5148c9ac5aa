import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Illustration } from '@/components/Illustration';
import { Screen } from '@/components/Screen';
import { StatusMessage } from '@/components/StatusMessage';

import { useSplashScreenDismissal } from './useSplashScreenDismissal';

export function NotFoundScreen(): ReactNode {
  useSplashScreenDismissal();
  return (
    <Screen>
      <StatusMessage
        drawing={<Illustration icon={Compass} />}
        title="Nothing here"
        message="That link doesn't lead anywhere. Today's workout is waiting on Home."
      >
        <Button label="Go to Home" onPress={() => router.dismissTo('/')} />
      </StatusMessage>
    </Screen>
  );
}

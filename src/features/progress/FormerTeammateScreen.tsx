import { router } from 'expo-router';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { Illustration } from '@/components/Illustration';
import { navigateBack } from '@/components/navigateBack';
import { Screen } from '@/components/Screen';
import { StatusMessage } from '@/components/StatusMessage';

/** Replaces a member's figures, cached ones too, once the server no longer shares them. */
export function FormerTeammateScreen({ title }: { title: string }): ReactNode {
  return (
    <Screen header={<Header title={title} onBack={navigateBack} />}>
      <StatusMessage
        drawing={<Illustration icon={UserX} />}
        title="No longer teammates"
        message="Only people in the same team can see each other's progress and points."
      >
        <Button label="Go to Team" onPress={() => router.dismissTo('/team')} />
      </StatusMessage>
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Profile } from '@/api/types';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { SignOutButton } from '@/features/settings/SignOutButton';
import { useDisplayNameForm } from '@/features/settings/useDisplayNameForm';

/** Asks a new user for a display name. The signed-in layout moves on to Home once there is one. */
export function WelcomeScreen({ profile }: { profile: Profile }): ReactNode {
  const { fieldProps, isSaving, saveName } = useDisplayNameForm('');
  return (
    <Screen
      header={<Header overline="Welcome to Tallyfive" title="What's your name?" />}
      footer={
        <>
          <Button label="Continue" isLoading={isSaving} onPress={saveName} />
          <SignOutButton variant="plain" />
        </>
      }
    >
      <Card variant="hero" style={styles.preview}>
        <Avatar name={fieldProps.value.trim() || '?'} color={profile.avatarColor} size={64} />
        <Text variant="callout" style={styles.explanation}>
          This is how teammates will see you. They never see your e-mail address.
        </Text>
      </Card>
      <TextField {...fieldProps} hint="You can change it later in Settings." />
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', flexDirection: 'row' },
  explanation: { flex: 1 },
});

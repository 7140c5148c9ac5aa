import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { Profile } from '@/api/types';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { TextField } from '@/components/TextField';
import { UnsavedChangesGuard } from '@/components/UnsavedChangesGuard';

import { useDisplayNameForm } from './useDisplayNameForm';

export function ProfileSection({ profile }: { profile: Profile }): ReactNode {
  const { fieldProps, isSaving, saveName } = useDisplayNameForm(profile.displayName);
  const hasChanges = fieldProps.value.trim() !== profile.displayName;
  return (
    <>
      <Card variant="hero">
        <ListRow
          leading={<Avatar name={profile.displayName} color={profile.avatarColor} size={56} />}
          title={profile.displayName}
          subtitle="Progress, points and posters"
          onPress={() => router.navigate(`/progress/${profile.id}`)}
        />
      </Card>
      <Card>
        <TextField {...fieldProps} />
        {hasChanges && <Button label="Save name" isLoading={isSaving} onPress={saveName} />}
      </Card>
      <UnsavedChangesGuard
        hasChanges={hasChanges}
        title="Discard your new name?"
        message="You changed your name but haven't saved it."
      />
    </>
  );
}

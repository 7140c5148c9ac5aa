import { useState, type ReactNode } from 'react';

import { getErrorMessage } from '@/api/errorMessages';
import { Button } from '@/components/Button';
import { ConfirmationSheet } from '@/components/ConfirmationSheet';
import { useAuth } from '@/features/auth/AuthContext';
import { useSync } from '@/sync/SyncContext';
import { useProfile } from '@/sync/useProfile';

function DeleteAccountSheet({ onCancel }: { onCancel: () => void }): ReactNode {
  const { completeSignOut } = useAuth();
  const { deleteAccount } = useSync();
  const isInTeam = Boolean(useProfile().data?.teamId);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function confirmDeletion(): Promise<void> {
    setErrorMessage(null);
    try {
      await deleteAccount();
      await completeSignOut('accountDeleted');
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  return (
    <ConfirmationSheet
      title="Delete your account?"
      message={`Your workouts, streak, points and posters will be erased${isInTeam ? ", and you'll leave your team" : ''}. This can't be undone.`}
      confirmLabel="Delete everything"
      cancelLabel="Keep my account"
      error={errorMessage}
      onConfirm={confirmDeletion}
      onCancel={onCancel}
    />
  );
}

export function DeleteAccountButton(): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label="Delete account"
        variant="plainDestructive"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <DeleteAccountSheet onCancel={() => setIsConfirming(false)} />}
    </>
  );
}

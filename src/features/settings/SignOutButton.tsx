import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';

import { Button, type ButtonVariant } from '@/components/Button';
import { ConfirmationSheet } from '@/components/ConfirmationSheet';
import { useAuth } from '@/features/auth/AuthContext';
import { useSync } from '@/sync/SyncContext';
import { useUnsentSessions } from '@/sync/useLocalSessions';

function describeSignOut(unsentCount: number): string {
  if (unsentCount === 0) {
    return 'Your streak and points stay with your account. Reminders on this phone will stop.';
  }
  return unsentCount === 1
    ? "1 workout hasn't been sent yet. It stays on this phone until you sign in here again."
    : `${unsentCount} workouts haven't been sent yet. They stay on this phone until you sign in here again.`;
}

export function SignOutButton({ variant }: { variant: ButtonVariant }): ReactNode {
  const { completeSignOut } = useAuth();
  const { sendQueue, signOut } = useSync();
  const unsentCount = useUnsentSessions().length;
  const [isConfirming, setIsConfirming] = useState(false);

  function openConfirmation(): void {
    setIsConfirming(true);
    void sendQueue();
  }

  async function confirmSignOut(): Promise<void> {
    await signOut();
    await completeSignOut('requested');
  }

  return (
    <>
      <Button label="Sign out" icon={LogOut} variant={variant} onPress={openConfirmation} />
      {isConfirming && (
        <ConfirmationSheet
          title="Sign out?"
          message={describeSignOut(unsentCount)}
          confirmLabel="Yes, sign out"
          isDestructive={false}
          onConfirm={confirmSignOut}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

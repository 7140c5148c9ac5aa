import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { ConfirmationSheet } from '@/components/ConfirmationSheet';
import { InlineError } from '@/components/InlineError';
import { Notice } from '@/components/Notice';
import { formatDate } from '@/format/dates';
import type { LocalSession } from '@/sync/localSession';
import { useSync } from '@/sync/SyncContext';
import { spacing } from '@/theme';

import { SessionRow } from './SessionRow';

/** A session that the server refused. It stays until a retry succeeds or the user deletes it. */
export function FailedSessionCard({ session }: { session: LocalSession }): ReactNode {
  const { deleteSession, retrySession } = useSync();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const [hasStorageError, setHasStorageError] = useState(false);

  async function changeQueue(change: (sessionId: string) => Promise<unknown>): Promise<void> {
    setHasStorageError(false);
    setIsConfirmingDeletion(false);
    await change(session.id).catch(() => setHasStorageError(true));
  }

  return (
    <Card style={styles.card}>
      <InlineError
        message={`This workout from ${formatDate(session.localDate, 'short')} couldn't be sent, so it doesn't count yet.`}
      />
      <SessionRow session={session} />
      {hasStorageError && (
        <Notice
          tone="error"
          message="That didn't work. Free up some space on your phone and try again."
        />
      )}
      <ButtonRow>
        <Button label="Retry" variant="secondary" onPress={() => changeQueue(retrySession)} />
        <Button
          label="Delete"
          variant="plainDestructive"
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </ButtonRow>
      {isConfirmingDeletion && (
        <ConfirmationSheet
          title="Delete this workout?"
          message="It's only on this phone, so it will be gone for good and its minutes won't count."
          confirmLabel="Delete workout"
          cancelLabel="Keep it"
          onConfirm={() => changeQueue(deleteSession)}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs },
});

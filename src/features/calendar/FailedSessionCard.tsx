import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConfirmationSheet } from '@/components/ConfirmationSheet';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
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
      <View style={styles.row}>
        <Icon source={CircleAlert} size={18} color="error" />
        <Text variant="label" color="error" style={styles.cell}>
          {`This workout from ${formatDate(session.localDate, 'short')} couldn't be sent, so it doesn't count yet.`}
        </Text>
      </View>
      <SessionRow session={session} />
      {hasStorageError && (
        <Notice
          tone="error"
          message="That didn't work. Free up some space on your phone and try again."
        />
      )}
      <View style={styles.row}>
        <Button
          label="Retry"
          variant="secondary"
          onPress={() => changeQueue(retrySession)}
          style={styles.cell}
        />
        <Button
          label="Delete"
          variant="plainDestructive"
          onPress={() => setIsConfirmingDeletion(true)}
          style={styles.cell}
        />
      </View>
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
  row: { flexDirection: 'row', gap: spacing.xs },
  cell: { flex: 1 },
});

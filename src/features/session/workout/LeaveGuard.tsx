import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { formatDuration } from '@/format/numbers';
import { useSync } from '@/sync/SyncContext';
import { spacing } from '@/theme';
import { MIN_EFFECTIVE_SECONDS } from '@rules/sessionLimits';

import type { SessionStore } from '../sessionStore';
import { useLeaveGuard } from '../useLeaveGuard';

interface LeaveGuardProps {
  store: SessionStore;
  effectiveSeconds: number;
}

/** Once the session has started, going back pauses it and asks what to do with it. */
export function LeaveGuard({ store, effectiveSeconds }: LeaveGuardProps): ReactNode {
  const { discardDraft } = useSync();
  const identity = useStore(store, (snapshot) => snapshot.identity);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { leave } = useLeaveGuard(identity !== null, () => {
    store.dispatch({ type: 'pause' });
    setIsSheetOpen(true);
  });

  function closeSheetWith(type: 'resume' | 'finish'): void {
    setIsSheetOpen(false);
    store.dispatch({ type });
  }

  function discardSession(sessionId: string): void {
    setIsSheetOpen(false);
    void discardDraft(sessionId);
    leave();
  }

  if (identity === null || !isSheetOpen) return null;
  const canSave = effectiveSeconds >= MIN_EFFECTIVE_SECONDS;
  return (
    <Sheet title="Leave this workout?" onClose={() => setIsSheetOpen(false)}>
      <Text color="textSecondary">
        {canSave
          ? `Your ${formatDuration(effectiveSeconds)} of exercise isn't saved yet. Finish the workout to save it.`
          : `You need ${MIN_EFFECTIVE_SECONDS} seconds of effective time to save. If you leave now, nothing is kept.`}
      </Text>
      <View style={styles.actions}>
        {canSave && <Button label="Finish workout" onPress={() => closeSheetWith('finish')} />}
        <Button
          label="Keep going"
          variant={canSave ? 'secondary' : 'primary'}
          onPress={() => closeSheetWith('resume')}
        />
        <Button
          label="Discard workout"
          variant="plainDestructive"
          onPress={() => discardSession(identity.id)}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.xs, marginTop: spacing.xs },
});

import { useState, type ReactNode } from 'react';

import type { NewSession } from '@/api/types';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { ConfirmationSheet } from '@/components/ConfirmationSheet';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useExclusiveAction } from '@/components/useExclusiveAction';
import { formatDuration } from '@/format/numbers';
import { useServices } from '@/services/ServicesContext';
import { useSync } from '@/sync/SyncContext';
import { MIN_EFFECTIVE_SECONDS } from '@rules/sessionLimits';

import { useLeaveGuard } from '../useLeaveGuard';

interface SummaryActionsProps {
  session: NewSession;
  canSave: boolean;
  onKeepGoing?: () => void;
}

export function SummaryActions({ session, canSave, onKeepGoing }: SummaryActionsProps): ReactNode {
  const { haptics } = useServices();
  const { saveSession, discardDraft } = useSync();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const { isLeaving, leave } = useLeaveGuard(true, () => setIsConfirmingDiscard(true));

  async function saveAndLeave(): Promise<void> {
    setHasSaveFailed(false);
    try {
      await saveSession(session);
      haptics.play('success');
      leave();
    } catch (error) {
      console.warn(`Storing the session with id=${session.id} failed.`, error);
      setHasSaveFailed(true);
    }
  }

  function discardAndLeave(): void {
    setIsConfirmingDiscard(false);
    void discardDraft(session.id);
    leave();
  }

  const save = useExclusiveAction(saveAndLeave);
  const isBusy = save.isRunning || isLeaving;
  const saveButton = (
    <Button
      label="Save"
      isDisabled={!canSave || isLeaving}
      isLoading={save.isRunning}
      onPress={save.runAction}
    />
  );
  const keepGoingButton = onKeepGoing && (
    <Button
      label="Keep going"
      variant={canSave ? 'plain' : 'primary'}
      isDisabled={isBusy}
      onPress={onKeepGoing}
    />
  );
  const discardButton = (
    <Button
      label="Discard"
      variant="plainDestructive"
      isDisabled={isBusy}
      onPress={canSave ? () => setIsConfirmingDiscard(true) : discardAndLeave}
    />
  );

  return (
    <>
      {hasSaveFailed && (
        <Notice
          tone="error"
          message="Couldn't save, but your workout is still here. Free up some space and try again."
        />
      )}
      {canSave ? (
        <>
          {saveButton}
          <ButtonRow>
            {keepGoingButton}
            {discardButton}
          </ButtonRow>
        </>
      ) : (
        <>
          <Text variant="caption" color="textSecondary" isCentered>
            You need {MIN_EFFECTIVE_SECONDS} seconds of effective time to save
          </Text>
          <ButtonRow>
            {keepGoingButton}
            {saveButton}
          </ButtonRow>
          {discardButton}
        </>
      )}
      {isConfirmingDiscard && !isBusy && (
        <ConfirmationSheet
          title="Discard this workout?"
          message={`Your ${formatDuration(session.effectiveSeconds)} of exercise won't count towards your goal or streak. You can't get it back.`}
          confirmLabel="Discard workout"
          cancelLabel="Keep it"
          onConfirm={discardAndLeave}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}

import type { ReactNode } from 'react';

import { getErrorMessage } from '@/api/errorMessages';
import { ConfirmationSheet } from '@/components/ConfirmationSheet';

import { useTeamCommand } from '../teamQueries';
import type { Confirmation } from './confirmations';

interface TeamCommandSheetProps {
  confirmation: Confirmation;
  /** Called with the follow-up to show in this sheet, or with null to close it. */
  onChange: (confirmation: Confirmation | null) => void;
  children?: ReactNode;
}

export function TeamCommandSheet({
  confirmation,
  onChange,
  children,
}: TeamCommandSheetProps): ReactNode {
  const { send, error } = useTeamCommand();

  async function sendCommand(): Promise<void> {
    if (await send(confirmation.command)) onChange(confirmation.followUp ?? null);
  }

  return (
    <ConfirmationSheet
      {...confirmation.sheetProps}
      error={error && getErrorMessage(error)}
      onConfirm={sendCommand}
      onCancel={() => onChange(null)}
    >
      {children}
    </ConfirmationSheet>
  );
}

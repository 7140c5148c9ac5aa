import { useState, type ReactNode } from 'react';

import type { Team } from '@/api/types';
import { ChipGroup } from '@/components/ChipGroup';

import { createTransferConfirmation } from './confirmations';
import { TeamCommandSheet } from './TeamCommandSheet';

interface TransferOwnershipSheetProps {
  /** Has at least one member besides its owner. */
  team: Team;
  onClose: () => void;
}

export function TransferOwnershipSheet({ team, onClose }: TransferOwnershipSheetProps): ReactNode {
  const [selectedUserId, setSelectedUserId] = useState<string>();
  const candidates = team.members.filter(({ isOwner }) => !isOwner);
  const successor = candidates.find(({ userId }) => userId === selectedUserId) ?? candidates[0];
  return (
    <TeamCommandSheet confirmation={createTransferConfirmation(team, successor)} onChange={onClose}>
      <ChipGroup
        accessibilityLabel="New owner"
        options={candidates.map(({ userId, displayName }) => ({
          value: userId,
          label: displayName,
        }))}
        value={successor.userId}
        onChange={setSelectedUserId}
      />
    </TeamCommandSheet>
  );
}

import Crown from 'lucide-react-native/icons/crown';
import LogOut from 'lucide-react-native/icons/log-out';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import type { Team } from '@/api/types';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { spacing } from '@/theme';

import { InviteCode } from '../invite/InviteCode';
import { formatMemberCount } from '../teamText';
import {
  createDeleteConfirmation,
  createLeaveConfirmation,
  createNewCodeConfirmation,
  createRemovalConfirmation,
  type Confirmation,
} from './confirmations';
import { ManagedMemberRow } from './ManagedMemberRow';
import { TeamCommandSheet } from './TeamCommandSheet';
import { TransferOwnershipSheet } from './TransferOwnershipSheet';

/** The owner's actions, each of which takes effect on confirmation, without Save. */
export function TeamManagement({ team }: { team: Team }): ReactNode {
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  const [isTransferSheetOpen, setIsTransferSheetOpen] = useState(false);
  const hasTeammates = team.memberCount > 1;

  function openSheet(nextConfirmation: Confirmation): void {
    Keyboard.dismiss();
    setConfirmation(nextConfirmation);
  }

  function openTransferSheet(): void {
    Keyboard.dismiss();
    setIsTransferSheetOpen(true);
  }

  return (
    <>
      <SectionHeader title={formatMemberCount(team.memberCount)} />
      <Card variant="list">
        {team.members.map((member) => (
          <ManagedMemberRow
            key={member.userId}
            member={member}
            onRemove={() => openSheet(createRemovalConfirmation(team, member))}
          />
        ))}
      </Card>
      <Card style={styles.codeCard}>
        <InviteCode inviteCode={team.inviteCode} />
        <Button
          label="New code"
          icon={RefreshCw}
          variant="plain"
          onPress={() => openSheet(createNewCodeConfirmation(team))}
        />
      </Card>
      <Card variant="list">
        {hasTeammates && (
          <ListRow
            title="Transfer ownership"
            leading={<IconTile icon={Crown} />}
            onPress={openTransferSheet}
          />
        )}
        <ListRow
          title="Leave team"
          titleColor="error"
          leading={<IconTile icon={LogOut} color="error" />}
          onPress={() => openSheet(createLeaveConfirmation(team, team.ownerId))}
        />
        <ListRow
          title="Delete team"
          titleColor="error"
          leading={<IconTile icon={Trash} color="error" />}
          onPress={() => openSheet(createDeleteConfirmation(team))}
        />
      </Card>
      {confirmation && <TeamCommandSheet confirmation={confirmation} onChange={setConfirmation} />}
      {isTransferSheetOpen && hasTeammates && (
        <TransferOwnershipSheet team={team} onClose={() => setIsTransferSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  codeCard: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    // The button brings its own padding.
    paddingRight: 0,
    paddingVertical: spacing.sm,
  },
});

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

import {
  createDeleteConfirmation,
  createLeaveConfirmation,
  createNewCodeConfirmation,
  createRemovalConfirmation,
  createTransferConfirmation,
  type Confirmation,
} from './confirmations';
import { InviteCode } from './InviteCode';
import { ManagedMemberRow } from './ManagedMemberRow';
import { TeamCommandSheet } from './TeamCommandSheet';
import { formatMemberCount } from './teamText';

/** The owner's actions, each of which takes effect on confirmation, without Save. */
export function TeamManagement({ team }: { team: Team }): ReactNode {
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);

  function openSheet(nextConfirmation: Confirmation): void {
    Keyboard.dismiss();
    setConfirmation(nextConfirmation);
  }

  return (
    <>
      <SectionHeader title={formatMemberCount(team.memberCount)} />
      <Card variant="list">
        {team.members.map((member) => (
          <ManagedMemberRow
            key={member.userId}
            member={member}
            onTransferOwnership={() => openSheet(createTransferConfirmation(team, member))}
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

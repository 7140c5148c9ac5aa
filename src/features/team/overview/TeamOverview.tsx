import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Team } from '@/api/types';
import { Button } from '@/components/Button';
import { useSync } from '@/sync/SyncContext';
import { useOwnProgress } from '@/sync/useProgress';
import { spacing } from '@/theme';

import { InviteCodeCard } from '../invite/InviteCodeCard';
import { InviteFriendsCard } from '../invite/InviteFriendsCard';
import { createLeaveConfirmation } from '../management/confirmations';
import { TeamCommandSheet } from '../management/TeamCommandSheet';
import { mergeOwnProgress } from '../mergeOwnProgress';
import { NextMinimumNotice } from '../NextMinimumNotice';
import { MemberList } from './MemberList';
import { TeamTrendCard } from './TeamTrendCard';

interface TeamOverviewProps {
  cachedTeam: Team;
  updatedAtMs: number;
}

/** The Team tab's content for a member. */
export function TeamOverview({ cachedTeam, updatedAtMs }: TeamOverviewProps): ReactNode {
  const { userId } = useSync();
  const team = mergeOwnProgress(cachedTeam, useOwnProgress().data);
  const [isLeaveSheetOpen, setIsLeaveSheetOpen] = useState(false);
  const isOnlyMember = team.memberCount === 1;
  return (
    <>
      {isOnlyMember ? (
        <InviteFriendsCard team={team} />
      ) : (
        <TeamTrendCard team={team} variant="hero" />
      )}
      <NextMinimumNotice team={team} />
      <MemberList team={team} updatedAtMs={updatedAtMs} />
      {isOnlyMember ? (
        <TeamTrendCard team={team} variant="plain" />
      ) : (
        <InviteCodeCard team={team} />
      )}
      <Button
        label="Leave team"
        icon={LogOut}
        variant="plainDestructive"
        onPress={() => setIsLeaveSheetOpen(true)}
        style={styles.leaveButton}
      />
      {isLeaveSheetOpen && (
        <TeamCommandSheet
          confirmation={createLeaveConfirmation(team, userId)}
          onChange={() => setIsLeaveSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  leaveButton: { marginTop: spacing.md },
});

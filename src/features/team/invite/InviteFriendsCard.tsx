import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { spacing, useStyles, type Palette } from '@/theme';

import { MemberSlots } from '../MemberSlots';
import type { DisplayedTeam } from '../mergeOwnProgress';
import { InviteCode } from './InviteCode';
import { useInviteSharing } from './useInviteSharing';

/** The hero card of a team of one, whose next step is to share the code. */
export function InviteFriendsCard({ team }: { team: DisplayedTeam }): ReactNode {
  const styles = useStyles(createStyles);
  const { displayName, avatarColor } = team.members[0];
  const { copyCode, shareCode, isCopied, error } = useInviteSharing(team);
  return (
    <Card variant="hero" style={styles.card}>
      <MemberSlots
        memberCount={1}
        renderMember={(_, size) => <Avatar name={displayName} color={avatarColor} size={size} />}
      />
      <InviteCode inviteCode={team.inviteCode} isProminent />
      <Text variant="callout" isCentered>
        Invite up to four friends.
      </Text>
      {error !== null && <Notice tone="error" message={error} />}
      <ButtonRow>
        <Button
          label={isCopied ? 'Copied' : 'Copy'}
          accessibilityLabel={isCopied ? 'Copied' : 'Copy code'}
          icon={isCopied ? Check : Copy}
          variant="secondary"
          onPress={copyCode}
          style={styles.copyAction}
        />
        <Button label="Share" accessibilityLabel="Share code" icon={Share} onPress={shareCode} />
      </ButtonRow>
    </Card>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    card: { gap: spacing.md },
    copyAction: { backgroundColor: palette.heroTrack },
  });

import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';

import { InviteCode } from './InviteCode';
import { MemberAvatar } from './MemberAvatar';
import { MemberSlots } from './MemberSlots';
import type { DisplayedTeam } from './mergeOwnProgress';
import { useInviteSharing } from './useInviteSharing';

/** The hero card of a team of one, whose next step is to share the code. */
export function InviteFriendsCard({ team }: { team: DisplayedTeam }): ReactNode {
  const { copyCode, shareCode, isCopied, error } = useInviteSharing(team);
  return (
    <Card variant="hero" style={styles.card}>
      <MemberSlots
        memberCount={team.memberCount}
        renderMember={(index, size) => <MemberAvatar member={team.members[index]} size={size} />}
      />
      <InviteCode inviteCode={team.inviteCode} isProminent />
      <Text variant="callout" isCentered>
        Send it to up to four friends.
      </Text>
      {error !== null && <Notice tone="error" message={error} />}
      <View style={styles.actions}>
        <Button
          label={isCopied ? 'Copied' : 'Copy'}
          accessibilityLabel={isCopied ? 'Copied' : 'Copy code'}
          icon={isCopied ? Check : Copy}
          variant="secondary"
          onPress={copyCode}
          style={styles.action}
        />
        <Button
          label="Share"
          accessibilityLabel="Share code"
          icon={Share}
          onPress={shareCode}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  action: { flexGrow: 1, minWidth: '48%' },
});

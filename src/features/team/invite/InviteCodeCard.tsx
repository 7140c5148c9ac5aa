import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';

import type { DisplayedTeam } from '../mergeOwnProgress';
import { InviteCode } from './InviteCode';
import { useInviteSharing } from './useInviteSharing';

export function InviteCodeCard({ team }: { team: DisplayedTeam }): ReactNode {
  const { copyCode, shareCode, isCopied, error } = useInviteSharing(team);
  return (
    <Card>
      <View style={styles.row}>
        <InviteCode inviteCode={team.inviteCode} />
        <IconButton
          icon={isCopied ? Check : Copy}
          accessibilityLabel={isCopied ? 'Copied' : 'Copy code'}
          variant="plain"
          color={isCopied ? 'success' : 'accent'}
          onPress={copyCode}
        />
        <IconButton
          icon={Share}
          accessibilityLabel="Share code"
          variant="plain"
          color="accent"
          onPress={shareCode}
        />
      </View>
      {error !== null && <Notice tone="error" message={error} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row' },
});

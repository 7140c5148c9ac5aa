import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';

import { formatInviteCode } from '../teamText';

interface InviteCodeProps {
  inviteCode: string;
  isProminent?: boolean;
}

/** The labelled code. Screen readers get single digits, not two numbers. */
export function InviteCode({ inviteCode, isProminent = false }: InviteCodeProps): ReactNode {
  return (
    <View
      accessible
      role="group"
      aria-label={`Invite code: ${[...inviteCode].join(' ')}`}
      style={styles.group}
    >
      <Text variant="caption" color="textSecondary" isCentered={isProminent}>
        Invite code
      </Text>
      <Text
        variant={isProminent ? 'hero' : 'metric'}
        isCentered={isProminent}
        isTabular
        style={styles.digits}
      >
        {formatInviteCode(inviteCode)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexGrow: 1, flexShrink: 1 },
  digits: { letterSpacing: 2 },
});

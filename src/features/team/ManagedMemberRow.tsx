import Crown from 'lucide-react-native/icons/crown';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TeamMember } from '@/api/types';
import { Avatar } from '@/components/Avatar';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Pill } from '@/components/Pill';
import { formatDate } from '@/format/dates';
import { useServices } from '@/services/ServicesContext';
import { spacing } from '@/theme';
import { getLocalDate } from '@rules/localDate';

interface ManagedMemberRowProps {
  member: TeamMember;
  onTransferOwnership: () => void;
  onRemove: () => void;
}

/** A member in Team Settings, which only the owner sees. */
export function ManagedMemberRow({
  member,
  onTransferOwnership,
  onRemove,
}: ManagedMemberRowProps): ReactNode {
  const { clock } = useServices();
  const joinedDate = getLocalDate(Date.parse(member.joinedAt), clock.getTimeZone());
  return (
    <ListRow
      title={member.isOwner ? 'You' : member.displayName}
      subtitle={`Joined ${formatDate(joinedDate, 'withYear')}`}
      leading={<Avatar name={member.displayName} color={member.avatarColor} size={38} />}
      trailing={
        member.isOwner ? (
          <Pill label="Owner" tone="accent" icon={Crown} />
        ) : (
          <View style={styles.actions}>
            <IconButton
              icon={Crown}
              accessibilityLabel={`Make ${member.displayName} the owner`}
              variant="plain"
              color="accent"
              onPress={onTransferOwnership}
            />
            <IconButton
              icon={UserRoundMinus}
              accessibilityLabel={`Remove ${member.displayName}`}
              variant="plain"
              color="error"
              onPress={onRemove}
            />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', marginHorizontal: -spacing.xs },
});

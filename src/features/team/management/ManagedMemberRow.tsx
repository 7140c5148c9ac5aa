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
  onRemove: () => void;
}

/** A member in Team Settings, which only the owner sees. */
export function ManagedMemberRow({ member, onRemove }: ManagedMemberRowProps): ReactNode {
  const { clock } = useServices();
  const joinedDate = getLocalDate(Date.parse(member.joinedAt), clock.getTimeZone());
  return (
    <ListRow
      title={member.isOwner ? 'You' : member.displayName}
      subtitle={`Joined ${formatDate(joinedDate, 'shortWithYear')}`}
      leading={<Avatar name={member.displayName} color={member.avatarColor} size={38} />}
      trailing={
        member.isOwner ? (
          <Pill label="Owner" tone="accent" icon={Crown} />
        ) : (
          <View style={styles.removeButton}>
            <IconButton
              icon={UserRoundMinus}
              accessibilityLabel={`Remove ${member.displayName}`}
              variant="plain"
              color="textSecondary"
              onPress={onRemove}
            />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  // The touch area reaches into the padding, so that the row is as high as the owner's.
  removeButton: { margin: -spacing.xs },
});

import type { ReactNode } from 'react';

import type { TeamMember } from '@/api/types';
import { Avatar } from '@/components/Avatar';

/** An avatar in a ring that shows the member's progress towards their minimum today. */
export function MemberAvatar({ member, size }: { member: TeamMember; size: number }): ReactNode {
  return (
    <Avatar
      name={member.displayName}
      color={member.avatarColor}
      size={size}
      progress={member.todayEffectiveSeconds / (member.todayMinMinutes * 60)}
    />
  );
}

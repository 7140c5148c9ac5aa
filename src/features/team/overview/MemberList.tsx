import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { SectionHeader } from '@/components/SectionHeader';
import { TallyMark } from '@/components/TallyMark';
import { Text } from '@/components/Text';
import { useServices } from '@/services/ServicesContext';
import { useSync } from '@/sync/SyncContext';
import { useUnsentSessions } from '@/sync/useLocalSessions';

import type { DisplayedTeam } from '../mergeOwnProgress';
import { countTrainedMembers, sortByTodaySeconds } from '../teamMembers';
import { formatDateDifference, formatLastUpdated, formatTrainedCount } from '../teamText';
import { MemberRow } from './MemberRow';

interface MemberListProps {
  team: DisplayedTeam;
  updatedAtMs: number;
}

export function MemberList({ team, updatedAtMs }: MemberListProps): ReactNode {
  const { clock } = useServices();
  const { userId } = useSync();
  const hasPendingMinutes = useUnsentSessions().some(
    ({ syncState, localDate }) => syncState === 'pending' && localDate === team.localDate,
  );
  const ownNote = hasPendingMinutes ? 'Waiting to send' : null;
  return (
    <>
      <SectionHeader
        title={formatTrainedCount(team.members)}
        leading={<TallyMark width={26} litCount={countTrainedMembers(team.members)} />}
        trailing={
          <Text variant="caption" color="textSecondary" isTabular>
            {formatLastUpdated(updatedAtMs, clock.getTimeZone(), team.localDate)}
          </Text>
        }
      />
      <Card variant="list">
        {sortByTodaySeconds(team.members).map((member) => {
          const isViewer = member.userId === userId;
          const note = isViewer ? ownNote : formatDateDifference(member.localDate, team.localDate);
          return <MemberRow key={member.userId} member={member} isViewer={isViewer} note={note} />;
        })}
      </Card>
    </>
  );
}

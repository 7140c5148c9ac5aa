import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Team } from '@/api/types';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useOwnProgress } from '@/sync/useProgress';
import { spacing } from '@/theme';

import { MemberAvatar } from './MemberAvatar';
import { MemberSlots } from './MemberSlots';
import { mergeOwnProgress } from './mergeOwnProgress';
import { TeamEntryButtons } from './TeamEntryButtons';
import { sortByTodaySeconds } from './teamMembers';
import { useMembershipQuery } from './teamQueries';
import { formatTrainedCount } from './teamText';

function TeamTodayCard({ cachedTeam }: { cachedTeam: Team }): ReactNode {
  const team = mergeOwnProgress(cachedTeam, useOwnProgress().data);
  const members = sortByTodaySeconds(team.members);
  const trainedCount = formatTrainedCount(members);
  return (
    <Card aria-label={`${team.name}, ${trainedCount}`} onPress={() => router.navigate('/team')}>
      <View style={styles.heading}>
        <Text variant="cardTitle" style={styles.teamName}>
          {team.name}
        </Text>
        <View style={styles.link}>
          <Text variant="callout" color="textSecondary" isTabular>
            {trainedCount}
          </Text>
          <Icon source={ChevronRight} size={18} color="textMuted" />
        </View>
      </View>
      <MemberSlots
        memberCount={members.length}
        renderMember={(index, size) => <MemberAvatar member={members[index]} size={size} />}
      />
    </Card>
  );
}

function NoTeamCard({ formerTeamName }: { formerTeamName: string | null }): ReactNode {
  return (
    <Card>
      <View>
        <Text role="heading" variant="cardTitle">
          {formerTeamName === null ? 'Better together' : `You're no longer in ${formerTeamName}`}
        </Text>
        <Text variant="callout" color="textSecondary">
          Team up and see who has trained today.
        </Text>
      </View>
      <TeamEntryButtons createVariant="secondary" />
    </Card>
  );
}

export function HomeTeamCard(): ReactNode {
  const { data, isError, refetch } = useMembershipQuery();
  if (data?.team) return <TeamTodayCard cachedTeam={data.team} />;
  if (data) return <NoTeamCard formerTeamName={data.formerTeamName} />;
  if (!isError) return <Skeleton cardHeights={[126]} />;
  return (
    <Notice
      icon={CloudOff}
      message="Couldn't load your team."
      action={{ label: 'Retry', onPress: refetch }}
    />
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', columnGap: spacing.sm, flexDirection: 'row', flexWrap: 'wrap' },
  teamName: { flexGrow: 1, flexShrink: 1 },
  link: { alignItems: 'center', flexDirection: 'row' },
});

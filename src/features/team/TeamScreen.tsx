import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';

import type { Team } from '@/api/types';
import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { QueryFallback } from '@/features/loading/QueryFallback';
import { StaleDataNotice } from '@/features/loading/StaleDataNotice';
import { useRefreshAll } from '@/features/loading/useRefreshAll';
import { useSync } from '@/sync/SyncContext';

import { FormerTeamMessage } from './overview/FormerTeamMessage';
import { NoTeamMessage } from './overview/NoTeamMessage';
import { TeamOverview } from './overview/TeamOverview';
import { useMembershipQuery } from './teamQueries';
import { formatMemberCount } from './teamText';

function TeamHeader({ team }: { team: Team }): ReactNode {
  const { userId } = useSync();
  return (
    <Header
      title={team.name}
      overline={`${formatMemberCount(team.memberCount)} · ${team.dailyMinMinutes} min a day`}
      trailing={
        team.ownerId === userId && (
          <IconButton
            icon={Settings}
            accessibilityLabel="Team settings"
            onPress={() => router.navigate('/team-settings')}
          />
        )
      }
    />
  );
}

export function TeamScreen(): ReactNode {
  const refreshAll = useRefreshAll();
  const query = useMembershipQuery();
  const team = query.data?.team;

  function renderContent(): ReactNode {
    if (!query.data) return <QueryFallback query={query} cardHeights={[210, 346]} />;
    const { formerTeamName, updatedAtMs } = query.data;
    if (formerTeamName !== null) return <FormerTeamMessage teamName={formerTeamName} />;
    if (!team) return <NoTeamMessage />;
    return (
      <>
        <StaleDataNotice query={query} />
        <TeamOverview cachedTeam={team} updatedAtMs={updatedAtMs} />
      </>
    );
  }

  return (
    <Screen
      // Resets the scroll position when the user joins or leaves a team.
      key={team?.id}
      hasTabBar
      header={team ? <TeamHeader team={team} /> : <Header title="Team" />}
      onRefresh={refreshAll}
    >
      {renderContent()}
    </Screen>
  );
}

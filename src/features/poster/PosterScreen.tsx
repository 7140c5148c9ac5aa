import { useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { Header } from '@/components/Header';
import { navigateBack } from '@/components/navigateBack';
import { Screen } from '@/components/Screen';
import { QueryFallback } from '@/features/loading/QueryFallback';
import { NotFoundScreen } from '@/features/shell/NotFoundScreen';
import { useMilestones } from '@/sync/useMilestones';
import { useProfile } from '@/sync/useProfile';
import { ThemeContext } from '@/theme';

import { listPosters } from './posters';
import { PosterView } from './PosterView';

function PosterContent(): ReactNode {
  const { milestoneId } = useLocalSearchParams<{ milestoneId: string }>();
  const milestones = useMilestones();
  const profile = useProfile();
  if (!milestones.data || !profile.data) {
    return (
      <Screen header={<Header title="Milestone" onBack={navigateBack} />}>
        <QueryFallback query={milestones.data ? profile : milestones} cardHeights={[440]} />
      </Screen>
    );
  }
  const poster = listPosters(milestones.data).find(({ milestoneIds }) =>
    milestoneIds.includes(milestoneId),
  );
  if (!poster) return <NotFoundScreen />;
  return <PosterView key={milestoneId} poster={poster} displayName={profile.data.displayName} />;
}

export function PosterScreen(): ReactNode {
  return (
    <ThemeContext value="dark">
      <StatusBar style="light" />
      <PosterContent />
    </ThemeContext>
  );
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { hasErrorCode } from '@/api/ApiError';
import type { Progress } from '@/api/types';
import { Card } from '@/components/Card';
import { Header } from '@/components/Header';
import { navigateBack } from '@/components/navigateBack';
import { Screen } from '@/components/Screen';
import { StatRow } from '@/components/StatRow';
import { QueryFallback } from '@/features/loading/QueryFallback';
import { StaleDataNotice } from '@/features/loading/StaleDataNotice';
import { useRefreshAll } from '@/features/loading/useRefreshAll';
import { formatNumber } from '@/format/numbers';
import { useSync } from '@/sync/SyncContext';
import { useProgress } from '@/sync/useProgress';

import { FormerTeammateScreen } from './FormerTeammateScreen';
import { MilestonesSection } from './MilestonesSection';
import { RecentMinutesSection } from './RecentMinutesSection';
import { RecentPointsSection } from './RecentPointsSection';
import { TierBadgeRow } from './TierBadgeRow';

function SummaryCard({ progress }: { progress: Progress }): ReactNode {
  return (
    <Card variant="hero">
      <TierBadgeRow currentTier={progress.tier} />
      <StatRow
        stats={[
          { label: 'Day streak', value: formatNumber(progress.currentStreak) },
          { label: 'Best', value: formatNumber(progress.bestStreak) },
          { label: 'Points', value: formatNumber(progress.totalPoints) },
        ]}
      />
    </Card>
  );
}

export function MemberProgressScreen(): ReactNode {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const isOwn = useSync().userId === userId;
  const refreshAll = useRefreshAll();
  const progress = useProgress(userId);
  if (hasErrorCode(progress.error, 'notFound')) return <FormerTeammateScreen title="Progress" />;

  const title = isOwn ? 'Your progress' : (progress.data?.displayName ?? 'Progress');
  return (
    <Screen header={<Header title={title} onBack={navigateBack} />} onRefresh={refreshAll}>
      {progress.data ? (
        <>
          <StaleDataNotice query={progress} />
          <SummaryCard progress={progress.data} />
          <RecentMinutesSection progress={progress.data} />
          <RecentPointsSection userId={userId} />
          {isOwn && <MilestonesSection currentStreak={progress.data.currentStreak} />}
        </>
      ) : (
        <QueryFallback query={progress} cardHeights={[180, 186, 232]} />
      )}
    </Screen>
  );
}

import { router, useLocalSearchParams } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';

import { hasErrorCode } from '@/api/ApiError';
import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { Illustration } from '@/components/Illustration';
import { navigateBack } from '@/components/navigateBack';
import { Screen } from '@/components/Screen';
import { StatusMessage } from '@/components/StatusMessage';
import { QueryFallback } from '@/features/loading/QueryFallback';
import { useSync } from '@/sync/SyncContext';
import { usePoints } from '@/sync/usePoints';
import { useProgress } from '@/sync/useProgress';

import { FormerTeammateScreen } from './FormerTeammateScreen';
import { pointsExplanation } from './pointsExplanation';
import { PointsList } from './PointsList';

const TITLE = 'Points history';

function NoPointsMessage({ isOwn }: { isOwn: boolean }): ReactNode {
  return (
    <StatusMessage
      drawing={<Illustration icon={Star} />}
      title="No points yet"
      message={pointsExplanation}
    >
      {isOwn ? (
        <Button label="Start a workout" onPress={() => router.navigate('/exercises')} />
      ) : (
        <Button label="Go to Team" onPress={() => router.dismissTo('/team')} />
      )}
    </StatusMessage>
  );
}

export function PointsHistoryScreen(): ReactNode {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const isOwn = useSync().userId === userId;
  const points = usePoints(userId);
  const displayName = useProgress(userId).data?.displayName;
  if (hasErrorCode(points.error, 'notFound')) return <FormerTeammateScreen title={TITLE} />;

  const header = <Header title={TITLE} onBack={navigateBack} />;
  if (points.data && points.data.entries.length > 0) {
    return (
      <Screen header={header} isScrollable={false}>
        <PointsList
          query={points}
          teammateName={isOwn ? undefined : displayName}
          {...points.data}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} onRefresh={points.refetch}>
      {points.data ? (
        <NoPointsMessage isOwn={isOwn} />
      ) : (
        <QueryFallback query={points} cardHeights={[98, 124, 124, 124]} />
      )}
    </Screen>
  );
}

import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Progress } from '@/api/types';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { QueryFallback } from '@/features/loading/QueryFallback';
import { useRefreshAll } from '@/features/loading/useRefreshAll';
import { useOpenDuePoster } from '@/features/poster/useOpenDuePoster';
import { HomeTeamCard } from '@/features/team/HomeTeamCard';
import { formatDate } from '@/format/dates';
import { useToday } from '@/sync/SyncContext';
import { useOwnProgress } from '@/sync/useProgress';
import { layout } from '@/theme';

import { GoalCard } from './GoalCard';
import { SettingsButton } from './SettingsButton';
import { StreakCard } from './StreakCard';
import { SyncStatus } from './SyncStatus';
import { TierCard } from './TierCard';

function ProgressCards({ progress }: { progress: Progress }): ReactNode {
  const openProgress = () => router.navigate(`/progress/${progress.userId}`);
  return (
    <View style={styles.cards}>
      <StreakCard progress={progress} onPress={openProgress} />
      <TierCard progress={progress} onPress={openProgress} />
    </View>
  );
}

export function HomeScreen(): ReactNode {
  const dateText = formatDate(useToday(), 'withWeekday');
  const progress = useOwnProgress();
  const refreshAll = useRefreshAll();
  useOpenDuePoster();
  return (
    <Screen
      hasTabBar
      header={<Header overline={dateText} title="Today" trailing={<SettingsButton />} />}
      onRefresh={refreshAll}
    >
      <GoalCard progress={progress.data} />
      <SyncStatus hasProgress={progress.data !== undefined} />
      {progress.data ? (
        <>
          <ProgressCards progress={progress.data} />
          <HomeTeamCard />
        </>
      ) : (
        <QueryFallback query={progress} cardHeights={[118, 124]} isCompact />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: layout.cardGap },
});

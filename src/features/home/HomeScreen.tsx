import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Progress } from '@/api/types';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { QueryFallback } from '@/features/loading/QueryFallback';
import { useOpenDuePoster } from '@/features/poster/useOpenDuePoster';
import { useRefreshAll } from '@/features/progress/useRefreshAll';
import { HomeTeamCard } from '@/features/team/HomeTeamCard';
import { formatDate } from '@/format/dates';
import { useToday } from '@/sync/SyncContext';
import { useOwnProgress } from '@/sync/useProgress';
import { layout } from '@/theme';

import { GoalCard } from './GoalCard';
import { SettingsButton } from './SettingsButton';
import { StartButton } from './StartButton';
import { StreakCard } from './StreakCard';
import { SyncStatus } from './SyncStatus';
import { TierCard } from './TierCard';

/** With larger text, seven weekday letters no longer fit half of the screen's width. */
const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.2;

function ProgressCards({ progress }: { progress: Progress }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const openProgress = () => router.navigate(`/progress/${progress.userId}`);
  return (
    <View style={[styles.cards, fontScale <= MAX_SIDE_BY_SIDE_FONT_SCALE && styles.sideBySide]}>
      <StreakCard progress={progress} onPress={openProgress} />
      <TierCard progress={progress} onPress={openProgress} />
    </View>
  );
}

export function HomeScreen(): ReactNode {
  const refreshAll = useRefreshAll();
  const today = useToday();
  const progress = useOwnProgress();
  useOpenDuePoster();
  return (
    <Screen
      hasTabBar
      header={
        <Header
          overline={formatDate(today, 'withWeekday')}
          title="Today"
          trailing={<SettingsButton />}
        />
      }
      // A workout needs nothing from the server, so Start stays available without the figures.
      footer={!progress.data && progress.error ? <StartButton /> : undefined}
      onRefresh={refreshAll}
    >
      {progress.data ? (
        <>
          <GoalCard progress={progress.data} />
          <SyncStatus />
          <ProgressCards progress={progress.data} />
          <HomeTeamCard />
        </>
      ) : (
        <>
          <SyncStatus />
          <QueryFallback query={progress} cardHeights={[330, 118, 122]} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: layout.cardGap },
  sideBySide: { flexDirection: 'row' },
});

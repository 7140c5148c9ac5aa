import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { SectionHeader } from '@/components/SectionHeader';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useRefreshControl } from '@/components/useRefreshControl';
import { StaleDataNotice } from '@/features/loading/StaleDataNotice';
import { formatRelativeDate } from '@/format/dates';
import { formatNumber } from '@/format/numbers';
import type { LedgerEntry } from '@/sync/merge/points';
import { useToday } from '@/sync/SyncContext';
import type { PointsResult } from '@/sync/usePoints';
import { layout, spacing } from '@/theme';

import { groupBy } from './groupBy';
import { PointsRow } from './PointsRow';

interface TotalCardProps {
  totalPoints: number;
  /** Undefined for the user's own points. */
  teammateName: string | undefined;
}

interface PointsListProps extends TotalCardProps {
  query: PointsResult;
  entries: readonly LedgerEntry[];
}

function TotalCard({ totalPoints, teammateName }: TotalCardProps): ReactNode {
  const total = formatNumber(totalPoints);
  const caption = teammateName ? `points earned by ${teammateName}` : 'points in total';
  return (
    <Card variant="hero" style={styles.totalCard}>
      <View accessible role="group" aria-label={`${total} ${caption}`} style={styles.total}>
        <Text variant="hero" isTabular>
          {total}
        </Text>
        <Text variant="callout" color="textSecondary">
          {caption}
        </Text>
      </View>
      <Icon source={Star} size={40} color="accent" strokeWidth={1.8} />
    </Card>
  );
}

function DayEntries({ entries }: { entries: readonly LedgerEntry[] }): ReactNode {
  const today = useToday();
  return (
    <View style={styles.section}>
      <SectionHeader title={formatRelativeDate(entries[0].localDate, today)} />
      <Card variant="list">
        {entries.map((entry) => (
          <PointsRow
            key={entry.id}
            entry={entry}
            subtitle={`Total ${formatNumber(entry.runningTotal)}`}
          />
        ))}
      </Card>
    </View>
  );
}

function NextPageStatus({ query }: { query: PointsResult }): ReactNode {
  if (!query.hasNextPage) return null;
  if (!query.error || query.isFetchingNextPage) return <Skeleton cardHeights={[72]} />;
  return (
    <Notice
      message="Couldn't load earlier points."
      action={{ label: 'Retry', onPress: query.fetchNextPage }}
    />
  );
}

export function PointsList({ query, entries, ...totalCardProps }: PointsListProps): ReactNode {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(query.refetch);
  return (
    <FlatList
      testID="points-list"
      // Lets a hardware keyboard scroll the list, which has no control of its own.
      tabIndex={0}
      data={groupBy(entries, ({ localDate }) => localDate)}
      keyExtractor={([{ localDate }]) => localDate}
      renderItem={({ item }) => <DayEntries entries={item} />}
      ListHeaderComponent={
        <View style={styles.section}>
          {!query.isFetchNextPageError && <StaleDataNotice query={query} />}
          <TotalCard {...totalCardProps} />
        </View>
      }
      ListFooterComponent={<NextPageStatus query={query} />}
      // Each change of the footer's height reaches the end again, so a failed page would loop.
      onEndReached={() => !query.error && query.fetchNextPage()}
      initialNumToRender={5}
      windowSize={7}
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.sm }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: layout.gutter, paddingTop: layout.cardGap },
  section: { gap: layout.cardGap, paddingBottom: layout.cardGap },
  total: { flex: 1 },
  totalCard: { alignItems: 'center', flexDirection: 'row', justifyContent: 'space-between' },
});

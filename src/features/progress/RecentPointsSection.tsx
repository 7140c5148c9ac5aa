import { router } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { QueryFallback } from '@/features/loading/QueryFallback';
import { formatRelativeDate } from '@/format/dates';
import type { LedgerEntry } from '@/sync/merge/points';
import { useToday } from '@/sync/SyncContext';
import { usePoints } from '@/sync/usePoints';
import { spacing } from '@/theme';

import { pointsExplanation } from './pointsExplanation';
import { PointsRow } from './PointsRow';

const RECENT_ENTRY_COUNT = 4;

function RecentEntries({ entries }: { entries: readonly LedgerEntry[] }): ReactNode {
  const today = useToday();
  return (
    <Card variant="list">
      {entries.length === 0 && (
        <ListRow
          title="No points yet"
          subtitle={pointsExplanation}
          leading={<IconTile icon={Star} />}
        />
      )}
      {entries.slice(0, RECENT_ENTRY_COUNT).map((entry) => (
        <PointsRow
          key={entry.id}
          entry={entry}
          subtitle={formatRelativeDate(entry.localDate, today)}
        />
      ))}
    </Card>
  );
}

export function RecentPointsSection({ userId }: { userId: string }): ReactNode {
  const points = usePoints(userId);
  return (
    <>
      <SectionHeader
        title="Points"
        trailing={
          <Touchable
            aria-label="See all points"
            onPress={() => router.navigate(`/points/${userId}`)}
            style={styles.link}
          >
            <Text variant="label" color="accent">
              See all
            </Text>
          </Touchable>
        }
      />
      {points.data ? (
        <RecentEntries entries={points.data.entries} />
      ) : (
        <QueryFallback query={points} cardHeights={[232]} isCompact />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The target reaches into the gaps above and below, so that the header keeps its height.
  link: { alignItems: 'flex-end', justifyContent: 'center', marginVertical: -spacing.sm },
});

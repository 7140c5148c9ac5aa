import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import Flame from 'lucide-react-native/icons/flame';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { TierBadge } from '@/components/TierBadge';
import { QueryFallback } from '@/features/loading/QueryFallback';
import { getNextPosterStreakDays, listPosters, type Poster } from '@/features/poster/posters';
import { formatDate } from '@/format/dates';
import { formatCount } from '@/format/numbers';
import { tierNames } from '@/format/tiers';
import { useMilestones } from '@/sync/useMilestones';

/** An unbroken streak earns nine posters, so only a user with several streaks has a second page. */
const PAGE_SIZE = 10;

function NextMilestoneRow({ currentStreak }: { currentStreak: number }): ReactNode {
  const streakDays = getNextPosterStreakDays(currentStreak);
  if (streakDays === null) return null;
  return (
    <ListRow
      title={`Next: ${streakDays}-day streak`}
      titleColor="textSecondary"
      subtitle={`${formatCount(streakDays - currentStreak, 'more day')} for a poster to share`}
      leading={<IconTile icon={Flag} color="textMuted" />}
    />
  );
}

function PosterRow({ poster }: { poster: Poster }): ReactNode {
  const { localDate, milestoneIds, newTier, streakDays } = poster;
  const title = newTier
    ? `${tierNames[newTier]} tier · ${streakDays} days`
    : `${streakDays}-day streak`;
  return (
    <ListRow
      title={title}
      subtitle={formatDate(localDate, 'withYear')}
      leading={
        newTier ? <TierBadge tier={newTier} size={38} /> : <IconTile icon={Flame} color="flame" />
      }
      onPress={() => router.navigate(`/poster/${milestoneIds[0]}`)}
    />
  );
}

export function MilestonesSection({ currentStreak }: { currentStreak: number }): ReactNode {
  const milestones = useMilestones();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const posters = milestones.data && listPosters(milestones.data);
  return (
    <>
      <SectionHeader title="Milestones" />
      {posters ? (
        <Card variant="list">
          <NextMilestoneRow currentStreak={currentStreak} />
          {posters.slice(0, visibleCount).map((poster) => (
            <PosterRow key={poster.milestoneIds[0]} poster={poster} />
          ))}
          {posters.length > visibleCount && (
            <Button
              label="Show earlier"
              variant="plain"
              onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
            />
          )}
        </Card>
      ) : (
        <QueryFallback query={milestones} cardHeights={[124]} isCompact />
      )}
    </>
  );
}

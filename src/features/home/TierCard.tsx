import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Progress } from '@/api/types';
import { Text } from '@/components/Text';
import { TierBadge } from '@/components/TierBadge';
import { formatCount } from '@/format/numbers';
import { tierNames } from '@/format/tiers';
import { radii, spacing, useStyles, type Palette } from '@/theme';
import { getNextPersonalTier, minStreakDaysByTier } from '@rules/tiers';

import { ProgressLinkCard } from './ProgressLinkCard';

interface TierCardProps {
  progress: Progress;
  onPress: () => void;
}

function getNextTierProgress({ currentStreak, tier }: Progress): {
  fraction: number;
  text: string;
} {
  const next = getNextPersonalTier(currentStreak);
  if (!next) return { fraction: 1, text: 'The top tier' };
  const completedDays = currentStreak - minStreakDaysByTier[tier];
  return {
    fraction: completedDays / (completedDays + next.remainingDays),
    text: `${formatCount(next.remainingDays, 'day')} to ${tierNames[next.tier]}`,
  };
}

export function TierCard({ progress, onPress }: TierCardProps): ReactNode {
  const styles = useStyles(createStyles);
  const tierName = tierNames[progress.tier];
  const nextTier = getNextTierProgress(progress);
  const points = formatCount(progress.totalPoints, 'point');
  return (
    <ProgressLinkCard
      symbol={<TierBadge tier={progress.tier} size={24} />}
      title={tierName}
      footer={points}
      accessibilityLabel={`Tier: ${tierName}. ${nextTier.text}. ${points}.`}
      onPress={onPress}
    >
      <View style={styles.nextTier}>
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${nextTier.fraction * 100}%` }]} />
        </View>
        <Text variant="caption" color="textSecondary" style={styles.caption}>
          {nextTier.text}
        </Text>
      </View>
    </ProgressLinkCard>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    nextTier: { gap: spacing.xxs },
    track: {
      backgroundColor: palette.track,
      borderRadius: radii.pill,
      flexDirection: 'row',
      height: 8,
      // With its margins, as high as the streak card's dots.
      marginVertical: 2.5,
      overflow: 'hidden',
    },
    // Reaches into the card's padding, so that "39 days to Platinum" is one line at 320 points.
    caption: { marginRight: -spacing.xs },
    fill: { backgroundColor: palette.accent, borderRadius: radii.pill },
  });

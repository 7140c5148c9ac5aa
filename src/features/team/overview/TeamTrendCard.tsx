import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BarChart, type Bar } from '@/components/BarChart';
import { Card } from '@/components/Card';
import { useIsNarrowScreen } from '@/components/screenSize';
import { Text } from '@/components/Text';
import { TierBadge } from '@/components/TierBadge';
import { formatDate } from '@/format/dates';
import { tierNames } from '@/format/tiers';
import { spacing } from '@/theme';

import type { DisplayedTeam } from '../mergeOwnProgress';
import { formatGoalRate } from '../teamText';

interface TeamTrendCardProps {
  team: DisplayedTeam;
  variant: 'hero' | 'plain';
}

/** The team's tier above its minutes on each of the last seven days. */
export function TeamTrendCard({ team, variant }: TeamTrendCardProps): ReactNode {
  const isNarrowScreen = useIsNarrowScreen();
  const bars = team.trend.map(({ localDate, memberMinutes }): Bar => {
    const isToday = localDate === team.localDate;
    return {
      key: localDate,
      value: memberMinutes,
      color: isToday ? 'accent' : 'accentDimmed',
      label: isToday ? 'Today' : formatDate(localDate, 'weekday'),
      unit: isToday && !isNarrowScreen ? 'min' : undefined,
      isEmphasized: isToday,
    };
  });
  const barSummary = bars.map(({ label, value }) => `${label} ${value}`).join(', ');
  return (
    <Card variant={variant}>
      <View style={styles.tier}>
        <TierBadge tier={team.tier} size={48} />
        <View style={styles.tierText}>
          <Text role="heading" variant="cardTitle">
            {tierNames[team.tier]} team
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatGoalRate(team.goalRate, isNarrowScreen ? '\n' : ' · ')}
          </Text>
        </View>
      </View>
      <BarChart
        bars={bars}
        height={76}
        minScaleValue={team.dailyMinMinutes * team.memberCount}
        summary={`Team minutes in the last ${bars.length} days: ${barSummary}`}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  tier: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  tierText: { flex: 1 },
});

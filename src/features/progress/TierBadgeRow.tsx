import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { TierBadge } from '@/components/TierBadge';
import { tierNames } from '@/format/tiers';
import { spacing } from '@/theme';
import { tiers, type Tier } from '@rules/tiers';

/** All five badges: the current one large, and those not yet reached dimmed. */
export function TierBadgeRow({ currentTier }: { currentTier: Tier }): ReactNode {
  const currentIndex = tiers.indexOf(currentTier);
  return (
    <View
      accessible
      role="img"
      aria-label={`${tierNames[currentTier]} tier, ${currentIndex + 1} of ${tiers.length}`}
      style={styles.row}
    >
      {tiers.map((tier, index) => {
        const isCurrent = index === currentIndex;
        return (
          <View key={tier} style={styles.tier}>
            <View style={index > currentIndex && styles.unreached}>
              <TierBadge tier={tier} size={isCurrent ? 64 : 38} />
            </View>
            <Text
              variant={isCurrent ? 'captionStrong' : 'caption'}
              color={isCurrent ? 'text' : 'textSecondary'}
              allowFontScaling={false}
            >
              {tierNames[tier]}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-around',
    marginHorizontal: -spacing.xs,
  },
  tier: { alignItems: 'center', gap: spacing.xxs },
  unreached: { opacity: 0.35 },
});

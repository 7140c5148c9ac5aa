import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Text } from './Text';

interface Stat {
  value: string;
  label: string;
}

/** Figures side by side, each above its label. They wrap when the text is large. */
export function StatRow({ stats }: { stats: readonly Stat[] }): ReactNode {
  return (
    <View style={styles.row}>
      {stats.map(({ value, label }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.stat}
        >
          <Text variant="metric" isTabular>
            {value}
          </Text>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  stat: { alignItems: 'center', flexGrow: 1, minWidth: '33%' },
});

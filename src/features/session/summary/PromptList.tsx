import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { formatNumber } from '@/format/numbers';
import { promptKinds } from '@/pose/prompts';
import type { PromptCounts, PromptKind } from '@/pose/session/sessionTypes';
import { spacing } from '@/theme';

import { promptIcons } from '../promptIcons';

const promptLabels: Record<PromptKind, string> = {
  outOfFrame: 'Out of frame',
  lowLight: 'Low light',
  badAngle: 'Camera angle',
  smallRange: 'Small range',
};

export function PromptList({ promptCounts }: { promptCounts: PromptCounts }): ReactNode {
  return (
    <Card>
      {promptKinds.map((kind) => {
        const count = formatNumber(promptCounts[kind]);
        const color = promptCounts[kind] > 0 ? 'text' : 'textMuted';
        return (
          <View
            key={kind}
            accessible
            role="group"
            aria-label={`${promptLabels[kind]}: ${count}`}
            style={styles.row}
          >
            <Icon source={promptIcons[kind]} color={color} />
            <Text variant="callout" color={color} style={styles.label}>
              {promptLabels[kind]}
            </Text>
            <Text variant="bodyStrong" color={color} isTabular>
              {count}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1 },
});

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';

interface ProgressLinkCardProps {
  symbol: ReactNode;
  title: string;
  footer: string;
  accessibilityLabel: string;
  onPress: () => void;
  children: ReactNode;
}

/** The shared form of the streak card and the tier card. */
export function ProgressLinkCard({
  symbol,
  title,
  footer,
  accessibilityLabel,
  onPress,
  children,
}: ProgressLinkCardProps): ReactNode {
  return (
    <Card aria-label={accessibilityLabel} onPress={onPress} style={styles.card}>
      <View style={styles.titleRow}>
        {symbol}
        <Text variant="cardTitle" style={styles.text}>
          {title}
        </Text>
      </View>
      {children}
      <View style={styles.footerRow}>
        <Text variant="label" style={styles.text}>
          {footer}
        </Text>
        <Icon source={ChevronRight} size={14} color="textMuted" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
  },
  titleRow: { alignItems: 'center', flexDirection: 'row', gap: 6 },
  footerRow: { alignItems: 'center', flexDirection: 'row', marginTop: 'auto' },
  text: { flex: 1 },
});

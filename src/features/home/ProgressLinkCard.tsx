import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { useFontScale } from '@/components/screenSize';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';

/** Two cards share a row of a 320-point screen. With larger text each takes a row of its own. */
const MIN_WIDTH = 132;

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
  const flexBasis = MIN_WIDTH * useFontScale();
  return (
    <Card aria-label={accessibilityLabel} onPress={onPress} style={[styles.card, { flexBasis }]}>
      <View style={styles.titleRow}>
        {symbol}
        <Text variant="cardTitle" style={styles.text}>
          {title}
        </Text>
      </View>
      {children}
      <View style={styles.footerRow}>
        <Text variant="captionStrong" style={styles.text}>
          {footer}
        </Text>
        <Icon source={ChevronRight} size={14} color="textMuted" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    gap: spacing.xs,
    // A card's usual 16 on a 390-point screen, and less where the width is short.
    paddingHorizontal: '4.4%',
    paddingVertical: spacing.sm,
  },
  titleRow: { alignItems: 'center', flexDirection: 'row', gap: 6 },
  footerRow: {
    alignItems: 'center',
    flexDirection: 'row',
    marginRight: -spacing.xxs,
    marginTop: 'auto',
  },
  text: { flex: 1 },
});

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type ColorName } from '@/theme';

import { Icon } from './Icon';
import { useHasLargeText } from './screenSize';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  /** A string is set as a caption. */
  subtitle?: ReactNode;
  /** A decoration. Omitted with large text. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Makes the row one button, and adds a chevron. */
  onPress?: () => void;
  /** Replaces the row's text as the name of the button. */
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  onPress,
  accessibilityLabel,
}: ListRowProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const content = (
    <>
      {!hasLargeText && leading}
      <View style={styles.text}>
        <Text variant="bodyStrong" color={titleColor}>
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.row}>
      {content}
      <Icon source={ChevronRight} size={18} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: 54,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
});

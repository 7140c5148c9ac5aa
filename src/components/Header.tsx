import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

/** A longer title, such as a team's name, is set smaller so that it fits two lines at 320 points. */
const MAX_LARGE_TITLE_LENGTH = 18;

interface HeaderProps {
  title: string;
  /** A line in capitals above the title. */
  overline?: string;
  /** Shows the back button. Most screens pass `navigateBack`. */
  onBack?: () => void;
  trailing?: ReactNode;
  /** Sets a title of any length smaller, where a second line would take needed room. */
  isCompact?: boolean;
}

export function Header({ title, overline, onBack, trailing, isCompact }: HeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon={ChevronLeft} accessibilityLabel="Back" onPress={onBack} />}
      <View style={styles.text}>
        {overline !== undefined && (
          <Text variant="section" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {overline}
          </Text>
        )}
        <Text
          role="heading"
          variant={isCompact || title.length > MAX_LARGE_TITLE_LENGTH ? 'metric' : 'screenTitle'}
          maxFontSizeMultiplier={1.3}
          numberOfLines={2}
        >
          {title}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: layout.minTouchSize + spacing.xs + spacing.sm,
    paddingBottom: spacing.sm,
    paddingHorizontal: layout.gutter,
    paddingTop: spacing.xs,
  },
  text: { flex: 1 },
});

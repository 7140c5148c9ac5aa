import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { useIsShortScreen } from './screenSize';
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
  // The header does not scroll away, so larger text in it takes room from the content.
  const maxFontScale = useIsShortScreen() ? 1 : 1.3;
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon={ChevronLeft} accessibilityLabel="Back" onPress={onBack} />}
      <View style={styles.text}>
        {overline !== undefined && (
          <Text variant="section" color="textSecondary" maxFontSizeMultiplier={maxFontScale}>
            {overline}
          </Text>
        )}
        <Text
          role="heading"
          variant={isCompact || title.length > MAX_LARGE_TITLE_LENGTH ? 'metric' : 'screenTitle'}
          maxFontSizeMultiplier={maxFontScale}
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
    minHeight: layout.minTouchSize + spacing.xs,
    paddingHorizontal: layout.gutter,
    paddingVertical: spacing.xxs,
  },
  text: { flex: 1 },
});

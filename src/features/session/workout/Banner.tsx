import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconSource } from '@/components/Icon';
import { useIsShortScreen } from '@/components/screenSize';
import { Text } from '@/components/Text';
import { layout, radii, spacing, usePalette, type ColorName } from '@/theme';

const colorsByTone = {
  warning: { fill: 'warning', content: 'onWarning' },
  success: { fill: 'success', content: 'onSuccess' },
  neutral: { fill: 'track', content: 'text' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

export interface BannerProps {
  tone: keyof typeof colorsByTone;
  icon: IconSource;
  title: string;
  message?: string;
}

/** A message over the camera picture that reads from 3 m. */
export function Banner({ tone, icon, title, message }: BannerProps): ReactNode {
  const palette = usePalette();
  const isShortScreen = useIsShortScreen();
  const { fill, content } = colorsByTone[tone];
  return (
    <View
      accessible
      role="alert"
      style={[
        styles.banner,
        isShortScreen && styles.shortBanner,
        { backgroundColor: palette[fill] },
      ]}
    >
      <Icon source={icon} size={isShortScreen ? 40 : 56} color={content} strokeWidth={2.4} />
      <View style={styles.text}>
        <Text
          variant={isShortScreen ? 'screenTitle' : 'hero'}
          color={content}
          maxFontSizeMultiplier={1.1}
        >
          {title}
        </Text>
        {message !== undefined && (
          <Text
            variant={isShortScreen ? 'bodyStrong' : 'cardTitle'}
            color={content}
            maxFontSizeMultiplier={1.3}
          >
            {message}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    borderCurve: 'continuous',
    borderRadius: radii.xl,
    flexDirection: 'row',
    gap: spacing.md,
    marginHorizontal: layout.gutter,
    padding: spacing.lg,
  },
  shortBanner: { gap: spacing.sm, padding: spacing.md },
  text: { flex: 1 },
});

import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { MAX_FONT_SCALE, textStyles, usePalette, type ColorName, type TextVariant } from '@/theme';

/** Text grows with the system setting up to this size, so that a word still fits a 320-point line. */
const MAX_SCALED_FONT_SIZE = 42;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives all digits one width, for numbers that change. */
  isTabular?: boolean;
}

export function getMaxFontScale(variant: TextVariant): number {
  return Math.max(1, Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / textStyles[variant].fontSize));
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered = false,
  isTabular = false,
  style,
  ...textProps
}: TextProps): ReactNode {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        textStyles[variant],
        { color: palette[color] },
        isCentered ? styles.centered : styles.leading,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  // Explicit, so that a name in a right-to-left script lines up with the text around it.
  leading: { textAlign: 'left' },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});

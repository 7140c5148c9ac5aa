import type { ReactNode } from 'react';

import { Text } from '@/components/Text';
import { textStyles, type ColorName } from '@/theme';

// Upper bounds of the advance of Inter ExtraBold's tabular glyphs, with the variants' letter spacing.
const DIGIT_WIDTH_EM = 0.65;
const COLON_WIDTH_EM = 0.3;

interface FittedNumberProps {
  /** Digits and colons. */
  value: string;
  variant: 'timer' | 'counter' | 'display' | 'hero';
  maxWidth: number;
  color?: ColorName;
}

/** A large changing number on one line. Its font shrinks only when a further digit needs the room. */
export function FittedNumber({ value, variant, maxWidth, color }: FittedNumberProps): ReactNode {
  const { fontSize, lineHeight, letterSpacing = 0 } = textStyles[variant];
  const widthEm = [...value].reduce(
    (sum, character) => sum + (character === ':' ? COLON_WIDTH_EM : DIGIT_WIDTH_EM),
    0,
  );
  const scale = Math.min(1, maxWidth / (widthEm * fontSize));
  return (
    <Text
      variant={variant}
      color={color}
      isTabular
      allowFontScaling={false}
      style={{
        fontSize: fontSize * scale,
        lineHeight: lineHeight * scale,
        letterSpacing: letterSpacing * scale,
        // Android clips the last glyph by a negative letter spacing.
        paddingRight: -letterSpacing * scale,
      }}
    >
      {value}
    </Text>
  );
}

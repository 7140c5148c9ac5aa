import type { TextStyle, ViewStyle } from 'react-native';

import { layout, radii, type Palette } from '@/theme';

interface InputState {
  isFocused: boolean;
  hasError: boolean;
}

function getBorderColor(palette: Palette, { isFocused, hasError }: InputState): string {
  if (hasError) return palette.error;
  return isFocused ? palette.accent : palette.outline;
}

/** Returns the fill and border of a text input, or of one box of a code. */
export function getInputBoxStyle(palette: Palette, state: InputState): TextStyle & ViewStyle {
  return {
    backgroundColor: palette.inset,
    borderColor: getBorderColor(palette, state),
    borderCurve: 'continuous',
    borderRadius: radii.md,
    borderWidth: 1.5,
    minHeight: layout.controlHeight,
  };
}

import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import type { TextStyle } from 'react-native';

export const fontAssets = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
};

// Android selects a custom font by family name alone, so each weight is a family.
const fontFamilies = {
  400: 'Inter_400Regular',
  500: 'Inter_500Medium',
  600: 'Inter_600SemiBold',
  700: 'Inter_700Bold',
  800: 'Inter_800ExtraBold',
} satisfies Record<number, keyof typeof fontAssets>;

function createTextStyle(
  fontSize: number,
  lineHeight: number,
  weight: keyof typeof fontFamilies,
  letterSpacing = 0,
): TextStyle & { fontSize: number; lineHeight: number } {
  return { fontSize, lineHeight, fontFamily: fontFamilies[weight], letterSpacing };
}

/** The largest factor by which the system's text size enlarges any text. */
export const MAX_FONT_SCALE = 2;

export const textStyles = {
  timer: createTextStyle(124, 130, 800, -4),
  counter: createTextStyle(88, 92, 800, -3),
  display: createTextStyle(56, 62, 800, -2),
  hero: createTextStyle(38, 44, 800, -1),
  screenTitle: createTextStyle(28, 34, 700, -0.5),
  metric: createTextStyle(22, 28, 700, -0.3),
  cardTitle: createTextStyle(18, 24, 700, -0.2),
  body: createTextStyle(16, 24, 400),
  bodyStrong: createTextStyle(16, 22, 600),
  button: createTextStyle(16, 20, 700),
  callout: createTextStyle(15, 22, 500),
  calloutStrong: createTextStyle(15, 22, 600),
  label: createTextStyle(13, 18, 600),
  timerLabel: { ...createTextStyle(16, 20, 700, 0.6), textTransform: 'uppercase' },
  section: { ...createTextStyle(13, 18, 700, 0.6), textTransform: 'uppercase' },
  caption: createTextStyle(12, 16, 500),
  captionStrong: createTextStyle(12, 16, 700),
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

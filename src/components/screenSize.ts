import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { layout, MAX_FONT_SCALE } from '@/theme';

/** Phones with a 16:9 screen are at most 667 points high. */
const MAX_SHORT_SCREEN_HEIGHT = 700;
/** The most common width of Android phones. */
const MIN_REGULAR_SCREEN_WIDTH = 360;
/** Above this scale, words break in a half-width card or between two columns of a row. */
const MAX_REGULAR_FONT_SCALE = 1.3;

/** Returns the factor by which body text is enlarged. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

export function useHasLargeText(): boolean {
  return useFontScale() > MAX_REGULAR_FONT_SCALE;
}

export function useIsShortScreen(): boolean {
  return useSafeAreaFrame().height <= MAX_SHORT_SCREEN_HEIGHT;
}

/** Returns whether a line holds few words, because of the screen's width or the text size. */
export function useIsNarrowScreen(): boolean {
  return useSafeAreaFrame().width / useFontScale() < MIN_REGULAR_SCREEN_WIDTH;
}

/** Returns the width between a screen's gutters. */
export function useContentWidth(): number {
  return Math.min(useSafeAreaFrame().width, layout.maxContentWidth) - 2 * layout.gutter;
}

import { useSafeAreaFrame } from 'react-native-safe-area-context';

/** Phones with a 16:9 screen are at most 667 points high. */
const MAX_SHORT_SCREEN_HEIGHT = 700;

export function useIsShortScreen(): boolean {
  return useSafeAreaFrame().height <= MAX_SHORT_SCREEN_HEIGHT;
}

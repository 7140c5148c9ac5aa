import { useTypeface } from '@shopify/react-native-skia';

import { fontAssets } from '@/theme';
import type { Tier } from '@rules/tiers';

import { recordPosterPictures, type PosterPictures } from './drawing/posterPictures';
import type { PosterTexts } from './posterTexts';

/** Returns null until Skia has read the bundled fonts. */
export function usePosterPictures(texts: PosterTexts, newTier: Tier | null): PosterPictures | null {
  const medium = useTypeface(fontAssets.Inter_500Medium);
  const bold = useTypeface(fontAssets.Inter_700Bold);
  const extraBold = useTypeface(fontAssets.Inter_800ExtraBold);
  if (!medium || !bold || !extraBold) return null;
  return recordPosterPictures(texts, newTier, [medium, bold, extraBold]);
}

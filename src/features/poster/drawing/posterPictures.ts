import {
  createPicture,
  ImageFormat,
  Skia,
  type SkPicture,
  type SkTypeface,
} from '@shopify/react-native-skia';

import { badgeGradients, posterColors } from '@/theme';
import type { Tier } from '@rules/tiers';

import type { PosterTexts } from '../posterTexts';
import { drawBackground } from './drawBackground';
import { drawEmblem } from './drawEmblem';
import { drawTexts } from './drawTexts';
import { posterLayout } from './posterLayout';
import { createFontProvider } from './textLine';

/** The drawing that both the screen and the PNG replay. The emblem is apart so that it can move. */
export interface PosterPictures {
  card: SkPicture;
  emblem: SkPicture;
}

const { width, height } = posterLayout;

export function recordPosterPictures(
  texts: PosterTexts,
  newTier: Tier | null,
  typefaces: readonly SkTypeface[],
): PosterPictures {
  const [emblemColor] = newTier ? badgeGradients[newTier] : posterColors.flameGradient;
  const card = createPicture(
    (canvas) => {
      drawBackground(canvas, emblemColor);
      drawTexts(canvas, createFontProvider(typefaces), texts);
    },
    { width, height },
  );
  const emblem = createPicture((canvas) => drawEmblem(canvas, newTier), { width, height });
  return { card, emblem };
}

export function encodePosterPng({ card, emblem }: PosterPictures): Uint8Array {
  // `Make` draws on the CPU. `MakeOffscreen` would need a GPU context on the JavaScript thread.
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Could not allocate a surface of ${width}×${height} pixels.`);
  const canvas = surface.getCanvas();
  canvas.drawPicture(card);
  canvas.drawPicture(emblem);
  const image = surface.makeImageSnapshot();
  const pngBytes = image.encodeToBytes(ImageFormat.PNG);
  image.dispose();
  surface.dispose();
  return pngBytes;
}

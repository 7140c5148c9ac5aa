export interface ImageSize {
  widthPixels: number;
  heightPixels: number;
}

/** One camera frame, scaled to `getSourceSize`. */
export interface SourceImage extends ImageSize {
  /** Upright, unmirrored RGB bytes in row-major order, without padding. */
  pixels: Uint8Array;
  /** Capture time on a monotonic clock. */
  timestampMs: number;
  isDeviceUpright: boolean;
}

export const CHANNEL_COUNT = 3;

/** At 3.5 m this leaves about one source pixel for each pixel of the landmark model's input. */
const SOURCE_LONG_SIDE_PIXELS = 512;

/** A prime, so that the samples do not line up in columns. It leaves about 900 samples. */
const LUMA_SAMPLE_STRIDE_PIXELS = 211;

/** Returns the size to scale a camera frame to. It keeps the aspect ratio. */
export function getSourceSize(frameWidthPixels: number, frameHeightPixels: number): ImageSize {
  'worklet';
  const scale = SOURCE_LONG_SIDE_PIXELS / Math.max(frameWidthPixels, frameHeightPixels);
  return {
    widthPixels: Math.round(frameWidthPixels * scale),
    heightPixels: Math.round(frameHeightPixels * scale),
  };
}

/** Throws unless `image.pixels` holds exactly one RGB triple per pixel. */
export function assertPixelLayout(image: SourceImage): void {
  'worklet';
  const expectedLength = image.widthPixels * image.heightPixels * CHANNEL_COUNT;
  if (image.pixels.length !== expectedLength) {
    throw new Error(
      `Expected pixels.length=${expectedLength} for ${image.widthPixels}x${image.heightPixels} RGB, received ${image.pixels.length}.`,
    );
  }
}

/** Returns the mean Rec. 601 luma of the RGB `pixels`, 0 to 255, estimated from a sample. */
export function computeMeanLuma(pixels: Uint8Array): number {
  'worklet';
  const strideBytes = LUMA_SAMPLE_STRIDE_PIXELS * CHANNEL_COUNT;
  const byteCount = pixels.length;
  let lumaSum = 0;
  for (let index = 0; index < byteCount; index += strideBytes) {
    lumaSum += 0.299 * pixels[index] + 0.587 * pixels[index + 1] + 0.114 * pixels[index + 2];
  }
  return lumaSum / Math.ceil(byteCount / strideBytes);
}

import { CHANNEL_COUNT, getSourceSize, type SourceImage } from '@/pose/tracking/sourceImage';

const RGBA_CHANNEL_COUNT = 4;

/** Returns the current frame of `video` in the size and layout that the pose tracker takes. */
export function captureImage(video: HTMLVideoElement): SourceImage {
  const timestampMs = performance.now();
  const { widthPixels, heightPixels } = getSourceSize(video.videoWidth, video.videoHeight);
  const context = new OffscreenCanvas(widthPixels, heightPixels).getContext('2d', {
    willReadFrequently: true,
  });
  if (context === null) throw new Error('OffscreenCanvas provides no 2d context.');
  context.drawImage(video, 0, 0, widthPixels, heightPixels);
  const rgbaPixels = context.getImageData(0, 0, widthPixels, heightPixels).data;

  const pixelCount = widthPixels * heightPixels;
  const pixels = new Uint8Array(pixelCount * CHANNEL_COUNT);
  for (let pixelIndex = 0; pixelIndex < pixelCount; pixelIndex++) {
    for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
      pixels[pixelIndex * CHANNEL_COUNT + channel] =
        rgbaPixels[pixelIndex * RGBA_CHANNEL_COUNT + channel];
    }
  }
  return { pixels, widthPixels, heightPixels, timestampMs, isDeviceUpright: true };
}

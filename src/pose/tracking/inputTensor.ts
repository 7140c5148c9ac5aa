import { mapToFrame, type Region } from './region';
import { CHANNEL_COUNT, type SourceImage } from './sourceImage';

/** A model's square RGB input, allocated once and overwritten for each frame. */
export interface InputTensor {
  sizePixels: number;
  values: Float32Array<ArrayBuffer>;
  /** The tensor value of each byte value. A lookup is cheaper than a division without a JIT. */
  valueByByte: Float32Array;
}

/** Allocates a tensor whose values run from `blackValue` to 1. */
export function createInputTensor(sizePixels: number, blackValue: number): InputTensor {
  'worklet';
  const valueByByte = new Float32Array(256);
  for (let byte = 0; byte < 256; byte += 1) {
    valueByByte[byte] = blackValue + ((1 - blackValue) * byte) / 255;
  }
  const values = new Float32Array(sizePixels * sizePixels * CHANNEL_COUNT);
  return { sizePixels, values, valueByByte };
}

/** Samples `region` of `image` into `tensor` by nearest neighbour, with black outside the image. */
export function fillInputTensor(tensor: InputTensor, image: SourceImage, region: Region): void {
  'worklet';
  const { sizePixels, values, valueByByte } = tensor;
  const { pixels, widthPixels, heightPixels } = image;
  const stepX = (Math.cos(region.rotationRadians) * region.sizePixels) / sizePixels;
  const stepY = (Math.sin(region.rotationRadians) * region.sizePixels) / sizePixels;
  const origin = mapToFrame(region, 0.5 / sizePixels, 0.5 / sizePixels);

  values.fill(valueByByte[0]);
  let targetIndex = 0;
  for (let row = 0; row < sizePixels; row += 1) {
    let x = origin.x - row * stepY;
    let y = origin.y + row * stepX;
    for (let column = 0; column < sizePixels; column += 1) {
      if (x >= 0 && y >= 0 && x < widthPixels && y < heightPixels) {
        const sourceIndex = ((y | 0) * widthPixels + (x | 0)) * CHANNEL_COUNT;
        values[targetIndex] = valueByByte[pixels[sourceIndex]];
        values[targetIndex + 1] = valueByByte[pixels[sourceIndex + 1]];
        values[targetIndex + 2] = valueByByte[pixels[sourceIndex + 2]];
      }
      targetIndex += CHANNEL_COUNT;
      x += stepX;
      y += stepY;
    }
  }
}

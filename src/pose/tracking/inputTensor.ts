import { mapToFrame, type Region } from './region';
import { CHANNEL_COUNT, type SourceImage } from './sourceImage';

/** A model's square RGB input, allocated once and overwritten for each frame. */
export interface InputTensor {
  sizePixels: number;
  values: Float32Array<ArrayBuffer>;
  /** The tensor value of each byte value. A lookup is cheaper than a division without a JIT. */
  valueByByte: Float32Array;
}

interface ColumnRange {
  first: number;
  last: number;
}

/** Keeps accumulated rounding from carrying a sample across the image's edge. */
const EDGE_INSET_PIXELS = 1e-6;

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

  // Returns the columns between which `start + column * step` lies within 0 to `limit`.
  const clipColumns = (start: number, step: number, limit: number): ColumnRange => {
    const entry = (EDGE_INSET_PIXELS - start) / step;
    const exit = (limit - EDGE_INSET_PIXELS - start) / step;
    return { first: Math.ceil(Math.min(entry, exit)), last: Math.floor(Math.max(entry, exit)) };
  };

  values.fill(valueByByte[0]);
  for (let row = 0; row < sizePixels; row += 1) {
    // Each row is clipped once, because the inner loop is most of the app's JavaScript time.
    const rowX = origin.x - row * stepY;
    const rowY = origin.y + row * stepX;
    const rangeX = clipColumns(rowX, stepX, widthPixels);
    const rangeY = clipColumns(rowY, stepY, heightPixels);
    const firstColumn = Math.max(0, rangeX.first, rangeY.first);
    const lastColumn = Math.min(sizePixels - 1, rangeX.last, rangeY.last);

    let x = rowX + firstColumn * stepX;
    let y = rowY + firstColumn * stepY;
    const lastIndex = (row * sizePixels + lastColumn) * 3;
    for (let index = (row * sizePixels + firstColumn) * 3; index <= lastIndex; index += 3) {
      const sourceIndex = ((y | 0) * widthPixels + (x | 0)) * 3;
      values[index] = valueByByte[pixels[sourceIndex]];
      values[index + 1] = valueByByte[pixels[sourceIndex + 1]];
      values[index + 2] = valueByByte[pixels[sourceIndex + 2]];
      x += stepX;
      y += stepY;
    }
  }
}

import fc from 'fast-check';

import { createInputTensor, fillInputTensor } from './inputTensor';
import { getFrameRegion, mapToFrame, type Region } from './region';

function createImage(widthPixels: number, heightPixels: number, bytes: number[]) {
  const pixels = Uint8Array.from(bytes);
  return { pixels, widthPixels, heightPixels, timestampMs: 0, isDeviceUpright: true };
}

test.each([
  [0, [0, 0.2, 1]],
  [-1, [-1, -0.6, 1]],
])('scales RGB bytes to the range from %i to 1', (blackValue, expectedValues) => {
  const image = createImage(1, 1, [0, 51, 255]);
  const tensor = createInputTensor(1, blackValue);

  fillInputTensor(tensor, image, getFrameRegion(image));

  expect([...tensor.values]).toEqual(expectedValues.map((value) => expect.closeTo(value)));
});

test('letterboxes a narrow image with black', () => {
  const image = createImage(1, 3, Array(9).fill(255));
  const tensor = createInputTensor(3, -1);

  fillInputTensor(tensor, image, getFrameRegion(image));

  const redValues = [...tensor.values].filter((_, index) => index % 3 === 0);
  expect(redValues).toEqual([-1, 1, -1, -1, 1, -1, -1, 1, -1]);
});

test('samples any region where mapToFrame places it, leaving nothing of the previous one', () => {
  const sizePixels = 8;
  const image = createImage(
    9,
    7,
    Array.from({ length: 9 * 7 * 3 }, (_, index) => index + 1),
  );
  const tensor = createInputTensor(sizePixels, 0);

  function getExpectedByte(region: Region, valueIndex: number) {
    const pixelIndex = Math.floor(valueIndex / 3);
    const u = ((pixelIndex % sizePixels) + 0.5) / sizePixels;
    const v = (Math.floor(pixelIndex / sizePixels) + 0.5) / sizePixels;
    const { x, y } = mapToFrame(region, u, v);
    const isInside = x >= 0 && x < image.widthPixels && y >= 0 && y < image.heightPixels;
    const sourceIndex = (Math.floor(y) * image.widthPixels + Math.floor(x)) * 3;
    return isInside ? image.pixels[sourceIndex + (valueIndex % 3)] : 0;
  }

  // The offset keeps samples off the pixel boundaries, where rounding could go either way.
  const coordinate = fc.integer({ min: -5, max: 14 }).map((value) => value + 0.137);
  const anyRegion = fc.record({
    center: fc.record({ x: coordinate, y: coordinate }),
    sizePixels: fc.integer({ min: 0, max: 20 }),
    rotationRadians: fc.integer({ min: -12, max: 12 }).map((step) => (step * Math.PI) / 12),
  });
  fc.assert(
    fc.property(anyRegion, (region) => {
      fillInputTensor(tensor, image, region);

      const bytes = Array.from(tensor.values, (value) => Math.round(value * 255));
      expect(bytes).toEqual(bytes.map((_, index) => getExpectedByte(region, index)));
    }),
    { seed: 1 },
  );
});

import { markAsHostValue } from './workletRuntime';

interface Image {
  width: number;
  height: number;
  getRgb(x: number, y: number): number[];
}

const MARKER_RADIUS_PIXELS = 10;

/** A grey that passes the light check. */
const BACKGROUND_LEVEL = 128;

/** Where the upright scene shows its red, green and blue dot, as fractions of its size. */
export const markerPositions = {
  top: { x: 0.45, y: 0.15 },
  center: { x: 0.45, y: 0.5 },
  right: { x: 0.8, y: 0.5 },
};

function createUprightScene(width: number, height: number): Image {
  const markers = Object.values(markerPositions);
  const { hypot } = Math;
  return {
    width,
    height,
    getRgb: (x, y) =>
      markers.map((marker) =>
        hypot(x - marker.x * width, y - marker.y * height) < MARKER_RADIUS_PIXELS
          ? 255
          : BACKGROUND_LEVEL,
      ),
  };
}

function rotateClockwise(image: Image, degrees: number): Image {
  if (degrees === 0) return image;
  const rotatedImage = {
    width: image.height,
    height: image.width,
    getRgb: (x: number, y: number) => image.getRgb(y, image.height - 1 - x),
  };
  return rotateClockwise(rotatedImage, degrees - 90);
}

/** Returns a frame of the scene whose buffer becomes upright when turned by `clockwiseDegrees`. */
export function createFrame({
  orientation = 'portrait',
  clockwiseDegrees = 0,
  uprightWidth = 480,
  uprightHeight = 640,
} = {}) {
  const scene = createUprightScene(uprightWidth, uprightHeight);
  return {
    ...rotateClockwise(scene, (360 - clockwiseDegrees) % 360),
    orientation,
    incrementRefCount() {},
    decrementRefCount() {},
  };
}

/** Crops, scales, then rotates, as the resize plugin does (ResizePlugin.cpp, ResizePlugin.mm). */
function resizeFrame(frame: Image, { crop, scale, rotation, pixelFormat, dataType }) {
  expect({ pixelFormat, dataType }).toEqual({ pixelFormat: 'rgb', dataType: 'uint8' });
  const scaledImage = {
    ...scale,
    getRgb: (x: number, y: number) =>
      frame.getRgb(
        crop.x + (x * crop.width) / scale.width,
        crop.y + (y * crop.height) / scale.height,
      ),
  };
  const { width, height, getRgb } = rotateClockwise(scaledImage, parseInt(rotation, 10));
  const pixels = new Uint8Array(width * height * 3);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) pixels.set(getRgb(x, y), (y * width + x) * 3);
  }
  return pixels.buffer;
}

// Drawing is slow, so a test that streams one frame object draws it once.
const buffersByFrame = new WeakMap<Image, ArrayBuffer>();

export const fakeResizePlugin = markAsHostValue({
  call(frame: Image, options) {
    if (!buffersByFrame.has(frame)) buffersByFrame.set(frame, resizeFrame(frame, options));
    return buffersByFrame.get(frame);
  },
});

import { Skia, TileMode, type SkCanvas } from '@shopify/react-native-skia';

import { posterColors } from '@/theme';

import { createFillPaint, createShaderPaint, createStrokePaint } from './paints';
import { posterLayout } from './posterLayout';

const GLOW_RADIUS = 1060;
const GLOW_STOPS = [0, 0.55, 1];
const RING_WIDTH = 2;
/** They fade outwards, so that none competes with the text. */
const RINGS = [
  { radius: 270, opacity: 0.16 },
  { radius: 385, opacity: 0.08 },
  { radius: 500, opacity: 0.06 },
  { radius: 615, opacity: 0.035 },
];
/** Dots on the rings. An angle of 0 points right, and positive angles turn clockwise. */
const DOTS = [
  { ringIndex: 0, angleRadians: -0.75, radius: 11 },
  { ringIndex: 0, angleRadians: 2.7, radius: 7 },
  { ringIndex: 1, angleRadians: 3.6, radius: 13 },
  { ringIndex: 1, angleRadians: 0.35, radius: 9 },
  { ringIndex: 2, angleRadians: -0.55, radius: 6 },
];

export function drawBackground(canvas: SkCanvas, dotColor: string): void {
  const { emblemCenter: center, height, width } = posterLayout;
  const glow = Skia.Shader.MakeRadialGradient(
    Skia.Point(center.x, center.y),
    GLOW_RADIUS,
    [posterColors.glow, posterColors.background, posterColors.edge].map((color) =>
      Skia.Color(color),
    ),
    GLOW_STOPS,
    TileMode.Clamp,
  );
  canvas.drawRect(Skia.XYWHRect(0, 0, width, height), createShaderPaint(glow));

  for (const { radius, opacity } of RINGS) {
    const ringPaint = createStrokePaint(posterColors.text, RING_WIDTH, opacity);
    canvas.drawCircle(center.x, center.y, radius, ringPaint);
  }
  for (const { ringIndex, angleRadians, radius } of DOTS) {
    const x = center.x + RINGS[ringIndex].radius * Math.cos(angleRadians);
    const y = center.y + RINGS[ringIndex].radius * Math.sin(angleRadians);
    canvas.drawCircle(x, y, radius, createFillPaint(dotColor));
  }
}

import type { SkCanvas } from '@shopify/react-native-skia';

import { tallyMarkGeometry } from '@/components/tallyMarkGeometry';
import { tierBadgeGeometry } from '@/components/tierBadgeGeometry';

import { createStrokePaint } from './paints';

interface TallyMarkOptions {
  x: number;
  y: number;
  scale: number;
  color: string;
  litCount?: number;
}

export function drawTallyMark(
  canvas: SkCanvas,
  { x, y, scale, color, litCount = tallyMarkGeometry.strokes.length }: TallyMarkOptions,
): void {
  const { strokes, strokeWidth } = tallyMarkGeometry;
  canvas.save();
  canvas.translate(x, y);
  canvas.scale(scale, scale);
  strokes.forEach(({ x1, y1, x2, y2 }, index) => {
    const opacity = index < litCount ? 1 : tierBadgeGeometry.unlitStrokeOpacity;
    canvas.drawLine(x1, y1, x2, y2, createStrokePaint(color, strokeWidth, opacity));
  });
  canvas.restore();
}

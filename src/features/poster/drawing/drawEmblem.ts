import {
  BlurStyle,
  Skia,
  TileMode,
  type SkCanvas,
  type SkPaint,
  type SkPath,
} from '@shopify/react-native-skia';

import { litStrokeCountByTier, tierBadgeGeometry } from '@/components/tierBadgeGeometry';
import { badgeColors, badgeGradients, posterColors } from '@/theme';
import type { Tier } from '@rules/tiers';

import { drawTallyMark } from './drawTallyMark';
import { createFillPaint, createShaderPaint, createStrokePaint } from './paints';
import { posterLayout } from './posterLayout';

// All values below are in the units of `tierBadgeGeometry`.
const FLAME_PATH =
  'M49 2.5Q52 0 53.2 3.6C57 16 64 24 72 32.5C81 42 87 52 87 64C87 85 71 99 50 99C29 99 13 85 13 64C13 54 17 45 22.5 38Q25 35 26.6 38.4C28.5 42.5 31 45.5 35 47.5C32.5 30 38 13 49 2.5Z';
const FLAME_CORE_PATH =
  'M50 51Q51.5 49 52.6 51.2C56.5 59.5 67 65 67 77C67 86.5 59.5 92 50 92C40.5 92 33 86.5 33 77C33 66.5 43.5 61 50 51Z';
const SHADOW = { offsetY: 5, blurSigma: 5, opacity: 0.55 };

function parsePath(pathData: string): SkPath {
  const path = Skia.Path.MakeFromSVGString(pathData);
  if (!path) throw new Error(`Expected SVG path data, received pathData="${pathData}".`);
  return path;
}

function createGradientPaint(colors: readonly string[]): SkPaint {
  return createShaderPaint(
    Skia.Shader.MakeLinearGradient(
      Skia.Point(25, 0),
      Skia.Point(75, 100),
      colors.map((color) => Skia.Color(color)),
      null,
      TileMode.Clamp,
    ),
  );
}

function drawRaisedShape(canvas: SkCanvas, pathData: string, gradient: readonly string[]): void {
  const path = parsePath(pathData);
  const shadowPaint = createFillPaint(posterColors.edge, SHADOW.opacity);
  shadowPaint.setMaskFilter(Skia.MaskFilter.MakeBlur(BlurStyle.Normal, SHADOW.blurSigma, true));
  canvas.save();
  canvas.translate(0, SHADOW.offsetY);
  canvas.drawPath(path, shadowPaint);
  canvas.restore();
  canvas.drawPath(path, createGradientPaint(gradient));
}

function drawTierBadge(canvas: SkCanvas, tier: Tier): void {
  const { mark, outlinePath, rimOpacity, rimPath, rimWidth } = tierBadgeGeometry;
  drawRaisedShape(canvas, outlinePath, badgeGradients[tier]);
  canvas.drawPath(parsePath(rimPath), createStrokePaint(badgeColors.rim, rimWidth, rimOpacity));
  drawTallyMark(canvas, {
    ...mark,
    color: badgeColors.stroke,
    litCount: litStrokeCountByTier[tier],
  });
}

function drawFlame(canvas: SkCanvas): void {
  drawRaisedShape(canvas, FLAME_PATH, posterColors.flameGradient);
  canvas.drawPath(parsePath(FLAME_CORE_PATH), createGradientPaint(posterColors.flameCoreGradient));
}

/** Draws the badge of `newTier`, or the streak's flame when no tier was reached. */
export function drawEmblem(canvas: SkCanvas, newTier: Tier | null): void {
  const { emblemCenter, emblemSize } = posterLayout;
  const scale = emblemSize / tierBadgeGeometry.size;
  canvas.save();
  canvas.translate(emblemCenter.x - emblemSize / 2, emblemCenter.y - emblemSize / 2);
  canvas.scale(scale, scale);
  if (newTier) drawTierBadge(canvas, newTier);
  else drawFlame(canvas);
  canvas.restore();
}

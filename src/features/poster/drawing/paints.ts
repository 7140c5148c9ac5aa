import {
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkPaint,
  type SkShader,
} from '@shopify/react-native-skia';

export function createFillPaint(color: string, opacity = 1): SkPaint {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  paint.setAlphaf(opacity);
  return paint;
}

export function createStrokePaint(color: string, strokeWidth: number, opacity = 1): SkPaint {
  const paint = createFillPaint(color, opacity);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(strokeWidth);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  return paint;
}

export function createShaderPaint(shader: SkShader): SkPaint {
  const paint = Skia.Paint();
  paint.setShader(shader);
  return paint;
}

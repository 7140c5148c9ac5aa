import {
  Skia,
  type SkCanvas,
  type SkParagraph,
  type SkTypeface,
  type SkTypefaceFontProvider,
} from '@shopify/react-native-skia';

import { posterTextStyles, type PosterTextVariant } from '@/theme';

const FONT_FAMILY = 'Inter';
/** Wider than any text on the poster, so that a paragraph never wraps. */
const LAYOUT_WIDTH = 100_000;

interface TextLineOptions {
  text: string;
  variant: PosterTextVariant;
  color: string;
  /** A wider line is scaled down to this width. */
  maxWidth?: number;
}

interface TextLine {
  paragraph: SkParagraph;
  scale: number;
  /** The width after scaling. */
  width: number;
}

export function createFontProvider(typefaces: readonly SkTypeface[]): SkTypefaceFontProvider {
  const fontProvider = Skia.TypefaceFontProvider.Make();
  for (const typeface of typefaces) fontProvider.registerFont(typeface, FONT_FAMILY);
  return fontProvider;
}

/**
 * Shapes `text` as a paragraph. Unlike `canvas.drawText`, a paragraph joins and orders right-to-left
 * scripts, and takes the glyphs that Inter lacks from the system fonts of iOS and Android.
 */
export function layOutTextLine(
  fontProvider: SkTypefaceFontProvider,
  { text, variant, color, maxWidth = Infinity }: TextLineOptions,
): TextLine {
  const { fontSize, fontWeight, letterSpacing } = posterTextStyles[variant];
  const paragraph = Skia.ParagraphBuilder.Make({}, fontProvider)
    .pushStyle({
      color: Skia.Color(color),
      fontFamilies: [FONT_FAMILY],
      fontSize,
      fontStyle: { weight: fontWeight },
      letterSpacing,
    })
    .addText(text)
    .build();
  paragraph.layout(LAYOUT_WIDTH);
  const naturalWidth = paragraph.getLongestLine();
  const scale = naturalWidth > maxWidth ? maxWidth / naturalWidth : 1;
  return { paragraph, scale, width: naturalWidth * scale };
}

export function drawTextLine(
  canvas: SkCanvas,
  { paragraph, scale }: TextLine,
  leftX: number,
  baselineY: number,
): void {
  const [{ baseline }] = paragraph.getLineMetrics();
  canvas.save();
  canvas.translate(leftX, baselineY);
  canvas.scale(scale, scale);
  paragraph.paint(canvas, 0, -baseline);
  canvas.restore();
}

import type { SkCanvas, SkTypefaceFontProvider } from '@shopify/react-native-skia';

import { tallyMarkGeometry } from '@/components/tallyMarkGeometry';
import { posterColors } from '@/theme';

import type { PosterTexts } from '../posterTexts';
import { drawTallyMark } from './drawTallyMark';
import { createStrokePaint } from './paints';
import { posterLayout } from './posterLayout';
import { drawTextLine, layOutTextLine } from './textLine';

const BRAND_MARK = { scale: 0.7, gap: 22, heightAboveBaseline: 42 };
const DIVIDER = { width: 2, opacity: 0.22 };
const LEFT_X = posterLayout.margin;
const RIGHT_X = posterLayout.width - posterLayout.margin;
const CONTENT_WIDTH = RIGHT_X - LEFT_X;

const headlineStyle = { variant: 'headline', color: posterColors.text } as const;
const captionStyle = { variant: 'caption', color: posterColors.textSecondary } as const;
const labelStyle = { variant: 'label', color: posterColors.text } as const;
const detailStyle = { variant: 'detail', color: posterColors.textSecondary } as const;

function getCenteredLeftX(width: number): number {
  return (posterLayout.width - width) / 2;
}

function drawBrand(canvas: SkCanvas, fonts: SkTypefaceFontProvider): void {
  const name = layOutTextLine(fonts, { ...labelStyle, text: 'Tallyfive' });
  const nameOffset = tallyMarkGeometry.width * BRAND_MARK.scale + BRAND_MARK.gap;
  const x = getCenteredLeftX(nameOffset + name.width);
  const y = posterLayout.brandY - BRAND_MARK.heightAboveBaseline;
  drawTallyMark(canvas, { x, y, scale: BRAND_MARK.scale, color: posterColors.text });
  drawTextLine(canvas, name, x + nameOffset, posterLayout.brandY);
}

function drawHeadline(canvas: SkCanvas, fonts: SkTypefaceFontProvider, texts: PosterTexts): void {
  const maxWidth = CONTENT_WIDTH;
  const headline = layOutTextLine(fonts, { ...headlineStyle, text: texts.headline, maxWidth });
  const caption = layOutTextLine(fonts, { ...captionStyle, text: texts.caption, maxWidth });
  drawTextLine(canvas, headline, getCenteredLeftX(headline.width), posterLayout.headlineY);
  drawTextLine(canvas, caption, getCenteredLeftX(caption.width), posterLayout.captionY);
}

function drawFooter(canvas: SkCanvas, fonts: SkTypefaceFontProvider, texts: PosterTexts): void {
  const { dividerY, footerColumnGap, footerDetailY, footerLabelY } = posterLayout;
  const total = layOutTextLine(fonts, { ...labelStyle, text: texts.total });
  const totalCaption = layOutTextLine(fonts, { ...detailStyle, text: texts.totalCaption });
  const maxWidth = CONTENT_WIDTH - total.width - footerColumnGap;
  const name = layOutTextLine(fonts, { ...labelStyle, text: texts.name, maxWidth });
  const date = layOutTextLine(fonts, { ...detailStyle, text: texts.date });
  const dividerPaint = createStrokePaint(posterColors.text, DIVIDER.width, DIVIDER.opacity);

  canvas.drawLine(LEFT_X, dividerY, RIGHT_X, dividerY, dividerPaint);
  drawTextLine(canvas, name, LEFT_X, footerLabelY);
  drawTextLine(canvas, date, LEFT_X, footerDetailY);
  drawTextLine(canvas, total, RIGHT_X - total.width, footerLabelY);
  drawTextLine(canvas, totalCaption, RIGHT_X - totalCaption.width, footerDetailY);
}

export function drawTexts(
  canvas: SkCanvas,
  fonts: SkTypefaceFontProvider,
  texts: PosterTexts,
): void {
  drawBrand(canvas, fonts);
  drawHeadline(canvas, fonts, texts);
  drawFooter(canvas, fonts, texts);
}

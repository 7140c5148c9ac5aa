// Draws the images in assets/ from the tally mark's geometry and the theme.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { tallyMarkGeometry, type Stroke } from '@/components/tallyMarkGeometry';
import { posterColors } from '@/theme/fixedColors';
import { palettes } from '@/theme/palettes';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets');

/** Side of the square that every image is drawn in, in SVG units. */
const CANVAS_SIZE = 100;

/** Android shows the middle 72 of an adaptive icon's 108 units. */
const ADAPTIVE_VISIBLE_RATIO = 72 / 108;

const ICON_MARK_WIDTH_RATIO = 0.66;

function drawStroke({ x1, y1, x2, y2 }: Stroke): string {
  return `<line x1="${x1}" y1="${y1}" x2="${x2}" y2="${y2}"/>`;
}

/** Returns the SVG of the mark, centred and `widthRatio` as wide as the canvas. */
function drawMark(color: string, widthRatio: number): string {
  const { width, height, strokeWidth, strokes } = tallyMarkGeometry;
  const center = CANVAS_SIZE / 2;
  const scale = (CANVAS_SIZE * widthRatio) / width;
  return `
    <g transform="translate(${center} ${center}) scale(${scale}) translate(${-width / 2} ${-height / 2})"
       stroke="${color}" stroke-width="${strokeWidth}" stroke-linecap="round">
      ${strokes.map(drawStroke).join('')}
    </g>`;
}

function writePng(fileName: string, sizePixels: number, svgContent: string): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">${svgContent}</svg>`;
  const renderer = new Resvg(svg, {
    fitTo: { mode: 'width', value: sizePixels },
    font: { loadSystemFonts: false },
  });
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), renderer.render().asPng());
}

const { dark, light } = palettes;
const iconBackground = `
  <linearGradient id="background" x2="0" y2="1">
    <stop offset="0" stop-color="${dark.accent}"/>
    <stop offset="0.55" stop-color="${dark.accentFill}"/>
    <stop offset="1" stop-color="${posterColors.glow}"/>
  </linearGradient>
  <rect width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" fill="url(#background)"/>`;

writePng('icon.png', 1024, iconBackground + drawMark(dark.onAccent, ICON_MARK_WIDTH_RATIO));
writePng('adaptive-icon-background.png', 1024, iconBackground);
writePng(
  'adaptive-icon-foreground.png',
  1024,
  drawMark(dark.onAccent, ICON_MARK_WIDTH_RATIO * ADAPTIVE_VISIBLE_RATIO),
);
writePng('notification-icon.png', 96, drawMark(dark.onAccent, 0.92));
writePng('splash-light.png', 1024, drawMark(light.accent, 0.9));
writePng('splash-dark.png', 1024, drawMark(dark.accent, 0.9));

import { palettes, type ColorName } from './palettes';

const MIN_TEXT_CONTRAST = 4.5;

const surfaces: ColorName[] = ['screen', 'card', 'sheet', 'inset', 'hero'];
const textColors: ColorName[] = [
  'text',
  'textSecondary',
  'textMuted',
  'accent',
  'success',
  'error',
];
const colorPairs: [ColorName, ColorName][] = [
  ...textColors.flatMap((text) =>
    surfaces.map((surface): [ColorName, ColorName] => [text, surface]),
  ),
  ['onAccent', 'accentFill'],
  ['onSuccess', 'success'],
  ['onWarning', 'warning'],
  ['onError', 'error'],
  ['accent', 'accentTint'],
  ['success', 'successTint'],
  ['warning', 'warningTint'],
  ['error', 'errorTint'],
  ['text', 'track'],
  ['textMuted', 'selected'],
];

/** WCAG 2's relative luminance of "#RRGGBB". */
function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(color.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors: [string, string]) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['dark', 'light'] as const)('%s palette', (scheme) => {
  test.each(colorPairs)('%s on %s has a contrast of at least 4.5', (text, surface) => {
    const palette = palettes[scheme];
    expect(getContrastRatio(palette[text], palette[surface])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});

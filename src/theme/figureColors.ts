import { use } from 'react';

import type { ColorScheme } from './palettes';
import { ThemeContext } from './ThemeContext';

// Tones of each scheme's accent. The `far` ones draw the limbs on the far side of the body.
const darkFigureColors = {
  skin: '#B5D9FF',
  hair: '#2277E0',
  shirt: '#3DA0FF',
  leggings: '#1A6FDB',
  shoe: '#FFFFFF',
  farSkin: '#5F87B5',
  farLeggings: '#174E99',
  farShoe: '#8CA3C0',
  support: '#76808F',
};

export type FigureColors = Readonly<typeof darkFigureColors>;

const figureColors: Readonly<Record<ColorScheme, FigureColors>> = {
  dark: darkFigureColors,
  light: {
    skin: '#66BCAB',
    hair: '#0C433C',
    shirt: '#178272',
    leggings: '#0F554C',
    shoe: '#1B8C7C',
    farSkin: '#9BCFC5',
    farLeggings: '#6BA198',
    farShoe: '#8CC2B9',
    support: '#8D99A5',
  },
};

export function useFigureColors(): FigureColors {
  return figureColors[use(ThemeContext)];
}

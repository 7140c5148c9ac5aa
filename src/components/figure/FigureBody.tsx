import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import type { FigureColors } from '@/theme';

import { getBodyParts } from './bodyParts';
import type { FigurePose } from './skeleton';

interface FigureBodyProps {
  pose: FigurePose;
  colors: FigureColors;
}

/** Draws a person in `pose`. It belongs inside an `Svg` whose unit is the centimetre. */
export function FigureBody({ pose, colors }: FigureBodyProps): ReactNode {
  return (
    <G>
      {getBodyParts(pose).map(({ outline, colorName, transform }, index) => (
        <Path key={index} d={outline} fill={colors[colorName]} transform={transform} />
      ))}
    </G>
  );
}

import { use, type ReactNode } from 'react';
import Svg from 'react-native-svg';

import { figureColors, ThemeContext } from '@/theme';
import type { Exercise } from '@rules/exercises';

import { exerciseMovements, getStillPose } from './exercisePoses';
import { FigureBody } from './FigureBody';
import { computeFigureBounds } from './figureBounds';
import { FigureSupport } from './FigureSupport';

/** Side of the square that holds the tallest and the widest still pose. */
const SHARED_EXTENT_CM = 204;

interface ExerciseFigureProps {
  exercise: Exercise;
  /** Width and height, in points. */
  size: number;
  /** Draws every exercise at one scale and on one floor line, for figures that stand side by side. */
  hasSharedScale?: boolean;
}

/** A still, decorative picture of `exercise`. */
export function ExerciseFigure({
  exercise,
  size,
  hasSharedScale = false,
}: ExerciseFigureProps): ReactNode {
  const colors = figureColors[use(ThemeContext)];
  const { support } = exerciseMovements[exercise];
  const pose = getStillPose(exercise);
  const { centerX, width, height } = computeFigureBounds([pose], support);
  const extent = hasSharedScale ? SHARED_EXTENT_CM : Math.max(width, height);
  const top = hasSharedScale ? -extent : -(extent + height) / 2;

  return (
    <Svg
      width={size}
      height={size}
      viewBox={`${centerX - extent / 2} ${top} ${extent} ${extent}`}
      aria-hidden
    >
      {support && <FigureSupport support={support} color={colors.support} />}
      <FigureBody pose={pose} colors={colors} />
    </Svg>
  );
}

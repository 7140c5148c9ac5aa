import type { ReactNode } from 'react';
import Svg, { Ellipse } from 'react-native-svg';

import { useFigureColors } from '@/theme';
import type { Exercise } from '@rules/exercises';

import { exerciseMovements, getStillPose } from './exercisePoses';
import { FigureBody } from './FigureBody';
import { computeFigureBounds } from './figureBounds';
import { FigureSupport } from './FigureSupport';

/** Side of the square that holds the tallest and the widest still pose. */
const SHARED_EXTENT_CM = 208;
/** How far the shadow extends below the floor line. */
const SHADOW_RADIUS_CM = 4;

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
  const colors = useFigureColors();
  const { support } = exerciseMovements[exercise];
  const pose = getStillPose(exercise);
  const { centerX, width, height } = computeFigureBounds([pose], support);
  const extent = hasSharedScale ? SHARED_EXTENT_CM : Math.max(width, height + SHADOW_RADIUS_CM);
  const top = hasSharedScale ? SHADOW_RADIUS_CM - extent : (SHADOW_RADIUS_CM - height - extent) / 2;

  return (
    <Svg
      width={size}
      height={size}
      viewBox={`${centerX - extent / 2} ${top} ${extent} ${extent}`}
      aria-hidden
    >
      <Ellipse
        cx={centerX}
        rx={width / 2}
        ry={SHADOW_RADIUS_CM}
        fill={colors.support}
        fillOpacity={0.22}
      />
      {support && <FigureSupport support={support} color={colors.support} />}
      <FigureBody pose={pose} colors={colors} />
    </Svg>
  );
}

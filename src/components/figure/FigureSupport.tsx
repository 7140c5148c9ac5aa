import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';

import { CHAIR, WALL, type Support } from './movements/movement';

const CHAIR_STROKE_CM = 4;

function getChairPath(frontEdgeX: number): string {
  const inset = CHAIR_STROKE_CM / 2;
  const front = frontEdgeX - inset;
  const back = frontEdgeX - CHAIR.depthCm + inset;
  const seat = -CHAIR.seatHeightCm + inset;
  const backrestAndLeg = `M${back} ${-CHAIR.heightCm + inset} L${back + 6} ${seat} L${back + 1} ${-inset}`;
  const frontLeg = `M${front - 4} ${seat} L${front - 1} ${-inset}`;
  return `${backrestAndLeg} M${back + 6} ${seat} H${front} ${frontLeg}`;
}

interface FigureSupportProps {
  support: Support;
  color: string;
}

/** Draws a chair or a wall. It belongs inside an `Svg` whose unit is the centimetre. */
export function FigureSupport({ support, color }: FigureSupportProps): ReactNode {
  if (support.kind === 'wall') {
    return (
      <Rect
        x={support.x - WALL.thicknessCm / 2}
        y={-WALL.heightCm}
        width={WALL.thicknessCm}
        height={WALL.heightCm}
        rx={2}
        fill={color}
      />
    );
  }
  return (
    <Path
      d={getChairPath(support.x)}
      fill="none"
      stroke={color}
      strokeWidth={CHAIR_STROKE_CM}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

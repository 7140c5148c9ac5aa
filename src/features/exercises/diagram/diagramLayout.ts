import { exerciseMovements } from '@/components/figure/exercisePoses';
import { computeFigureBounds } from '@/components/figure/figureBounds';
import type { Exercise } from '@rules/exercises';

// The diagram's unit is the figure's centimetre, with the floor at y = 0. The phone and its
// distance from the figure are not to scale.
export const DIAGRAM_WIDTH = 330;
export const PHONE_CENTER_X = 22;

/** Room for the outline's stroke. */
const EDGE_MARGIN = 2;
const FRAME_PADDING = 8;
const FRAME_RADIUS = 16;
/** Keeps the outline of a slim or a lying figure recognisable as a camera frame. */
const MIN_FRAME_SIZE = 120;
const SAMPLED_DEPTHS = [0, 0.25, 0.5, 0.75, 1];

export interface DiagramLayout {
  top: number;
  height: number;
  /** The outline that contains the whole movement. */
  frame: { x: number; y: number; width: number; height: number; rx: number };
  /** Translation that centres the movement in `frame`. */
  figureOffsetX: number;
}

export function computeDiagramLayout(exercise: Exercise): DiagramLayout {
  const { createPose, support } = exerciseMovements[exercise];
  const bounds = computeFigureBounds(SAMPLED_DEPTHS.map(createPose), support);
  const width = Math.max(MIN_FRAME_SIZE, bounds.width + 2 * FRAME_PADDING);
  const height = Math.max(MIN_FRAME_SIZE, bounds.height + 2 * FRAME_PADDING);
  const frame = {
    x: DIAGRAM_WIDTH - EDGE_MARGIN - width,
    y: FRAME_PADDING - height,
    width,
    height,
    rx: FRAME_RADIUS,
  };
  return {
    top: frame.y - EDGE_MARGIN,
    height: height + 2 * EDGE_MARGIN,
    frame,
    figureOffsetX: frame.x + width / 2 - bounds.centerX,
  };
}

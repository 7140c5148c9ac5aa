import { ANKLE_HEIGHT_CM, type FigurePose } from '../skeleton';
import type { Anchor, PlantedLimb } from '../solvePose';

/** A chair, which faces +x and has the front edge of its seat at `x`, or a wall centred on `x`. */
export interface Support {
  kind: 'chair' | 'wall';
  x: number;
}

export const CHAIR = { seatHeightCm: 44, depthCm: 50, heightCm: 88 };
export const WALL = { thicknessCm: 6, heightCm: 176 };

/** How the figure performs one exercise, centred near `x = 0`. */
export interface Movement {
  /** Returns the pose at `depth`, from 0 (the start pose) to 1 (the end pose). */
  createPose: (depth: number) => FigurePose;
  /** Time from the start pose to the end pose. The return takes as long. */
  transitionMs: number;
  /** Time spent in the end pose. */
  endPoseMs?: number;
  /** The depth that a still picture shows, where that is not the end pose. */
  stillDepth?: number;
  /** Whether the left and right limbs swap on every second repetition. */
  isAlternating?: boolean;
  support?: Support;
}

/** A far hand or foot is planted this far ahead of the near one, so that both are visible. */
export const FAR_LIMB_OFFSET_CM = 7;

/** Returns the anchor of a figure whose right foot is flat on the floor, with its ankle at `x`. */
export function anchorRightFoot(x: number): Anchor {
  return { limbName: 'rightLeg', joint: 'end', position: { x, y: -ANKLE_HEIGHT_CM } };
}

/** Returns a leg whose foot is flat on the floor, with its ankle at `x`. */
export function plantFoot(x: number): PlantedLimb {
  return { target: { x, y: -ANKLE_HEIGHT_CM }, extremityDegrees: 0 };
}

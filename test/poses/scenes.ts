import { createPoseFrame, type PoseFrameOptions } from '@dev/camera/figure/createPoseFrame';
import type { Exercise } from '@rules/exercises';

import {
  exerciseMovements,
  getExercisePose,
  standingPoses,
  swapSides,
} from '@/components/figure/exercisePoses';
import type { FigurePose } from '@/components/figure/skeleton';
import type { Keypoint, PoseFrame } from '@/pose/poseFrame';

/** Generated footage: a frame for any time from 0 to `durationMs`. */
export interface Scene {
  durationMs: number;
  createFrame: (elapsedMs: number) => PoseFrame;
}

export type FrameOptions = Omit<PoseFrameOptions, 'timestampMs'>;

interface RepOptions extends FrameOptions {
  repDurationMs?: number;
  /** The depths between which each rep moves. 0 is the start pose and 1 the end pose. */
  minDepth?: number;
  maxDepth?: number;
}

export const DIM_ROOM: FrameOptions = { meanLuma: 20 };
export const FACING_CAMERA: FrameOptions = { shoulderWidthRatio: 0.68 };

/** Returns a motionless `pose`, or an empty room when it is null. */
export function createStill(
  pose: FigurePose | null,
  durationMs: number,
  options: FrameOptions = {},
): Scene {
  const frame = createPoseFrame(pose, { ...options, timestampMs: 0 });
  return { durationMs, createFrame: () => frame };
}

export function standSideOn(durationMs: number, options?: FrameOptions): Scene {
  return createStill(standingPoses.side, durationMs, options);
}

export function leaveFrame(durationMs: number, options?: FrameOptions): Scene {
  return createStill(null, durationMs, options);
}

export function holdSquat(durationMs: number): Scene {
  return createStill(getExercisePose('squat', 1), durationMs);
}

export function holdPlank(durationMs: number): Scene {
  return createStill(getExercisePose('plank', 1), durationMs);
}

/** Returns `repCount` eased movements of `createPose` out to a depth and back. */
export function createCycles(
  createPose: (depth: number, repIndex: number) => FigurePose,
  repCount: number,
  { repDurationMs = 2000, minDepth = 0, maxDepth = 1, ...options }: RepOptions = {},
): Scene {
  return {
    durationMs: repCount * repDurationMs,
    createFrame(elapsedMs) {
      const cycles = elapsedMs / repDurationMs;
      const depth = minDepth + (maxDepth - minDepth) * Math.sin(Math.PI * cycles) ** 2;
      return createPoseFrame(createPose(depth, Math.floor(cycles)), { ...options, timestampMs: 0 });
    },
  };
}

export function createReps(exercise: Exercise, repCount: number, options?: RepOptions): Scene {
  const createPose = (depth: number, repIndex: number) => {
    const pose = getExercisePose(exercise, depth);
    return exerciseMovements[exercise].isAlternating && repIndex % 2 === 1 ? swapSides(pose) : pose;
  };
  return createCycles(createPose, repCount, options);
}

function mapFrames(scene: Scene, mapFrame: (frame: PoseFrame) => PoseFrame): Scene {
  return { ...scene, createFrame: (elapsedMs) => mapFrame(scene.createFrame(elapsedMs)) };
}

export function mapKeypoints(
  scene: Scene,
  mapKeypoint: (keypoint: Keypoint, index: number, frame: PoseFrame) => Partial<Keypoint>,
): Scene {
  return mapFrames(scene, (frame) => ({
    ...frame,
    keypoints:
      frame.keypoints?.map((point, index) => ({ ...point, ...mapKeypoint(point, index, frame) })) ??
      null,
  }));
}

/** Returns `scene` with the keypoints at `indices` reported as not visible. */
export function hideKeypoints(scene: Scene, indices: number[]): Scene {
  return mapKeypoints(scene, (_, index) => (indices.includes(index) ? { confidence: 0.2 } : {}));
}

/** Returns `scene` as seen by a phone that is rolled by `degrees` about the frame's centre. */
export function rollCamera(scene: Scene, degrees: number): Scene {
  const cosine = Math.cos((degrees * Math.PI) / 180);
  const sine = Math.sin((degrees * Math.PI) / 180);
  return mapKeypoints(scene, ({ x, y }, _, { widthPixels, heightPixels }) => {
    const offsetX = x - widthPixels / 2;
    const offsetY = y - heightPixels / 2;
    return {
      x: widthPixels / 2 + cosine * offsetX - sine * offsetY,
      y: heightPixels / 2 + sine * offsetX + cosine * offsetY,
    };
  });
}

/** Returns `scene` with its horizontal lengths shortened as in a view from `degrees` off axis. */
export function foreshortenScene(scene: Scene, degrees: number): Scene {
  const scale = Math.cos((degrees * Math.PI) / 180);
  return mapKeypoints(scene, ({ x }, _, { widthPixels }) => ({
    x: widthPixels / 2 + scale * (x - widthPixels / 2),
  }));
}

export function layPhoneOnSide(scene: Scene): Scene {
  return mapFrames(scene, (frame) => ({ ...frame, isDeviceUpright: false }));
}

import type { Point } from '../geometry';
import type { Keypoint } from '../poseFrame';
import { getBodyRegion, mapToFrame, type Region } from './region';

export const LANDMARK_INPUT_SIZE_PIXELS = 256;

const LANDMARK_OUTPUT_INDEX = 0;
const PROBABILITY_OUTPUT_INDEX = 1;
const HEATMAP_OUTPUT_INDEX = 3;

/** Each landmark is x, y, z, a visibility logit and a presence logit. */
const VALUES_PER_LANDMARK = 5;
const VISIBILITY_OFFSET = 3;

const KEYPOINT_COUNT = 33;
const HIP_CENTER_INDEX = 33;
const SCALE_POINT_INDEX = 34;

const HEATMAP_SIZE_CELLS = 64;
const HEATMAP_CHANNEL_COUNT = 39;

// The values of MediaPipe's own pose graph.
const MIN_POSE_PROBABILITY = 0.5;
const MIN_HEATMAP_PEAK = 0.5;
const HEATMAP_WINDOW_RADIUS_CELLS = 3;

interface DecodedPose {
  keypoints: Keypoint[];
  /** The region that encloses this pose, to be cropped from the next frame. */
  bodyRegion: Region;
}

/** Moves `point`, 0 to 1 across the input, to the centroid of the heatmap window around it. */
function refineWithHeatmap(point: Point, heatmap: Float32Array, landmarkIndex: number): Point {
  'worklet';
  const centerColumn = Math.floor(point.x * HEATMAP_SIZE_CELLS);
  const centerRow = Math.floor(point.y * HEATMAP_SIZE_CELLS);
  const firstColumn = Math.max(0, centerColumn - HEATMAP_WINDOW_RADIUS_CELLS);
  const lastColumn = Math.min(HEATMAP_SIZE_CELLS - 1, centerColumn + HEATMAP_WINDOW_RADIUS_CELLS);
  const firstRow = Math.max(0, centerRow - HEATMAP_WINDOW_RADIUS_CELLS);
  const lastRow = Math.min(HEATMAP_SIZE_CELLS - 1, centerRow + HEATMAP_WINDOW_RADIUS_CELLS);

  let weightSum = 0;
  let columnSum = 0;
  let rowSum = 0;
  let peakWeight = 0;
  for (let row = firstRow; row <= lastRow; row += 1) {
    for (let column = firstColumn; column <= lastColumn; column += 1) {
      const cellIndex = row * HEATMAP_SIZE_CELLS + column;
      const logit = heatmap[cellIndex * HEATMAP_CHANNEL_COUNT + landmarkIndex];
      // The sigmoid is inlined because each call between worklets crosses into C++.
      const weight = 1 / (1 + Math.exp(-logit));
      weightSum += weight;
      columnSum += column * weight;
      rowSum += row * weight;
      if (weight > peakWeight) peakWeight = weight;
    }
  }
  if (peakWeight < MIN_HEATMAP_PEAK) return point;
  return {
    x: columnSum / weightSum / HEATMAP_SIZE_CELLS,
    y: rowSum / weightSum / HEATMAP_SIZE_CELLS,
  };
}

/** Returns the pose in the landmark model's `outputs`, or null when `inputRegion` holds nobody. */
export function decodeLandmarks(outputs: ArrayBuffer[], inputRegion: Region): DecodedPose | null {
  'worklet';
  if (new Float32Array(outputs[PROBABILITY_OUTPUT_INDEX])[0] < MIN_POSE_PROBABILITY) return null;

  const values = new Float32Array(outputs[LANDMARK_OUTPUT_INDEX]);
  const heatmap = new Float32Array(outputs[HEATMAP_OUTPUT_INDEX]);
  const landmarks: Keypoint[] = [];
  for (let index = 0; index <= SCALE_POINT_INDEX; index += 1) {
    const offset = index * VALUES_PER_LANDMARK;
    const regressedPoint = {
      x: values[offset] / LANDMARK_INPUT_SIZE_PIXELS,
      y: values[offset + 1] / LANDMARK_INPUT_SIZE_PIXELS,
    };
    const refinedPoint = refineWithHeatmap(regressedPoint, heatmap, index);
    const { x, y } = mapToFrame(inputRegion, refinedPoint.x, refinedPoint.y);
    landmarks.push({ x, y, confidence: 1 / (1 + Math.exp(-values[offset + VISIBILITY_OFFSET])) });
  }
  return {
    keypoints: landmarks.slice(0, KEYPOINT_COUNT),
    bodyRegion: getBodyRegion(landmarks[HIP_CENTER_INDEX], landmarks[SCALE_POINT_INDEX]),
  };
}

import type { Point } from '../geometry';
import { getBodyRegion, mapToFrame, type Region } from './region';

export const DETECTOR_INPUT_SIZE_PIXELS = 224;

/** The detector's anchors are the cell centres of these grids, in row-major order. */
const ANCHOR_GRIDS = [
  { cellsPerSide: 28, anchorsPerCell: 2 },
  { cellsPerSide: 14, anchorsPerCell: 2 },
  { cellsPerSide: 7, anchorsPerCell: 6 },
];

const VALUES_PER_ANCHOR = 12;
const HIP_CENTER_OFFSET = 4;
const SCALE_POINT_OFFSET = 6;

/** A probability of 0.5, which is MediaPipe's default. */
const MIN_DETECTION_LOGIT = 0;

/** Returns the anchor's position, 0 to 1 across the detector's input. */
function getAnchor(anchorIndex: number): Point {
  'worklet';
  let indexInGrid = anchorIndex;
  for (let gridIndex = 0; gridIndex < ANCHOR_GRIDS.length; gridIndex += 1) {
    const { cellsPerSide, anchorsPerCell } = ANCHOR_GRIDS[gridIndex];
    const anchorCount = cellsPerSide * cellsPerSide * anchorsPerCell;
    if (indexInGrid < anchorCount) {
      const cellIndex = Math.floor(indexInGrid / anchorsPerCell);
      return {
        x: ((cellIndex % cellsPerSide) + 0.5) / cellsPerSide,
        y: (Math.floor(cellIndex / cellsPerSide) + 0.5) / cellsPerSide,
      };
    }
    indexInGrid -= anchorCount;
  }
  throw new Error(`anchorIndex=${anchorIndex} is outside the detector's anchor grids.`);
}

function findMaximumIndex(values: Float32Array): number {
  'worklet';
  let maximumIndex = 0;
  for (let index = 1; index < values.length; index += 1) {
    if (values[index] > values[maximumIndex]) maximumIndex = index;
  }
  return maximumIndex;
}

/** Returns the region of the most probable person in the detector's `outputs`, or null. */
export function decodeDetection(outputs: ArrayBuffer[], inputRegion: Region): Region | null {
  'worklet';
  const values = new Float32Array(outputs[0]);
  const logits = new Float32Array(outputs[1]);
  const anchorIndex = findMaximumIndex(logits);
  if (logits[anchorIndex] < MIN_DETECTION_LOGIT) return null;

  const anchor = getAnchor(anchorIndex);
  const readPoint = (offset: number): Point => {
    const index = anchorIndex * VALUES_PER_ANCHOR + offset;
    return mapToFrame(
      inputRegion,
      anchor.x + values[index] / DETECTOR_INPUT_SIZE_PIXELS,
      anchor.y + values[index + 1] / DETECTOR_INPUT_SIZE_PIXELS,
    );
  };
  return getBodyRegion(readPoint(HIP_CENTER_OFFSET), readPoint(SCALE_POINT_OFFSET));
}

// Tensors in BlazePose's output layout.
type InputPoint = [xPixels: number, yPixels: number];

interface Detection {
  anchorIndex?: number;
  logit?: number;
  /** Offsets from the anchor. */
  hipCenter?: InputPoint;
  scalePoint?: InputPoint;
}

/** The first anchor of the middle cell of the 7×7 grid, which is the centre of the input. */
const CENTER_ANCHOR_INDEX = 28 * 28 * 2 + 14 * 14 * 2 + 24 * 6;

export function createDetectorOutputs({
  anchorIndex = CENTER_ANCHOR_INDEX,
  logit = 5,
  hipCenter = [0, 0],
  scalePoint = [0, -56],
}: Detection = {}): ArrayBuffer[] {
  const values = new Float32Array(2254 * 12);
  values.set([...hipCenter, ...scalePoint], anchorIndex * 12 + 4);
  const logits = new Float32Array(2254).fill(-10);
  logits[anchorIndex] = logit;
  return [values.buffer, logits.buffer];
}

interface Landmarks {
  probability?: number;
  nose?: InputPoint;
  noseVisibilityLogit?: number;
  noseHeatmapPeak?: { column: number; row: number; logit: number };
  scalePoint?: InputPoint;
}

/** Returns a pose whose hip centre is the centre of the input. */
export function createLandmarkOutputs({
  probability = 1,
  nose = [128, 40],
  noseVisibilityLogit = 5,
  noseHeatmapPeak: peak,
  scalePoint = [128, 26],
}: Landmarks = {}): ArrayBuffer[] {
  const landmarks = new Float32Array(39 * 5);
  landmarks.set([...nose, 0, noseVisibilityLogit]);
  landmarks.set([128, 128], 33 * 5);
  landmarks.set(scalePoint, 34 * 5);
  const heatmap = new Float32Array(64 * 64 * 39).fill(-20);
  if (peak) heatmap[(peak.row * 64 + peak.column) * 39] = peak.logit;
  const unusedMask = new ArrayBuffer(0);
  return [landmarks.buffer, Float32Array.of(probability).buffer, unusedMask, heatmap.buffer];
}

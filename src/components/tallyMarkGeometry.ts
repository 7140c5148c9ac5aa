export interface Stroke {
  x1: number;
  y1: number;
  x2: number;
  y2: number;
}

/** The tally mark: four upright strokes, then the diagonal, all with round caps. */
export const tallyMarkGeometry = {
  width: 100,
  height: 68,
  strokeWidth: 10,
  strokes: [
    { x1: 19, y1: 5, x2: 19, y2: 63 },
    { x1: 39.7, y1: 5, x2: 39.7, y2: 63 },
    { x1: 60.3, y1: 5, x2: 60.3, y2: 63 },
    { x1: 81, y1: 5, x2: 81, y2: 63 },
    { x1: 5, y1: 51, x2: 95, y2: 17 },
  ] satisfies Stroke[],
};

/** A position in frame pixels. The y axis points down. */
export interface Point {
  x: number;
  y: number;
}

/** Text styles of the poster, in pixels of the 1080×1350 image. */
export const posterTextStyles = {
  headline: { fontSize: 216, fontWeight: 800, letterSpacing: -8 },
  caption: { fontSize: 60, fontWeight: 500, letterSpacing: -0.5 },
  // Sets the user's name, and letter spacing would distort the joins of a script such as Arabic.
  label: { fontSize: 50, fontWeight: 700, letterSpacing: 0 },
  detail: { fontSize: 37, fontWeight: 500, letterSpacing: 0 },
} as const;

export type PosterTextVariant = keyof typeof posterTextStyles;

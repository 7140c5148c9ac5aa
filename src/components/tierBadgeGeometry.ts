import type { badgeGradients } from '@/theme';

export type BadgeTier = keyof typeof badgeGradients;

/** The hexagonal badge in a square of `size` units, as SVG path data. */
export const tierBadgeGeometry = {
  size: 100,
  outlinePath:
    'M46 2.3Q50 0 54 2.3L89.3 22.7Q93.3 25 93.3 29.6V70.4Q93.3 75 89.3 77.3L54 97.7Q50 100 46 97.7L10.7 77.3Q6.7 75 6.7 70.4V29.6Q6.7 25 10.7 22.7Z',
  rimPath: 'M50 11L83.8 30.5V69.5L50 89L16.2 69.5V30.5Z',
  rimWidth: 1.5,
  rimOpacity: 0.45,
  mark: { x: 24, y: 32.3, scale: 0.52 },
  unlitStrokeOpacity: 0.22,
};

export const litStrokeCountByTier: Readonly<Record<BadgeTier, number>> = {
  bronze: 1,
  silver: 2,
  gold: 3,
  platinum: 4,
  diamond: 5,
};

export const exercises = [
  'squat',
  'pushUp',
  'plank',
  'highKnees',
  'jumpingJack',
  'chairSquat',
  'lunge',
  'wallSit',
  'wallPushUp',
  'gluteBridge',
  'chairDip',
] as const;

export type Exercise = (typeof exercises)[number];

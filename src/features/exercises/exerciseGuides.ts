import type { Exercise } from '@rules/exercises';

import { gluteBridge, plank, pushUp } from './guides/floorGuides';
import type { GuideContent } from './guides/guideContent';
import { highKnees, jumpingJack, lunge, squat } from './guides/standingGuides';
import { chairDip, chairSquat, wallPushUp, wallSit } from './guides/supportedGuides';

export const exerciseGuides: Readonly<Record<Exercise, GuideContent>> = {
  squat,
  pushUp,
  plank,
  highKnees,
  jumpingJack,
  chairSquat,
  lunge,
  wallSit,
  wallPushUp,
  gluteBridge,
  chairDip,
};

import type { Exercise } from '@rules/exercises';

import { chairDip } from './definitions/chairDip';
import { chairSquat } from './definitions/chairSquat';
import { gluteBridge } from './definitions/gluteBridge';
import { highKnees } from './definitions/highKnees';
import { jumpingJack } from './definitions/jumpingJack';
import { lunge } from './definitions/lunge';
import { plank } from './definitions/plank';
import { pushUp } from './definitions/pushUp';
import { squat } from './definitions/squat';
import { wallPushUp } from './definitions/wallPushUp';
import { wallSit } from './definitions/wallSit';
import type { ExerciseDefinition } from './exerciseDefinition';

export const exerciseDefinitions: Record<Exercise, ExerciseDefinition> = {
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

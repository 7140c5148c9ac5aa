import type { ExerciseDefinition } from '@/pose/exercises/exerciseDefinition';
import { exerciseDefinitions } from '@/pose/exercises/exerciseDefinitions';
import type { Exercise } from '@rules/exercises';

import { gluteBridge, plank, pushUp } from './guides/floorGuides';
import type { GuideContent } from './guides/guideContent';
import { highKnees, jumpingJack, lunge, squat } from './guides/standingGuides';
import { chairDip, chairSquat, wallPushUp, wallSit } from './guides/supportedGuides';

type AnalysisFields = Pick<ExerciseDefinition, 'mode' | 'cameraView' | 'rangeThreshold'>;

/** A guide names no diagram file: `CameraDiagram` draws the diagram from these fields. */
export interface ExerciseGuide extends GuideContent, AnalysisFields {
  exercise: Exercise;
}

function createGuide(exercise: Exercise, content: GuideContent): ExerciseGuide {
  const { mode, cameraView, rangeThreshold } = exerciseDefinitions[exercise];
  return { exercise, mode, cameraView, rangeThreshold, ...content };
}

/** In the order of the Exercise Picker. */
export const exerciseGuides: Readonly<Record<Exercise, ExerciseGuide>> = {
  squat: createGuide('squat', squat),
  pushUp: createGuide('pushUp', pushUp),
  jumpingJack: createGuide('jumpingJack', jumpingJack),
  plank: createGuide('plank', plank),
  lunge: createGuide('lunge', lunge),
  highKnees: createGuide('highKnees', highKnees),
  gluteBridge: createGuide('gluteBridge', gluteBridge),
  wallSit: createGuide('wallSit', wallSit),
  chairSquat: createGuide('chairSquat', chairSquat),
  chairDip: createGuide('chairDip', chairDip),
  wallPushUp: createGuide('wallPushUp', wallPushUp),
};

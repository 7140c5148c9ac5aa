import type { ExerciseGuide } from './exerciseGuides';

type Labels<Field extends keyof ExerciseGuide> = Record<ExerciseGuide[Field] & string, string>;

export const equipmentLabels: Labels<'equipment'> = { none: 'No equipment', chair: 'Chair' };

export const modeLabels: Labels<'mode'> = { reps: 'Reps', hold: 'Hold' };

export const cameraViewLabels: Labels<'cameraView'> = { side: 'Side view', front: 'Front view' };

export const phoneHeightLabels: Labels<'phoneHeight'> = {
  floor: 'Phone upright on the floor',
  knee: 'Phone upright at knee height',
  hip: 'Phone upright at hip height',
};

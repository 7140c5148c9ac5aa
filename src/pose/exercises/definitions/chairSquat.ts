import { createCue } from '../../prompts';
import type { RepDefinition } from '../exerciseDefinition';
import { squat } from './squat';

export const chairSquat: RepDefinition = {
  ...squat,
  framesPerSecond: 4,
  // A high seat stops the knees at about 115°.
  rangeThreshold: 120,
  rangeCue: createCue('shallow', 'Sit down to the chair'),
};

import type { GuideContent } from './guideContent';

export const squat: GuideContent = {
  name: 'Squat',
  focus: 'Thighs and glutes',
  equipment: 'none',
  keyPoints: [
    'Feet shoulder-width apart',
    'Sit back until your thighs are near level',
    'Chest up, knees in line with your toes',
    'Stand all the way up each time',
  ],
  mistakes: ['Knees falling inward', 'Heels lifting off the floor', 'Stopping halfway down'],
  countingRule: 'Sink until your knees are close to a right angle, then stand tall again.',
  distanceMinM: 3,
  distanceMaxM: 3.5,
  phoneHeight: 'knee',
};

export const lunge: GuideContent = {
  name: 'Lunge',
  focus: 'Legs and balance',
  equipment: 'none',
  keyPoints: [
    'Take a long step back or forward',
    'Bend both knees to a right angle',
    'Stay tall, with your front heel down',
    'Push through the front foot to stand',
  ],
  mistakes: ['Front knee falling inward', 'Back knee hitting the floor', 'Taking too short a step'],
  countingRule:
    'Bend both knees close to a right angle, then stand tall again. Each leg counts as one.',
  distanceMinM: 3,
  distanceMaxM: 3.5,
  phoneHeight: 'knee',
};

export const highKnees: GuideContent = {
  name: 'High knees',
  focus: 'Cardio and hips',
  equipment: 'none',
  keyPoints: [
    'Drive each knee up to hip height',
    'Land softly on the balls of your feet',
    'Swing the opposite arm forward',
    'March instead of running to go easier',
  ],
  mistakes: [
    'Leaning back to lift the knees',
    'Knees dropping as you tire',
    'Drifting out of the picture',
  ],
  countingRule: 'Lift a knee towards hip height, then put the foot down. Each leg counts as one.',
  distanceMinM: 2.5,
  distanceMaxM: 3,
  phoneHeight: 'hip',
};

export const jumpingJack: GuideContent = {
  name: 'Jumping jack',
  focus: 'Cardio, whole body',
  equipment: 'none',
  keyPoints: [
    'Start with feet together, arms down',
    'Jump wider than your shoulders',
    'Sweep both arms overhead',
    'Land lightly, with soft knees',
  ],
  mistakes: [
    'Arms stopping at shoulder height',
    'Feet barely moving apart',
    'Landing flat with locked knees',
  ],
  countingRule: 'Feet apart with your arms overhead, then feet together with your arms down.',
  distanceMinM: 3,
  distanceMaxM: 4,
  phoneHeight: 'hip',
};

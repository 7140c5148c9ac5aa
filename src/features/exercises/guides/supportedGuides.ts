import type { GuideContent } from './guideContent';

export const chairSquat: GuideContent = {
  name: 'Chair squat',
  focus: 'Thighs and glutes',
  equipment: 'chair',
  keyPoints: [
    "Use a sturdy chair that won't slide",
    'Push your hips back and lower slowly',
    'Touch the seat lightly',
    'Press through your heels to stand',
  ],
  mistakes: ['Dropping onto the seat', 'Pushing off with your hands', 'Knees falling inward'],
  countingRule: 'Lower until you reach the seat, then stand tall again.',
  distanceMinM: 3,
  distanceMaxM: 3.5,
  phoneHeight: 'knee',
};

export const chairDip: GuideContent = {
  name: 'Chair dip',
  focus: 'Triceps and shoulders',
  equipment: 'chair',
  keyPoints: [
    'Set a sturdy chair against a wall',
    'Grip the front edge, beside your hips',
    'Bend your elbows straight back',
    'Keep your back close to the seat',
  ],
  mistakes: [
    'Shoulders shrugging up to your ears',
    'Shoulders sinking below your elbows',
    'Moving only your hips',
  ],
  countingRule:
    'Bend your elbows towards a right angle, then press up until your arms are straight.',
  distanceMinM: 2.5,
  distanceMaxM: 3,
  phoneHeight: 'knee',
};

export const wallSit: GuideContent = {
  name: 'Wall sit',
  focus: 'Thighs',
  equipment: 'none',
  keyPoints: [
    'Back flat against the wall',
    'Slide down until your thighs are level',
    'Knees right above your ankles',
    'Keep your weight in your heels',
  ],
  mistakes: ['Sitting too high', 'Resting your hands on your thighs', 'Feet too close to the wall'],
  countingRule: 'Time runs while your back is upright and your knees are near a right angle.',
  distanceMinM: 2.5,
  distanceMaxM: 3,
  phoneHeight: 'knee',
};

export const wallPushUp: GuideContent = {
  name: 'Wall push-up',
  focus: 'Chest and arms',
  equipment: 'none',
  keyPoints: [
    'Stand a long step from the wall',
    'Palms flat, at shoulder height',
    'Chest to the wall, body straight',
    'Press away until your arms are straight',
  ],
  mistakes: [
    'Bending at the hips',
    'Elbows flaring out to the sides',
    'Standing too close to the wall',
  ],
  countingRule: 'Bend your elbows to a right angle or further, then press away from the wall.',
  distanceMinM: 2.5,
  distanceMaxM: 3,
  phoneHeight: 'hip',
};

import type { GuideContent } from './guideContent';

export const pushUp: GuideContent = {
  name: 'Push-up',
  focus: 'Chest and arms',
  equipment: 'none',
  keyPoints: [
    'Hands just wider than your shoulders',
    'One straight line from head to heels',
    'Lower your chest, elbows angled back',
    'Press up until your arms are straight',
  ],
  mistakes: [
    'Hips sagging or sticking up',
    'Elbows flaring out to the sides',
    'Dipping the head, not the chest',
  ],
  countingRule:
    'Bend your elbows to about a right angle, then press back up. Push-ups on your knees count too.',
  distanceMinM: 3,
  distanceMaxM: 3.5,
  phoneHeight: 'floor',
};

export const plank: GuideContent = {
  name: 'Plank',
  focus: 'Core and shoulders',
  equipment: 'none',
  keyPoints: [
    'Elbows right under your shoulders',
    'One straight line from head to heels',
    'Brace your stomach and glutes',
    'Look at the floor and breathe steadily',
  ],
  mistakes: ['Hips sagging towards the floor', 'Hips pushed up high', 'Holding your breath'],
  countingRule:
    'Time runs while your body is straight and your hips are off the floor, on your forearms or your hands.',
  distanceMinM: 3,
  distanceMaxM: 3.5,
  phoneHeight: 'floor',
};

export const gluteBridge: GuideContent = {
  name: 'Glute bridge',
  focus: 'Glutes and hamstrings',
  equipment: 'none',
  keyPoints: [
    'Lie on your back, knees bent, feet flat',
    'Press through your heels to lift',
    'Squeeze your glutes at the top',
    'Lower slowly, all the way down',
  ],
  mistakes: ['Arching your lower back', 'Pushing from your toes', 'Feet too far from your hips'],
  countingRule: 'Lift your hips until shoulders, hips and knees line up, then lower them again.',
  distanceMinM: 2.5,
  distanceMaxM: 3,
  phoneHeight: 'floor',
};

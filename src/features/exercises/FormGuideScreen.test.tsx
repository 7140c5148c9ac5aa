import { exercises } from '@rules/exercises';
import { createTestDevice } from '@test/createTestDevice';
import { advanceTime, pressButton, renderApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { getExercisePose } from '@/components/figure/exercisePoses';
import { FigureBody } from '@/components/figure/FigureBody';
import { MovingFigure } from '@/components/figure/MovingFigure';

import { exerciseGuides } from './exerciseGuides';

function renderGuide(exercise) {
  const device = createTestDevice();
  return renderApp(device, { user: device.api.addUser(), path: `/exercises/${exercise}` });
}

function listDrawnPoses() {
  const bodies = screen.UNSAFE_getByType(MovingFigure).findAllByType(FigureBody);
  return bodies.map((body) => body.props.pose);
}

afterEach(() => useReducedMotion.mockReturnValue(false));

test.each(exercises)('shows the key points, mistakes and counting rule of %s', async (exercise) => {
  const { name, keyPoints, mistakes, countingRule } = exerciseGuides[exercise];

  await renderGuide(exercise);

  for (const text of [name, ...keyPoints, ...mistakes, countingRule]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test.each([
  ['squat', ['Side view', '3–3.5 m', 'Knee height']],
  ['jumpingJack', ['Front view', '3–4 m', 'Hip height']],
  ['gluteBridge', ['Side view', '2.5–3 m', 'On the floor']],
])('shows the camera position for %s', async (exercise, expectedTexts) => {
  await renderGuide(exercise);

  for (const text of expectedTexts) expect(screen.getByText(text)).toBeOnTheScreen();
});

test('describes the diagram to a screen reader', async () => {
  await renderGuide('squat');

  expect(
    screen.getByRole('img', { name: 'Squat, 3 to 3.5 metres from the phone' }),
  ).toBeOnTheScreen();
});

test.each([
  ['squat', 'What counts as a rep'],
  ['plank', 'When time counts'],
])('titles the counting rule of %s "%s"', async (exercise, expectedTitle) => {
  await renderGuide(exercise);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test('opens Camera Setup', async () => {
  const { getPathname } = await renderGuide('wallSit');

  await pressButton('Set up camera');

  expect(getPathname()).toBe('/session/wallSit');
});

test.each(['burpee', 'constructor'])('shows the not-found screen for the id %s', async (id) => {
  await renderGuide(id);

  expect(screen.getByRole('button', { name: 'Go to Home' })).toBeOnTheScreen();
});

test('moves the figure', async () => {
  await renderGuide('squat');
  const [startPose] = listDrawnPoses();

  await advanceTime(1000);

  const [laterPose] = listDrawnPoses();
  expect(laterPose.pelvis.y - startPose.pelvis.y).toBeGreaterThan(30);
});

test('stops the figure while another screen covers the guide', async () => {
  await renderGuide('squat');
  await pressButton('Set up camera');
  const coveredPoses = listDrawnPoses();

  await advanceTime(1000);

  expect(listDrawnPoses()).toEqual(coveredPoses);
});

test('shows the still start and end poses with Reduce Motion', async () => {
  useReducedMotion.mockReturnValue(true);
  await renderGuide('squat');

  await advanceTime(1000);

  expect(listDrawnPoses()).toEqual([getExercisePose('squat', 0), getExercisePose('squat', 1)]);
});

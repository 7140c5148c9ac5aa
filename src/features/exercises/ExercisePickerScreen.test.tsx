import { createTestDevice } from '@test/createTestDevice';
import { pressButton, pressControl, renderApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

function renderPicker() {
  const device = createTestDevice();
  return renderApp(device, { user: device.api.addUser(), path: '/exercises' });
}

function listExerciseLabels() {
  return screen.getAllByLabelText(/, (Reps|Hold)$/).map((card) => card.props.accessibilityLabel);
}

test('lists the 11 exercises with their equipment and mode', async () => {
  await renderPicker();

  expect(listExerciseLabels()).toEqual([
    'Squat, No equipment, Reps',
    'Push-up, No equipment, Reps',
    'Jumping jack, No equipment, Reps',
    'Plank, No equipment, Hold',
    'Lunge, No equipment, Reps',
    'High knees, No equipment, Reps',
    'Glute bridge, No equipment, Reps',
    'Wall sit, No equipment, Hold',
    'Chair squat, Chair, Reps',
    'Chair dip, Chair, Reps',
    'Wall push-up, No equipment, Reps',
  ]);
});

test('shows only the chair exercises under Chair', async () => {
  await renderPicker();

  await pressControl('radio', 'Chair');

  expect(listExerciseLabels()).toEqual(['Chair squat, Chair, Reps', 'Chair dip, Chair, Reps']);
});

test('hides the chair exercises under No equipment', async () => {
  await renderPicker();

  await pressControl('radio', 'No equipment');

  expect(listExerciseLabels()).toEqual(Array(9).fill(expect.stringContaining('No equipment')));
});

test('shows every exercise again under All', async () => {
  await renderPicker();
  await pressControl('radio', 'Chair');

  await pressControl('radio', 'All');

  expect(listExerciseLabels()).toHaveLength(11);
});

test('opens Camera Setup for the picked exercise', async () => {
  const { getPathname } = await renderPicker();

  await pressButton('Lunge, No equipment, Reps');

  expect(getPathname()).toBe('/session/lunge');
});

test('opens the Form Guide from the info button', async () => {
  const { getPathname } = await renderPicker();

  await pressButton('Form guide: Chair dip');

  expect(getPathname()).toBe('/exercises/chairDip');
});

import { expect, test } from '../support/screenshotFixtures';
import { getLabelSelector, runFigureUntil } from '../support/workout';

const statesBySource = {
  modelLoading: ['model-loading', 'Getting ready to count'],
  modelFailed: ['model-failed', "Counting didn't start"],
  noCamera: ['no-camera', 'No camera found'],
  cameraFailed: ['camera-failed', "The camera won't start"],
};

test('setup without a picture', async ({ phone, createUser, captureState, isSmall }) => {
  await phone.launch(await createUser(), isSmall ? '/session/jumpingJack' : '/session/squat');
  await expect(phone.getButton('Continue')).toBeVisible();
  await captureState('setup-before-permission');

  await phone.setControl('Camera permission', 'denied');
  await expect(phone.getButton('Open Settings')).toBeVisible();
  await captureState('setup-denied');

  await phone.setControl('Figure speed', '0');
  await phone.setControl('Camera permission', 'granted');
  for (const [source, [stateName, title]] of Object.entries(statesBySource)) {
    await phone.setControl('Camera source', source);
    await expect(phone.getText(title)).toBeVisible();
    await captureState(`setup-${stateName}`);
  }
});

test('setup checks and countdown', async ({ phone, createUser, captureState, isSmall }) => {
  await phone.launch(await createUser(), isSmall ? '/session/jumpingJack' : '/session/squat');
  await phone.setControl('Figure action', 'standTooClose');
  await phone.pressButton('Continue');
  await expect(phone.screen.getByLabel('In frame: needs fixing')).toBeVisible();
  await expect(phone.screen.getByLabel('Light: good')).toBeVisible();
  await captureState('setup-frame-red');

  await phone.setControl('Figure action', 'turn');
  await expect(phone.screen.getByLabel('Angle: needs fixing')).toBeVisible();
  await expect(phone.screen.getByLabel('In frame: good')).toBeVisible();
  await captureState('setup-angle-red');

  await phone.setControl('Room light', 'dim');
  await phone.setControl('Figure action', 'standStill');
  await expect(phone.screen.getByLabel('Light: needs fixing')).toBeVisible();
  await expect(phone.screen.getByLabel('Angle: good')).toBeVisible();
  await captureState('setup-light-red');

  await phone.setControl('Figure speed', '0');
  await phone.setControl('Room light', 'bright');
  await runFigureUntil(phone, `${getLabelSelector('Begin')}:enabled`, '1');
  await captureState('setup-all-green');

  await runFigureUntil(phone, getLabelSelector('Starting in'), '1');
  await captureState('setup-countdown');
});

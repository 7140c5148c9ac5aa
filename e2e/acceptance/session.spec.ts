import { callApi } from '../support/devApi';
import { expect, test } from '../support/fixtures';
import {
  runFigureUntilMinutes,
  finishWorkout,
  getLabelSelector,
  openCameraSetup,
  prepareWorkout,
  runFigureUntil,
  saveSummary,
} from '../support/workout';

test.afterEach(() => callApi('PUT', '/dev/clock', { offsetMs: 0 }));

test('check 3: a denied camera permission shows the explanation and disables Begin', async ({
  phone,
  createUser,
}) => {
  await phone.launch(await createUser());
  await phone.setControl('Camera permission', 'denied');

  await openCameraSetup(phone);

  await expect(phone.getText(/needs the camera to count your workout/)).toBeVisible();
  await expect(phone.getButton('Begin')).toBeDisabled();
  await phone.pressButton('Open Settings');
  await expect(phone.deviceLog).toContainText('System settings: opened');
});

test('check 4: stepping out of frame for 3 s shows a prompt and stops the effective timer', async ({
  phone,
  createUser,
}) => {
  const effectiveTimer = phone.screen.getByRole('timer', { name: /^Effective time/ });
  const effectiveTime = effectiveTimer.getByText(/\d:\d\d/);
  await phone.launch(await createUser());
  await prepareWorkout(phone);
  await runFigureUntil(phone, getLabelSelector('Total time: 10 seconds'), '5');
  const timeBeforeAbsence = await effectiveTime.innerText();
  expect(timeBeforeAbsence).not.toBe('0:00');

  await phone.setControl('Figure action', 'stepOut');
  await runFigureUntil(phone, getLabelSelector('Total time: 13 seconds'), '1');

  await expect(phone.getText('Step back into view')).toBeVisible();
  await expect(effectiveTime).toHaveText(timeBeforeAbsence);

  await phone.setControl('Figure action', 'exercise');
  await runFigureUntilMinutes(phone, 1);
  await expect(phone.getText('Step back into view')).toBeHidden();
});

test('check 5: a dim room turns the light check red and disables Begin', async ({
  phone,
  createUser,
}) => {
  await phone.launch(await createUser());
  await phone.setControl('Room light', 'dim');

  await prepareWorkout(phone);
  await phone.setControl('Figure speed', '20');

  // The hint is spoken after 1.5 s, by which time a bright room would have started the session.
  await expect(phone.deviceLog).toContainText('Spoken: Turn on more light');
  await expect(phone.screen.getByLabel('Light: needs fixing')).toBeVisible();
  await expect(phone.getButton('Begin')).toBeDisabled();
});

test('a Summary left by a killed app is restored the next day, and saves to the earlier day', async ({
  phone,
  createUser,
}) => {
  const user = await createUser();
  const getProgress = () =>
    callApi('GET', `/v1/users/${user.userId}/progress`, undefined, user.token);
  const { localDate: sessionDate } = await getProgress();
  await phone.launch(user);
  await finishWorkout(phone, 6);
  await phone.controls.getByRole('button', { name: '+1 day' }).click();
  await expect(phone.getText(/Yesterday/)).toBeVisible();

  await phone.launch();
  await expect(phone.getText('Welcome back')).toBeVisible();
  await saveSummary(phone);

  await expect.poll(getProgress).toMatchObject({
    todayEffectiveSeconds: 0,
    dailyRecords: [{ localDate: sessionDate, checkedIn: true }],
  });
  expect((await getProgress()).totalEffectiveSeconds).toBeGreaterThanOrEqual(360);
});

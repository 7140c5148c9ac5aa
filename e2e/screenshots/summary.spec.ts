import { expect, test } from '../support/screenshotFixtures';
import {
  runFigureUntilMinutes,
  getLabelSelector,
  prepareWorkout,
  runFigureUntil,
} from '../support/workout';

test('summary', async ({ phone, createUser, captureState, isSmall }) => {
  await phone.launch(await createUser({ dailyMinutes: [11] }));
  await prepareWorkout(phone, isSmall ? 'Wall push-up' : 'Squat');
  await runFigureUntil(phone, getLabelSelector('Effective time: 18 seconds'), '5');
  await phone.setControl('Figure action', 'goShallow');
  await runFigureUntil(phone, getLabelSelector('Total time: 36 seconds'), '5');
  await phone.pressButton('Finish');
  await expect(phone.getButton('Save')).toBeDisabled();
  await captureState('summary-under-30-seconds');

  await phone.setControl('Figure action', 'exercise');
  await phone.pressButton('Keep going');
  await runFigureUntilMinutes(phone, 2);
  await phone.pressButton('Finish');
  await expect(phone.getText("2 more minutes for today's goal")).toBeVisible();
  await captureState('summary-not-yet');

  await phone.pressButton('Keep going');
  await runFigureUntilMinutes(phone, 4);
  await phone.pressButton('Finish');
  await expect(phone.getText(/^Today's goal met/)).toBeVisible();
  await captureState('summary-goal-met');

  await phone.pressButton('Discard');
  await expect(phone.sheet).toBeVisible();
  await captureState('summary-discarding');

  await phone.pressSheetButton('Keep it');
  await phone.setControl('Storage full', true);
  await phone.pressButton('Save');
  await expect(phone.getText(/^Couldn't save/)).toBeVisible();
  await captureState('summary-not-stored');

  await phone.setControl('Storage full', false);
  await phone.launch();
  await expect(phone.getText('Welcome back')).toBeVisible();
  await captureState('summary-restored');
});

import type { Phone } from '../support/Phone';
import { expect, test } from '../support/screenshotFixtures';
import {
  runFigureUntilMinutes,
  getLabelSelector,
  prepareWorkout,
  runFigureUntil,
} from '../support/workout';

const BANNER_SELECTOR = '#root [role="alert"]';

/** Sets a control so that a prompt shows, once the figure has cleared the previous one. */
async function triggerPrompt(phone: Phone, controlLabel: string, value: string) {
  await phone.setControl('Figure action', 'exercise');
  await phone.setControl('Room light', 'bright');
  await runFigureUntil(phone, `${getLabelSelector('Effective time')}[aria-label$="seconds"]`, '5');
  await phone.setControl(controlLabel, value);
  await runFigureUntil(phone, BANNER_SELECTOR, '5');
}

test('session with reps and prompts', async ({ phone, createUser, captureState, isSmall }) => {
  await phone.launch(await createUser({ dailyMinutes: [7] }));
  await prepareWorkout(phone, isSmall ? 'Jumping jack' : 'Squat');
  await runFigureUntilMinutes(phone, 4);
  await runFigureUntil(phone, getLabelSelector('Effective time: 4 minutes 18 seconds'), '5');
  await captureState('session-reps');

  await triggerPrompt(phone, 'Figure action', isSmall ? 'standTooClose' : 'stepOut');
  await captureState('session-out-of-frame');
  await triggerPrompt(phone, 'Room light', 'dim');
  await captureState('session-low-light');
  await triggerPrompt(phone, 'Figure action', 'turn');
  await captureState('session-bad-angle');
  await triggerPrompt(phone, 'Figure action', 'goShallow');
  await captureState('session-small-range');
});

test('session with a hold, the goal and pauses', async ({ phone, createUser, captureState }) => {
  await phone.launch(await createUser({ dailyMinutes: [13.5] }));
  await prepareWorkout(phone, 'Plank');
  await runFigureUntilMinutes(phone, 1);
  await captureState('session-hold');

  await runFigureUntil(phone, BANNER_SELECTOR, '5');
  await expect(phone.getText('Goal met')).toBeVisible();
  await captureState('session-goal-reached');

  await phone.setControl('Figure action', 'stepOut');
  await runFigureUntil(phone, getLabelSelector('Resume'), '60');
  await captureState('session-auto-paused');

  await phone.setControl('Figure action', 'exercise');
  await runFigureUntilMinutes(phone, 2);
  await phone.pressButton('Pause');
  await captureState('session-paused');

  await phone.pressButton('Resume');
  await runFigureUntil(phone, getLabelSelector('Angle: good'), '1');
  await captureState('session-resuming');

  await phone.pressButton('Back');
  await expect(phone.sheet).toBeVisible();
  await captureState('session-leaving');
});

test('session at the time limit', async ({ phone, createUser, captureState, isSmall }) => {
  test.skip(!isSmall, 'The largest numbers need a picture on the smallest screen only.');
  await phone.launch(await createUser({ team: { name: 'Ultras', dailyMinMinutes: 120 } }));
  await prepareWorkout(phone, 'Wall push-up');
  // One tick at this speed can skip a whole minute.
  const lateTimers = [236, 237].map((minutes) => getLabelSelector(`Effective time: ${minutes} `));
  await runFigureUntil(phone, lateTimers.join(), '600');
  await captureState('session-longest');

  await runFigureUntil(phone, getLabelSelector('Save'), '60');
  await captureState('summary-time-limit');
});

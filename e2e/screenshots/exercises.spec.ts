import { exerciseGuides } from '@/features/exercises/exerciseGuides';

import { expect, test } from '../support/screenshotFixtures';

test('exercise picker', async ({ phone, createUser, captureState }) => {
  await phone.launch(await createUser(), '/exercises');
  await expect(phone.getButton(/^Squat/)).toBeVisible();
  await captureState('exercise-picker');

  await phone.getButton(/^Wall push-up/).scrollIntoViewIfNeeded();
  await captureState('exercise-picker-end');

  await phone.screen.getByRole('radio', { name: 'Chair' }).click();
  await expect(phone.getButton(/^Squat/)).toBeHidden();
  await captureState('exercise-picker-chair');
});

test('form guides', async ({ phone, createUser, captureState }) => {
  test.slow();
  await phone.launch(await createUser(), '/exercises');
  for (const { name } of Object.values(exerciseGuides)) {
    await phone.pressButton(`Form guide: ${name}`);
    await expect(phone.getButton('Set up camera')).toBeVisible();
    await captureState(`form-guide-${name.toLowerCase().replace(' ', '-')}`);
    await phone.pressButton('Back');
  }
});

test('end of a form guide', async ({ phone, createUser, captureState }) => {
  await phone.launch(await createUser(), '/exercises/plank');
  await phone.getText(exerciseGuides.plank.countingRule).scrollIntoViewIfNeeded();
  await captureState('form-guide-end');
});

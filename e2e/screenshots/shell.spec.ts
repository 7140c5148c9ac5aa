import { expect, test } from '../support/screenshotFixtures';

test('not-found route', async ({ phone, createUser, captureState }) => {
  await phone.launch(await createUser(), '/missing');
  await expect(phone.getButton('Go to Home')).toBeVisible();
  await captureState('not-found');
});

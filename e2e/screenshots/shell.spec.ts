import { expect, test } from '../support/screenshotFixtures';

test('not-found route', async ({ phone, createUser, captureState }) => {
  await phone.launch(await createUser(), '/missing');
  await expect(phone.getButton('Go to Home')).toBeVisible();
  await captureState('not-found');
});

test('crash screen', async ({ phone, createUser, captureState }) => {
  await phone.launch(await createUser());
  await phone.setControl('Storage unreadable at launch', true);
  await phone.page.reload();
  await expect(phone.getText('Something went wrong')).toBeVisible();
  await captureState('crash');

  await phone.setControl('Storage unreadable at launch', false);
  await phone.pressButton('Try again');
  await expect(phone.getButton('Start')).toBeVisible();

  // React logs the error that the boundary caught. Any other one still fails the test.
  for (const message of phone.consoleErrors.splice(0)) {
    expect(message).toContain('the simulated storage is unreadable');
  }
});

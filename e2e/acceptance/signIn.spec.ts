import { randomUUID } from 'node:crypto';

import { callApi } from '../support/devApi';
import { expect, test } from '../support/fixtures';
import { saveWorkout } from '../support/workout';

test('a new user signs in, trains, and finds the minutes on Home after a reload', async ({
  phone,
}) => {
  const email = `${randomUUID()}@example.com`;
  await phone.launch();
  await phone.getField('E-mail').fill(email);
  await phone.pressButton('Send me a code');
  await expect(phone.getField('6-digit code')).toBeVisible();
  const { code } = await callApi('GET', `/dev/codes/latest?email=${email}`);
  await phone.getField('6-digit code').fill(code);
  await phone.getField('Display name').fill('Alex');
  await phone.pressButton('Continue');

  await saveWorkout(phone, 1);
  await phone.page.reload();

  await expect(phone.screen.getByRole('img', { name: '1 of 15 minutes today' })).toBeVisible();
});

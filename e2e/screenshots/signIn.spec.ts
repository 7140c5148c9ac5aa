import { randomUUID } from 'node:crypto';

import { failRequests, stallRequests } from '../support/apiFaults';
import { callApi } from '../support/devApi';
import type { Phone } from '../support/Phone';
import { expect, LONGEST_DISPLAY_NAME, test } from '../support/screenshotFixtures';

const MAX_ATTEMPT_COUNT = 5;

async function requestCode(phone: Phone, isSmall: boolean) {
  const mailbox = isSmall ? 'wilhelmina.montgomery-wu' : 'alex';
  const email = `${mailbox}.${randomUUID().slice(0, 4)}@example.com`;
  await phone.getField('E-mail').fill(email);
  await phone.pressButton('Send me a code');
  await expect(phone.getField('6-digit code')).toBeVisible();
  const { code } = await callApi('GET', `/dev/codes/latest?email=${email}`);
  return code as string;
}

test('address', async ({ phone, captureState }) => {
  await phone.launch();
  await expect(phone.getField('E-mail')).toBeVisible();
  await captureState('sign-in-address');

  await phone.getField('E-mail').fill('alex@');
  await phone.pressButton('Send me a code');
  await expect(phone.getText(/like name@example.com/)).toBeVisible();
  await captureState('sign-in-invalid-address');

  await phone.setControl('Offline', true);
  await phone.getField('E-mail').fill('alex@example.com');
  await phone.pressButton('Send me a code');
  await expect(phone.getText("Can't reach sign-in, try again")).toBeVisible();
  await captureState('sign-in-unreachable');

  await phone.setControl('Offline', false);
  await stallRequests(phone, '**/v1/auth/codes');
  await phone.pressButton('Send me a code');
  await captureState('sign-in-sending');
});

test('code and display name', async ({ phone, captureState, isSmall }) => {
  await phone.launch();
  const code = await requestCode(phone, isSmall);
  await phone.getField('6-digit code').fill(code.slice(0, 3));
  await captureState('sign-in-code-resend-countdown');

  await failRequests(phone, '**/v1/auth/tokens', { status: 400, code: 'codeExpired' });
  await phone.getField('6-digit code').fill(code);
  await expect(phone.getText(/has expired/)).toBeVisible();
  await captureState('sign-in-expired-code');

  await phone.page.unrouteAll();
  await phone.getField('6-digit code').fill(code);
  await phone.getField('Display name').fill(isSmall ? LONGEST_DISPLAY_NAME : 'Alex');
  await captureState('sign-in-display-name');
});

test('wrong codes', async ({ phone, captureState, isSmall }) => {
  await phone.launch();
  const code = await requestCode(phone, isSmall);
  async function enterWrongCode() {
    await phone.getField('6-digit code').fill(code === '000000' ? '111111' : '000000');
    await expect(phone.getField('6-digit code')).toHaveValue('');
  }

  await enterWrongCode();
  await captureState('sign-in-wrong-code');

  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) await enterWrongCode();
  await expect(phone.getText(/Too many tries/)).toBeVisible();
  await captureState('sign-in-too-many-tries');
});

test('signed out by the server', async ({ phone, createUser, captureState }) => {
  const user = await createUser();
  await callApi('DELETE', '/v1/auth/tokens/current', undefined, user.token);
  await phone.launch(user);
  await expect(
    phone.getText(/You've been signed out. Sign in again to carry on. Your/),
  ).toBeVisible();
  await captureState('sign-in-signed-out');
});

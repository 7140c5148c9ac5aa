import { createTestDevice } from '@test/createTestDevice';
import { pressButton, renderApp } from '@test/renderApp';
import { renderSession, renderSummary, TODAY } from '@test/session/renderSession';
import { screen } from '@testing-library/react-native';

test('restores a Summary on the next day, and saves it to the earlier day', async () => {
  const { device, user, relaunchApp } = await renderSummary(42);
  device.setTime('2027-01-23T09:00:00+01:00');

  await relaunchApp();
  expect(screen.getByText('Plank · Yesterday 7:42')).toBeVisible();
  await pressButton('Save');

  expect(user.sessions).toMatchObject([{ localDate: TODAY, effectiveSeconds: 42 }]);
  expect(screen).toHavePathname('/');
});

test('loses at most 5 s when the app is killed in a running session', async () => {
  const { user, performActivity, relaunchApp } = await renderSession({ exercise: 'plank' });
  await performActivity('exercise', 43.5);

  await relaunchApp();
  await pressButton('Save');

  expect(user.sessions[0].effectiveSeconds).toBeGreaterThanOrEqual(38);
});

test('offers no way to continue a restored session', async () => {
  const { relaunchApp } = await renderSummary(30);

  await relaunchApp();

  expect(screen.getByText('Welcome back')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Keep going' })).toBeNull();
});

test('drops a draft under 30 s', async () => {
  const { relaunchApp } = await renderSummary(29);

  await relaunchApp();

  expect(screen).toHavePathname('/');
});

test('does not restore a saved session', async () => {
  const { relaunchApp } = await renderSummary(30);
  await pressButton('Save');

  await relaunchApp();

  expect(screen).toHavePathname('/');
});

test('redirects to Home when there is no draft', async () => {
  const device = createTestDevice();

  await renderApp(device, { user: device.api.addUser(), path: '/restored-session' });

  expect(screen).toHavePathname('/');
});

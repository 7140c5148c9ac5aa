import { createTestDevice } from '@test/createTestDevice';
import { TODAY } from '@test/dates';
import { pressButton, renderApp } from '@test/renderApp';
import { renderSession, renderSummary } from '@test/session/renderSession';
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

describe('with two drafts', () => {
  async function renderTwoDrafts() {
    const session = await renderSummary(42);
    const { storage } = session.device.services;
    const key = (await storage.getAllKeys()).find((storedKey) => storedKey.includes('draft:'));
    const { version, record } = JSON.parse(await storage.getItem(key));
    const laterId = `f${record.id.slice(1)}`;
    await storage.setItem(
      key.replace(record.id, laterId),
      JSON.stringify({ version, record: { ...record, id: laterId, exercise: 'wallSit' } }),
    );
    await session.relaunchApp();
    return session;
  }

  test('saves one after the other, then returns to Home', async () => {
    const { user } = await renderTwoDrafts();

    await pressButton('Save');
    await pressButton('Save');

    expect(user.sessions).toMatchObject([{ exercise: 'plank' }, { exercise: 'wallSit' }]);
    expect(screen).toHavePathname('/');
  });

  test('opens the second when the first is discarded', async () => {
    await renderTwoDrafts();

    await pressButton('Discard');
    await pressButton('Discard workout');

    expect(screen.getByText(/^Wall sit/i)).toBeVisible();
  });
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

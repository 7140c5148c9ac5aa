import { screen } from '@testing-library/react-native';

import { createTestDevice, type TestDevice } from '@test/createTestDevice';
import { pressButton, pressControl, renderApp } from '@test/renderApp';

let device: TestDevice;

beforeEach(() => {
  device = createTestDevice();
});

test('keeps the splash screen while the token is being read', async () => {
  jest.spyOn(device.services.tokenStorage, 'load').mockReturnValue(new Promise(() => {}));
  await renderApp(device);
  expect(device.services.systemUi.hideSplashScreen).not.toHaveBeenCalled();
});

test('hides the splash screen without waiting for the network', async () => {
  device.api.holdReplies('*');
  await renderApp(device, { user: device.api.addUser() });
  expect(device.services.systemUi.hideSplashScreen).toHaveBeenCalled();
});

test('sends a signed-out user from any screen to Sign-in', async () => {
  const app = await renderApp(device, { path: '/settings' });
  expect(app.getPathname()).toBe('/sign-in');
});

test('plays a selection haptic when the tab changes', async () => {
  await renderApp(device, { user: device.api.addUser() });
  await pressControl('tab', 'Team');
  expect(device.services.haptics.play).toHaveBeenCalledWith('selection');
});

test('leads from an unknown route to Home', async () => {
  await renderApp(device, { user: device.api.addUser(), path: '/missing' });
  await pressButton('Go to Home');
  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

test('leads a signed-out user from an unknown route to Sign-in', async () => {
  await renderApp(device, { path: '/missing' });
  await pressButton('Go to sign-in');
  expect(screen.getByLabelText('E-mail')).toBeOnTheScreen();
});

test('recovers from a crash with "Try again"', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const getAllKeys = jest.spyOn(device.services.storage, 'getAllKeys');
  getAllKeys.mockRejectedValue(new Error('The database is locked.'));
  await renderApp(device, { user: device.api.addUser() });
  getAllKeys.mockRestore();
  consoleError.mockRestore();
  await pressButton('Try again');
  expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

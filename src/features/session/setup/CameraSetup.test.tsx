import { createTestDevice } from '@test/createTestDevice';
import { pressButton, renderApp } from '@test/renderApp';
import { renderSetup } from '@test/session/renderSession';
import { screen } from '@testing-library/react-native';

import type { CameraPermissionStatus } from '@/services/camera';

const getBeginButton = () => screen.getByRole('button', { name: 'Begin' });

function renderWithPermission(status: CameraPermissionStatus) {
  const device = createTestDevice();
  device.services.cameraPermission.getStatus.mockResolvedValue(status);
  return renderSetup({ device });
}

test('shows the not-found screen for an unknown exercise', async () => {
  const device = createTestDevice();

  await renderApp(device, { user: device.api.addUser(), path: '/session/burpee' });

  expect(screen.getByText('Nothing here')).toBeVisible();
});

describe('permission', () => {
  test('explains the camera before the system asks', async () => {
    const { device } = await renderWithPermission('undetermined');

    expect(screen.getByText('Let the camera count')).toBeVisible();
    expect(device.services.cameraPermission.request).not.toHaveBeenCalled();
  });

  test.each([
    ['granted', 'Getting ready to count'],
    ['denied', 'Camera access is off'],
  ] as const)('follows the result %s with "%s"', async (permissionStatus, expectedText) => {
    const { device } = await renderWithPermission('undetermined');
    device.services.cameraPermission.request.mockResolvedValue(permissionStatus);

    await pressButton('Continue');

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('offers the system settings when denied', async () => {
    const { device } = await renderWithPermission('denied');

    await pressButton('Open Settings');

    expect(device.services.systemUi.openSettings).toHaveBeenCalledTimes(1);
    expect(getBeginButton()).toBeDisabled();
  });

  test('starts the camera on returning from the system settings', async () => {
    const { device } = await renderWithPermission('denied');

    await device.setForeground(false);
    device.services.cameraPermission.getStatus.mockResolvedValue('granted');
    await device.setForeground(true);

    expect(device.camera.getProps()?.isActive).toBe(true);
  });
});

describe('camera', () => {
  test.each([
    ['modelLoading', 'Getting ready to count'],
    ['modelFailed', "Counting didn't start"],
    ['noCamera', 'No camera found'],
    ['cameraFailed', "The camera won't start"],
  ] as const)('explains the status %s and disables Begin', async (status, expectedTitle) => {
    const { device, performActivity } = await renderSetup();
    await performActivity('standStill', 2.5);

    await device.camera.setStatus(status);

    expect(screen.getByText(expectedTitle)).toBeVisible();
    expect(getBeginButton()).toBeDisabled();
  });

  test('remounts the camera on Try again', async () => {
    const { device } = await renderSetup();
    await device.camera.setStatus('modelFailed');
    const failedCamera = screen.UNSAFE_getByType(device.camera.PoseCamera);

    await pressButton('Try again');

    expect(screen.UNSAFE_getByType(device.camera.PoseCamera) === failedCamera).toBe(false);
  });

  test('repeats the checks after a switch to the back camera', async () => {
    const { device, performActivity } = await renderSetup();
    await performActivity('standStill', 2.5);

    await pressButton('Switch to the back camera');

    expect(device.camera.getProps()?.facing).toBe('back');
    expect(getBeginButton()).toBeDisabled();
  });

  test('releases the camera in the background', async () => {
    const { device } = await renderSetup();

    await device.setForeground(false);

    expect(device.camera.getProps()?.isActive).toBe(false);
  });
});

describe('checks', () => {
  test.each([
    ['standTooClose', 'In frame', "Step back, I can't see your feet"],
    ['exerciseInDimLight', 'Light', 'Turn on more light'],
    ['turn', 'Angle', 'Turn side-on'],
  ] as const)('%s turns "%s" red, with a spoken hint', async (activity, check, expectedHint) => {
    const { performActivity, listSpokenTexts } = await renderSetup();

    await performActivity(activity, 4);

    expect(screen.getByLabelText(`${check}: needs fixing`)).toBeVisible();
    expect(screen.getByText(expectedHint)).toBeVisible();
    expect(listSpokenTexts()).toEqual([expectedHint]);
    expect(getBeginButton()).toBeDisabled();
  });

  test('enables Begin once all checks have passed for 2 s', async () => {
    const { performActivity } = await renderSetup();

    await performActivity('standStill', 2);
    expect(getBeginButton()).toBeDisabled();

    await performActivity('standStill', 0.1);
    expect(getBeginButton()).toBeEnabled();
  });
});

describe('countdown', () => {
  test('starts at once on Begin', async () => {
    const { performActivity } = await renderSetup();
    await performActivity('standStill', 2.1);

    await pressButton('Begin');

    expect(screen.getByLabelText('Starting in 3')).toBeVisible();
  });

  test('is spoken, and starts the session without a tap', async () => {
    const { performActivity, listSpokenTexts } = await renderSetup();

    await performActivity('standStill', 6.1);

    expect(listSpokenTexts()).toEqual(['3', '2', '1', 'Go']);
    expect(screen.getByRole('button', { name: 'Pause' })).toBeVisible();
  });

  test('is cancelled when the user steps out', async () => {
    const { performActivity } = await renderSetup();
    await performActivity('standStill', 3.1);

    await performActivity('stepOut', 4);

    expect(screen.queryByLabelText(/^Starting in/)).toBeNull();
    expect(getBeginButton()).toBeDisabled();
  });
});

test('goes back without asking before the session has started', async () => {
  await renderSetup();

  await pressButton('Back');

  expect(screen).toHavePathname('/');
});

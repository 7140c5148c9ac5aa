import { Camera } from 'expo-camera';

import { createCameraPermission } from './cameraPermission';

jest.mock('expo-camera', () => ({
  Camera: {
    getCameraPermissionsAsync: jest.fn(),
    requestCameraPermissionsAsync: async () => ({ status: 'denied' }),
  },
}));

test.each([
  { status: 'undetermined', canAskAgain: true },
  { status: 'granted', canAskAgain: true },
  { status: 'denied', canAskAgain: false },
])('reads the status $status without asking', async (response) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue(response);

  expect(await createCameraPermission().getStatus()).toBe(response.status);
});

test("resolves a request with the user's answer", async () => {
  expect(await createCameraPermission().request()).toBe('denied');
});

describe('while Android can show its dialog again', () => {
  beforeEach(() => {
    Camera.getCameraPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });
  });

  test('reads an expired one-time permission as undetermined', async () => {
    expect(await createCameraPermission().getStatus()).toBe('undetermined');
  });

  test('reads a request that was refused since launch as denied', async () => {
    const cameraPermission = createCameraPermission();

    await cameraPermission.request();

    expect(await cameraPermission.getStatus()).toBe('denied');
  });
});

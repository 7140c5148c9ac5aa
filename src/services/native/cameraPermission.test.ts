import { cameraPermission } from './cameraPermission';

jest.mock('expo-camera', () => ({
  Camera: {
    getCameraPermissionsAsync: async () => ({ status: 'undetermined' }),
    requestCameraPermissionsAsync: async () => ({ status: 'denied' }),
  },
}));

test('reads the status without asking', async () => {
  expect(await cameraPermission.getStatus()).toBe('undetermined');
});

test("resolves a request with the user's answer", async () => {
  expect(await cameraPermission.request()).toBe('denied');
});

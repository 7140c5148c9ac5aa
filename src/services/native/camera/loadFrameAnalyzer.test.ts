const mockLoadModel = jest.fn();

jest.mock('@mediapipe/pose/pose_solution_packed_assets.data', () => 1);
jest.mock('@mediapipe/pose/pose_landmark_full.tflite', () => 2);
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: (assetId) => ({ downloadAsync: async () => ({ localUri: `file:///${assetId}` }) }),
  },
}));
jest.mock('react-native-fast-tflite', () => ({ loadTensorflowModel: mockLoadModel }));
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { box: (model) => ({ boxed: model }) },
}));
jest.mock('./frameAnalyzer', () => ({ createFrameAnalyzer: (models) => ({ models }) }));

let loadFrameAnalyzer;

beforeEach(() => {
  jest.resetModules();
  mockLoadModel.mockImplementation(async (source) => source);
  ({ loadFrameAnalyzer } = jest.requireActual('./loadFrameAnalyzer'));
});

test('loads each model from a file URL and boxes it for the worklet', async () => {
  const { models } = await loadFrameAnalyzer();

  expect(models).toEqual({
    detector: { boxed: { url: 'file:///1' } },
    landmarks: { boxed: { url: 'file:///2' } },
  });
});

test('gives every session the same analyzer', async () => {
  expect(await loadFrameAnalyzer()).toBe(await loadFrameAnalyzer());
});

test('retries after a failure', async () => {
  mockLoadModel.mockRejectedValueOnce(new Error('Out of memory.'));
  await expect(loadFrameAnalyzer()).rejects.toThrow('Out of memory.');

  await expect(loadFrameAnalyzer()).resolves.toHaveProperty('models');
});

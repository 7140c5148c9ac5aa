import { palettes } from '@/theme/palettes';

import config from '../../app.config';

test("the splash screen has each theme's screen colour", () => {
  expect(config.plugins).toContainEqual([
    'expo-splash-screen',
    expect.objectContaining({
      backgroundColor: palettes.light.screen,
      dark: expect.objectContaining({ backgroundColor: palettes.dark.screen }),
    }),
  ]);
});

test("the primary colour is the theme's accent", () => {
  expect(config.primaryColor).toBe(palettes.dark.accentFill);
});

describe('the API address', () => {
  function loadConfig(nodeEnv, apiUrl) {
    jest.replaceProperty(process, 'env', { NODE_ENV: nodeEnv, EXPO_PUBLIC_API_URL: apiUrl });
    jest.isolateModules(() => jest.requireActual('../../app.config'));
  }

  afterEach(() => jest.restoreAllMocks());

  test.each([undefined, 'http://api.example.com'])('%s fails a release build', (apiUrl) => {
    expect(() => loadConfig('production', apiUrl)).toThrow('https EXPO_PUBLIC_API_URL');
  });

  test.each([
    ['https://api.example.com', 'production'],
    ['http://api.example.com', 'development'],
  ])('%s is accepted in %s', (apiUrl, nodeEnv) => {
    expect(() => loadConfig(nodeEnv, apiUrl)).not.toThrow();
  });
});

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

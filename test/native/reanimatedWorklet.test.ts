import { createModuleLoader, transformForRelease } from './releaseModules';
import { markAsHostValue, rebuildInNewRuntime } from './workletRuntime';

const HOOK_FILE = 'test/native/useFadeStyle.ts';

test('a Reanimated callback survives both worklet plugins and the React Compiler', () => {
  const createMemoCache = jest.fn(() => []);
  const loadModule = createModuleLoader(transformForRelease('ios', [HOOK_FILE]), {
    'react/compiler-runtime': () => ({ c: createMemoCache }),
    'react-native-reanimated': () => ({
      useAnimatedStyle: (updater) => rebuildInNewRuntime(updater)(),
    }),
  });
  const progress = markAsHostValue({ get: () => 0.5 });

  const { style } = loadModule(HOOK_FILE).useFadeStyle(progress, 0.8);

  expect(createMemoCache).toHaveBeenCalled();
  expect(style).toEqual({ opacity: 0.4 });
});

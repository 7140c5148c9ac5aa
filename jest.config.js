const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const roots = ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev', '<rootDir>/benchmarks'];

// These packages publish ES modules or JSX, so Babel must transform them.
const untranspiledPackages = [
  '@?react-native',
  '@?expo',
  '@shopify/react-native-skia',
  'standard-navigation',
  'uuid',
];
const transformIgnorePatterns = [
  `/node_modules/(?!${untranspiledPackages.join('|')})`,
  '/node_modules/@react-native/babel-preset/',
];

/** Returns the Jest project that runs the component tests (`*.test.tsx`) under `preset`. */
function createComponentProject(displayName, { watchPlugins: _watchPlugins, ...preset }) {
  return {
    ...preset,
    displayName,
    roots,
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transformIgnorePatterns,
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    setupFilesAfterEnv: ['<rootDir>/test/setupComponentTests.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  // By default, 2 cores run all files in one process, whose heap grows with each app that it loads.
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      displayName: 'logic',
      roots,
      testMatch: ['**/*.test.ts'],
      testEnvironment: 'node',
      transformIgnorePatterns,
      moduleNameMapper: iosPreset.moduleNameMapper,
    },
    createComponentProject('ios', iosPreset),
    createComponentProject('android', androidPreset),
  ],
};

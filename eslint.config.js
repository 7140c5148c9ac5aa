const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** The directories of src/ that each layer may import, besides itself. */
const allowedImportsByLayer = {
  app: ['features'],
  features: ['pose', 'sync', 'api', 'services', 'components', 'theme', 'format'],
  sync: ['api', 'services'],
  api: ['services'],
  services: ['pose', 'components', 'theme', 'format'],
  components: ['theme', 'format'],
  pose: [],
  format: [],
  theme: [],
};

const PIXEL_MESSAGE = 'Code that reads camera pixels must not reach the network or storage.';

const importZones = [
  ...Object.entries(allowedImportsByLayer).map(([layer, allowedLayers]) => ({
    target: `./src/${layer}/**/!(*.test).*`,
    from: './src',
    except: [layer, ...allowedLayers].map((directory) => `./${directory}`),
  })),
  {
    target: ['./index.tsx', './src/**/!(*.test).*'],
    from: ['./dev', './test', './e2e', './benchmarks', './scripts'],
    message: 'The release must build without development code.',
  },
  { target: './src', from: './server', except: ['./src/rules'] },
  {
    target: ['./src/!(services)/**', './src/*.*', './src/services/*.*', './dev/**'],
    from: './src/services/native',
    message: 'Only index.tsx imports the native services.',
  },
  {
    target: './src/services/native/camera/**/!(*.test).*',
    from: './src',
    except: ['./pose', './services/camera.ts', './services/native/camera'],
    message: PIXEL_MESSAGE,
  },
];

const iconBarrel = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>: the barrel adds about 2,500 modules.',
};

/** All that src/services/native/camera may import, besides relative paths. */
const allowedCameraImports = [
  '@/pose/.+',
  '@mediapipe/pose/.+',
  'expo-asset',
  'react',
  'react-native',
  'react-native-(fast-tflite|nitro-modules|vision-camera|worklets-core)',
  'vision-camera-resize-plugin',
];

/** Returns the configuration that limits `directory` to relative paths and `allowedImports`. */
function restrictPixelCode(directory, allowedImports) {
  const message = PIXEL_MESSAGE;
  const globalNames = [
    'fetch',
    'localStorage',
    'navigator',
    'require',
    'WebSocket',
    'XMLHttpRequest',
  ];
  return {
    files: [`${directory}/**`],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [{ name: 'react-native', allowImportNames: ['Platform', 'StyleSheet'], message }],
          patterns: [{ regex: `^(?!\\.|(${allowedImports.join('|')})$)`, message }],
        },
      ],
      'no-restricted-globals': [
        'error',
        { globals: globalNames.map((name) => ({ name, message })), checkGlobalObject: true },
      ],
    },
  };
}

// Node and Chromium have these features, so no test would fail. The list follows the source of the
// Hermes version that React Native 0.86 ships, less what Expo polyfills.
const HERMES_MESSAGE = "Hermes, the phone's JavaScript engine, lacks this feature.";

const staticMembersMissingInHermes = {
  Array: ['fromAsync'],
  crypto: ['getRandomValues', 'randomUUID', 'subtle'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Iterator: ['from'],
  Map: ['groupBy'],
  Object: ['groupBy'],
  RegExp: ['escape'],
  Uint8Array: ['fromBase64', 'fromHex'],
};
const methodsMissingInHermes = ['formatRange', 'throwIfAborted', 'toBase64', 'toHex', 'toSorted'];

const hermesPropertyRestrictions = [
  ...Object.entries(staticMembersMissingInHermes).flatMap(([object, properties]) =>
    properties.map((property) => ({ object, property })),
  ),
  ...methodsMissingInHermes.map((property) => ({ property })),
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const hermesSyntaxRestrictions = [
  // Iterator helpers, as in `map.values().filter(…)`.
  'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
  'MemberExpression[object.callee.property.name="matchAll"][property.name!="next"]',
  'Literal[regex.flags=/v/]',
  'NewExpression[callee.name=/^(FinalizationRegistry|Float16Array|SharedArrayBuffer)$/]',
  // Intl options that one of the two platforms does not implement.
  'Property[key.name=/^(compactDisplay|dayPeriod|fractionalSecondDigits|notation|numberingSystem|signDisplay)$/]',
].map((selector) => ({ selector, message: HERMES_MESSAGE }));

const colorRestrictions = [
  'Literal[value=/^(#[0-9a-f]{3,8}$|white$|black$)|(rgb|hsl)a?\\(/i]',
  'TemplateElement[value.raw=/(rgb|hsl)a?\\(/i]',
  // A `color` prop takes the name of a palette entry, but these take a CSS colour such as "red".
  ':matches(Property[key.name=/^(background|border.*|shadow|tint)Color$/], CallExpression[callee.object.name="StyleSheet"] Property[key.name="color"], JSXAttribute[name.name=/^(fill|stopColor|stroke)$/]) > Literal[value!="transparent"][value!="none"]',
].map((selector) => ({ selector, message: 'Take colours from src/theme.' }));

module.exports = defineConfig([
  // The server has its own configuration, but its rules also run on the phone.
  globalIgnores(['server/*', '!server/src', 'server/src/*', '!server/src/rules']),
  globalIgnores(['dev/public', 'android', 'ios', '**/dist', '**/.expo', '**/*.generated.ts']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-imports': ['error', { paths: [iconBarrel] }],
      'no-nested-ternary': 'error',
      eqeqeq: 'error',
      // TypeScript checks these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['**/*.test.*', 'test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['index.tsx', 'src/**', 'server/src/rules/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-properties': ['error', ...hermesPropertyRestrictions],
      'no-restricted-syntax': ['error', ...hermesSyntaxRestrictions],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/theme/**', '**/*.test.*'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...hermesSyntaxRestrictions,
        ...colorRestrictions,
        {
          selector: 'ImportExpression',
          message: 'The import restrictions cover only static imports.',
        },
        {
          selector:
            ':matches(Property[key.name="fontSize"], JSXAttribute[name.name="fontSize"]) Literal',
          message: 'Take font sizes from src/theme.',
        },
      ],
    },
  },
  restrictPixelCode('src/pose', ['@rules/.+']),
  restrictPixelCode('src/services/native/camera', allowedCameraImports),
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);

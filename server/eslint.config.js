import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const testFiles = ['**/*.test.ts', 'test/**'];

function restrictImports(files, regex, message) {
  return {
    files,
    ignores: testFiles,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] },
  };
}

export default defineConfig([
  globalIgnores(['dist']),
  js.configs.recommended,
  tseslint.configs.recommended,
  { rules: { eqeqeq: 'error', 'no-nested-ternary': 'error' } },
  {
    files: ['**/*.ts'],
    ignores: testFiles,
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  restrictImports(
    ['src/**'],
    '/(dev|test|benchmarks|scripts)/',
    'The production build must not contain development code.',
  ),
  restrictImports(
    ['src/rules/**'],
    '^(?!\\./)',
    'The app bundles src/rules, so it may import only itself.',
  ),
]);

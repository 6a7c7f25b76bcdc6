const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];
const DEV_IMPORTS = { regex: '(^|/)dev/', message: 'The release must work with dev/ deleted.' };
const ICON_BARREL = {
  name: 'lucide-react-native',
  message: 'Import one icon from lucide-react-native/icons/<name>; the barrel adds 2.6 MB.',
  allowTypeImports: true,
};

/** Forbids value imports of dev/ and of `forbiddenModules` in `files`. */
const restrictImports = (files, forbiddenModules) => ({
  files,
  ignores: TEST_FILES,
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      {
        paths: [ICON_BARREL],
        patterns: [
          DEV_IMPORTS,
          ...forbiddenModules.map((name) => ({
            group: [name],
            message: 'Imports run one way; see docs/architecture.md.',
            allowTypeImports: true,
          })),
        ],
      },
    ],
  },
});

const UI_LAYERS = ['@/app/*', '@/components/*'];
const STATE_LAYERS = [...UI_LAYERS, '@/hooks/*', '@/stores/*'];
const NON_DOMAIN = [...STATE_LAYERS, '@/http/*', '@/services/*', '@/locales/*', '@/utils/*'];

module.exports = defineConfig([
  { ignores: ['server', 'android', 'ios', '**/dist', '**/.expo', '.cache', 'src/http/schema.ts'] },
  expoConfig,
  { settings: { 'import/internal-regex': '^@/' } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: [...TEST_FILES, 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    rules: {
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
        },
      ],
    },
  },
  {
    files: ['**/*.config.{js,ts}', 'src/testing/*.js'],
    languageOptions: {
      globals: { __dirname: 'readonly', jest: 'readonly', beforeEach: 'readonly' },
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "ExpressionStatement > CallExpression[callee.object.name='fc'][callee.property.name='assert']",
          message: 'Await fc.assert, or the test ends before its property is checked.',
        },
      ],
    },
  },
  {
    // Importing @rnmapbox/maps throws without its native module, so it is loaded conditionally.
    files: ['src/components/map/mapbox/loadMapboxMap.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  restrictImports(['index.ts', 'src/**/*.{ts,tsx}'], []),
  restrictImports(['src/{hooks,stores}/**/*.{ts,tsx}'], UI_LAYERS),
  restrictImports(['src/{http,services}/**/*.{ts,tsx}'], STATE_LAYERS),
  restrictImports(['src/domain/**/*.ts'], [...NON_DOMAIN, 'react*', 'expo*', 'zustand', 'axios']),
]);

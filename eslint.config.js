const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** For each directory of src, the other directories that it may import. */
const BASE_LAYERS = ['types', 'constants', 'utils'];
const DOMAIN_LAYERS = ['flight', 'formats', ...BASE_LAYERS];
const ALLOWED_IMPORTS = {
  navigators: ['screens', 'hooks', 'components', 'theme', ...BASE_LAYERS],
  screens: ['hooks', 'components', 'theme', ...DOMAIN_LAYERS],
  hooks: ['store', 'services', 'components', ...DOMAIN_LAYERS],
  store: ['services', ...DOMAIN_LAYERS],
  services: DOMAIN_LAYERS,
  components: ['theme', ...BASE_LAYERS],
  theme: BASE_LAYERS,
  formats: ['flight', ...BASE_LAYERS],
  flight: BASE_LAYERS,
  types: BASE_LAYERS,
  constants: BASE_LAYERS,
  utils: BASE_LAYERS,
};

const LAYER_ZONES = Object.entries(ALLOWED_IMPORTS).map(
  ([layer, allowedLayers]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [...new Set([layer, ...allowedLayers])].map((name) => `./${name}`),
  }),
);

const DEVICE_LIBRARIES = {
  group: [
    '@react-native-async-storage/*',
    'expo-document-picker',
    'expo-file-system',
    'expo-print',
    'expo-sharing',
    'react-native-view-shot',
  ],
  message: 'Only src/services may import storage, file and share libraries.',
};
const DATE_FNS_ROOT = {
  name: 'date-fns',
  message: 'Import date-fns per function.',
};
const IMPURE_LIBRARIES = {
  regex: '^(@?react|@?expo|@reduxjs|uuid)',
  message: 'Pure modules may not import React, Expo or a random source.',
};
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts', 'test/**'];

module.exports = defineConfig([
  {
    ignores: [
      '**/dist/',
      '**/.expo/',
      'data/',
      'android/',
      'ios/',
      '**/test-results/',
    ],
  },
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: {}, node: { paths: ['src'] } },
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**', 'App.tsx', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...LAYER_ZONES,
            {
              target: ['./src', './App.tsx', './index.ts'],
              from: ['./dev', './test', './scripts'],
            },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        '__DEV__',
        'fetch',
        'XMLHttpRequest',
        'WebSocket',
      ],
      'no-restricted-imports': [
        'error',
        { paths: [DATE_FNS_ROOT], patterns: [DEVICE_LIBRARIES] },
      ],
    },
  },
  {
    files: ['src/services/**'],
    rules: { 'no-restricted-imports': ['error', { paths: [DATE_FNS_ROOT] }] },
  },
  {
    files: ['src/{flight,formats,utils}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: [DATE_FNS_ROOT], patterns: [IMPURE_LIBRARIES] },
      ],
    },
  },
  {
    files: ['src/{flight,formats,utils,store}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now' },
        { object: 'Math', property: 'random' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
          message: 'Take the date as a parameter.',
        },
      ],
    },
  },
]);

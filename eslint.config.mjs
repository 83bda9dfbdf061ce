import js from '@eslint/js';
import reactNativeConfig from '@react-native/eslint-config/flat';
import globals from 'globals';

const REACT_FILES = ['mobile/**/*.js', 'dev/preview/**/*.js'];
const TEST_FILES = ['**/*.test.js', '**/testing/**'];

const DEV = { group: ['@lingban/dev', '@lingban/dev/**', '**/dev/**'], message: 'Only tests import dev/.' };
const SERVER = { group: ['@lingban/server/**', '**/server/**'], message: 'Shared code belongs in domain/.' };
const MOBILE = {
  group: ['@lingban/mobile/**', '**/mobile/src/**'],
  message: 'Shared code belongs in domain/.',
};
const NATIVE = {
  group: [
    '**/device/**',
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    'react-native-blob-util',
    'react-native-camera-kit',
    'react-native-config',
    'react-native-image-picker',
    'react-native-pdf',
    'react-native-permissions',
    'react-native-share',
    'react-native-signature-canvas',
    'react-native-webview',
  ],
  message: 'Screens reach native libraries through useDevice().',
};

const HERMES_MESSAGE = 'Hermes does not implement this, so it fails only on a phone.';
const HERMES_RULES = {
  'no-restricted-globals': [
    'error',
    ...['structuredClone', 'TextDecoder'].map(name => ({ name, message: HERMES_MESSAGE })),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      ['Array', 'fromAsync'],
      ['Intl', 'ListFormat'],
      ['Intl', 'RelativeTimeFormat'],
      ['Intl', 'Segmenter'],
      ['Map', 'groupBy'],
      ['Object', 'groupBy'],
    ].map(([object, property]) => ({ object, property, message: HERMES_MESSAGE })),
  ],
};

function restrictImports(files, patterns, ignores = []) {
  return {
    files,
    ignores: [...TEST_FILES, ...ignores],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default [
  { ignores: ['**/build/', '**/.data/', '**/test-results/', 'mobile/android/', 'mobile/ios/'] },
  js.configs.recommended,
  { languageOptions: { globals: globals.node } },
  ...reactNativeConfig.map(config => ({
    ...config,
    files: (config.files ?? ['**/*.js']).flatMap(pattern =>
      REACT_FILES.map(reactFiles => [reactFiles, pattern]),
    ),
  })),
  {
    files: REACT_FILES,
    rules: {
      'react/react-in-jsx-scope': 'off',
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    },
  },
  {
    files: ['dev/preview/**', 'e2e/**', 'server/src/http/pages/assets/**'].map(
      directory => `${directory}/*.js`,
    ),
    languageOptions: { globals: globals.browser },
  },
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  { files: ['mobile/src/**/testing/*.js'], languageOptions: { globals: globals.jest } },
  { files: ['domain/**/*.js', 'mobile/src/**/*.js'], ignores: TEST_FILES, rules: HERMES_RULES },
  restrictImports(['domain/**/*.js'], [DEV, SERVER, MOBILE]),
  restrictImports(['server/**/*.js'], [DEV, MOBILE]),
  restrictImports(['mobile/**/*.js'], [DEV, SERVER]),
  restrictImports(['mobile/src/**/*.js'], [DEV, SERVER, NATIVE], ['mobile/src/device/**']),
];

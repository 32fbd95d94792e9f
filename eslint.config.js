import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import a11y from 'eslint-plugin-react-native-a11y';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/__tests__/**', 'packages/*/test/**'];

const DEV_IMPORTS = {
  group: ['**/dev/**', '@shoreline/dev', '**/test/**', '**/__tests__/**'],
  message: 'Production code must not import dev/ or test code.',
};

const DEVICE_LIBRARY_IMPORTS = {
  group: [
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-community/geolocation',
    '@react-native-community/netinfo',
    '@react-native-voice/*',
    '@sentry/*',
    'react-native-ble-plx',
    'react-native-config',
    'react-native-device-info',
    'react-native-haptic-feedback',
    'react-native-keychain',
    'react-native-maps',
    'react-native-permissions',
    'react-native-tts',
    '**/platform/native/**',
    '**/specs/**',
  ],
  message: 'Only platform/native/ may import a device library.',
};

const IMPURE_IMPORTS = {
  group: [
    'react',
    'react-*',
    '@react*/*',
    '@reduxjs/*',
    'redux-*',
    'axios',
    'uuid',
    '**/store/**',
    '**/services/**',
    '**/platform/**',
  ],
  message: 'domain/ must not import React, Redux or I/O.',
};

const USER_INTERFACE_IMPORTS = {
  group: ['**/screens/**', '**/components/**', '**/hooks/**'],
  message: 'The dependency direction is screens -> store -> domain.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['packages/mobile/{android,ios}/', 'screenshots/']),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', { max: 350, skipBlankLines: true }],
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['packages/mobile/**/*.js', '**/*.cjs'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['packages/*/src/**'],
    ignores: ['packages/server/src/scripts/**'],
    rules: { 'no-console': 'error' },
  },
  {
    files: ['packages/{mobile,shared}/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'MemberExpression[property.name="toSorted"]',
          message: 'Hermes has no Array.prototype.toSorted.',
        },
      ],
    },
  },
  {
    files: ['packages/mobile/**/*.{ts,tsx}', 'dev/**/*.tsx'],
    extends: [reactHooks.configs.flat.recommended],
    plugins: { 'react-native-a11y': a11y },
    rules: a11y.configs.basic.rules,
  },
  restrictImports(
    ['packages/*/src/**', 'packages/mobile/index.js'],
    [DEV_IMPORTS]
  ),
  restrictImports(
    ['packages/mobile/src/**', 'packages/mobile/App.tsx'],
    [DEV_IMPORTS, DEVICE_LIBRARY_IMPORTS]
  ),
  restrictImports(['packages/mobile/src/platform/native/**'], [DEV_IMPORTS]),
  restrictImports(
    ['packages/mobile/src/{store,services}/**'],
    [DEV_IMPORTS, DEVICE_LIBRARY_IMPORTS, USER_INTERFACE_IMPORTS]
  ),
  restrictImports(
    ['packages/mobile/src/domain/**'],
    [
      DEV_IMPORTS,
      DEVICE_LIBRARY_IMPORTS,
      USER_INTERFACE_IMPORTS,
      IMPURE_IMPORTS,
    ]
  ),
  {
    files: ['packages/mobile/src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', 'setTimeout', 'setInterval', 'fetch'],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Read event.nowMs.' },
      ],
    },
  }
);

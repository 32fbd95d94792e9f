import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import a11y from 'eslint-plugin-react-native-a11y';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/__tests__/**', 'packages/*/test/**'];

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

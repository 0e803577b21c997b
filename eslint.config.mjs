import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];
const SCREENS = ['app/**/*.tsx', 'src/components/**/*.{ts,tsx}', 'src/hooks/**/*.{ts,tsx}'];

const standIns = { regex: '(^|/)(dev|test|bench)/', message: 'The shipped app never imports stand-ins.' };
const frameworks = { regex: '^(react|expo|@expo)', message: 'This folder is pure: hand the phone in.' };
const sql = { regex: '/storage/(?!errors)', message: 'Screens send commands and read the snapshot.' };
const alert = { name: 'react-native', importNames: ['Alert'], message: 'Use the confirmation sheet.' };

// Node and Chromium implement these, so a call would pass every test and throw only on a phone.
const missingFromHermes = [
  { property: 'toSorted', message: 'Hermes has no toSorted. Use [...items].sort().' },
  {
    object: 'Intl',
    allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'],
    message: 'Hermes does not implement it.',
  },
];

const forbidImports = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { paths: [alert], patterns: [standIns, ...patterns] }] },
});

export default defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/', 'coverage/'] },
  js.configs.recommended,
  { languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      eqeqeq: 'error',
    },
  },
  { files: [...SCREENS, 'dev/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['index.ts', '{app,src}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      // A log line is the easiest way for a coordinate to leave the app.
      'no-console': 'error',
      'no-restricted-properties': ['error', ...missingFromHermes],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  forbidImports(['index.ts', '{app,src}/**/*.{ts,tsx}']),
  forbidImports(['src/lib/{detection,conditions,logbook,tracking,export}/**/*.ts'], frameworks),
  forbidImports(SCREENS, sql),
  {
    files: SCREENS,
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name=/^(fontSize|fontWeight|fontFamily|borderRadius)$/] > Literal',
          message: 'Use the scales in constants/theme.',
        },
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Use a colour role from constants/theme.',
        },
      ],
    },
  },
]);

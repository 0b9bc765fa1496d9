const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const PRODUCTION_FILES = ['index.ts', 'app/**', 'src/**', 'functions/src/**', 'panel/src/**'];

/** Imports run one way: app -> modules -> shared -> lib -> clinical -> records. */
const IMPORT_ZONES = [
  { target: ['index.ts', 'app', 'src', 'functions', 'panel'], from: ['dev', 'test', 'scripts'] },
  { target: ['src'], from: ['app', 'functions', 'panel'] },
  { target: ['src/shared', 'src/lib', 'functions', 'panel'], from: ['app', 'src/modules'] },
  { target: ['src/lib'], from: ['src/shared'] },
  { target: ['src/clinical'], from: 'src', except: ['./clinical', './records'] },
  { target: ['src/records'], from: 'src', except: ['./records'] },
];

/** Jest and Chromium have these, but Hermes and React Native do not. */
const UNAVAILABLE_GLOBALS = [
  'Buffer',
  'crypto',
  'document',
  'window',
  'FinalizationRegistry',
  'Iterator',
];
const UNAVAILABLE_MEMBERS = [
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  ...['DisplayNames', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
];

module.exports = defineConfig([
  globalIgnores([
    'output/',
    '**/dist/',
    '**/.expo/',
    'functions/lib/',
    'src/lib/database/migrations/',
  ]),
  expoConfig,
  {
    settings: { 'import/internal-regex': '^@/', 'import/ignore': ['node_modules'] },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: PRODUCTION_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-syntax': [
        'error',
        { selector: 'CatchClause[param=null]', message: 'Pass the error to logError.' },
      ],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['index.ts', 'app/**', 'src/**'],
    rules: {
      'no-restricted-globals': ['error', ...UNAVAILABLE_GLOBALS, '__DEV__'],
      'no-restricted-properties': ['error', ...UNAVAILABLE_MEMBERS],
      'import/no-nodejs-modules': 'error',
    },
  },
  {
    files: ['src/modules/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['**/screens/*'], message: 'Only app/ imports screens.' }] },
      ],
    },
  },
  {
    files: ['src/clinical/**', 'src/records/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', 'firebase*', 'i18next'] }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Pure code takes the time as a parameter.',
        },
      ],
    },
  },
]);

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const PRODUCTION_FILES = ['index.ts', 'app/**', 'src/**', 'functions/src/**', 'panel/src/**'];

/** Imports run one way: app -> modules -> shared, lib -> clinical -> records. */
const IMPORT_ZONES = [
  { target: ['index.ts', 'app', 'src', 'functions', 'panel'], from: ['dev', 'test', 'scripts'] },
  { target: ['src'], from: ['app', 'functions', 'panel'] },
  { target: ['src/shared', 'src/lib', 'functions', 'panel'], from: ['app', 'src/modules'] },
  { target: ['src/clinical'], from: 'src', except: ['./clinical', './records'] },
  { target: ['src/records'], from: 'src', except: ['./records'] },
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
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['index.ts', 'app/**', 'src/**'],
    rules: {
      // Hermes has neither Node's nor the browser's globals, and production has no dev branch.
      'no-restricted-globals': ['error', 'Buffer', 'crypto', 'document', 'window', '__DEV__'],
      'no-restricted-properties': ['error', { property: 'toSorted', message: 'Hermes lacks it.' }],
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

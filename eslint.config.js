const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const PRODUCTION_DIRECTORIES = ['app', 'components', 'constants', 'hooks', 'lib'];
const PRODUCTION_FILES = [
  'index.ts',
  ...PRODUCTION_DIRECTORIES.map((directory) => `${directory}/**/*.{ts,tsx}`),
];
const NETWORK_APIS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_MESSAGE = 'Production code makes no network request.';

const IMPORT_BOUNDARIES = [
  {
    target: './lib',
    from: ['./app', './components', './hooks'],
    message: 'lib/ imports no route, component or hook.',
  },
  {
    target: [...PRODUCTION_DIRECTORIES, './dev/!(index.ts)'],
    from: './lib/platform/nativeServices.ts',
    message: 'Only an entry point imports the native services.',
  },
  {
    target: [...PRODUCTION_DIRECTORIES, './index.ts'],
    from: ['./dev', './test', './bench'],
    message: 'Production code imports nothing from dev/, test/ or bench/.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'artifacts', 'android', 'ios']),
  expoConfig,
  {
    linterOptions: { noInlineConfig: true },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_BOUNDARIES }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-nested-ternary': 'error',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: PRODUCTION_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...NETWORK_APIS.map((name) => ({ name, message: NETWORK_MESSAGE })),
        ...['window', 'document', 'localStorage'].map((name) => ({
          name,
          message: 'Browser code belongs in dev/.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...NETWORK_APIS.map((property) => ({ property, message: NETWORK_MESSAGE })),
        ...['toSorted', 'groupBy'].map((property) => ({
          property,
          message: 'Hermes does not implement it.',
        })),
      ],
      'no-restricted-imports': ['error', { name: 'expo/fetch', message: NETWORK_MESSAGE }],
    },
  },
  {
    files: ['lib/loan/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(?!\\./\\w)', message: 'lib/loan imports nothing outside itself.' },
          ],
        },
      ],
    },
  },
]);

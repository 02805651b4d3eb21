const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const IMPORT_ZONES = [
  {
    target: ['./index.tsx', './app', './src'],
    from: ['./dev', './test', './e2e', './scripts'],
    message: 'Production code must work with the development and test directories deleted.',
  },
  { target: './src', from: './app', message: 'Routes import src/, never the reverse.' },
  {
    target: ['./src/{api,data,providers,services,shared,stores,theme}/**'],
    from: ['./src/features/**'],
    message: 'Only routes and other features may import a feature.',
  },
  {
    target: ['./src/{api,data,services,stores,theme}/**'],
    from: ['./src/{providers,shared}/**'],
    message: 'The api, data, services, stores and theme layers must not depend on the UI.',
  },
];

// TypeScript, Node and Chromium all accept these, so only a phone would show the crash.
const HERMES_MESSAGE = 'Hermes may lack this API, and the app has no polyfill for it.';
const UNSAFE_HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'RegExp', property: 'escape' },
  ...['DisplayNames', 'DurationFormat', 'ListFormat', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
];
const BROWSER_GLOBALS = ['crypto', 'document', 'localStorage', 'location'];
const ITERATOR_HELPER_SELECTOR =
  'MemberExpression[object.callee.property.name=/^(entries|keys|matchAll|values)$/]' +
  '[object.callee.object.name!="Object"][property.name!="next"]';

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/expo-env.d.ts',
    '.cache/',
    'playwright-report/',
    'server/*',
    '!server/dev/',
    'src/api/schema.d.ts',
    'test-results/',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: { 'import/no-named-as-default-member': 'off' },
  },
  {
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }] },
  },
  {
    files: ['index.tsx', 'app/**', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', ...BROWSER_GLOBALS],
      'no-restricted-properties': [
        'error',
        ...UNSAFE_HERMES_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: ITERATOR_HELPER_SELECTOR, message: HERMES_MESSAGE },
      ],
    },
  },
  {
    files: TEST_FILES,
    // Factories passed to jest.mock run before imports, so they load modules with require.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);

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
    files: TEST_FILES,
    // Factories passed to jest.mock run before imports, so they load modules with require.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const simpleImportSort = require('eslint-plugin-simple-import-sort');
const globals = require('globals');

const APP_DIRECTORIES = ['app', 'components', 'constants', 'contexts', 'domain', 'hooks', 'services', 'store', 'types'];
const HERMES_MESSAGE = 'Missing or slow in Hermes, although it works under Jest.';

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/*.generated.ts', 'test-results/']),
  expoConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    languageOptions: { globals: globals.node },
    rules: {
      'simple-import-sort/imports': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            {
              target: ['index.ts', ...APP_DIRECTORIES.map((name) => `${name}/**/!(*.test.*)`)],
              from: ['dev', 'tests'],
            },
            { target: ['index.ts', 'dev', ...APP_DIRECTORIES], from: 'backend' },
            { target: 'backend', from: ['dev', ...APP_DIRECTORIES] },
            { target: 'domain/**/!(*.test.*)', from: ['app', 'components', 'contexts', 'hooks', 'services', 'store'] },
          ],
        },
      ],
      // These rules parse every imported package, to check what tsc already checks.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    // Its packages are installed only for a comparison, and its own `npm run typecheck` checks the imports.
    files: ['benchmarks/peers/**'],
    rules: { 'import/no-unresolved': 'off' },
  },
  {
    files: APP_DIRECTORIES.map((name) => `${name}/**`),
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { property: 'localeCompare', message: HERMES_MESSAGE },
        { object: 'crypto', property: 'randomUUID', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'RelativeTimeFormat', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'PluralRules', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'ListFormat', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'Segmenter', message: HERMES_MESSAGE },
      ],
    },
  },
]);

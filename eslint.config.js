import { builtinModules } from 'node:module';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { importZones, ROOT } from './tools/lint/import-direction.js';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**'];
const SOURCE = ['packages/core/src/**', 'apps/server/src/**', 'apps/mobile/{app,src}/**'].map(
  (folder) => `${folder}/*.{ts,tsx}`,
);

const NO_CLOCK = 'Core has no clock: take `today` as an argument.';
const NO_IO = 'Core is pure: no I/O and no React.';
const missingOnHermes = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'DisplayNames' },
].map((entry) => ({ ...entry, message: 'Hermes, which runs the phone app, lacks this.' }));

export default defineConfig([
  globalIgnores([
    '**/{dist,generated,.expo,android,ios,test-results,playwright-report}/',
    '**/*.generated.js',
    '**/expo-env.d.ts',
  ]),
  expo,
  {
    settings: {
      'import/ignore': ['node_modules'],
      'import/resolver': { typescript: { project: `${ROOT}/apps/mobile/tsconfig.json` } },
    },
    // These parse every imported library, to find what the compiler already finds.
    rules: { 'import/namespace': 'off', 'import/no-named-as-default-member': 'off' },
  },
  {
    files: SOURCE,
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: ROOT, zones: importZones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
    },
  },
  {
    files: ['apps/mobile/{app,src}/**'],
    ignores: TESTS,
    rules: { 'no-restricted-properties': ['error', ...missingOnHermes] },
  },
  {
    files: ['packages/core/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: builtinModules.map((name) => ({ name, message: NO_IO })),
          patterns: [{ regex: '^(node:|react|expo|axios)', message: NO_IO }],
        },
      ],
      'no-restricted-globals': [
        'error',
        ...['fetch', 'process', 'window', 'document', 'localStorage', 'console', 'Buffer'].map(
          (name) => ({ name, message: NO_IO }),
        ),
      ],
      'no-restricted-properties': [
        'error',
        ...missingOnHermes,
        { object: 'Date', property: 'now', message: NO_CLOCK },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'NewExpression[callee.name="Date"][arguments.length=0]', message: NO_CLOCK },
      ],
    },
  },
  {
    // Jest's mock factories are hoisted above imports, so they have to use `require`.
    files: ['apps/mobile/**/*.test.{ts,tsx}', 'apps/mobile/**/testing/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['apps/mobile/jest/**'], languageOptions: { globals: { jest: 'readonly' } } },
  {
    // Playwright's fixtures call a function named `use`, which is not React's.
    files: ['e2e/**', 'bench/**', 'tools/**', 'apps/server/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
  {
    // These guard against Metro's inlining of the environment, which only the app has.
    ignores: ['apps/mobile/{app,src}/**'],
    languageOptions: { globals: { Buffer: 'readonly' } },
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
]);

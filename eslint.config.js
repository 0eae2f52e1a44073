const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

/** Top to bottom. A folder may import from its own row and the rows below it. */
const LAYERS = [
  ['app'],
  ['components'],
  ['lib/hooks'],
  ['lib/stores'],
  ['lib/actions'],
  ['lib/storage', 'lib/sync', 'lib/documents'],
  ['lib/device'],
  ['lib/domain'],
  ['lib/theme', 'lib/i18n'],
];

/** The subjects of `lib/domain`, likewise. */
const SUBJECTS = [
  ['launch'],
  ['reports', 'declarations'],
  ['bikes', 'channels', 'expenses', 'guests', 'invoices', 'rooms', 'staff', 'sync'],
  ['folio'],
  ['stays', 'plans'],
  ['books'],
  ['records'],
  ['money', 'time'],
  ['refusals', 'text'],
].map((row) => row.map((subject) => `lib/domain/${subject}`));

/** The folders of `components`, one to a row, so that none can import another in a loop. */
const FEATURES =
  `shell board invoices business onboarding settings data declarations reports payments calendar reminders
  stays bikes guests expenses channels plans rooms scan staff sync folio forms ui`
    .split(/\s+/)
    .map((feature) => [`components/${feature}`]);

const downwards = (layers) =>
  layers.slice(1).map((target, index) => ({
    target,
    from: layers.slice(0, index + 1).flat(),
    message: 'Imports point down the layers in eslint.config.js, never up.',
  }));

const zones = [...downwards(LAYERS), ...downwards(SUBJECTS), ...downwards(FEATURES)];

const restrictImports = (pattern) => ({
  '@typescript-eslint/no-restricted-imports': ['error', { patterns: [pattern] }],
});

module.exports = defineConfig([
  globalIgnores(['dist', 'build', 'android', 'ios', '.expo', 'test-results', 'expo-env.d.ts']),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
    },
  },
  {
    files: ['{app,components}/**/*.{ts,tsx}'],
    rules: restrictImports({
      regex: '/lib/(storage|actions|sync)(/|$)',
      allowTypeImports: true,
      message: 'Screens reach data through lib/hooks.',
    }),
  },
  {
    files: ['lib/domain/**/*.ts'],
    rules: restrictImports({
      regex: '^(react|expo|@expo|@react-native|@tanstack|@gorhom|zustand)',
      message: 'The rules are pure: no React and no Expo.',
    }),
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { ecmaVersion: 'latest', globals: globals.node } },
  { files: ['tests/**'], ignores: ['tests/browser/**'], languageOptions: { globals: globals.jest } },
  // A Playwright fixture's `use` is not React's.
  { files: ['tests/browser/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);

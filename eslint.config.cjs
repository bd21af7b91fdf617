const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const typescriptEslint = require('typescript-eslint');

/** A feature may import only the features listed before it. */
const FEATURES = [
  'auth',
  'broker',
  'account',
  'instruments',
  'conditions',
  'orders',
  'portfolio',
  'backtests',
  'luck',
  'deployments',
  'strategies',
  'builder',
  'technicals',
  'scanners',
];

const TEST_FILES = ['**/__tests__/**', 'tests/**'];

const forbidImports = (regex, message) => ({ regex, message });
const NO_DEV = forbidImports('(^|/)dev(/|$)', 'Only dev/ and tests import from dev/.');
const NO_SERVER = forbidImports(
  '^(@candlewright/functions|@/functions|firebase-admin)',
  'The app reaches the server through call contracts.',
);

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [NO_DEV, ...patterns] }] },
  };
}

const featureBoundaries = FEATURES.map((feature, index) =>
  restrictImports(
    [`features/${feature}/**`],
    [
      NO_SERVER,
      forbidImports(
        `^@/features/(?!(${FEATURES.slice(0, index).join('|')})$)|^@/app/|^(\\.\\./){2,}(${FEATURES.join('|')})(/|$)`,
        'Import only earlier features, through their index.ts. Navigate to later ones by route.',
      ),
    ],
  ),
);

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'dev/cache/', 'test-results/']),
  expoConfig,
  {
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      eqeqeq: 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // These parse every dependency to repeat checks that the compiler makes.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/named': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.cjs'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,cts,tsx}'],
    extends: [typescriptEslint.configs.base],
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.strict.map((config) => config.rules)),
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXAttribute[name.name="style"] > JSXExpressionContainer > :function',
          message: 'NativeWind drops a function style on iOS and Android. Use an active: class.',
        },
      ],
    },
  },
  {
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      // Playwright requires a destructuring pattern as a fixture's first parameter.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  {
    // These run in Node, where Expo inlines no variables.
    files: ['dev/stack/**', 'functions/**'],
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  restrictImports(
    ['core/src/**'],
    [forbidImports('^(@/|@candlewright/|node:|react|expo|firebase)', 'core is pure TypeScript.')],
  ),
  {
    files: ['core/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the time as a parameter.' },
        { object: 'Math', property: 'random', message: 'Use a seeded generator.' },
      ],
    },
  },
  restrictImports(
    ['functions/**'],
    [
      forbidImports('^@/', 'The server imports only from core.'),
      forbidImports('brokers/(kite|upstox)', "Only brokers/ knows a broker's wire format."),
    ],
  ),
  restrictImports(
    ['shared/**'],
    [NO_SERVER, forbidImports('^(@/|(\\.\\./)+)(features|app)/', 'shared imports only from core.')],
  ),
  restrictImports(['app/**', 'index.tsx'], [NO_SERVER]),
  ...featureBoundaries,
  prettierConfig,
]);

const ESM_ONLY_PACKAGES = [
  '@chevrotain',
  'chevrotain',
  'lodash-es',
  'p-map',
  'p-retry',
  'is-network-error',
  'trading-signals',
];

const UNCOMPILED_APP_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  'standard-navigation',
  'nativewind',
  '@shopify/flash-list',
  'd3-',
  'internmap',
  '@?firebase',
];

function createIgnorePatterns(transformedPackages) {
  return [`/node_modules/(?!(.*/node_modules/)?(${transformedPackages.join('|')}))`];
}

function createNodeProject(displayName, roots) {
  return {
    displayName,
    roots,
    testEnvironment: 'node',
    // Looking up a global in Jest's sandbox is slow enough to dominate numeric loops.
    sandboxInjectedGlobals: ['Math', 'Number', 'Float64Array', 'Object', 'Array'],
    modulePathIgnorePatterns: ['<rootDir>/dev/cache', '<rootDir>/functions/dist'],
    testMatch: ['**/*.test.ts'],
    transform: { '\\.[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
    transformIgnorePatterns: createIgnorePatterns(ESM_ONLY_PACKAGES),
    resolver: '<rootDir>/tests/support/jest-resolver.cjs',
  };
}

function createAppProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['features', 'shared', 'tests/routes'],
    testMatch: ['**/*.test.ts?(x)'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: createIgnorePatterns([
      ...ESM_ONLY_PACKAGES,
      ...UNCOMPILED_APP_PACKAGES,
    ]),
    moduleNameMapper: {
      '\\.css$': '<rootDir>/tests/support/empty-module.cjs',
      '^@/(.*)$': '<rootDir>/$1',
    },
    resolver: '<rootDir>/tests/support/jest-resolver.cjs',
    setupFilesAfterEnv: ['<rootDir>/tests/support/set-up-app-tests.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  maxWorkers: '100%',
  projects: [
    createNodeProject('node', ['core/src', 'functions', 'dev']),
    createAppProject('ios'),
    createAppProject('android'),
    createNodeProject('rules', ['tests/rules']),
    createNodeProject('server', ['tests/server']),
  ],
};

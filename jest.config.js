/** Packages that publish untranspiled source or ES modules only. */
const TRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@noble/hashes',
  'fast-check',
  'get-east-asian-width',
  'linebreak',
  'p-timeout',
  'unicode-trie',
];

const ALL_TESTS = ['<rootDir>/{src,dev,tests}/**/*.test.{ts,tsx}'];

/** Tests that render, call a native module or depend on `Platform.OS`. They run under both presets. */
const PLATFORM_DEPENDENT_TESTS = [
  '<rootDir>/tests/{acceptance,screens}/**/*.test.{ts,tsx}',
  '<rootDir>/src/platform/**/*.test.ts',
  '<rootDir>/src/ui/**/*.test.tsx',
  '<rootDir>/src/commands/**/{staging,repairFile,inspectArchives}.test.ts',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setupJest.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSPILED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: [createProject('ios', ALL_TESTS), createProject('android', PLATFORM_DEPENDENT_TESTS)],
  // The default leaves one core idle, which halves the speed on two cores.
  maxWorkers: '100%',
  // Every test file loads React Native again, and a worker does not release all of it.
  workerIdleMemoryLimit: '1GB',
  testTimeout: 120_000,
};

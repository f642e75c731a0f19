const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// The phone's zone differs from UTC and from the fixtures' store, so a test fails when code confuses them.
process.env.TZ = 'America/New_York';

const ESM_PACKAGES = ['@shopify/flash-list', '@hugeicons', '@gorhom', 'react-error-boundary'];

module.exports = {
  testTimeout: 90_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    // StatusBar keeps an immediate across tests, and clearing a fake one with Node's clearImmediate stalls the worker.
    fakeTimers: { doNotFake: ['setImmediate', 'clearImmediate'] },
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/testing/mockNativeModules.ts'],
    setupFilesAfterEnv: ['<rootDir>/testing/isolateTests.ts'],
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ESM_PACKAGES.join('|')}|`),
    ),
  })),
};

// Screens format dates in the device's time zone, so tests need the same one on every machine.
process.env.TZ = 'UTC';

const sharedProjectConfig = {
  resolver: 'react-native-worklets/jest/resolver.js',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test-support'],
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test-support/setup.ts'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test-support/emptyModule.ts',
    '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
  },
};

/** @type {import('jest').Config} */
module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...sharedProjectConfig, displayName: 'ios', preset: 'jest-expo/ios' },
    {
      ...sharedProjectConfig,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/src/services/device/**/*.test.{ts,tsx}'],
    },
  ],
};

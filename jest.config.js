const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // The entry that Metro uses. Babel cannot find the worklets of the CommonJS build.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  clearMocks: true,
};

module.exports = {
  projects: [
    { ...sharedOptions, preset: 'jest-expo/ios', testMatch: ['**/*.test.{ts,tsx}'] },
    { ...sharedOptions, preset: 'jest-expo/android', testMatch: ['**/*.platform.test.{ts,tsx}'] },
  ],
  // The first test of a file also pays for transforming the modules that it loads.
  testTimeout: 120_000,
};

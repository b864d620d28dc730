module.exports = {
  preset: 'jest-expo/android',
  testMatch: ['**/*.test.ts?(x)'],
  // dev/native and dev/e2e need a JDK or Chromium and have their own commands.
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/dev/native/', '<rootDir>/dev/e2e/'],
  modulePathIgnorePatterns: ['<rootDir>/build/', '<rootDir>/.tools/'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  // The first render in a file transforms most of React Native when the cache is cold.
  testTimeout: 120_000 * Number(process.env.FUZZ_SCALE ?? 1),
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|make-plural))',
    '/node_modules/react-native-reanimated/plugin/',
  ],
};

const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const project = (displayName, platform, testMatch) => ({
  displayName,
  preset: `jest-expo/${platform}`,
  testMatch,
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  // p-timeout is published as an ES module only.
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(p-timeout|'),
  ),
});

module.exports = {
  projects: [project('unit', 'android', ['<rootDir>/test/unit/**/*.test.ts?(x)'])],
};

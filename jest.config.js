const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ALIAS = { '^@/(.*)$': '<rootDir>/$1' };

const project = (displayName, platform, testMatch, setup = []) => ({
  displayName,
  preset: `jest-expo/${platform}`,
  testMatch,
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts', ...setup],
  moduleNameMapper: {
    ...ALIAS,
    '^@badrap/valita$': require.resolve('@badrap/valita'),
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  // These are published as ES modules only.
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace(
      '(?!(',
      '(?!(html-element-attributes|p-limit|p-timeout|yocto-queue|pitchy|gl-matrix|',
    ),
  ),
});

/** The real adapters and libraries, on a fake of what lies below the native boundary. */
const adapters = (platform) =>
  project(
    platform,
    platform,
    [`<rootDir>/test/native/(both|${platform})/*.test.ts?(x)`],
    ['<rootDir>/test/native/support/setup.ts'],
  );

module.exports = {
  projects: [
    project('unit', 'android', ['<rootDir>/test/unit/**/*.test.ts?(x)']),
    adapters('android'),
    adapters('ios'),
    {
      displayName: 'config',
      testMatch: ['<rootDir>/test/config/*.test.ts'],
      moduleNameMapper: ALIAS,
    },
  ],
  // The first render in a file compiles much of React Native.
  testTimeout: 300_000,
};

/** Prefixes of the package names that publish untranspiled code or ES modules. */
const TRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'react-redux',
  '@reduxjs',
  'immer',
  'moti',
  'd3-',
];

const transformIgnorePatterns = [
  `/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`,
  '/node_modules/react-native-reanimated/plugin/',
  '/node_modules/@react-native/babel-preset/',
];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns,
  };
}

/** Files named *.test.ts run in Node. Files named *.test.tsx run under the iOS and Android presets. */
module.exports = {
  // The first test of a file includes transpiling the modules that it loads lazily.
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      roots: ['<rootDir>/src', '<rootDir>/tools', '<rootDir>/plugins'],
      testMatch: ['**/*.test.ts'],
      transform: { '\\.(m?js|tsx?)$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
      // Jest's sandbox makes each access to a global slow, and the content suite calls Math often.
      sandboxInjectedGlobals: ['Math'],
      transformIgnorePatterns: ['/node_modules/(?!d3-)'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};

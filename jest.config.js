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

const FLOW_PARSER = { syntax: 'flow', jsx: true, all: true, enums: true, components: true };
const TYPESCRIPT_PARSER = { syntax: 'typescript', tsx: true };

/** Inlines process.env.EXPO_OS, as babel-preset-expo does. */
function createSwcTransformer(platform, parser, moduleOptions = {}) {
  const transform = {
    useDefineForClassFields: false,
    react: { runtime: 'automatic' },
    optimizer: { simplify: false, globals: { envs: { EXPO_OS: JSON.stringify(platform) } } },
  };
  const jsc = { target: 'es2022', parser, transform };
  return ['@swc/jest', { jsc, module: moduleOptions, sourceMaps: true, inputSourceMap: false }];
}

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    // The preset's asset transformer would read and hash every lesson video.
    moduleNameMapper: { '\\.(mp3|mp4|png|ttf)$': '<rootDir>/test/fixtures/asset-id.json' },
    // The first match applies, so these replace the preset's slower Babel transformer.
    transform: {
      '/node_modules/@?react-native/.+\\.js$': createSwcTransformer(platform, FLOW_PARSER),
      // Reanimated's mock imports the package's index. Lazy imports load only the modules that it uses.
      '/node_modules/react-native-reanimated/.+\\.(js|tsx?)$': createSwcTransformer(
        platform,
        TYPESCRIPT_PARSER,
        { lazy: { patterns: ['.'] } },
      ),
      '\\.(m?js|tsx?)$': createSwcTransformer(platform, TYPESCRIPT_PARSER),
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`],
    // Jest's sandbox makes each access to a global slow, and React uses these for every element.
    sandboxInjectedGlobals: ['Array', 'Math', 'Object'],
  };
}

/** Files named *.test.ts run in Node. Files named *.test.tsx run under the iOS and Android presets. */
module.exports = {
  // The first test of a file includes transpiling the modules that it loads lazily.
  testTimeout: 120_000,
  // The default is the core count minus 1, which is a single worker on 2 cores.
  maxWorkers: 2,
  workerIdleMemoryLimit: '1GB',
  // On a busy machine a worker needs more than the default 500 ms to exit.
  workerGracefulExitTimeout: 10_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      roots: ['<rootDir>/src', '<rootDir>/tools', '<rootDir>/plugins'],
      testMatch: ['**/*.test.ts'],
      transform: { '\\.(m?js|tsx?)$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
      // Jest's sandbox makes each access to a global slow, and the content suite uses these for every shape.
      sandboxInjectedGlobals: ['Array', 'Math', 'Number', 'Object', 'String'],
      transformIgnorePatterns: ['/node_modules/(?!d3-)'],
    },
    // These tests render every screen many times, and only Android has a Back button.
    { ...createPlatformProject('ios'), testPathIgnorePatterns: ['<rootDir>/src/reliability/'] },
    createPlatformProject('android'),
  ],
};

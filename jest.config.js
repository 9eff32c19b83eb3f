/** Files named *.test.ts run in Node. Files named *.test.tsx run under the iOS and Android presets. */
module.exports = {
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      roots: ['<rootDir>/src', '<rootDir>/tools'],
      testMatch: ['**/*.test.ts'],
    },
  ],
};

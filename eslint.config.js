const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

/** A layer imports only from the layers after it in this list. */
const LAYERS = [
  'app',
  'features',
  'playback',
  'components',
  'store',
  'services',
  'content',
  'diagrams',
  'domain',
  'art',
  'narration',
  'scene',
];
const PURE_LAYERS = LAYERS.slice(LAYERS.indexOf('content'));
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const layerZones = LAYERS.slice(1).map((layer) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, LAYERS.indexOf(layer)).map((higherLayer) => `./src/${higherLayer}`),
}));

module.exports = defineConfig([
  { ignores: ['output/', 'android/', 'ios/', '**/.expo/', '**/expo-env.d.ts'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    settings: { 'import/cache': { lifetime: Infinity } },
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.strict.map((config) => config.rules)),
      '@typescript-eslint/consistent-type-imports': 'error',
      // tsc reports the same errors, and these rules parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: './src', from: ['./dev', './tools', './test', './e2e'] }] },
      ],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'fetch'],
    },
  },
  {
    files: PURE_LAYERS.map((layer) => `src/${layer}/**`),
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^(react|expo|@expo|moti|node:)' }] }],
      'no-restricted-properties': [
        'error',
        { object: 'Math', property: 'random' },
        { object: 'Date', property: 'now' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
          message: 'Pure layers receive the current time as a parameter.',
        },
      ],
    },
  },
  {
    files: ['src/{app,features,playback}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { name: 'react-native', importNames: ['Text', 'Button'], message: 'Use the themed component.' },
      ],
    },
  },
  {
    // Metro needs a literal require() for each asset and for each lazily evaluated module.
    files: ['assets/*.ts', 'src/content/topics/index.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);

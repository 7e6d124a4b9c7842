const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const { readdirSync } = require('node:fs');
const path = require('node:path');

// A directory of app/ may import from its own layer and from the layers after it.
const layers = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks', 'context'],
  ['store', 'offline'],
  ['api', 'services'],
  ['theme', 'utils'],
].map((directories) => directories.map((directory) => `./app/${directory}`));

// The native services belong to the phone's entry point, so their views may use the UI set.
const layerZones = layers.slice(1).map((directories, index) => ({
  target: directories.map((directory) => directory.replace(/services$/, 'services/*.ts')),
  from: layers.slice(0, index + 1).flat(),
  message: 'A layer must not import from a layer above it.',
}));

const featureZones = readdirSync(path.join(__dirname, 'app/screens')).map((feature) => ({
  target: `./app/screens/${feature}`,
  from: './app/screens',
  except: [`./${feature}`],
  message: 'Move code that two features share to app/components, app/hooks or app/utils.',
}));

const entryPointZones = [
  {
    target: ['./app', './index.ts'],
    from: ['./dev', './test', './e2e'],
    message: 'The phone app must not import development or test code.',
  },
  {
    target: ['./app/!(services)/**', './app/*.tsx', './app/services/*.ts', './dev', './test'],
    from: './app/services/native',
    message: 'Only index.ts imports the native services.',
  },
];

const testFiles = ['**/*.test.{ts,tsx}', 'e2e/**/*.{spec,scenes}.ts'];

module.exports = defineConfig([
  globalIgnores(['app/api/generated', '**/.cache', '**/.expo', 'dist', 'test-results']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      // The compiler checks these, and the rules parse every imported package to repeat it.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-nested-ternary': 'error',
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...featureZones, ...entryPointZones] },
      ],
    },
  },
]);

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

// A layer may import only the layers after it.
const LAYERS = [
  'dev',
  'app',
  'src/features',
  'src/ui',
  'src/state',
  'src/db',
  'src/api',
  'src/services',
  'src/lib',
];
const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: [...LAYERS.slice(0, index + 1), 'test'],
}));

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx', 'test/**', 'e2e/**'];
const HERMES_MESSAGE = 'Hermes does not implement this API.';

module.exports = defineConfig([
  { ignores: ['server/', '**/dist/', '**/.expo/', '.cache/', 'src/api/schema.d.ts'] },
  expoConfig,
  prettierConfig,
  {
    settings: { 'import/resolver': { typescript: { project: __dirname } } },
    rules: {
      // The type checker covers these, and each of them parses every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['*.js', 'dev/*.js', 'plugins/**', 'scripts/**'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: layerZones }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'PluralRules', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'RelativeTimeFormat', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'ListFormat', message: HERMES_MESSAGE },
      ],
      'no-restricted-imports': [
        'error',
        { name: 'lucide-react-native', message: 'Import from lucide-react-native/icons/<name>.' },
        { name: 'zod', message: 'Import zod/v3: Metro bundles all of zod 4, about 0.5 MB more.' },
        {
          name: '@hookform/resolvers/zod',
          message: 'It imports zod 4. Use standardSchemaResolver.',
        },
      ],
    },
  },
  {
    files: ['index.tsx', 'app/**', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'localStorage'],
    },
  },
]);

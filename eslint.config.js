const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/browser/**'];

// Lowest first. A layer may import from itself and from the layers before it.
const LAYERS = [
  ['modules'],
  ['src/lib', 'src/constants', 'src/locales'],
  ['src/hooks'],
  ['src/components'],
  ['src/features'],
  ['src/app'],
  ['src/phone', 'index.tsx'],
  ['test', 'dev', 'scripts'],
];

const restrictedZones = LAYERS.slice(0, -1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(index + 1).flat(),
}));

module.exports = defineConfig([
  globalIgnores(['android/', 'build/', 'dev/dist/', '**/.expo/', '**/expo-env.d.ts']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: restrictedZones }],
    },
  },
  {
    // These throw without native code, so the rest of the app receives them through `Services`.
    ignores: ['src/phone/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        '@/modules/silencer',
        '@react-native-async-storage/async-storage',
        'expo-notifications',
        'react-native-date-picker',
      ],
    },
  },
]);

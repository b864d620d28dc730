const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig } = require('eslint/config');

const HARDWARE_IMPORTS = [
  '**/modules/**',
  '@react-native-async-storage/*',
  'expo-audio',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-intent-launcher',
  'expo-keep-awake',
  'expo-linking',
  'expo-localization',
  'expo-location',
  'expo-notifications',
  'expo-secure-store',
  'expo-sensors',
  'expo-sharing',
];

const USER_VISIBLE_PROPS = [
  'accessibilityHint',
  'accessibilityLabel',
  'aria-label',
  'description',
  'label',
  'message',
  'placeholder',
  'subtitle',
  'title',
];

module.exports = defineConfig([
  {
    ignores: [
      '**/*_pb.ts',
      '**/dist',
      '**/.expo',
      'android',
      'companion/android',
      'build',
      '.tools',
    ],
  },
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      // TypeScript checks namespace members, computed ones included.
      'import/namespace': 'off',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling', 'index'],
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
        },
      ],
    },
    settings: { 'import/internal-regex': '^@/', 'import/resolver': { typescript: true } },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['App.tsx', 'src/**', 'companion/src/**'],
    ignores: ['**/services/device/**', '**/*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: HARDWARE_IMPORTS,
              message: 'Only services/device imports hardware libraries.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['App.tsx', 'src/**/*.tsx', 'companion/**/*.tsx'],
    ignores: ['**/*.test.*'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        { mode: 'jsx-only', 'jsx-attributes': { include: USER_VISIBLE_PROPS } },
      ],
    },
  },
]);

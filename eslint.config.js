import expoConfig from 'eslint-config-expo/flat.js';
import reactNative from 'eslint-plugin-react-native';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const TEST_FILES = ['**/*.test.js'];
const APP_FILES = ['index.js', 'app/**', 'src/**'];
const TOOLING_DIRECTORIES = ['./dev', './tests', './scripts', './benchmarks'];

/** A zone that lets `target` import only the named directories of src/. */
function limitSourceImports(target, allowedDirectories) {
  return { target, from: './src', except: allowedDirectories.map((name) => `./${name}`) };
}

const importZones = [
  { target: ['./index.js', './app', './src', './functions'], from: TOOLING_DIRECTORIES },
  { target: './functions', from: ['./app', './src'] },
  { target: ['./src', './functions/domain'], from: './functions', except: ['./domain'] },
  { target: './src', from: './app' },
  limitSourceImports('./src/data', ['data', 'services']),
  limitSourceImports('./src/ui', ['ui', 'theme', 'format']),
  limitSourceImports('./src/theme', ['theme']),
  limitSourceImports('./src/format', ['format']),
];

export default defineConfig([
  globalIgnores(['build', '**/dist', '**/.expo', 'android', 'ios']),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: 'jsconfig.json' } },
      // The plugin cannot parse React Native's Flow, and Auth's types omit getReactNativePersistence.
      'import/ignore': ['firebase/auth', 'node_modules/@?react-native'],
    },
    rules: {
      eqeqeq: 'error',
      'import/named': 'error',
      'no-empty': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: [...APP_FILES, 'functions/**'],
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { zones: importZones }] },
  },
  {
    files: [...APP_FILES, 'dev/**'],
    ignores: TEST_FILES,
    plugins: { 'react-native': reactNative },
    rules: {
      'react-native/no-color-literals': 'error',
      'react-native/no-inline-styles': 'error',
      'react/no-array-index-key': 'error',
    },
  },
  {
    files: APP_FILES,
    ignores: ['src/data/**', 'src/services/**', ...TEST_FILES],
    rules: { 'no-restricted-imports': ['error', { patterns: ['firebase/*'] }] },
  },
  {
    files: APP_FILES,
    ignores: ['src/theme/**', ...TEST_FILES],
    rules: {
      // no-color-literals sees only StyleSheet.create, and not createThemedStyles or props.
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Use a theme color.',
        },
      ],
    },
  },
  {
    files: ['functions/domain/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['firebase*', 'react*'] }] },
  },
  {
    files: ['*.config.*', 'benchmarks/**', 'dev/**', 'functions/**', 'scripts/**', 'tests/**'],
    languageOptions: { globals: globals.node },
  },
  { files: [...TEST_FILES, 'tests/**'], languageOptions: { globals: globals.jest } },
]);

const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier');
const globals = require('globals');

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];
const TOOLING = ['./server', './scripts', './bench', './plugins', './e2e'];

// What each layer may not import. Screens reach storage and the network only through the stores.
const FORBIDDEN = {
  './src/core': ['./src/data', './src/state', './src/ui', './src/features', './app', ...TOOLING],
  './src/data': ['./src/state', './src/ui', './src/features', './app', ...TOOLING],
  './src/state': ['./src/ui', './src/features', './app', ...TOOLING],
  './src/ui': ['./src/data', './src/state', './src/features', './app', ...TOOLING],
  './src/features': ['./src/data', './app', ...TOOLING],
  './app': ['./src/core', './src/data', './src/state', ...TOOLING],
  './server': ['./src/data', './src/state', './src/ui', './src/features', './app'],
};

const banImports = (group, message) => ({
  'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
});

module.exports = [
  { ignores: ['dist', 'coverage', '.expo', 'android', 'ios', 'public', 'data', 'test-results'] },
  ...expo,
  prettier,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: Object.entries(FORBIDDEN).map(([target, from]) => ({ target, from })) },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'no-empty': 'error',
    },
  },
  {
    files: ['src/core/**'],
    ignores: TESTS,
    rules: banImports(
      [
        'react',
        'react-*',
        'expo',
        'expo-*',
        '@expo/*',
        '@react-native*',
        'node:*',
        'axios',
        'zustand',
      ],
      'src/core is pure TypeScript, shared by the app and the server.',
    ),
  },
  {
    files: ['src/{features,state,ui}/**', 'app/**'],
    ignores: TESTS,
    rules: {
      ...banImports(
        [
          'axios',
          'expo-file-system',
          'expo-sqlite',
          'expo-location',
          'expo-secure-store',
          'node:*',
        ],
        'Input and output belong in src/data.',
      ),
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest'],
    },
  },
  {
    files: ['*.js', ...TOOLING.map((folder) => `${folder.slice(2)}/**`), ...TESTS],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
];

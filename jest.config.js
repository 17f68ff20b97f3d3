const moduleNameMapper = { '^@(core|data|state|ui|features)/(.*)$': '<rootDir>/src/$1/$2' };

// Packages that ship only as ES modules, which Jest has to transpile.
const esModules = [
  '@exodus/bytes',
  'cookie',
  'dom-serializer',
  'domelementtype',
  'domhandler',
  'domutils',
  'encoding-sniffer',
  'entities',
  'flatbush',
  'flatqueue',
  'htmlparser2',
  'image-meta',
  'p-limit',
  'yocto-queue',
];
const nativeModules = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
];
const transpileOnly = (names) => [`/node_modules/(?!.*(${names.join('|')}))`];

/** @type {import('jest').Config} */
module.exports = {
  testTimeout: 180_000,
  projects: [
    {
      // Logic, storage and HTTP: `*.test.ts`, on plain Node.
      displayName: 'node',
      testEnvironment: 'node',
      roots: ['<rootDir>/src', '<rootDir>/server', '<rootDir>/scripts', '<rootDir>/plugins'],
      testMatch: ['**/*.test.ts'],
      transform: {
        '\\.m?[jt]sx?$': [
          'babel-jest',
          {
            configFile: false,
            presets: [
              ['@babel/preset-env', { targets: { node: 'current' } }],
              '@babel/preset-typescript',
            ],
          },
        ],
      },
      transformIgnorePatterns: transpileOnly(esModules),
      moduleNameMapper,
    },
    {
      // Components and phone-only modules: `*.test.tsx`, with native modules mocked at their edge.
      displayName: 'phone',
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver.js',
      roots: ['<rootDir>/src'],
      setupFilesAfterEnv: ['<rootDir>/jest.phoneSetup.js'],
      // Core's coverage comes from the other project, whose Babel set-up counts lines differently.
      coveragePathIgnorePatterns: ['.'],
      testMatch: ['**/*.test.tsx'],
      transformIgnorePatterns: transpileOnly([...esModules, ...nativeModules]),
      moduleNameMapper,
    },
  ],
  collectCoverageFrom: ['src/core/**/*.ts', '!**/testing/**'],
  coverageReporters: ['text-summary'],
  coverageThreshold: { global: { lines: 90, statements: 90, functions: 90, branches: 80 } },
};

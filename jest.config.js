/** Packages that publish ES modules or untransformed React Native source. */
const UNTRANSFORMED_PACKAGES = [
  '@formatjs',
  '@mapbox',
  '@maplibre/vt-pbf',
  '@noble',
  '@react-native',
  '@react-navigation',
  '@shopify',
  'pbf',
  'qr',
  'react-native',
  'tinybase',
];

const SOURCE_TRANSFORM = { '\\.[jt]sx?$': '<rootDir>/test/support/jestTransformer.js' };
const LISTENER_ERROR_SETUP = '<rootDir>/test/support/failOnListenerError.ts';

const sharedOptions = {
  roots: [
    '<rootDir>/src',
    '<rootDir>/dev',
    '<rootDir>/server',
    '<rootDir>/test',
    '<rootDir>/tools',
  ],
  // Each other global is read through an interceptor of `node:vm`, which slows numeric loops.
  sandboxInjectedGlobals: ['Array', 'Float64Array', 'Math', 'Number', 'Object', 'Uint8Array'],
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSFORMED_PACKAGES.join('|')})`,
    // React Native's renderer is large and already compiled.
    '/Renderer/implementations/',
  ],
};

module.exports = {
  // Jest's default on two cores is one worker.
  maxWorkers: 2,
  workerIdleMemoryLimit: '1GB',
  testTimeout: 180_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'logic',
      testEnvironment: 'node',
      setupFilesAfterEnv: [LISTENER_ERROR_SETUP],
      transform: SOURCE_TRANSFORM,
      testMatch: ['**/*.test.ts'],
    },
    {
      ...sharedOptions,
      displayName: 'components',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver.js',
      testEnvironment: '@shopify/react-native-skia/jestEnv.js',
      setupFiles: ['react-native-gesture-handler/jestSetup.js'],
      setupFilesAfterEnv: ['@shopify/react-native-skia/jestSetup.js', LISTENER_ERROR_SETUP],
      transform: {
        ...SOURCE_TRANSFORM,
        '\\.(jpg|ttf)$': '@react-native/jest-preset/jest/assetFileTransformer.js',
      },
      testMatch: ['**/*.test.tsx'],
    },
  ],
};

/** Packages that publish ES modules or untransformed React Native source. */
const UNTRANSFORMED_PACKAGES = [
  '@formatjs',
  '@noble',
  '@react-native',
  '@react-navigation',
  '@shopify',
  'qr',
  'react-native',
  'tinybase',
];

const sharedOptions = {
  roots: [
    '<rootDir>/src',
    '<rootDir>/dev',
    '<rootDir>/server',
    '<rootDir>/test',
    '<rootDir>/tools',
  ],
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSFORMED_PACKAGES.join('|')})`],
};

module.exports = {
  testTimeout: 30_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
    },
    {
      ...sharedOptions,
      displayName: 'components',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver.js',
      testEnvironment: '@shopify/react-native-skia/jestEnv.js',
      setupFiles: ['react-native-gesture-handler/jestSetup.js'],
      setupFilesAfterEnv: ['@shopify/react-native-skia/jestSetup.js'],
      transform: { '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js' },
      testMatch: ['**/*.test.tsx'],
    },
  ],
};

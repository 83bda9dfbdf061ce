const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@notifee',
  '@shopify/flash-list',
  'nativewind',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/scripts'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  transformIgnorePatterns: [
    `node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    // React's renderer is large and already compiled.
    'node_modules/react-native/Libraries/Renderer/implementations/',
  ],
  // With a cold cache, each further worker would transform the same files again.
  maxWorkers: 1,
  // The first test also transforms the modules that it loads.
  testTimeout: 300_000,
};

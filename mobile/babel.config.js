const REACT_NATIVE_PRESET = 'module:@react-native/babel-preset';

module.exports = {
  presets: [REACT_NATIVE_PRESET, 'nativewind/babel'],
  // zod uses `export * as`, which the React Native preset does not transform.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  overrides: [
    // Jest loads a module on first use, as Metro's inline requires do, so it transforms only what a test runs.
    // Test code is excluded, because its imports register hooks.
    {
      exclude: [/\.test\.js$/, './src/testing'],
      env: { test: { presets: [[REACT_NATIVE_PRESET, { lazyImportExportTransform: () => true }]] } },
    },
  ],
};

const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

// Not the repository root: Metro's watcher crashes when a test deletes a new directory under .data/.
const watchFolders = ['../domain', '../node_modules'].map(directory => path.resolve(__dirname, directory));
const config = mergeConfig(getDefaultConfig(__dirname), { watchFolders });

module.exports = withNativeWind(config, {
  input: path.join(__dirname, 'global.css'),
  configPath: path.join(__dirname, 'tailwind.config.js'),
  disableTypeScriptGeneration: true,
  inlineRem: 16,
});

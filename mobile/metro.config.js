const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

// The repository root holds the domain workspace and the hoisted node_modules.
const config = mergeConfig(getDefaultConfig(__dirname), { watchFolders: [path.resolve(__dirname, '..')] });

module.exports = withNativeWind(config, {
  input: path.join(__dirname, 'global.css'),
  configPath: path.join(__dirname, 'tailwind.config.js'),
  disableTypeScriptGeneration: true,
  inlineRem: 16,
});

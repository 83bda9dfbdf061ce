const path = require('node:path');
const { findForbiddenModules } = require('./forbiddenModules');

function resolveModulePaths(relativePaths) {
  return relativePaths.map(relativePath => path.resolve(__dirname, '../..', relativePath));
}

test('finds modules from dev/ and react-native-web', () => {
  const modulePaths = resolveModulePaths([
    'dev/seed/logins.js',
    'node_modules/react-native-web/dist/index.js',
  ]);

  expect(findForbiddenModules(modulePaths)).toEqual(modulePaths);
});

test('accepts modules with similar names', () => {
  const modulePaths = resolveModulePaths([
    'mobile/src/device/index.js',
    'node_modules/library/dev/index.js',
    'node_modules/react-native-webview/index.js',
  ]);

  expect(findForbiddenModules(modulePaths)).toEqual([]);
});

const path = require('node:path');

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');

/** Returns the absolute `modulePaths` that belong to dev/ or react-native-web. */
function findForbiddenModules(modulePaths) {
  return modulePaths.filter(modulePath => {
    const segments = path.relative(REPOSITORY_DIRECTORY, modulePath).split(path.sep);
    return segments[0] === 'dev' || segments.includes('react-native-web');
  });
}

module.exports = { findForbiddenModules };

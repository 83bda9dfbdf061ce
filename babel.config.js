// ESLint's Babel parser reads this file. Metro and Jest read mobile/babel.config.js.
module.exports = { presets: ['module:@react-native/babel-preset'] };

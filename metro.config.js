const { getDefaultConfig } = require('expo/metro-config');
const assertApiUrl = require('./plugins/assertApiUrl');

// The URL is inlined into the bundle, and an app without one would crash at launch.
assertApiUrl(['https', 'http']);

module.exports = getDefaultConfig(__dirname);

const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// The app's source is outside this directory.
module.exports = { ...getDefaultConfig(__dirname), watchFolders: [path.resolve(__dirname, '..')] };

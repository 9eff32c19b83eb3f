const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The source files, the assets and node_modules are in the parent directory.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;

// The dev server calls Promise.withResolvers on each rebuild, and Node 20 does not implement it.
require('core-js/stable/promise/with-resolvers');

const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The source files, the assets and node_modules are in the parent directory.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;

const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The dev entry imports app/ and src/, which are outside this project root.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;

const { getDefaultConfig } = require('expo/metro-config');

const { transformer, watchFolders } = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = transformer.getTransformOptions;
config.watchFolders = watchFolders;

module.exports = config;

const { getDefaultConfig } = require('expo/metro-config');
const { join } = require('node:path');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = require('../metro.config').transformer.getTransformOptions;
// The app itself lies outside this folder.
config.watchFolders = [join(__dirname, '..')];
// In the browser preview, SQLite is WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;

const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const release = require('../metro.config');

const config = getDefaultConfig(__dirname);

config.resolver.assetExts.push('wasm');
config.watchFolders.push(path.resolve(__dirname, '../src'), path.resolve(__dirname, '../app'));
config.transformer.getTransformOptions = release.transformer.getTransformOptions;

module.exports = config;

const os = require('node:os');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const phoneConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');
// Metro's default leaves one of two cores idle.
config.maxWorkers = os.availableParallelism();
config.watchFolders = [path.dirname(__dirname)];

// The browser tests then run modules transformed with the phone's options.
config.transformer.getTransformOptions = phoneConfig.transformer.getTransformOptions;

module.exports = config;

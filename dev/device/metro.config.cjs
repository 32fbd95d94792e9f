const { mergeConfig } = require('@react-native/metro-config');
const appConfig = require('../../packages/mobile/metro.config');

// A debug build requests /index.bundle, which Metro resolves against projectRoot.
module.exports = mergeConfig(appConfig, { projectRoot: __dirname });

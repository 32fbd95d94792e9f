const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Hoisted dependencies and packages/shared are under the workspace root.
  watchFolders: [path.resolve(__dirname, '../..')],
});

const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // `core` and the hoisted packages live at the root of the workspace.
  watchFolders: [path.resolve(__dirname, '..')],
});

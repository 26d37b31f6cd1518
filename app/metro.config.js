const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

// In a debug build, a file outside app/ gets an address with `..` in it, which the device then drops.
const rewriteRequestUrl = (url) =>
  url
    // So core's languages come with the main bundle, not from addresses of their own,
    .replace('lazy=true', 'lazy=false')
    // and the pictures of hoisted packages get their `..` back.
    .replace(
      /^\/(?:assets\/\.\.\/)?(node_modules\/[^?]+\.png)\?/,
      '/assets/?unstable_path=../$1&',
    );

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // `core` and the hoisted packages live at the root of the workspace.
  watchFolders: [path.resolve(__dirname, '..')],
  server: {rewriteRequestUrl},
});

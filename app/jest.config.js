// Packages that ship ES modules, Flow or TypeScript, and so need Babel.
const UNCOMPILED = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@notifee',
  '@sayem314',
  '@sentry',
  '@reduxjs',
  'immer',
  'react-redux',
  'standard-navigation',
  'country-flag-icons',
  'uuid',
];

const project = (platform) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/__tests__/**/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/setup.js'],
  moduleNameMapper: {
    '\\.ttf$': '<rootDir>/__tests__/setup/font.js',
  },
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED.join('|')})/)`],
});

module.exports = {
  projects: [project('ios'), project('android')],
  testTimeout: 120_000,
};

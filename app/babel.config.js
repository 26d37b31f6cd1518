const path = require('node:path');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module-resolver',
      {
        root: [path.join(__dirname, 'src')],
        extensions: ['.ts', '.tsx', '.json'],
      },
    ],
    // zod uses `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  env: {
    // Jest cannot run `import()`.
    test: {plugins: ['@babel/plugin-transform-dynamic-import']},
  },
};

module.exports = {
  presets: [
    [
      'module:@react-native/babel-preset',
      // Without a version, Babel copies its newer helpers into every module.
      { enableBabelRuntime: require('@babel/runtime/package.json').version },
    ],
  ],
  plugins: [
    [
      'module-resolver',
      { alias: require('./aliases'), extensions: ['.ts', '.tsx'] },
    ],
    // zod uses `export * as`, which React Native's preset does not compile.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};

module.exports = {
  presets: ['module:@react-native/babel-preset'],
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

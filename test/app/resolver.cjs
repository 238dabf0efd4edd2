const workletsResolver = require('react-native-worklets/jest/resolver.js');

// Their CommonJS builds break under the worklets plugin, so load the source, as Metro does.
const loadedFromSource = [
  'react-native-gesture-handler',
  '@gorhom/bottom-sheet',
];

module.exports = (request, options) =>
  workletsResolver(request, {
    ...options,
    packageFilter: manifest =>
      loadedFromSource.some(name => request.startsWith(name))
        ? { ...manifest, main: manifest['react-native'] }
        : manifest,
  });

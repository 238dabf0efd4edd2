const untranspiledPackages = [
  '@?react-native',
  '@react-navigation',
  '@dr.pogodin',
  '@gorhom',
  '@invertase',
  '@reduxjs',
  '@rnmapbox',
  '@shopify/flash-list',
  'immer',
  'lucide-react-native',
  'react-error-boundary',
  'react-redux',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src'],
  resolver: '<rootDir>/test/app/resolver.cjs',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/app/setup.cjs'],
  transform: { '\\.[cm]js$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!${untranspiledPackages.join('|')})`,
  ],
  testTimeout: 60_000,
};

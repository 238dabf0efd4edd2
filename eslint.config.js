const { readdirSync } = require('node:fs');
const path = require('node:path');
const reactNative = require('@react-native/eslint-config/flat');
const {
  createTypeScriptImportResolver,
} = require('eslint-import-resolver-typescript');
const { importX } = require('eslint-plugin-import-x');

const features = readdirSync(path.join(__dirname, 'src/features'));
const tests = ['**/*.test.*', '**/test/**'];
const tooling = ['dev', 'test', 'bench', 'scripts'];

const deviceLibraries = [
  '@dr.pogodin/react-native-fs',
  '@invertase/*',
  '@react-native-community/geolocation',
  '@react-native-community/netinfo',
  '@react-native-google-signin/*',
  '@rnmapbox/*',
  'maplibre-gl',
  'react-native-config',
  'react-native-get-random-values',
  'react-native-keychain',
  'react-native-linear-gradient',
  'react-native-localize',
  'react-native-mmkv',
  'react-native-zip-archive',
];

const importZones = [
  { target: 'domain', from: ['src', 'server', ...tooling] },
  { target: 'server', from: ['src', ...tooling] },
  { target: ['src', 'App.tsx', 'index.js'], from: ['server', ...tooling] },
  {
    target: ['app', 'components', 'features', 'hooks', 'utils'].map(
      folder => `src/${folder}`,
    ),
    from: 'src/services/native',
    message: 'Only App.tsx hands the native adapters in.',
  },
  {
    target: ['src/components', 'src/hooks', 'src/services', 'src/utils'],
    from: 'src/features',
    message: 'Shared code knows no feature.',
  },
  {
    target: 'src/components',
    from: ['src/app/store', 'src/hooks/useStore.ts'],
    message: 'Shared components take props, not the store.',
  },
  ...features.map(feature => ({
    target: [
      'src/app',
      ...features
        .filter(other => other !== feature)
        .map(other => `src/features/${other}`),
    ],
    from: `src/features/${feature}`,
    except: ['index.ts'],
    message: 'Use the feature through its index.',
  })),
];

module.exports = [
  { ignores: ['android', 'ios', '**/dist', '.data', '**/test-results'] },
  ...reactNative,
  {
    files: ['**/*.{ts,tsx}'],
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [
        createTypeScriptImportResolver({ project: 'tsconfig.json' }),
      ],
    },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { disallowTypeAnnotations: false, fixStyle: 'inline-type-imports' },
      ],
    },
  },
  {
    files: ['{domain,server,src}/**/*.{ts,tsx}', 'App.tsx'],
    ignores: tests,
    rules: {
      'import-x/no-restricted-paths': ['error', { zones: importZones }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['domain/src/**'],
    ignores: tests,
    rules: {
      'import-x/no-nodejs-modules': 'error',
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*'] }],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Time is an argument.' },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...tests, 'src/services/native/**'],
    rules: {
      'react/jsx-no-literals': 'error',
      'react-native/no-color-literals': 'error',
      'react-native/no-unused-styles': 'error',
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Its root bundles every icon: use icons/<name>.',
            },
          ],
          patterns: [
            { group: deviceLibraries, message: 'Use it through a service.' },
          ],
        },
      ],
    },
  },
  {
    files: ['test/app/**'],
    languageOptions: { globals: { jest: 'readonly' } },
  },
];

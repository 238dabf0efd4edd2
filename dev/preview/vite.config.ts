import { createRequire } from 'node:module';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { worklets } from './workletsPlugin.ts';

const root = import.meta.dirname;
const aliases: Record<string, string> = createRequire(import.meta.url)(
  '../../aliases.js',
);

// Libraries keep their own web builds in `.web` files.
const plainExtensions = ['.tsx', '.ts', '.mjs', '.js', '.jsx', '.json'];
const extensions = [
  ...plainExtensions.map(extension => `.web${extension}`),
  ...plainExtensions,
];

// react-native-flash-message ships JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ command }) => ({
  root,
  appType: 'mpa',
  logLevel: 'warn',
  clearScreen: false,
  plugins: [react(), worklets()],
  define: {
    __DEV__: String(command === 'serve'),
    global: 'globalThis',
    'process.env.JEST_WORKER_ID': 'undefined',
  },
  resolve: {
    extensions,
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      ...Object.entries(aliases).map(([find, replacement]) => ({
        find,
        replacement,
      })),
    ],
  },
  server: { warmup: { clientFiles: ['./frame/main.tsx', './app/main.tsx'] } },
  optimizeDeps: {
    rolldownOptions: {
      moduleTypes,
      resolve: { extensions },
      plugins: [worklets()],
    },
  },
  build: {
    chunkSizeWarningLimit: Infinity,
    reportCompressedSize: false,
    rolldownOptions: {
      moduleTypes,
      input: [`${root}/index.html`, `${root}/app/index.html`],
      checks: { pluginTimings: false },
    },
  },
}));

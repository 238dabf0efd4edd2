import { transformAsync } from '@babel/core';
import type { Rolldown } from 'vite';

const LIBRARIES_WITH_WORKLETS =
  /node_modules\/(react-native-gesture-handler|@gorhom\/bottom-sheet)\/.*\.js$/;
const APP_SOURCE = /^(?!.*node_modules).*\/src\/.*\.tsx?$/;

/** Reanimated needs its Babel plugin on the web too, and Vite runs no Babel. */
export const worklets = (): Rolldown.Plugin => ({
  name: 'worklets',
  transform: {
    filter: {
      id: [LIBRARIES_WITH_WORKLETS, APP_SOURCE],
      code: /worklet|react-native-reanimated/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ['jsx', 'typescript'] },
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  },
});

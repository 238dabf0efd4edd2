import path from 'node:path';
import { expect, test } from 'vitest';
import { strayFiles } from './releaseBundle.ts';

test('finds stand-ins, tests and server code among a bundle’s sources', () => {
  const app = [
    'App.tsx',
    'src/services/device.ts',
    'domain/src/index.ts',
    'node_modules/library/dev/index.js',
  ];
  const strays = [
    'dev/preview/services/testSignIn.tsx',
    'test/app/fakes/memoryFiles.ts',
    'server/src/settings.ts',
    'domain/test/reference.ts',
    'src/app/Root.test.tsx',
  ];
  const sources = [...app, ...strays].map(file => path.resolve(file));
  expect(strayFiles(sources)).toEqual(strays);
});

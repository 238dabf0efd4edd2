import { defineConfig } from 'vitest/config';
import aliases from './aliases.js';

export default defineConfig({
  resolve: { alias: aliases },
  test: {
    include: ['{domain,server,dev,scripts,test}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});

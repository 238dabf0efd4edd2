import { readdir } from 'node:fs/promises';
import type { Restaurant } from '@cheap-eats/domain';
import { sampleCatalog } from '../../../dev/sample/index.ts';
import { sketchMap } from '../../../dev/sketchMap/index.ts';
import { OperatorError } from '../../../server/src/OperatorError.ts';
import { chromiumOptions } from './chromium.ts';
import { startTestStack } from './testStack.ts';

const SAMPLE_COUNTS = {
  tokyo: 8000,
  osaka: 600,
  kyoto: 400,
  fukuoka: 400,
  yokohama: 200,
  kawasaki: 200,
  sapporo: 100,
  naha: 100,
};

async function knownPlaces(): Promise<Restaurant[]> {
  const folder = new URL('../places/', import.meta.url);
  const files = await readdir(folder);
  const modules = await Promise.all(
    files.map(file => import(new URL(file, folder).href)),
  );
  return modules.flatMap(module => module.default);
}

export default async function globalSetup() {
  try {
    process.env.CHROMIUM_PATH = chromiumOptions().executablePath;
    const sample = await sampleCatalog({
      counts: SAMPLE_COUNTS,
      tileSource: sketchMap,
    });
    const stack = await startTestStack({
      restaurants: [...sample, ...(await knownPlaces())],
    });
    process.env.BROWSER_TEST_STACK = JSON.stringify(stack.address);
    return stack.close;
  } catch (error) {
    // Playwright prints a thrown string without a stack trace.
    throw error instanceof OperatorError ? error.message : error;
  }
}

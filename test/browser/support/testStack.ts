import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Restaurant } from '@cheap-eats/domain';
import { sketchMap } from '../../../dev/sketchMap/index.ts';
import { buildPreview } from '../../../dev/stack/servePreview.ts';
import {
  startStack,
  type StackOptions,
} from '../../../dev/stack/startStack.ts';
import { createTestDatabase } from '../../support/database.ts';

export interface TestStackOptions extends Partial<
  Pick<StackOptions, 'tileSource' | 'clock' | 'buildDir'>
> {
  restaurants: Restaurant[];
}

/** Where a running stack is. Plain data, so that it can pass between processes. */
export interface StackAddress {
  previewUrl: string;
  apiUrl: string;
  databaseUrl: string;
  dataDir: string;
  buildDir: string;
}

/** A production build of the preview on the real server, sharing nothing with any other run. */
export async function startTestStack({
  restaurants,
  ...options
}: TestStackOptions) {
  const database = await createTestDatabase({ migrated: false });
  const folder = await mkdtemp(join(tmpdir(), 'cheap-eats-stack-'));
  const places = {
    databaseUrl: database.url,
    dataDir: join(folder, 'published'),
    buildDir: options.buildDir ?? join(folder, 'preview'),
  };

  async function discard() {
    await database.drop();
    await rm(folder, { recursive: true });
  }

  try {
    if (!options.buildDir) {
      await buildPreview(places.buildDir);
    }
    const { previewUrl, apiUrl, close } = await startStack({
      tileSource: sketchMap,
      sample: async () => restaurants,
      ...options,
      ...places,
    });
    const address: StackAddress = { previewUrl, apiUrl, ...places };
    return { address, close: () => close().finally(discard) };
  } catch (error) {
    await discard();
    throw error;
  }
}

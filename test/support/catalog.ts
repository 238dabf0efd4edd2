import { packManifestSchema, type Restaurant } from '@cheap-eats/domain';
import { strFromU8, unzipSync } from 'fflate';
import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { versionFolder } from '../../server/src/features/publishing/dataFolder.ts';
import {
  publishCatalog,
  readServedIndex,
} from '../../server/src/features/publishing/index.ts';
import type { PublishOptions } from '../../server/src/features/publishing/publishCatalog.ts';
import { createTestDatabase } from './database.ts';
import { makeTileSource } from './tiles.ts';

interface CommandResult {
  code: number | null;
  stdout: string;
  stderr: string;
}

/** Runs `catalog` as a process of its own, as npm does. */
export const runCatalogCommand = (
  args: string[],
  env: NodeJS.ProcessEnv,
  nodeFlags: string[] = [],
) =>
  new Promise<CommandResult>(resolve => {
    const child = execFile(
      process.execPath,
      [
        '--import',
        'tsx',
        ...nodeFlags,
        'server/src/catalogCommand.ts',
        ...args,
      ],
      {
        cwd: new URL('../..', import.meta.url),
        env: { ...process.env, ...env },
      },
      (_error, stdout, stderr) =>
        resolve({ code: child.exitCode, stdout, stderr }),
    );
  });

/** An empty catalogue, with a database and a working folder of its own. */
export async function createTestCatalog({ migrated = true } = {}) {
  const { db, url, drop } = await createTestDatabase({ migrated });
  const folder = await mkdtemp(join(tmpdir(), 'cheap-eats-catalog-'));
  const dataDir = join(folder, 'published');
  const settings = { db, dataDir, tileSource: makeTileSource() };
  const environment = {
    DATABASE_URL: url,
    DATA_DIR: dataDir,
    BASEMAP_PATH: '',
    INIT_CWD: folder,
  };
  const served = () => readServedIndex(dataDir);

  async function servedFile(cityId: string, name: string) {
    const version = (await served())[cityId]?.datasetVersion ?? 0;
    return readFile(join(versionFolder(dataDir, cityId, version), name));
  }

  return {
    ...settings,
    folder,
    environment,
    served,
    servedFile,
    publish: (options?: Partial<PublishOptions>) =>
      publishCatalog({ ...settings, ...options }),
    run: (args: string[], env?: NodeJS.ProcessEnv) =>
      runCatalogCommand(args, { ...environment, ...env }),
    write: (name: string, text: string) => writeFile(join(folder, name), text),
    servedRestaurants: async (cityId: string): Promise<Restaurant[]> =>
      JSON.parse(String(await servedFile(cityId, 'records.json'))),
    async servedPack(cityId: string) {
      const entries = unzipSync(await servedFile(cityId, 'pack.zip'));
      const text = strFromU8(entries['manifest.json'] ?? new Uint8Array());
      return { entries, manifest: packManifestSchema.parse(JSON.parse(text)) };
    },
    async close() {
      await drop();
      await rm(folder, { recursive: true });
    },
  };
}

import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import {
  nativeModules,
  ungeneratedModules,
  unlinkedModules,
} from './phones/nativeModules.ts';
import { buildReleaseBundle, strayFiles } from './phones/releaseBundle.ts';
import { PLATFORMS, root } from './phones/run.ts';

function expectNone(claim: string, exceptions: string[]) {
  if (exceptions.length === 0) {
    console.log(`  ok      ${claim}`);
  } else {
    console.error(`  FAILED  ${claim}, except: ${exceptions.join(', ')}`);
    process.exitCode = 1;
  }
}

const megabytes = (bytes: number) => `${(bytes / 1e6).toFixed(2)} MB`;

for (const platform of PLATFORMS) {
  const folder = path.join(root, '.data/phones', platform);
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });

  console.log(platform);
  expectNone(
    `autolinking lists all ${nativeModules.length} native modules`,
    unlinkedModules(platform),
  );
  expectNone('codegen covers every spec', ungeneratedModules(platform, folder));

  const bundle = buildReleaseBundle(platform, folder);
  expectNone('the bundle holds only the app', strayFiles(bundle.sources));
  console.log(
    `  size    ${bundle.sources.length} modules, ${megabytes(bundle.scriptBytes)} of JavaScript, ${megabytes(bundle.bytecodeBytes)} of Hermes bytecode`,
  );
}
